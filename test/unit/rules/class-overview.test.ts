import { classOverview } from '@/rules/class-overview';
import { groupsOf } from '@/rules/progress';
import { pupil, result } from '@/test/unit/support/play';

const pupils = ['Zoé', 'Mei', 'Hugo', 'Élise', 'Adam'].map((name) => pupil(name, '4B'));

const [group] = groupsOf([
  result(6, 10, { playerId: 'Mei', zones: { rearDepthPct: 50 } }),
  result(1, 10, { playerId: 'Zoé' }),
  result(9, 10, { playerId: 'Hugo' }),
  result(9, 10, { playerId: 'Élise', durationSec: 60 }),
  result(4, 10, { playerId: 'Zoé' }),
  result(7, 10, { playerId: 'Hugo' }),
]);

it('gives every pupil a line, with no figures for those not scored in the group', () => {
  expect(classOverview(pupils, group, 'name')).toMatchObject([
    { player: { name: 'Adam' }, sessions: [], trend: undefined },
    { player: { name: 'Élise' }, sessions: [], trend: undefined },
    { player: { name: 'Hugo' }, trend: { first: 27, latest: 21, best: 27, change: -6 } },
    { player: { name: 'Mei' }, trend: { latest: 18, change: undefined } },
    { player: { name: 'Zoé' }, trend: { first: 3, latest: 12, best: 12, change: 9 } },
  ]);
});

it.each([
  ['result', ['Hugo', 'Mei', 'Zoé', 'Adam', 'Élise']],
  ['progress', ['Zoé', 'Hugo', 'Mei', 'Adam', 'Élise']],
] as const)('sorts by %s, highest first, and those not scored last', (order, names) => {
  expect(classOverview(pupils, group, order).map(({ player }) => player.name)).toEqual(names);
});

it('flags a pupil who last played with other settings than the class', () => {
  const flagged = classOverview(pupils, group, 'name').filter((line) => line.otherSettings);
  expect(flagged).toMatchObject([{ player: { name: 'Mei' } }]);
});

it('shows the ratio for a group scored by ratio', () => {
  const [byRatio] = groupsOf([result(1, 4, { mode: 'ratio' })]);
  expect(classOverview(pupils, byRatio, 'result')[0]?.trend?.latest).toBe(25);
});

it('lists a class that has not played', () => {
  expect(classOverview(pupils, undefined, 'result')).toHaveLength(5);
});
