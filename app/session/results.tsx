import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MatchReport } from '@/components/results/MatchReport';
import { NameMenu } from '@/components/results/NameMenu';
import { SaveBar } from '@/components/results/SaveBar';
import { SessionReport } from '@/components/results/SessionReport';
import { SmashVerdict } from '@/components/results/SmashVerdict';
import { Notice } from '@/components/shared/Notice';
import { LAST_TAP_MS } from '@/components/touch/timing';
import { useTouchPauseOnEnter } from '@/components/touch/useTouchPause';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { ballsOf, sessionsOf, type Bout } from '@/rules/bout';
import { awaitsVerdict } from '@/rules/recording';
import type { ScorerType } from '@/rules/scorers';

interface UnsavedResultsProps {
  bout: Bout;
  /** Told which scorer, if any, the next pupil is to play. */
  onSaving: (next?: ScorerType) => void;
  onBack: () => void;
}

export function UnsavedResults({ bout, onSaving, onBack }: UnsavedResultsProps): ReactNode {
  const { t } = useWords();
  const sessions = useMemo(() => sessionsOf(bout), [bout]);
  // A full store needs a way out to where room can be made.
  const cannotWrite = useStore(useServices().storage.queue.failure);
  const timeUp = bout.endReason === 'timeUp';
  useTouchPauseOnEnter(timeUp ? LAST_TAP_MS : undefined);

  const [first, second] = sessions.map((session, side) => ({
    session,
    impacts: ballsOf(bout, side),
    menu: <NameMenu bout={bout} side={side} />,
  }));
  const frame = {
    onBack: cannotWrite && onBack,
    footer: <SaveBar sessions={sessions} scorer={bout.scorerType} onSaving={onSaving} />,
    notices: (
      <>
        {timeUp && <Notice tone="clay" icon="alarm" message={t('results.timeUp')} />}
        {awaitsVerdict(bout) && <SmashVerdict bout={bout} />}
      </>
    ),
  };

  if (!first) return null;
  return second ? (
    <MatchReport sides={[first, second]} {...frame} />
  ) : (
    <SessionReport {...first} {...frame} />
  );
}
