import fc from 'fast-check';

import { end, sessionsOf } from '@/rules/bout';
import { IMPACT_KINDS, SCORER_TYPES } from '@/rules/scorers';

import {
  BOTH,
  byOpponent,
  NO_LIMIT,
  running,
  seriesOf,
  type Changes,
  type Move,
  type Tap,
} from './play';

const coordinate = fc.integer({ min: -1500, max: 11500 }).map((value) => value / 10000);
const bonus = fc.integer({ min: 0, max: 10 });
const coefficient = fc.integer({ min: 1, max: 10 }).map((halves) => halves / 2);

export const anyPoint = fc.record({ x: coordinate, y: coordinate });

export const anyScorer = fc.constantFrom(...SCORER_TYPES);

export const anyZones = fc.record({
  rearDepthPct: fc.integer({ min: 10, max: 50 }),
  sideWidthPct: fc.integer({ min: 10, max: 40 }),
  deepZoneOn: fc.boolean(),
  zoneBonuses: fc.record({ rear: bonus, left: bonus, right: bonus, deep: bonus, half: bonus }),
  coefExchange: coefficient,
  coefPoint: coefficient,
  coefWinner: coefficient,
});

export const upTo = <T>(maxLength: number, item: fc.Arbitrary<T>) =>
  fc.array(item, { maxLength, size: 'max' });

function bouts(tap: fc.Arbitrary<Tap>, formats: Changes[]) {
  const move = fc.oneof(tap, fc.constantFrom<Move>(...IMPACT_KINDS, 'undo'));
  return fc
    .tuple(anyScorer, upTo(80, move), anyZones, fc.constantFrom(...formats))
    .map(([scorer, moves, zones, format]) => running(scorer, moves, { ...format, zones }));
}

/** One player's running bout, with room for more balls. */
export const anySoloBout = bouts(anyPoint, [{}, NO_LIMIT]);

export const anyBoutOfTwo = bouts(fc.oneof(anyPoint, anyPoint.map(byOpponent)), [
  BOTH,
  { ...BOTH, ...NO_LIMIT },
]);

const anySeries = bouts(anyPoint, [seriesOf(5), seriesOf(20, 12)]);

/** A running bout of any sort. */
export const anyBout = fc.oneof(anySoloBout, anyBoutOfTwo, anySeries);

/** The first player's session, from a bout of any sort. */
export const anySession = anyBout.map((bout) => sessionsOf(end(bout))[0]!);

export function forAll<T>(values: fc.Arbitrary<T>, check: (value: T) => void) {
  fc.assert(fc.property(values, check), { seed: 7, numRuns: 150 });
}
