import { hasPosition, type Ball } from './impacts';
import { sum } from './numbers';
import { MISS_DIRECTIONS, placementOf, sumPlacements } from './placement';
import { isMiss } from './scorers';
import type { Session } from './session';
import { missCount } from './tally';

export const MISS_PARTS = [...MISS_DIRECTIONS, 'lostOnTable', 'notTapped', 'other'] as const;

/** The parts add up to the number of misses. */
export type Misses = Partial<Record<(typeof MISS_PARTS)[number], number>>;

export function missesAmong(balls: readonly Ball[]): Misses {
  const missed = balls.filter(({ kind }) => isMiss(kind));
  const { misses, cells } = placementOf(missed);
  const notTapped = missed.filter((ball) => !hasPosition(ball)).length;
  return { ...misses, lostOnTable: sum(cells), notTapped };
}

/** Without the balls, a smash lost on the table cannot always be told from one not tapped. */
export function missesOver(sessions: readonly Session[]): Misses {
  const { cells, misses, unplaced } = sumPlacements(sessions.map(({ placement }) => placement));
  const rest = sum(sessions.map(missCount)) - sum(Object.values(misses));
  const noneLostOnTable = sum(cells) === 0 || sessions.every(({ counts }) => !counts.smashLost);
  if (noneLostOnTable) return { ...misses, notTapped: rest };
  return { ...misses, [unplaced === 0 ? 'lostOnTable' : 'other']: rest };
}
