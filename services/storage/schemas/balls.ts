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

const kindSchema = v.pipe(
  v.number(),
  v.transform((index): unknown => IMPACT_KINDS[index]),
  v.picklist(IMPACT_KINDS),
);

const coordinateSchema = v.optional(
  v.pipe(
    v.number(),
    v.transform((value) => value / 1000),
  ),
);

export const ballsSchema: Schema<Ball[]> = v.array(
  v.pipe(
    v.strictTuple([kindSchema, v.number(), coordinateSchema, coordinateSchema]),
    v.transform(([kind, tSec, x, y]) => ({ kind, tSec, x, y })),
  ),
);
