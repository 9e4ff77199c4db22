import type { Lineup } from './lineup';
import type { Placement } from './placement';
import type { Layer, Mode, ScorerType } from './scorers';
import type { Limit } from './setup';
import { hitCount, scoreOf, type Tally } from './tally';
import type { ZoneConfig } from './zones';

export const METRICS = ['score', 'ratio'] as const;
export type Metric = (typeof METRICS)[number];

export type EndReason = 'timeUp' | 'seriesDone' | 'stopped';

/** How a session is scored, and how long it lasts. */
export interface Format {
  mode: Mode;
  limit: Limit;
}

/** What each ball is worth. */
export interface Scoring {
  configSnapshot: ZoneConfig;
  layers: readonly Layer[];
}

/** Everything, besides the play itself, that decides a result. */
export interface Conditions extends Format, Scoring {
  scorerType: ScorerType;
}

/** One player's part in a finished bout, with the figures that lists and charts need. */
export interface Session extends Conditions, Lineup, Tally {
  id: string;
  /** The opponent's session, when both players were scored. */
  pairedId?: string;
  startedAt: string;
  elapsedSec: number;
  endReason: EndReason;
  placement: Placement;
}

export function conditionsOf(played: Conditions): Conditions {
  const { scorerType, mode, limit, layers, configSnapshot } = played;
  return { scorerType, mode, limit, layers, configSnapshot };
}

export const endedEarly = ({ limit, endReason }: Session): boolean =>
  endReason === 'stopped' && limit.kind !== 'never';

export const metricOf = ({ mode }: Format): Metric => (mode === 'ratio' ? 'ratio' : 'score');

export const resultOf = (session: Session, metric: Metric): number | undefined =>
  metric === 'ratio' ? session.ratio : scoreOf(session);

/** A series' goal, and whether the session reached it. */
export function goalOf(
  session: Session,
): { goal: number; balls: number; reached: boolean } | undefined {
  const { limit } = session;
  if (limit.kind !== 'balls' || limit.goal === undefined) return undefined;
  return { goal: limit.goal, balls: limit.balls, reached: hitCount(session) >= limit.goal };
}
