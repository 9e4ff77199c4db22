import type { Player } from '@/rules/players';
import { pressKind, recordTap, undo } from '@/rules/recording';
import type { ImpactKind, ScorerType } from '@/rules/scorers';
import { advance, end, start, summarise, type OpenSession } from '@/rules/session';
import { defaultSetup } from '@/rules/setup';
import type { Point } from '@/rules/table';
import { defaultConfig, type ZoneConfig } from '@/rules/zones';

export const DEEP = { x: 0.5, y: 0.9 };
export const MIDDLE = { x: 0.5, y: 0.5 };
export const LEFT = { x: 0.1, y: 0.5 };
export const RIGHT = { x: 0.9, y: 0.5 };
export const NET = { x: 0.5, y: -0.05 };
export const LONG = { x: 0.5, y: 1.05 };
export const WIDE = { x: 1.05, y: 0.5 };

/** A tap, a kind's button, or Undo. */
export type Move = Point | ImpactKind | 'undo';

export type Changes = Partial<OpenSession> & { zones?: Partial<ZoneConfig> };

export const times = <T>(count: number, value: T) => Array<T>(count).fill(value);

export const planOf = (scorerType: ScorerType, { zones, ...changes }: Changes = {}) => ({
  ...defaultSetup(scorerType),
  scorerType,
  configSnapshot: { ...defaultConfig(scorerType), ...zones },
  playerId: 'Zoé',
  ...changes,
});

export const after = (session: OpenSession, ...moves: Move[]) =>
  moves.reduce((current, move) => {
    if (move === 'undo') return undo(current);
    return typeof move === 'string' ? pressKind(current, move) : recordTap(current, move);
  }, session);

export const onDay = (day: number) => new Date(Date.UTC(2026, 8, day, 10)).toISOString();

/** A running session, started at monotonic time 0. */
export const running = (scorer: ScorerType, moves: Move[] = [], changes: Changes = {}) =>
  after(start({ id: 'session', startedAt: onDay(1), ...planOf(scorer, changes) }, 0), ...moves);

/** A Rear session of `hits` balls in the zone and outs for the rest, by default played in full. */
export function result(
  hits: number,
  balls: number,
  { endedAt = 1200, ...changes }: Changes & { endedAt?: number } = {},
) {
  const session = running('rear', [...times(hits, DEEP), ...times(balls - hits, LONG)], changes);
  return summarise(end(advance(session, endedAt * 1000)));
}

export const pupil = (name: string, className?: string): Player => ({
  id: name,
  name,
  className,
  createdAt: onDay(1),
  deleted: false,
});
