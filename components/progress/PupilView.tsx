import { memo, type ReactElement } from 'react';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Section } from '@/components/layout/Section';
import { PlayerTiles } from '@/components/players/PlayerTiles';
import { ScorerChips } from '@/components/shared/ScorerChips';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { SCORERS, type ScorerType } from '@/rules/scorers';

import { PupilSeries } from './PupilSeries';
import type { Selection } from './selection';

interface PupilViewProps extends Selection {
  playerId?: string;
  onOpenSession: (id: string) => void;
  onPlay: (plan: { scorer: ScorerType; playerId: string }) => void;
}

export const PupilView = memo(function PupilView({
  playerId,
  wantedScorer,
  wantedGroup,
  onShow,
  onOpenSession,
  onPlay,
  ...classChoice
}: PupilViewProps): ReactElement {
  const { t } = useWords();
  const players = useAllPlayers();
  const [latest] = useSessions({ playerId });
  const scorer = wantedScorer ?? latest?.scorerType ?? SCORERS[0];

  if (!playerId) {
    return (
      <ScrollBody reading>
        <Section title={t('players.choose')}>
          <PlayerTiles
            players={players}
            {...classChoice}
            onChoose={(chosen) => onShow({ playerId: chosen })}
          />
        </Section>
      </ScrollBody>
    );
  }

  return (
    <ScrollBody key={playerId}>
      <ScorerChips
        options={SCORERS}
        chosen={scorer}
        onChoose={(chosen) => onShow({ scorer: chosen, group: undefined })}
      />
      <PupilSeries
        key={scorer}
        playerId={playerId}
        scorer={scorer}
        wantedGroup={wantedGroup}
        onGroupChange={(group) => onShow({ group })}
        onOpenSession={onOpenSession}
        onPlay={() => onPlay({ scorer, playerId })}
      />
    </ScrollBody>
  );
});
