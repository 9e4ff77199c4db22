import fc from 'fast-check';

import { changeBetween, percent } from '@/rules/numbers';
import { forAll } from '@/test/unit/support/properties';

it.each([
  [0, 5, 0],
  [1, 3, 33.3],
  [2, 3, 66.7],
  [1, 16, 6.3],
  [23, 80, 28.8],
  [201, 400, 50.3],
  [500, 500, 100],
])('rounds %p of %p to %p', (hits, total, expected) => {
  expect(percent({ hits, total })).toBe(expected);
});

it('gives no ratio, and not 0, without balls', () => {
  expect(percent({ hits: 0, total: 0 })).toBeUndefined();
});

it('gives the nearest tenth, and the higher one at a tie', () => {
  forAll(fc.tuple(fc.nat(500), fc.integer({ min: 1, max: 500 })), ([hits, others]) => {
    const total = hits + others;
    const error = Math.round(percent({ hits, total })! * 10) * total - 1000 * hits;
    expect(2 * error).toBeGreaterThan(-total);
    expect(2 * error).toBeLessThanOrEqual(total);
  });
});

it.each([
  [33.3, 66.7, 33.4],
  [0.3, 0.1, -0.2],
  [50, 50, 0],
])('gives the change from %p to %p as exactly %p', (from, to, change) => {
  expect(changeBetween(from, to)).toBe(change);
});
