import { advance, end, sessionsOf, start, type Bout } from '@/rules/bout';
import { conditionsFor, resolveDrill } from '@/rules/classes';
import { pupilOpponent, scoredSides, type Lineup } from '@/rules/lineup';
import type { Player } from '@/rules/players';
import { pressKind, recordTap, undo } from '@/rules/recording';
import type { ImpactKind, ScorerType } from '@/rules/scorers';
import { conditionsOf, type Conditions } from '@/rules/session';
import type { Point } from '@/rules/table';
import type { ZoneConfig } from '@/rules/zones';

export const DEEP = { x: 0.5, y: 0.9 };
export const MIDDLE = { x: 0.5, y: 0.5 };
export const LEFT = { x: 0.1, y: 0.5 };
export const RIGHT = { x: 0.9, y: 0.5 };
// These three misses are just close enough to become edge balls.
export const NET = { x: 0.5, y: -0.05 };
export const LONG = { x: 0.5, y: 1.05 };
export const WIDE = { x: 1.05, y: 0.5 };

/** The first player's, unless it has another hitter. */
export type Tap = Point & { hitter?: number };

/** A tap, a kind's button, or Undo. */
export type Move = Tap | ImpactKind | 'undo';

export const byOpponent = (point: Point): Tap => ({ ...point, hitter: 1 });

/** What sets a bout apart from Zoé playing alone with the scorer's defaults. */
export interface Changes extends Partial<Conditions & Lineup> {
  /** The first player's session id. */
  id?: string;
  startedAt?: string;
  zones?: Partial<ZoneConfig>;
  bothScored?: boolean;
}

export const BOTH: Changes = { opponent: pupilOpponent('Hugo'), bothScored: true };
export const NO_LIMIT: Changes = { mode: 'ratio', limit: { kind: 'never' } };

export const lasting = (durationSec: number): Changes => ({ limit: { kind: 'time', durationSec } });

export const seriesOf = (balls: number, goal?: number): Changes => ({
  mode: 'ratio',
  limit: { kind: 'balls', balls, goal },
});

export const times = <T>(count: number, value: T) => Array<T>(count).fill(value);

/** Mid-morning on a day of September 2026, wherever the tests run. */
export const onDay = (day: number) => new Date(2026, 8, day, 10).toISOString();

export function planOf(scorer: ScorerType, { zones, ...changes }: Changes = {}): Conditions {
  const usual = conditionsFor(resolveDrill(scorer), 1);
  const configSnapshot = { ...usual.configSnapshot, ...zones };
  return conditionsOf({ ...usual, configSnapshot, ...changes });
}

function play(bout: Bout, move: Move): Bout {
  if (move === 'undo') return undo(bout);
  return typeof move === 'string' ? pressKind(bout, move) : recordTap(bout, move, move.hitter ?? 0);
}

export const after = (bout: Bout, ...moves: Move[]) => moves.reduce(play, bout);

/** A running bout, started at monotonic time 0. */
export function running(scorer: ScorerType, moves: readonly Move[] = [], changes: Changes = {}) {
  const { id = 'session', startedAt = onDay(1), bothScored = false } = changes;
  const { playerId = 'Zoé', opponent, observerId } = changes;
  const sides = scoredSides({ playerId, opponent, observerId }, bothScored).map((side, place) => ({
    ...side,
    sessionId: place === 0 ? id : `${id}-opposite`,
  }));
  const bout = start({ ...planOf(scorer, changes), id: `${id}-bout`, startedAt, sides }, 0);
  return after(bout, ...moves);
}

/** With `endedAt`, End is pressed after that many seconds. */
export type Outcome = Changes & { endedAt?: number };

let sessionsPlayed = 0;

/** The first player's session, with an id of its own and by default played in full. */
export function played(scorer: ScorerType, moves: readonly Move[] = [], outcome: Outcome = {}) {
  const { endedAt = 1200, ...changes } = outcome;
  const bout = running(scorer, moves, { id: `session${++sessionsPlayed}`, ...changes });
  return sessionsOf(end(advance(bout, endedAt * 1000)))[0]!;
}

/** A Rear session of `hits` balls in the zone, and outs for the rest. */
export const result = (hits: number, balls: number, outcome?: Outcome) =>
  played('rear', [...times(hits, DEEP), ...times(balls - hits, LONG)], outcome);

export const pupil = (name: string, className?: string): Player => ({
  id: name,
  name,
  className,
  createdAt: onDay(1),
  deleted: false,
});
