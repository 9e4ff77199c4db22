import { defaultSetup, modesOf, sameSetup, toggleLayer, withMode } from '@/rules/setup';

it('starts at 4:00, with every layer on for Exchanges only', () => {
  expect(defaultSetup('rear')).toEqual({ mode: 'bonusDuration', durationSec: 240, layers: [] });
  expect(defaultSetup('exchanges').layers).toEqual(['exchange', 'point', 'winner']);
});

it('offers a count for Smashes where the others offer a bonus', () => {
  expect(modesOf('smash')).toEqual(['countDuration', 'ratio']);
  expect(modesOf('side')).toEqual(['bonusDuration', 'ratio']);
});

it('lets only a ratio go without a limit', () => {
  const unlimited = { mode: 'ratio', layers: [] } as const;
  expect(withMode(unlimited, 'ratio').durationSec).toBeUndefined();
  expect(withMode(unlimited, 'bonusDuration').durationSec).toBe(240);
  expect(withMode({ ...unlimited, durationSec: 90 }, 'bonusDuration').durationSec).toBe(90);
});

it('is the same setup again once a layer is switched off and back on', () => {
  const setup = defaultSetup('exchanges');
  const off = toggleLayer(setup.layers, 'exchange');
  expect(sameSetup(setup, { ...setup, layers: off })).toBe(false);
  expect(sameSetup(setup, { ...setup, layers: toggleLayer(off, 'exchange') })).toBe(true);
});
