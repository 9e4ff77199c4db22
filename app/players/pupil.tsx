import type { ReactElement } from 'react';

import { NotFound } from '@/app/not-found';
import type { StackScreen } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PupilProgress } from '@/components/progress/PupilProgress';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';

/** A pupil's page above the mark sheet, which keeps its place underneath. */
export function PupilScreen({ route: { params }, navigation }: StackScreen<'Pupil'>): ReactElement {
  const { say } = useWords();
  const player = usePlayer(params.playerId);
  if (!player) return <NotFound />;

  return (
    <Screen title={say.player(player)} subtitle={player.className} onBack={navigation.goBack}>
      <ScrollBody>
        <PupilProgress
          player={player}
          choices={params}
          onChoose={navigation.setParams}
          onOpenSession={(id) => navigation.navigate('SavedSession', { id })}
          onPlay={(scorer) => navigation.navigate('Setup', { scorer, playerId: player.id })}
        />
      </ScrollBody>
    </Screen>
  );
}
