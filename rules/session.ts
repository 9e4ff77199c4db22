import type { Impact } from './impacts';
import { placementOf, type Placement } from './placement';
import type { ScorerType } from './scorers';
import type { Setup } from './setup';
import { tallyOf, type Tally } from './tally';
import type { ZoneConfig } from './zones';

/** Everything, besides the play itself, that decides a result. */
export interface Conditions extends Setup {
  scorerType: ScorerType;
  configSnapshot: ZoneConfig;
}

export interface Sides {
  playerId: string;
  opponentLabel?: string;
}

export interface SessionPlan extends Conditions, Sides {}

interface StartedSession extends SessionPlan {
  id: string;
  startedAt: string;
}

/** The session between Start and Save. */
export interface OpenSession extends StartedSession {
  state: 'running' | 'paused' | 'finished';
  elapsedMs: number;
  /** While running: the monotonic time at which `elapsedMs` was true. */
  measuredAt: number;
  impacts: readonly Impact[];
  /** Indexes of the impacts for which a button was pressed. */
  named: readonly number[];
}

/** A session that is over, with the figures that lists and charts need. */
export interface Session extends StartedSession, Tally {
  state: 'finished' | 'saved';
  elapsedSec: number;
  placement: Placement;
}

export function start(session: StartedSession, now: number): OpenSession {
  return { ...session, state: 'running', elapsedMs: 0, measuredAt: now, impacts: [], named: [] };
}

export const elapsedSeconds = ({ elapsedMs }: OpenSession): number => Math.floor(elapsedMs / 1000);

export const ranOutOfTime = (session: OpenSession): boolean =>
  elapsedSeconds(session) === session.durationSec;

/** Brings the clock up to `now`. It comes before every other move, so none passes the deadline. */
export function advance(session: OpenSession, now: number): OpenSession {
  if (session.state !== 'running') return session;
  const limitMs = (session.durationSec ?? Infinity) * 1000;
  const elapsedMs = Math.min(session.elapsedMs + (now - session.measuredAt), limitMs);
  return {
    ...session,
    elapsedMs,
    measuredAt: now,
    state: elapsedMs < limitMs ? 'running' : 'finished',
  };
}

export function pause(session: OpenSession): OpenSession {
  return session.state === 'running' ? { ...session, state: 'paused' } : session;
}

export function resume(session: OpenSession, now: number): OpenSession {
  return session.state === 'paused' ? { ...session, state: 'running', measuredAt: now } : session;
}

export function end(session: OpenSession): OpenSession {
  return { ...session, state: 'finished' };
}

export function summarise(session: OpenSession): Session {
  const { impacts, named, elapsedMs, measuredAt, ...started } = session;
  return {
    ...started,
    ...tallyOf(session.scorerType, impacts),
    state: 'finished',
    elapsedSec: elapsedSeconds(session),
    placement: placementOf(impacts),
  };
}

export const endedEarly = ({ durationSec, elapsedSec }: Session): boolean =>
  durationSec !== undefined && elapsedSec < durationSec;

export function inDateOrder(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((a, b) =>
    a.startedAt < b.startedAt ? -1 : Number(a.startedAt > b.startedAt),
  );
}
