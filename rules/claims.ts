import { formatKey, scoringKey } from './comparison';
import { changeBetween } from './numbers';
import { metricOf, resultOf, type Metric, type Session } from './session';
import { ballCount, hasBalls } from './tally';

// What can honestly be said of a pupil's progress. Sessions come in the order of play.

const MIN_BALLS_FOR_RATIO = 10;
/** One whistle stops every table, and they did not all start together. */
const MIN_PERCENT_OF_DURATION = 90;

export const TREND_FIGURES = ['first', 'latest', 'best'] as const;

/** Why a session backs no claim. */
export type Exclusion = 'noBalls' | 'otherSettings' | 'fewBalls' | 'incomplete';

interface Result {
  session: Session;
  value: number;
}

export interface Trend {
  first?: Result;
  latest?: Result;
  best?: Result;
  /** From first to latest; none until there are two results. */
  change?: number;
  leftOut: ReadonlyMap<Session, Exclusion>;
}

function isComplete({ limit, elapsedSec, endReason }: Session): boolean {
  if (limit.kind !== 'time') return endReason === 'seriesDone';
  return elapsedSec * 100 >= limit.durationSec * MIN_PERCENT_OF_DURATION;
}

function exclusionOf(session: Session, metric: Metric, settings: string): Exclusion | undefined {
  if (!hasBalls(session)) return 'noBalls';
  if (scoringKey(session) !== settings) return 'otherSettings';
  if (metric === 'score') return isComplete(session) ? undefined : 'incomplete';
  const enough = ballCount(session) >= MIN_BALLS_FOR_RATIO || session.endReason === 'seriesDone';
  return enough && session.ratio !== undefined ? undefined : 'fewBalls';
}

function trendWith(sessions: readonly Session[], metric: Metric, settings: string): Trend {
  const leftOut = new Map<Session, Exclusion>();
  const counted: Result[] = [];
  let best: Result | undefined;
  for (const session of sessions) {
    const exclusion = exclusionOf(session, metric, settings);
    const result = { session, value: resultOf(session, metric) ?? 0 };
    if (exclusion) leftOut.set(session, exclusion);
    else counted.push(result);
    // A score reached in less time was still reached.
    const canBeBest = !exclusion || exclusion === 'incomplete';
    if (canBeBest && result.value > (best?.value ?? -1)) best = result;
  }
  const [first, latest] = [counted[0], counted.at(-1)];
  const hasMoved = first && latest && first !== latest;
  const change = hasMoved ? changeBetween(first.value, latest.value) : undefined;
  return { first, latest, best, change, leftOut };
}

/** Over a pupil's sessions of one group. One who never played the reference goes by their latest. */
export function trendOf(sessions: readonly Session[], metric: Metric, reference: string): Trend {
  const played = sessions.filter(hasBalls).map(scoringKey);
  const settings = played.includes(reference) ? reference : (played.at(-1) ?? reference);
  return trendWith(sessions, metric, settings);
}

interface Standing {
  change: number;
  /** The session that the change is measured from. */
  since: Session;
  /** The pupil has played this scorer since then, in a way that does not compare. */
  skipsSessions: boolean;
  personalBest: boolean;
}

/** How a session, saved or not, stands against the player's earlier ones of the same kind. */
export function standingOf(session: Session, saved: readonly Session[]): Standing | undefined {
  const own = saved.filter(
    ({ playerId, scorerType }) =>
      playerId === session.playerId && scorerType === session.scorerType,
  );
  const place = own.findIndex(({ id }) => id === session.id);
  const earlier = place < 0 ? own : own.slice(0, place);
  const [metric, settings] = [metricOf(session), scoringKey(session)];
  const group = earlier.filter((other) => formatKey(other) === formatKey(session));
  const { latest, best } = trendWith(group, metric, settings);
  const result = trendWith([session], metric, settings).latest;
  if (!result || !latest || !best) return undefined;
  return {
    change: changeBetween(latest.value, result.value),
    since: latest.session,
    skipsSessions: latest.session !== earlier.findLast(hasBalls),
    personalBest: result.value > best.value,
  };
}
