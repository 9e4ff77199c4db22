import { startTransition, useEffect, useMemo, useState } from 'react';

import type { ScorerType } from '@/rules/scorers';
import type { Session } from '@/rules/session';

import { useServices } from './useServices';

interface SessionFilter {
  playerId?: string;
  scorer?: ScorerType;
}

// A transition, so that Save does not wait for every list and chart behind it to be drawn again.
function useAllSessions(): readonly Session[] {
  const { state } = useServices().sessions;
  const [all, setAll] = useState(state.getState);
  useEffect(() => {
    const follow = (): void => startTransition(() => setAll(state.getState()));
    follow();
    return state.subscribe(follow);
  }, [state]);
  return all;
}

/** Saved sessions, newest first. */
export function useSessions({ playerId, scorer }: SessionFilter = {}): readonly Session[] {
  const all = useAllSessions();
  return useMemo(() => {
    const ofPlayer = playerId ? all.filter((session) => session.playerId === playerId) : all;
    return scorer ? ofPlayer.filter((session) => session.scorerType === scorer) : ofPlayer;
  }, [all, playerId, scorer]);
}

export function useSession(id: string | undefined): Session | undefined {
  const all = useSessions();
  return useMemo(() => all.find((session) => session.id === id), [all, id]);
}
