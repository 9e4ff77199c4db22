import { scoringKey } from '@/rules/comparison';
import { markColumn } from '@/rules/marks';
import { linesOf } from '@/rules/progress';
import { rankPupils, type SortOrder } from '@/rules/ranking';
import { lasting, planOf, pupil, result } from '@/test/unit/support/play';

const pupils = ['Adam', 'Élise', 'Hugo', 'Mei', 'Zoé'].map((name) => pupil(name, '4B'));

const classSessions = [
  result(6, 10, { playerId: 'Mei', zones: { rearDepthPct: 50 } }),
  result(1, 10, { playerId: 'Zoé' }),
  result(9, 10, { playerId: 'Hugo' }),
  result(0, 10, { playerId: 'Élise', ...lasting(60) }),
  result(4, 10, { playerId: 'Zoé' }),
  result(7, 10, { playerId: 'Hugo' }),
];

function ranked(order: SortOrder, sessions = classSessions) {
  const present = planOf('rear');
  const column = markColumn('rear', sessions, { present });
  return rankPupils(pupils, {
    column,
    line: linesOf(sessions)[0]!,
    reference: scoringKey(present),
    order,
  });
}

it('gives each pupil who has played their mark, and their progress within the group', () => {
  expect(ranked('name')).toMatchObject([
    { player: { name: 'Élise' }, mark: { percent: 0 }, trend: { latest: undefined } },
    { player: { name: 'Hugo' }, mark: { percent: 80 }, trend: { best: { value: 27 }, change: -6 } },
    { player: { name: 'Mei' }, mark: { percent: undefined }, trend: { latest: { value: 18 } } },
    { player: { name: 'Zoé' }, mark: { percent: 25 }, trend: { best: { value: 12 }, change: 9 } },
  ]);
});

it.each([
  ['result', ['Hugo', 'Zoé', 'Élise', 'Mei']],
  ['progress', ['Zoé', 'Hugo', 'Élise', 'Mei']],
] as const)('sorts by %s, highest first, and those with no figure last', (order, names) => {
  expect(ranked(order).map(({ player }) => player.name)).toEqual(names);
});

it('flags the pupil who played another size than the class', () => {
  const flagged = ranked('name').filter(({ mark }) => mark.strays.length > 0);
  expect(flagged).toMatchObject([{ player: { name: 'Mei' } }]);
});

it('follows the ratio for a group scored by ratio', () => {
  expect(ranked('result', [result(3, 12, { mode: 'ratio' })])[0]?.trend.latest?.value).toBe(25);
});
