import { scoreBall, type Ball, type Impact } from '@/rules/impacts';
import type { Session } from '@/rules/session';
import { ballCount } from '@/rules/tally';

import { decodeBall, encodeBall } from './codecs/balls';
import { validated } from './codecs/codec';
import * as format from './formats/format-2';
import { impactsKey } from './keys';
import type { Storage } from './storage';
import type { Writer } from './write-queue';

/** Each saved session's balls, under a key of their own. */
export interface SavedBalls {
  /** Nothing when they cannot be read. */
  read(session: Session): Promise<Impact[] | undefined>;
  write(writer: Writer, sessionId: string, balls: readonly Ball[]): Promise<void>;
  /** Removes the balls of every session but these: the deleted, and those whose Save was cut short. */
  keepOnly(writer: Writer, sessions: readonly Session[]): Promise<void>;
}

export function openSavedBalls(storage: Storage, atLaunch: readonly Session[]): SavedBalls {
  const stored = new Set(storage.impactOwnersAtLaunch());
  /** Found at launch and never listed since: they may belong to a page that cannot be read. */
  const unclaimed = new Set(stored);
  for (const { id } of atLaunch) unclaimed.delete(id);

  return {
    async read(session) {
      const tuples = validated(format.balls, await storage.fetch(impactsKey(session.id)));
      const balls = tuples?.flatMap((tuple) => decodeBall(tuple) ?? []);
      if (balls?.length !== ballCount(session)) return undefined;
      return balls.map((ball) => scoreBall(session.configSnapshot, ball));
    },
    write(writer, sessionId, balls) {
      stored.add(sessionId);
      return writer.set(impactsKey(sessionId), balls.map(encodeBall));
    },
    async keepOnly(writer, sessions) {
      const listed = new Set(sessions.map(({ id }) => id));
      for (const id of listed) unclaimed.delete(id);
      const damage = storage.damage.getState();
      const allPagesRead = damage.every(({ collection }) => collection !== 'sessions');
      for (const id of stored) {
        if (listed.has(id) || (unclaimed.has(id) && !allPagesRead)) continue;
        await writer.remove(impactsKey(id));
        stored.delete(id);
      }
    },
  };
}
