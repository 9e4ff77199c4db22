import { useState, type ReactElement, type ReactNode } from 'react';

import { OptionSheet } from '@/components/shared/OptionSheet';
import { PickerButton } from '@/components/shared/Picker';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { useClassInView } from '@/hooks/useClasses';
import { useWords } from '@/hooks/useWords';
import { classesAmong, classOf } from '@/rules/class-names';
import { playersOnOffer, type Player } from '@/rules/players';

import { PlayerTiles } from './PlayerTiles';

interface PlayerSheetProps {
  title: string;
  players: readonly Player[];
  current?: Player;
  onChoose: (player: Player) => void;
  onClose: () => void;
  /** Other choices, above the pupils. */
  children?: ReactNode;
}

/** Chooses a pupil, starting from the current one's class. */
export function PlayerSheet({
  title,
  players,
  current,
  onChoose,
  onClose,
  children,
}: PlayerSheetProps): ReactElement {
  const { t, say } = useWords();
  const inView = useClassInView().className;
  const [className, setClassName] = useState(current ? classOf(current) : inView);
  const [choosingClass, setChoosingClass] = useState(false);
  const offered = playersOnOffer(players, className);

  return (
    <Overlay onDismiss={onClose}>
      {choosingClass ? (
        <OptionSheet
          subject="class"
          title={t('players.class')}
          options={classesAmong(players)}
          chosen={className}
          nameOf={say.className}
          onChoose={setClassName}
          onClose={() => setChoosingClass(false)}
        />
      ) : (
        <Sheet title={title} onClose={onClose}>
          {children}
          {offered.length < players.length && (
            <PickerButton
              label={say.className(className)}
              onPress={() => setChoosingClass(true)}
              testID="class-choice"
              className="self-start"
            />
          )}
          <PlayerTiles
            players={offered}
            chosenIds={[current?.id]}

            onPress={onChoose}
          />
        </Sheet>
      )}
    </Overlay>
  );
}
