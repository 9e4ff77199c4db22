import { percent, sum, type Fraction } from './numbers';
import { likeTheLatest } from './progress';
import type { Session } from './session';
import { ballCount, missCount, ratioCounts } from './tally';

export const LEVELS = ['insufficient', 'fragile', 'satisfactory', 'veryGood'] as const;
export type Level = (typeof LEVELS)[number];

const SESSIONS_POOLED = 3;
export const MIN_BALLS_FOR_LEVEL = 20;

/** The ratios, in rising percentages, at which the second, third and fourth levels begin. */
export type Thresholds = readonly [number, number, number];

export interface Mastery extends Fraction {
  misses: number;
  /** None while there are too few balls. */
  level?: Level;
}

/** A percentage as typed: "40", "40 %" or "37,5". */
export function readThreshold(typed: string): number | undefined {
  const digits = /^\s*(\d+(?:[.,]\d)?)\s*%?\s*$/.exec(typed)?.[1];
  const value = Number(digits?.replace(',', '.'));
  return value > 0 && value <= 100 ? value : undefined;
}

type TypedThresholds = readonly (number | undefined)[];

export function thresholdFault(
  values: TypedThresholds,
  index: number,
): 'notPercent' | 'notRising' | undefined {
  const value = values[index];
  if (value === undefined) return 'notPercent';
  return value <= (values[index - 1] ?? 0) ? 'notRising' : undefined;
}

export function asThresholds(values: TypedThresholds): Thresholds | undefined {
  const [low, middle, high] = values;
  const sound = values.every((_, index) => !thresholdFault(values, index));
  return sound && low && middle && high ? [low, middle, high] : undefined;
}

/** From one player's sessions in one group, in date order. */
export function masteryOf(sessions: readonly Session[], thresholds: Thresholds): Mastery {
  const pooled = likeTheLatest(sessions)
    .filter((session) => ballCount(session) > 0)
    .slice(-SESSIONS_POOLED);
  const hits = sum(pooled.map((session) => ratioCounts(session).hits));
  const total = sum(pooled.map((session) => ratioCounts(session).total));
  const ratio = percent({ hits, total }) ?? 0;
  const level = LEVELS[thresholds.filter((threshold) => ratio >= threshold).length];
  return {
    hits,
    total,
    misses: sum(pooled.map(missCount)),
    level: total >= MIN_BALLS_FOR_LEVEL ? level : undefined,
  };
}
