import * as v from 'valibot';

import { hasPosition, type Ball } from '@/rules/impacts';
import { IMPACT_KINDS } from '@/rules/scorers';
import { thousandths } from '@/rules/table';
import type { Schema } from '@/services/storage/storage';

/** A ball is `[kind, second, x, y]`, with x and y in thousandths, or just `[kind, second]`. */
export function encodeBalls(balls: readonly Ball[]): number[][] {
  return balls.map((ball) => {
    const kind = IMPACT_KINDS.indexOf(ball.kind);
    return hasPosition(ball)
      ? [kind, ball.tSec, thousandths(ball.x), thousandths(ball.y)]
      : [kind, ball.tSec];
  });
}

function decodeBall([kindIndex = -1, tSec, x, y]: readonly number[]): Ball {
  const kind = IMPACT_KINDS[kindIndex];
  if (!kind || tSec === undefined) throw new Error('A ball has no kind or no time');
  return { kind, tSec, x: x && x / 1000, y: y && y / 1000 };
}

const isTuple = (ball: unknown): boolean =>
  Array.isArray(ball) && (ball.length === 2 || ball.length === 4) && ball.every(Number.isFinite);

// One check for the whole list: a schema for each number holds up Results.
export const ballsSchema: Schema<Ball[]> = v.pipe(
  v.custom<number[][]>((balls) => Array.isArray(balls) && balls.every(isTuple)),
  v.transform((tuples) => tuples.map(decodeBall)),
);
