import {
  defaultSetup,
  limitOf,
  modesOf,
  sameSetup,
  toggleLayer,
  withSeriesOf,
  type Setup,
} from '@/rules/setup';

const series: Setup = {
  mode: 'ratio',
  ratioLimit: 'balls',
  durationSec: 120,
  balls: 20,
  goal: 12,
  layers: [],
};
const unlimited: Setup = { ...series, ratioLimit: 'never' };

const TWO_MINUTES = { kind: 'time', durationSec: 120 };

it('starts at 4:00, with every layer on for Exchanges only', () => {
  expect(defaultSetup('rear')).toMatchObject({
    mode: 'bonusDuration',
    durationSec: 240,
    layers: [],
  });
  expect(defaultSetup('exchanges').layers).toEqual(['exchange', 'point', 'winner']);
});

it('offers a count for Smashes where the others offer a bonus', () => {
  expect(modesOf('smash')).toEqual(['countDuration', 'ratio']);
  expect(modesOf('side')).toEqual(['bonusDuration', 'ratio']);
});

it.each([
  [{ kind: 'never' }, unlimited],
  [{ kind: 'balls', balls: 20, goal: 12 }, series],
])('gives the limit %j to a ratio only', (limit, setup) => {
  expect(limitOf(setup, 1)).toEqual(limit);
  expect(limitOf({ ...setup, mode: 'bonusDuration' }, 1)).toEqual(TWO_MINUTES);
});

it('keeps the duration while there is no limit', () => {
  expect(limitOf({ ...unlimited, ratioLimit: 'time' }, 1)).toEqual(TWO_MINUTES);
});

it('has two players play the last duration in place of a series', () => {
  expect(limitOf(series, 2)).toEqual(TWO_MINUTES);
  expect(limitOf(unlimited, 2)).toEqual({ kind: 'never' });
});

it('keeps a goal within its series, and invents none', () => {
  expect(withSeriesOf(series, 15)).toMatchObject({ balls: 15, goal: 12 });
  expect(withSeriesOf(series, 10)).toMatchObject({ balls: 10, goal: 10 });
  expect(withSeriesOf(defaultSetup('rear'), 5).goal).toBeUndefined();
});

it('is the same setup again once a layer is switched off and back on', () => {
  const setup = defaultSetup('exchanges');
  const off = toggleLayer(setup.layers, 'exchange');
  expect(sameSetup(setup, { ...setup, layers: off }, 1)).toBe(false);
  expect(sameSetup(setup, { ...setup, layers: toggleLayer(off, 'exchange') }, 1)).toBe(true);
});

it('is the same setup whatever the lengths that are not in use', () => {
  const longer = { ...series, durationSec: 600 };
  expect(sameSetup(series, longer, 1)).toBe(true);
  expect(sameSetup(series, longer, 2)).toBe(false);
});
