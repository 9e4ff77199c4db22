import { useMemo } from 'react';
import { useStore } from 'zustand';

import { startedOn } from '@/rules/days';
import type { Player } from '@/rules/players';
import type { ScorerType } from '@/rules/scorers';
import type { Session } from '@/rules/session';

import { useServices } from './useServices';
import { useWords } from './useWords';

interface SessionFilter {
  playerId?: string;
  scorer?: ScorerType;
}

/** Saved sessions, in the order of play. */
export function useSessions({ playerId, scorer }: SessionFilter = {}): readonly Session[] {
  const all = useStore(useServices().sessions.state);
  return useMemo(() => {
    const ofPlayer = playerId ? all.filter((session) => session.playerId === playerId) : all;
    return scorer ? ofPlayer.filter((session) => session.scorerType === scorer) : ofPlayer;
  }, [all, playerId, scorer]);
}

export function useSession(id: string | undefined): Session | undefined {
  const all = useSessions();
  return useMemo(() => all.findLast((session) => session.id === id), [all, id]);
}

export function useSessionsOf(pupils: readonly Player[], scorer?: ScorerType): readonly Session[] {
  const sessions = useSessions({ scorer });
  return useMemo(() => {
    const ids = new Set(pupils.map(({ id }) => id));
    return sessions.filter(({ playerId }) => ids.has(playerId));
  }, [sessions, pupils]);
}

export function useTodaysSessions(scorer?: ScorerType): readonly Session[] {
  const sessions = useSessions({ scorer });
  const { today } = useWords();
  return useMemo(() => startedOn(today, sessions), [today, sessions]);
}
