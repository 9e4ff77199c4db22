import { useMemo } from 'react';

import { conditionsFor } from '@/rules/classes';
import { markColumn, type MarkColumn, type MarkScope } from '@/rules/marks';
import type { Player } from '@/rules/players';
import type { ScorerType } from '@/rules/scorers';
import type { Session } from '@/rules/session';
import { hasBalls } from '@/rules/tally';

import { useDrillsOf, usePupilsOf } from './useClasses';
import { useSessionsOf } from './useSessions';

interface ClassMarks {
  pupils: readonly Player[];
  /** Those that can bear a mark. */
  sessions: readonly Session[];
  columnOf(scorer: ScorerType, scope: MarkScope): MarkColumn;
}

export function useMarks(className: string): ClassMarks {
  const pupils = usePupilsOf(className);
  const saved = useSessionsOf(pupils);
  const sessions = useMemo(() => saved.filter(hasBalls), [saved]);
  const drillOf = useDrillsOf(className);

  function columnOf(scorer: ScorerType, { day, target }: MarkScope): MarkColumn {
    const drill = drillOf(scorer);
    const present = conditionsFor(drill, 1);
    return markColumn(scorer, sessions, { day, target, present, thresholds: drill.thresholds });
  }

  return { pupils, sessions, columnOf };
}
