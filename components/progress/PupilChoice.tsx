import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClassPicker } from '@/components/players/ClassPicker';
import { PlayerPicker } from '@/components/players/PlayerPicker';
import { PlayerTiles } from '@/components/players/PlayerTiles';
import { Overline } from '@/components/ui/Text';
import { useClassInView } from '@/hooks/useClasses';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { playersOnOffer, type Player } from '@/rules/players';

interface PupilChoiceProps {
  player?: Player;
  onChoose: (playerId: string) => void;
}

/** Whose progress is shown: the class's tiles at first, and then one button. */
export function PupilChoice({ player, onChoose }: PupilChoiceProps): ReactElement {
  const { t, say } = useWords();
  const players = useAllPlayers();
  const { className } = useClassInView();

  if (player)
    return <PlayerPicker label={say.playerInClass(player)} current={player} onChoose={onChoose} />;
  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <Overline role="heading" aria-level={2} className="flex-1">
          {t('players.choose')}
        </Overline>
        <ClassPicker />
      </View>
      <PlayerTiles
        players={playersOnOffer(players, className)}
        chosenIds={[]}

        onPress={({ id }) => onChoose(id)}
      />
    </>
  );
}
