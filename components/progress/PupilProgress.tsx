import type { ReactElement } from 'react';

import { Segments } from '@/components/ui/Segments';
import { useSessions } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import type { Player } from '@/rules/players';
import { asScorer, SCORER_TYPES, type ScorerType } from '@/rules/scorers';

import { PupilLine } from './PupilLine';

/** What the user has chosen to see. It lives in the route, where a URL can hold anything. */
interface PupilChoices {
  scorer?: string;
  group?: string;
}

interface PupilProgressProps {
  player: Player;
  choices: PupilChoices;
  onChoose: (choices: PupilChoices) => void;
  onOpenSession: (id: string) => void;
  onPlay: (scorer: ScorerType) => void;
}

/** A pupil's page. It opens on the scorer that they played last. */
export function PupilProgress({
  player,
  choices,
  onChoose,
  onOpenSession,
  onPlay,
}: PupilProgressProps): ReactElement {
  const { t } = useWords();
  const lastPlayed = useSessions({ playerId: player.id }).at(-1)?.scorerType;
  const scorer = asScorer(choices.scorer) ?? lastPlayed ?? SCORER_TYPES[0];
  return (
    <>
      <Segments
        label={t('history.scorer')}
        options={SCORER_TYPES}
        chosen={scorer}
        nameOf={(option) => t(`scorer.${option}.short`)}
        testIdOf={(option) => `progress-${option}`}
        onChoose={(option) => onChoose({ scorer: option, group: undefined })}
      />
      <PupilLine
        key={player.id + scorer}
        player={player}
        scorer={scorer}
        lineKey={choices.group}
        onChooseLine={(group) => onChoose({ scorer, group })}
        onOpenSession={onOpenSession}
        onPlay={() => onPlay(scorer)}
      />
    </>
  );
}
