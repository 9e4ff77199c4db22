import fc from 'fast-check';

import { IMPACT_KINDS, SCORERS } from '@/rules/scorers';

import { running, type Move } from './play';

const coordinate = fc.integer({ min: -1500, max: 11500 }).map((value) => value / 10000);
const bonus = fc.integer({ min: 0, max: 10 });
const coefficient = fc.integer({ min: 1, max: 10 }).map((halves) => halves / 2);

export const anyPoint = fc.record({ x: coordinate, y: coordinate });

const anyZones = fc.record({
  rearDepthPct: fc.integer({ min: 10, max: 50 }),
  sideWidthPct: fc.integer({ min: 10, max: 40 }),
  deepZoneOn: fc.boolean(),
  zoneBonuses: fc.record({ rear: bonus, left: bonus, right: bonus, deep: bonus, half: bonus }),
  coefExchange: coefficient,
  coefPoint: coefficient,
  coefWinner: coefficient,
});

const anyMoves = fc.array(fc.oneof(anyPoint, fc.constantFrom<Move>(...IMPACT_KINDS, 'undo')), {
  maxLength: 80,
  size: 'max',
});

export const anySession = fc
  .tuple(fc.constantFrom(...SCORERS), anyMoves, anyZones)
  .map(([scorer, moves, zones]) => running(scorer, moves, { zones }));

export function forAll<T>(values: fc.Arbitrary<T>, check: (value: T) => void) {
  fc.assert(fc.property(values, check), { seed: 7, numRuns: 150 });
}
