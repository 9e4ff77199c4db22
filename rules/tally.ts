import type { Impact } from './impacts';
import { percent, sum, type Fraction } from './numbers';
import type { ImpactKind, ScorerType } from './scorers';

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

export const missCount = ({ counts }: Counted): number => counts.out + counts.smashLost;

export function ratioCounts({ scorerType, counts, inZone }: Counted): Fraction {
  switch (scorerType) {
    case 'smash':
      return { hits: counts.smashWon, total: counts.smashWon + counts.smashLost };
    case 'exchanges':
      return { hits: inZone, total: counts.exchange + counts.point + counts.winner };
    default:
      return { hits: inZone, total: counts.landed + counts.out };
  }
}

/** The figure that stands beside the ratio: the number of smashes, or else the bonus score. */
export function scoreOf(tally: Tally): number {
  return tally.scorerType === 'smash' ? ballCount(tally) : tally.bonusScore;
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

export function subtotalOf(
  scorerType: ScorerType,
  impacts: readonly Impact[],
  kinds: readonly ImpactKind[],
): Tally {
  return tallyOf(
    scorerType,
    impacts.filter(({ kind }) => kinds.includes(kind)),
  );
}
