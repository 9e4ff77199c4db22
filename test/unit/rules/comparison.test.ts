import { compareFigures, differences } from '@/rules/comparison';
import { lasting, onDay, played, result, seriesOf, type Changes } from '@/test/unit/support/play';

const exchanges = (changes?: Changes) => played('exchanges', [], changes);

it.each([
  ['mode', { mode: 'ratio' }],
  ['length', lasting(60)],
  ['zones', { zones: { rearDepthPct: 50 } }],
  ['zones', { zones: { deepZoneOn: false, zoneBonuses: { half: 2 } } }],
  ['bonuses', { zones: { zoneBonuses: { deep: 3 } } }],
  ['coefficients', { zones: { coefWinner: 3.5 } }],
  ['layers', { layers: ['exchange', 'point'] }],
] as const)('names the %s as what differs with %j', (aspect, changes) => {
  expect(differences(exchanges(), exchanges(changes))).toEqual([aspect]);
});

it('finds two pupils comparable, also when the same zones were saved again', () => {
  expect(
    differences(exchanges(), exchanges({ playerId: 'Hugo', zones: { updatedAt: onDay(2) } })),
  ).toEqual([]);
});

it('ignores the size and bonus of a zone that is off', () => {
  const off = { deepZoneOn: false };
  const resized = { ...off, rearDepthPct: 10, zoneBonuses: { deep: 9, half: 1 } };
  expect(differences(exchanges({ zones: off }), exchanges({ zones: resized }))).toEqual([]);
});

it('ignores the coefficient of a layer that is off', () => {
  const layers = ['exchange', 'point'] as const;
  expect(
    differences(exchanges({ layers }), exchanges({ layers, zones: { coefWinner: 5 } })),
  ).toEqual([]);
});

it("minds a series' number of balls, and not its goal", () => {
  const ten = result(5, 10, seriesOf(10, 6));
  expect(differences(ten, result(5, 10, seriesOf(10, 8)))).toEqual([]);
  expect(differences(ten, result(5, 20, seriesOf(20, 6)))).toEqual(['length']);
});

it('minds the time played for a score, and not for a ratio', () => {
  const mode = 'ratio';
  expect(differences(result(1, 2), result(1, 2, { endedAt: 12 }))).toEqual(['timePlayed']);
  expect(differences(result(1, 2, { mode }), result(1, 2, { mode, endedAt: 12 }))).toEqual([]);
});

it('gives each figure of both sessions and their difference', () => {
  expect(compareFigures(result(1, 3), result(4, 5))).toEqual([
    { name: 'score', from: 3, to: 12, change: 9 },
    { name: 'ratio', from: 33.3, to: 80, change: 46.7 },
    { name: 'balls', from: 3, to: 5, change: 2 },
    { name: 'misses', from: 2, to: 1, change: -1 },
  ]);
});

it('gives no difference from a ratio that does not exist', () => {
  expect(compareFigures(result(0, 0), result(1, 2))).toContainEqual({ name: 'ratio', to: 50 });
});
