import { colors } from '@/constants/colors';
import type { ImpactKind } from '@/rules/scorers';

interface Mark {
  /** Path commands, relative to the ball's centre. */
  shape: string;
  paint: { fill: string; stroke: string; strokeWidth: number; strokeLinecap?: 'round' };
}

export const circle = (radius: number): string =>
  `m-${radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0-${2 * radius} 0z`;

const solid = (shape: string, fill: string): Mark => ({
  shape,
  paint: { fill, stroke: colors.ink, strokeWidth: 6 },
});

const DOT = solid(circle(27), colors.card);
const DIAMOND = solid('m0-40l40 40-40 40-40-40z', colors.ball.orange);

/** Within a scorer, kinds differ by shape as well as colour. */
export const MARKS: Record<ImpactKind, Mark> = {
  exchange: DOT,
  point: solid('m-26-26h52v52h-52z', colors.ball.yellow),
  winner: DIAMOND,
  smashWon: DIAMOND,
  smashLost: solid('m-36-26h72l-36 62z', colors.card),
  landed: DOT,
  out: {
    shape: 'm-25-25l50 50m0-50l-50 50',
    paint: { fill: 'none', stroke: colors.danger.DEFAULT, strokeWidth: 14, strokeLinecap: 'round' },
  },
};
