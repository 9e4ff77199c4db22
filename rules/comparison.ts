import { changeBetween } from './numbers';
import { inDateOrder, type Conditions, type Session } from './session';
import { sameFormat, type Format } from './setup';
import { ballCount, missCount, scoreOf } from './tally';
import { bonusOf, sizeOf, zonesOf, type ZoneConfig } from './zones';

export const METRICS = ['score', 'ratio'] as const;
export type Metric = (typeof METRICS)[number];

const ZONE_ASPECTS = ['zones', 'bonuses', 'coefficients'] as const;
type ZoneAspect = (typeof ZONE_ASPECTS)[number];
export type Aspect = 'mode' | 'duration' | 'timePlayed' | ZoneAspect | 'layers';

// Only what is in play counts: the size of a zone that is off changes nothing.
const IN_PLAY: Record<ZoneAspect, (config: ZoneConfig) => unknown> = {
  zones: (config) => sizeOf(config)?.pct,
  bonuses: (config) => String(zonesOf(config).map((zone) => bonusOf(config, zone))),
  coefficients: (config) => String([config.coefExchange, config.coefPoint, config.coefWinner]),
};

export function zoneDifferences(a: ZoneConfig, b: ZoneConfig): ZoneAspect[] {
  // Most sessions of a lesson share one record.
  if (a === b) return [];
  return ZONE_ASPECTS.filter((aspect) => IN_PLAY[aspect](a) !== IN_PLAY[aspect](b));
}

function settingDifferences(a: Conditions, b: Conditions): Aspect[] {
  const inZones = zoneDifferences(a.configSnapshot, b.configSnapshot);
  return a.layers.join() === b.layers.join() ? inZones : [...inZones, 'layers'];
}

export const sameSettings = (a: Conditions, b: Conditions): boolean =>
  settingDifferences(a, b).length === 0;

/** What keeps two sessions of one scorer from being compared. */
export function differences(a: Session, b: Session): Aspect[] {
  const aspects: Aspect[] = [];
  if (a.mode !== b.mode) aspects.push('mode');
  if (a.durationSec !== b.durationSec) aspects.push('duration');
  else if (a.elapsedSec !== b.elapsedSec && metricOf(a) === 'score') aspects.push('timePlayed');
  return [...aspects, ...settingDifferences(a, b)];
}

const FIGURES = ['score', 'ratio', 'balls', 'misses'] as const;

interface ComparedFigure {
  name: (typeof FIGURES)[number];
  from?: number;
  to?: number;
  change?: number;
}

export function compareFigures(a: Session, b: Session): ComparedFigure[] {
  const read = {
    score: scoreOf,
    ratio: ({ ratio }: Session) => ratio,
    balls: ballCount,
    misses: missCount,
  };
  return FIGURES.map((name) => {
    const [from, to] = [read[name](a), read[name](b)];
    return {
      name,
      from,
      to,
      change: from === undefined || to === undefined ? undefined : changeBetween(from, to),
    };
  });
}

export const metricOf = ({ mode }: Format): Metric => (mode === 'ratio' ? 'ratio' : 'score');

export const resultOf = (session: Session, metric: Metric): number | undefined =>
  metric === 'ratio' ? session.ratio : scoreOf(session);

/** The results that can back a claim: a score grows with time, so it needs the full duration. */
export function fairResults(sessions: readonly Session[], metric: Metric): number[] {
  return sessions
    .filter((session) => metric === 'ratio' || session.elapsedSec === session.durationSec)
    .flatMap((session) => resultOf(session, metric) ?? []);
}

interface Standing {
  change: number;
  personalBest: boolean;
}

/** How a session stands against the player's earlier ones under the same conditions. */
export function standingOf(session: Session, saved: readonly Session[]): Standing | undefined {
  const alike = saved.filter(
    (other) =>
      other.playerId === session.playerId &&
      other.scorerType === session.scorerType &&
      other.startedAt < session.startedAt &&
      sameFormat(other, session) &&
      sameSettings(other, session),
  );
  const earlier = fairResults(inDateOrder(alike), metricOf(session));
  const previous = earlier.at(-1);
  const [result] = fairResults([session], metricOf(session));
  if (result === undefined || previous === undefined) return undefined;
  return { change: changeBetween(previous, result), personalBest: result > Math.max(...earlier) };
}
