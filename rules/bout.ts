import type { Impact } from './impacts';
import { reversed, withPlayer, type Lineup } from './lineup';
import { placementOf } from './placement';
import { conditionsOf, type Conditions, type EndReason, type Session } from './session';
import { tallyOf } from './tally';

/** A scored player. Each side becomes a session of its own. */
export interface Side extends Lineup {
  sessionId: string;
}

export interface LoggedBall extends Impact {
  /** The hitter's place in `sides`. */
  hitter: number;
  /** False for a tap, until a button is pressed for it. */
  named: boolean;
}

interface StartedBout extends Conditions {
  id: string;
  startedAt: string;
  /** One, or two when both players are scored. */
  sides: readonly Side[];
}

/** The play between Start and Save: one clock, and one log of balls in the order they landed. */
export interface Bout extends StartedBout {
  state: 'running' | 'paused' | 'finished';
  /** Set once it is finished. */
  endReason?: EndReason;
  elapsedMs: number;
  /** While running: the monotonic time at which `elapsedMs` was true. */
  measuredAt: number;
  balls: readonly LoggedBall[];
  endsSwapped: boolean;
}

export function start(bout: StartedBout, now: number): Bout {
  return {
    ...bout,
    state: 'running',
    elapsedMs: 0,
    measuredAt: now,
    balls: [],
    endsSwapped: false,
  };
}

export const scoresBoth = ({ sides }: Bout): boolean => sides.length > 1;

export const ballsOf = ({ balls }: Pick<Bout, 'balls'>, side: number): LoggedBall[] =>
  balls.filter(({ hitter }) => hitter === side);

export const elapsedSeconds = ({ elapsedMs }: Bout): number => Math.floor(elapsedMs / 1000);

export const isSeriesDone = ({ limit, balls }: Bout): boolean =>
  limit.kind === 'balls' && balls.length >= limit.balls;

export const isClockRunning = (bout: Bout): boolean =>
  bout.state === 'running' && !isSeriesDone(bout);

export const reachedLimit = (bout: Bout): boolean =>
  bout.endReason === 'timeUp' || isSeriesDone(bout);

/** Brings the clock up to `now`. It comes before every other move, so none passes the deadline. */
export function advance(bout: Bout, now: number): Bout {
  if (bout.state !== 'running') return bout;
  const limitMs = bout.limit.kind === 'time' ? bout.limit.durationSec * 1000 : Infinity;
  const playedMs = isClockRunning(bout) ? now - bout.measuredAt : 0;
  const elapsedMs = Math.min(bout.elapsedMs + playedMs, limitMs);
  const advanced = { ...bout, elapsedMs, measuredAt: now };
  return elapsedMs < limitMs ? advanced : { ...advanced, state: 'finished', endReason: 'timeUp' };
}

export function pause(bout: Bout): Bout {
  return bout.state === 'running' ? { ...bout, state: 'paused' } : bout;
}

export function resume(bout: Bout, now: number): Bout {
  return bout.state === 'paused' ? { ...bout, state: 'running', measuredAt: now } : bout;
}

export function end(bout: Bout): Bout {
  if (bout.state === 'finished') return bout;
  return { ...bout, state: 'finished', endReason: isSeriesDone(bout) ? 'seriesDone' : 'stopped' };
}

export const swapEnds = (bout: Bout): Bout => ({ ...bout, endsSwapped: !bout.endsSwapped });

/** Corrects a side's name. Giving it the other side's name exchanges the two. */
export function reassign(bout: Bout, place: number, playerId: string): Bout {
  const side = bout.sides[place];
  if (!side) return bout;
  const corrected = withPlayer(side, playerId);
  const sides = bout.sides.map((other) =>
    other === side ? corrected : { ...other, ...reversed(corrected) },
  );
  return { ...bout, sides };
}

/** The bout with these sides only, and their balls. */
export function withSides(bout: Bout, sides: readonly Side[]): Bout {
  const places = bout.sides.map(({ sessionId }) =>
    sides.findIndex((side) => side.sessionId === sessionId),
  );
  const balls = bout.balls
    .map((ball) => ({ ...ball, hitter: places[ball.hitter] ?? -1 }))
    .filter(({ hitter }) => hitter >= 0);
  return { ...bout, sides, balls };
}

/** A session for each side, in the order of the sides. */
export function sessionsOf(bout: Bout): Session[] {
  return bout.sides.map(({ sessionId, ...lineup }, place) => {
    const balls = ballsOf(bout, place);
    return {
      ...conditionsOf(bout),
      ...lineup,
      ...tallyOf(bout.scorerType, balls),
      id: sessionId,
      pairedId: bout.sides[1 - place]?.sessionId,
      startedAt: bout.startedAt,
      elapsedSec: elapsedSeconds(bout),
      endReason: bout.endReason ?? 'stopped',
      placement: placementOf(balls),
    };
  });
}
