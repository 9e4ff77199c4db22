import { hasPosition, type Ball } from '@/rules/impacts';
import { IMPACT_KINDS, type ImpactKind } from '@/rules/scorers';
import { thousandths } from '@/rules/table';

/** How stored data names each kind. A code is never changed or used again. */
const KIND_CODES: Record<ImpactKind, number> = {
  exchange: 0,
  point: 1,
  winner: 2,
  smashWon: 3,
  smashLost: 4,
  landed: 5,
  out: 6,
};

export const KINDS_BY_CODE = [...IMPACT_KINDS].sort((a, b) => KIND_CODES[a] - KIND_CODES[b]);

export function encodeBall(ball: Ball): number[] {
  const code = KIND_CODES[ball.kind];
  return hasPosition(ball)
    ? [code, ball.tSec, thousandths(ball.x), thousandths(ball.y)]
    : [code, ball.tSec];
}

export function decodeBall([code = -1, tSec = 0, x, y]: readonly number[]): Ball | undefined {
  const kind = KINDS_BY_CODE[code];
  return kind && { kind, tSec, x: x && x / 1000, y: y && y / 1000 };
}
