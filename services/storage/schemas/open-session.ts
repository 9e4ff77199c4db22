import * as v from 'valibot';

import { scoreBall } from '@/rules/impacts';
import { pause, type OpenSession } from '@/rules/session';
import type { Schema } from '@/services/storage/storage';

import { ballsSchema, encodeBalls } from './balls';
import { conditionsSchema } from './conditions';
import { dateSchema } from './date';

export function encodeOpenSession({ measuredAt, ...session }: OpenSession): unknown {
  return {
    ...session,
    elapsedMs: Math.floor(session.elapsedMs),
    impacts: encodeBalls(session.impacts),
  };
}

/** A session that was running comes back paused. */
export const openSessionSchema: Schema<OpenSession> = v.pipe(
  v.object({
    ...conditionsSchema.entries,
    id: v.string(),
    playerId: v.string(),
    opponentLabel: v.optional(v.string()),
    startedAt: dateSchema,
    state: v.picklist(['running', 'paused', 'finished']),
    elapsedMs: v.pipe(v.number(), v.minValue(0)),
    impacts: ballsSchema,
    named: v.array(v.number()),
  }),
  v.transform((stored) =>
    pause({
      ...stored,
      measuredAt: 0,
      impacts: stored.impacts.map((ball, index) => scoreBall(stored, ball, index)),
    }),
  ),
);
