import { groupBy, rankedBy } from './collections';
import { formatKey, scoringKey } from './comparison';
import { metricOf, METRICS, resultOf, type Format, type Metric, type Session } from './session';

// Every function here takes the sessions of one scorer, in the order of play.

/** What a chart can draw: one figure, over the sessions of one mode and length. */
export interface Line extends Format {
  key: string;
  metric: Metric;
  sessions: readonly Session[];
}

export interface ProgressPoint {
  session: Session;
  value?: number;
  onLine: boolean;
  settingsChanged: boolean;
}

/** The largest group comes first, the latest on a tie; within a group, the figure of its mode. */
export function linesOf(sessions: readonly Session[]): Line[] {
  const groups = rankedBy([...groupBy(sessions, formatKey)], ([, group]) => [
    -group.length,
    -sessions.findLastIndex((session) => session === group.at(-1)),
  ]);
  return groups.flatMap(([groupKey, group]) => {
    const [{ mode, limit }] = group;
    const own = metricOf({ mode, limit });
    return rankedBy(METRICS, (metric) => [Number(metric !== own)]).map((metric) => ({
      key: metric === own ? groupKey : `${groupKey}-${metric}`,
      mode,
      limit,
      metric,
      sessions: group,
    }));
  });
}

export const chosenLine = (lines: readonly Line[], key: string | undefined): Line | undefined =>
  lines.find((line) => line.key === key) ?? lines[0];

export function pointsOf(sessions: readonly Session[], line: Line): ProgressPoint[] {
  const settings = sessions.map(scoringKey);
  return sessions.map((session, index) => ({
    session,
    value: resultOf(session, line.metric),
    onLine: formatKey(session) === formatKey(line),
    settingsChanged: index > 0 && settings[index] !== settings[index - 1],
  }));
}
