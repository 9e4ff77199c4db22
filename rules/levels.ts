import { percent, type Fraction } from './numbers';
import { tidy } from './text';

export const LEVELS = ['insufficient', 'fragile', 'satisfactory', 'veryGood'] as const;
export type Level = (typeof LEVELS)[number];

export const MIN_BALLS_FOR_LEVEL = 20;

/** The rising percentages at which the second, third and fourth levels begin. */
export type Thresholds = readonly [number, number, number];

/** A percentage as typed: "40", "40 %" or "33,33". */
export function readThreshold(typed: string): number | undefined {
  const digits = /^(\d+(?:[.,]\d*)?) ?%?$/.exec(tidy(typed))?.[1];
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

/** Judged to the one decimal that is shown, so that two thirds reaches a threshold of 66.67. */
export function levelOf(balls: Fraction, thresholds: Thresholds | undefined): Level | undefined {
  if (!thresholds || balls.total < MIN_BALLS_FOR_LEVEL) return undefined;
  const tenths = Math.round((percent(balls) ?? 0) * 10);
  return LEVELS[thresholds.filter((threshold) => tenths >= Math.round(threshold * 10)).length];
}
