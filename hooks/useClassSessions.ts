import { useMemo } from 'react';

import { classNames, type Player } from '@/rules/players';
import type { Session } from '@/rules/session';

import { useActivePlayers } from './usePlayers';
import { useSessions } from './useSessions';

interface ClassSessions {
  classes: readonly string[];
  hasClassless: boolean;
  /** The wanted class if it has pupils, else the first. None stands for pupils with no class. */
  className?: string;
  pupils: readonly Player[];
  /** In date order. */
  sessions: readonly Session[];
}

export function useClassSessions(wantedClass: string | undefined): ClassSessions {
  const players = useActivePlayers();
  const saved = useSessions();
  return useMemo(() => {
    const classes = classNames(players);
    const membersOf = (name?: string): Player[] =>
      players.filter((player) => player.className === name);
    const className = membersOf(wantedClass).length > 0 ? wantedClass : classes[0];
    const pupils = membersOf(className);
    const ids = new Set(pupils.map(({ id }) => id));
    const sessions = saved.filter(({ playerId }) => ids.has(playerId)).reverse();
    return { classes, hasClassless: membersOf().length > 0, className, pupils, sessions };
  }, [players, saved, wantedClass]);
}
