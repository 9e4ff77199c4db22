import { groupBy } from './collections';
import { targetKey } from './comparison';
import { startedOn, type Day } from './days';
import { levelOf, type Level, type Thresholds } from './levels';
import { percent, sum, type Fraction } from './numbers';
import { referenceKey } from './reference';
import type { ScorerType } from './scorers';
import type { Scoring, Session } from './session';
import { ballCount, hasBalls, hitCount } from './tally';

export const SESSIONS_POOLED = 3;

/** A pupil's balls on target out of all their balls, misses included. */
export interface Mark extends Fraction {
  percent?: number;
  level?: Level;
  /** The sessions that it pools. */
  sessions: readonly Session[];
  /** Those of the same period that had another zone size or other layers. */
  strays: readonly Session[];
}

/** What the teacher has chosen to mark. */
export interface MarkScope {
  /** Without one, each pupil's last three sessions. */
  day?: Day;
  /** A `targetKey`. Without one that was played, the class's reference. */
  target?: string;
}

/** One scorer's marks for a class. */
export interface MarkColumn {
  scorer: ScorerType;
  /** Each zone size and set of layers played in the period, by its `targetKey`. */
  targets: ReadonlyMap<string, Scoring>;
  target: string;
  /** By player id, for those who played in the period. */
  marks: ReadonlyMap<string, Mark>;
}

interface Marking extends MarkScope {
  /** The class's settings as they are now. */
  present: Scoring;
  thresholds?: Thresholds;
}

function markOf(played: readonly Session[], { day, target, thresholds }: Marking): Mark {
  const isOnTarget = (session: Session): boolean => targetKey(session) === target;
  const oldestPooled = day ? undefined : played.filter(isOnTarget).at(-SESSIONS_POOLED);
  const period = oldestPooled ? played.slice(played.indexOf(oldestPooled)) : played;
  const sessions = period.filter(isOnTarget);
  const balls = { hits: sum(sessions.map(hitCount)), total: sum(sessions.map(ballCount)) };
  return {
    ...balls,
    percent: percent(balls),
    level: levelOf(balls, thresholds),
    sessions,
    strays: period.filter((session) => !isOnTarget(session)),
  };
}

/** From all of a class's sessions, in the order of play. */
export function markColumn(
  scorer: ScorerType,
  classSessions: readonly Session[],
  marking: Marking,
): MarkColumn {
  const { day, target: wanted = '', present } = marking;
  const period = day ? startedOn(day, classSessions) : classSessions;
  const played = period.filter((session) => session.scorerType === scorer && hasBalls(session));
  const targets = new Map(played.map((session) => [targetKey(session), session]));
  const target = targets.has(wanted) ? wanted : referenceKey(played, present, targetKey);
  const marks = new Map<string, Mark>();
  for (const [playerId, own] of groupBy(played, (session) => session.playerId))
    marks.set(playerId, markOf(own, { ...marking, target }));
  return { scorer, targets, target, marks };
}
