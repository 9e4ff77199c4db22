import { insightsOf } from '@/rules/insights';
import type { ScorerType } from '@/rules/scorers';
import { DEEP, LEFT, LONG, NET, running, times, type Move } from '@/test/unit/support/play';
import { anySession, forAll } from '@/test/unit/support/properties';

const said = (moves: Move[], scorer: ScorerType = 'rear') =>
  insightsOf(scorer, running(scorer, moves).impacts);

it('says where most misses went, then where most balls landed, with the counts', () => {
  expect(said([...times(6, LONG), NET, NET, ...times(7, DEEP), ...times(3, LEFT)])).toEqual([
    { about: 'misses', where: 'long', hits: 6, total: 8 },
    { about: 'landings', where: 'long', hits: 7, total: 10 },
  ]);
});

it('claims nothing from too few balls', () => {
  expect(said([])).toEqual([]);
  expect(said([...times(3, LONG), ...times(9, DEEP)])).toEqual([]);
});

it('claims nothing from exactly half', () => {
  expect(said(times(5, [LONG, NET, DEEP, LEFT]).flat())).toEqual([]);
});

it('counts misses with no position among the misses', () => {
  expect(said(['out', 'out', ...times(3, NET)])).toMatchObject([{ hits: 3, total: 5 }]);
});

it('speaks of width to the side scorer and of length to the others', () => {
  const corner = times(10, { x: 0.1, y: 0.9 });
  expect(said(corner, 'side')).toMatchObject([{ where: 'left' }]);
  expect(said(corner, 'rear')).toMatchObject([{ where: 'long' }]);
});

it('makes two claims at most, each of a majority of balls that were played', () => {
  forAll(anySession, ({ scorerType, impacts }) => {
    const insights = insightsOf(scorerType, impacts);
    expect(insights.length).toBeLessThanOrEqual(2);
    for (const { hits, total } of insights) {
      expect(hits).toBeGreaterThan(total / 2);
      expect(hits).toBeLessThanOrEqual(total);
      expect(total).toBeLessThanOrEqual(impacts.length);
    }
  });
});
