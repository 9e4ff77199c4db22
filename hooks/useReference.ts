import { useMemo } from 'react';

import { conditionsFor } from '@/rules/classes';
import { scoringKey } from '@/rules/comparison';
import { referenceKey } from '@/rules/reference';
import type { ScorerType } from '@/rules/scorers';

import { useDrillsOf, usePupilsOf } from './useClasses';
import { useSessionsOf } from './useSessions';

/** The `scoringKey` of the settings by which a class's progress is measured. */
export function useReference(className: string, scorer: ScorerType): string {
  const sessions = useSessionsOf(usePupilsOf(className), scorer);
  const drillOf = useDrillsOf(className);
  return useMemo(
    () => referenceKey(sessions, conditionsFor(drillOf(scorer), 1), scoringKey),
    [sessions, drillOf, scorer],
  );
}
