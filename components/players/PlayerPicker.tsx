import { useState, type ReactElement } from 'react';

import { PickerButton } from '@/components/shared/Picker';
import { Button } from '@/components/ui/Button';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';

import { PlayerSheet } from './PlayerSheet';

interface PlayerPickerProps {
  label: string;
  current?: Player;
  onChoose: (playerId: string) => void;
  onChooseAll?: () => void;
  className?: string;
}

/** Chooses whose sessions to show. Deleted players are on offer too. */
export function PlayerPicker({
  label,
  current,
  onChoose,
  onChooseAll,
  className,
}: PlayerPickerProps): ReactElement {
  const { t } = useWords();
  const players = useAllPlayers();
  const [open, setOpen] = useState(false);

  function choose(player?: Player): void {
    if (player) onChoose(player.id);
    else onChooseAll?.();
    setOpen(false);
  }

  return (
    <>
      <PickerButton
        label={label}
        onPress={() => setOpen(true)}
        testID="choose-player"
        className={className}
      />
      {open && (
        <PlayerSheet
          title={t('players.choose')}
          players={players}
          current={current}
          onChoose={choose}
          onClose={() => setOpen(false)}
        >
          {onChooseAll && (
            <Button label={t('history.allPlayers')} onPress={() => choose()} testID="all-players" />
          )}
        </PlayerSheet>
      )}
    </>
  );
}
