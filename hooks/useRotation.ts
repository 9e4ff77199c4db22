import { useStore } from 'zustand';

import { classNamed } from '@/rules/classes';
import { TABLE_SIZE, type Rotation } from '@/rules/rotation';
import type { ScorerType } from '@/rules/scorers';

import { useClassInView, usePupilsOf } from './useClasses';
import { useServices } from './useServices';
import { useTodaysSessions } from './useSessions';
import { useSetting } from './useSetting';

/** The table of the class in view, and its turns so far. The table is empty if there is none. */
export function useRotation(scorer: ScorerType): Rotation {
  const { className } = useClassInView();
  const pupils = usePupilsOf(className);
  const { table } = classNamed(useStore(useServices().classes.state), className);
  const stillInClass = table.filter((id) => pupils.some((pupil) => pupil.id === id));
  const [bothScored] = useSetting('bothPlayers');
  const turns = useTodaysSessions(scorer);
  return { table: stillInClass.length >= TABLE_SIZE.min ? stillInClass : [], turns, bothScored };
}
