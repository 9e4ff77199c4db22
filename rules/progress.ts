import { fairResults, resultOf, sameSettings, type Metric } from './comparison';
import { changeBetween } from './numbers';
import type { Session } from './session';
import { sameFormat, type Format } from './setup';

// Every function here takes the sessions of one scorer, in date order.

/** Sessions of one mode and duration. */
export interface Group extends Format {
  key: string;
  sessions: readonly Session[];
}

export interface ProgressPoint {
  session: Session;
  value?: number;
  comparable: boolean;
  settingsChanged: boolean;
}

export const TREND_FIGURES = ['first', 'latest', 'best'] as const;

export interface Trend {
  values: readonly number[];
  first: number;
  latest: number;
  best: number;
  /** None until there are two results. */
  change?: number;
}

/** The groups, the one played latest first. */
export function groupsOf(sessions: readonly Session[]): Group[] {
  const latest = sessions.at(-1);
  if (!latest) return [];
  const { mode, durationSec } = latest;
  return [
    {
      key: `${mode}-${durationSec ?? 'open'}`,
      mode,
      durationSec,
      sessions: sessions.filter((session) => sameFormat(session, latest)),
    },
    ...groupsOf(sessions.filter((session) => !sameFormat(session, latest))),
  ];
}

/** On a tie, the one played latest. */
export function largestGroup(groups: readonly Group[]): Group | undefined {
  const most = Math.max(...groups.map(({ sessions }) => sessions.length));
  return groups.find(({ sessions }) => sessions.length === most);
}

export function pointsOf(
  sessions: readonly Session[],
  line: Format,
  metric: Metric,
): ProgressPoint[] {
  return sessions.map((session, index) => ({
    session,
    value: resultOf(session, metric),
    comparable: sameFormat(session, line),
    settingsChanged: !sameSettings(session, sessions[index - 1] ?? session),
  }));
}

export function likeTheLatest(sessions: readonly Session[]): Session[] {
  const latest = sessions.at(-1);
  return latest ? sessions.filter((session) => sameSettings(session, latest)) : [];
}

/** What can honestly be said of one player's sessions in one group. */
export function trendOf(sessions: readonly Session[], metric: Metric): Trend | undefined {
  const values = fairResults(likeTheLatest(sessions), metric);
  const [first] = values;
  const latest = values.at(-1);
  if (first === undefined || latest === undefined) return undefined;
  const change = values.length > 1 ? changeBetween(first, latest) : undefined;
  return { values, first, latest, best: Math.max(...values), change };
}
