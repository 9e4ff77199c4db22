import { useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { classesAmong, classOf, NO_CLASS } from '@/rules/class-names';
import { classNamed, resolveDrill, type Drill } from '@/rules/classes';
import { sortedByName, type Player } from '@/rules/players';
import type { ScorerType } from '@/rules/scorers';

import { useActivePlayers } from './usePlayers';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

interface ClassInView {
  className: string;
  classes: readonly string[];
  showClass(className: string): void;
}

/** The one class that the device is working with: the last one chosen, while it has pupils. */
export function useClassInView(): ClassInView {
  const players = useActivePlayers();
  const [chosen, showClass] = useSetting('classInView');
  const classes = useMemo(() => classesAmong(players), [players]);
  const className = classes.includes(chosen) ? chosen : (classes[0] ?? NO_CLASS);
  return { className, classes, showClass };
}

/** Choosing a player brings their class into view. */
export function useShowClassOf(player: Player | undefined): void {
  const { settings } = useServices();
  useLayoutEffect(() => {
    if (player && classOf(player) !== settings.state.getState().classInView)
      settings.change({ classInView: classOf(player) });
  }, [settings, player]);
}

/** By name, without the deleted ones. */
export function usePupilsOf(className: string): readonly Player[] {
  const players = useActivePlayers();
  return useMemo(
    () => sortedByName(players.filter((player) => classOf(player) === className)),
    [players, className],
  );
}

/** Gives a function that tells how the class plays each scorer. */
export function useDrillsOf(className: string): (scorer: ScorerType) => Drill {
  const { classes } = useServices();
  const all = useStore(classes.state);
  const defaults = useStore(classes.defaults);
  return useMemo(() => {
    const { drills } = classNamed(all, className);
    return (scorer) => resolveDrill(scorer, drills[scorer], defaults[scorer]);
  }, [all, defaults, className]);
}
