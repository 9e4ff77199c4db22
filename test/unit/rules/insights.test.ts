import { insightsOf } from '@/rules/insights';
import type { ScorerType } from '@/rules/scorers';
import { ballCount } from '@/rules/tally';
import { DEEP, LONG, MIDDLE, NET, played, times, type Move } from '@/test/unit/support/play';
import { anySession, forAll } from '@/test/unit/support/properties';

const said = (moves: Move[], scorer: ScorerType = 'rear') =>
  insightsOf(scorer, [played(scorer, moves)]);

it('says where most misses went, then where most balls landed, with the counts', () => {
  expect(said([...times(6, LONG), NET, NET, ...times(7, MIDDLE), ...times(3, DEEP)])).toEqual([
    { about: 'misses', where: 'long', hits: 6, total: 8 },
    { about: 'landings', where: 'middle', hits: 7, total: 10 },
  ]);
});

it('claims nothing from too few balls', () => {
  expect(said([])).toEqual([]);
  expect(said([...times(3, LONG), ...times(9, MIDDLE)])).toEqual([]);
});

it('pools the balls of several sessions', () => {
  expect(insightsOf('rear', times(2, played('rear', [NET, NET])))).toMatchObject([
    { where: 'net', total: 4 },
  ]);
});

it('claims nothing from exactly half', () => {
  expect(said(times(5, [LONG, NET, DEEP, MIDDLE]).flat())).toEqual([]);
});

it('counts misses with no position among the misses', () => {
  expect(said(['out', 'out', ...times(3, NET)])).toMatchObject([{ hits: 3, total: 5 }]);
});

it("speaks of the scorer's aim: width, length, or neither for Smashes", () => {
  const corner = times(10, { x: 0.1, y: 0.1 });
  expect(said(corner, 'side')).toMatchObject([{ where: 'left' }]);
  expect(said(corner, 'rear')).toMatchObject([{ where: 'short' }]);
  expect(said(corner, 'exchanges')).toMatchObject([{ where: 'short' }]);
  expect(said(corner, 'smash')).toEqual([]);
});

it('does not repeat the ratio by saying that a length drill was played long', () => {
  expect(said(times(10, DEEP))).toEqual([]);
});

it('makes two claims at most, each of a majority of balls that were played', () => {
  forAll(anySession, (session) => {
    const insights = insightsOf(session.scorerType, [session]);
    expect(insights.length).toBeLessThanOrEqual(2);
    for (const { hits, total } of insights) {
      expect(hits).toBeGreaterThan(total / 2);
      expect(hits).toBeLessThanOrEqual(total);
      expect(total).toBeLessThanOrEqual(ballCount(session));
    }
  });
});
