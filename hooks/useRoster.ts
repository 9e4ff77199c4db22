import { useMemo } from 'react';

import { classNames, sortedByName, type Player } from '@/rules/players';

interface Roster {
  classes: readonly string[];
  /** The wanted class if it still exists; none stands for all classes. */
  className?: string;
  members: readonly Player[];
}

export function useRoster(players: readonly Player[], wantedClass: string | undefined): Roster {
  return useMemo(() => {
    const classes = classNames(players);
    const className = classes.find((name) => name === wantedClass);
    const members = className
      ? players.filter((player) => player.className === className)
      : players;
    return { classes, className, members: sortedByName(members) };
  }, [players, wantedClass]);
}
