import { changeBetween } from './numbers';
import { metricOf, type Format, type Scoring, type Session } from './session';
import { lengthKey } from './setup';
import { ballCount, missCount, scoreOf } from './tally';
import { bonusOf, COEFFICIENT_FIELDS, sizeOf, zonesOf } from './zones';

const SCORING_ASPECTS = ['zones', 'layers', 'bonuses', 'coefficients'] as const;
type ScoringAspect = (typeof SCORING_ASPECTS)[number];
export type Aspect = 'mode' | 'length' | 'timePlayed' | ScoringAspect;

// Only what is in play counts: the size of a zone that is off changes nothing.
const IN_PLAY: Record<ScoringAspect, (scoring: Scoring) => string> = {
  zones: ({ configSnapshot }) => String(sizeOf(configSnapshot)?.pct ?? 'half'),
  layers: ({ layers }) => layers.join('.'),
  bonuses: ({ configSnapshot }) =>
    String(zonesOf(configSnapshot).map((zone) => bonusOf(configSnapshot, zone))),
  coefficients: ({ configSnapshot, layers }) =>
    String(layers.map((layer) => configSnapshot[COEFFICIENT_FIELDS[layer]])),
};

/** Equal for sessions with the same zone size and layers, which is all that a mark depends on. */
export const targetKey = (scoring: Scoring): string =>
  `${IN_PLAY.zones(scoring)}-${IN_PLAY.layers(scoring)}`;

/** Equal for sessions in which the same ball is worth the same. */
export const scoringKey = (scoring: Scoring): string =>
  SCORING_ASPECTS.map((aspect) => IN_PLAY[aspect](scoring)).join('-');

/** Equal for sessions of one mode and length. */
export const formatKey = ({ mode, limit }: Format): string => `${mode}-${lengthKey(limit)}`;

function differIn(aspect: ScoringAspect, a: Scoring, b: Scoring): boolean {
  const inPlay = IN_PLAY[aspect];
  if (aspect !== 'coefficients') return inPlay(a) !== inPlay(b);
  // A layer that only one of the two has is not a change of coefficient.
  const layers = a.layers.filter((layer) => b.layers.includes(layer));
  return inPlay({ ...a, layers }) !== inPlay({ ...b, layers });
}

/** What keeps two sessions of one scorer from being compared. */
export function differences(a: Session, b: Session): Aspect[] {
  const aspects: Aspect[] = [];
  if (a.mode !== b.mode) aspects.push('mode');
  if (lengthKey(a.limit) !== lengthKey(b.limit)) aspects.push('length');
  else if (a.elapsedSec !== b.elapsedSec && metricOf(a) === 'score') aspects.push('timePlayed');
  return [...aspects, ...SCORING_ASPECTS.filter((aspect) => differIn(aspect, a, b))];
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
    const change = from === undefined || to === undefined ? undefined : changeBetween(from, to);
    return { name, from, to, change };
  });
}
