import type { Impact } from './impacts';
import { percent, sum, type Fraction } from './numbers';
import { SCORERS, type ImpactKind, type ScorerType } from './scorers';

export type KindCounts = Record<ImpactKind, number>;

interface Counted {
  scorerType: ScorerType;
  counts: KindCounts;
  inZone: number;
}

export interface Tally extends Counted {
  bonusScore: number;
  /** A percentage to one decimal; none without balls. */
  ratio?: number;
}

export function noBalls(): KindCounts {
  return { exchange: 0, point: 0, winner: 0, smashWon: 0, smashLost: 0, landed: 0, out: 0 };
}

export const ballCount = ({ counts }: Counted): number => sum(Object.values(counts));

export const hasBalls = (counted: Counted): boolean => ballCount(counted) > 0;

export const missCount = ({ counts }: Counted): number => counts.out + counts.smashLost;

export const pointsWon = ({ counts }: Counted): number => counts.point + counts.winner;

/** The balls that did what the scorer asks. */
export function hitCount({ scorerType, counts, inZone }: Counted): number {
  return SCORERS[scorerType].hit === 'won' ? counts.smashWon : inZone;
}

export function ratioCounts(counted: Counted): Fraction {
  const leftOut = SCORERS[counted.scorerType].missesInRatio ? 0 : missCount(counted);
  return { hits: hitCount(counted), total: ballCount(counted) - leftOut };
}

/** The figure that stands beside the ratio. */
export function scoreOf(tally: Tally): number {
  return SCORERS[tally.scorerType].headline === 'count' ? ballCount(tally) : tally.bonusScore;
}

export function tallyOf(scorerType: ScorerType, impacts: readonly Impact[]): Tally {
  const tally = { scorerType, counts: noBalls(), inZone: 0, bonusScore: 0 };
  for (const { kind, zoneId, bonusApplied } of impacts) {
    tally.counts[kind] += 1;
    tally.inZone += zoneId ? 1 : 0;
    tally.bonusScore += bonusApplied;
  }
  return { ...tally, ratio: percent(ratioCounts(tally)) };
}
