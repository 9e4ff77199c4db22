import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ScorerType } from '@/rules/scorers';
import type { Session } from '@/rules/session';

import { useServices } from './useServices';

interface SessionFilter {
  playerId?: string;
  scorer?: ScorerType;
}

/** Saved sessions, newest first. */
export function useSessions({ playerId, scorer }: SessionFilter = {}): readonly Session[] {
  const all = useStore(useServices().sessions.state);
  return useMemo(() => {
    const ofPlayer = playerId ? all.filter((session) => session.playerId === playerId) : all;
    return scorer ? ofPlayer.filter((session) => session.scorerType === scorer) : ofPlayer;
  }, [all, playerId, scorer]);
}

export function useSession(id: string | undefined): Session | undefined {
  const all = useSessions();
  return useMemo(() => all.find((session) => session.id === id), [all, id]);
}
