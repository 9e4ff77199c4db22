import fc from 'fast-check';

import { sum } from '@/rules/numbers';
import { CELLS, placementOf, sumPlacements } from '@/rules/placement';
import { LONG, running } from '@/test/unit/support/play';
import { anyBout, forAll } from '@/test/unit/support/properties';

it.each([
  [0, 0, 'short', 'left'],
  [0.333, 0.334, 'middle', 'left'],
  [0.334, 0.333, 'short', 'centre'],
  [0.666, 0.667, 'long', 'centre'],
  [0.667, 0.666, 'middle', 'right'],
  [1, 1, 'long', 'right'],
])('puts (%p, %p) in the %s %s cell', (x, y, depth, lane) => {
  const { cells } = placementOf([{ x, y }]);
  expect(CELLS.filter(({ index }) => cells[index])).toMatchObject([{ depth, lane }]);
});

it.each([
  [0.5, -0.001, 'net'],
  [0.5, 1.001, 'long'],
  [-0.001, 0, 'wide'],
  [1.001, 1, 'wide'],
  [-0.1, -0.01, 'net'],
  [1.1, 1.01, 'long'],
])('takes a miss at (%p, %p) as %s', (x, y, direction) => {
  expect(placementOf([{ x, y }]).misses).toEqual({ net: 0, long: 0, wide: 0, [direction]: 1 });
});

it('counts a miss with no position apart', () => {
  expect(placementOf(running('rear', ['out', 'out', LONG]).balls)).toMatchObject({
    misses: { net: 0, long: 1, wide: 0 },
    unplaced: 2,
  });
});

it('has a grid, misses and balls with no position that add up to the balls played', () => {
  forAll(anyBout, ({ balls }) => {
    const { cells, misses, unplaced } = placementOf(balls);
    expect(sum([...cells, ...Object.values(misses), unplaced])).toBe(balls.length);
  });
});

it('sums several sessions as if their balls were played in one', () => {
  forAll(fc.array(anyBout, { maxLength: 3 }), (bouts) => {
    const logs = bouts.map(({ balls }) => balls);
    expect(sumPlacements(logs.map(placementOf))).toEqual(placementOf(logs.flat()));
  });
});
