import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';

import type { ScorerType } from '@/rules/scorers';

import { useServices } from './useServices';
import { useSessions } from './useSessions';

/** The ids of the players who have saved a session of this scorer today. */
export function usePlayedToday(scorer: ScorerType): ReadonlySet<string> {
  const sessions = useSessions({ scorer });
  const now = useServices().clock.now();
  const from = startOfDay(now).toISOString();
  const to = endOfDay(now).toISOString();
  return useMemo(() => {
    const todays = sessions.filter(({ startedAt }) => startedAt >= from && startedAt <= to);
    return new Set(todays.map(({ playerId }) => playerId));
  }, [sessions, from, to]);
}
