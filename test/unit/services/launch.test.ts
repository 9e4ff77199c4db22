import { startLaunch } from '@/services/launch';
import { createStandInDevice } from '@/test/stand-ins/device';
import type { PhoneStore } from '@/test/stand-ins/phone-store';
import { VERSION_1 } from '@/test/unit/storage/frozen';
import { settle } from '@/test/unit/support/app';

const OTHER_TAB = { stage: 'blocked', obstacle: 'otherTab' };

let store: PhoneStore;

function start() {
  const device = createStandInDevice({ store });
  const launch = startLaunch(device);
  const settled = () => settle().then(launch.getState);
  return { device, launch, settled };
}

beforeEach(() => {
  store = VERSION_1.storeWith();
});

it('opens the services on what is stored', async () => {
  const { launch, settled } = start();
  expect(launch.getState()).toEqual({ stage: 'opening' });
  const state = await settled();
  expect(state.stage === 'open' && state.services.players.find('zoe')?.name).toBe('Zoé');
});

it('does not wait for an upgrade to be written', async () => {
  store.outcomeOf = () => new Promise(() => {});
  expect(await start().settled()).toMatchObject({ stage: 'open' });
});

describe('another tab', () => {
  it('is waited for, with nothing read until it lets go', async () => {
    let letGo = () => {};
    store.claim = (onHeldElsewhere) => {
      onHeldElsewhere();
      return new Promise((resolve) => (letGo = resolve));
    };
    const keys = jest.spyOn(store, 'keys');
    const { settled } = start();
    expect(await settled()).toEqual(OTHER_TAB);
    expect(keys).not.toHaveBeenCalled();
    letGo();
    expect(await settled()).toMatchObject({ stage: 'open' });
  });

  it.each([
    ['while it is being read', () => Promise.resolve()],
    ['once it is open', settle],
  ])('blocks the app by taking the store %s', async (_, untilThen) => {
    let takeStore = () => {};
    store.claim = async (onHeldElsewhere) => void (takeStore = onHeldElsewhere);
    const { settled } = start();
    await untilThen();
    takeStore();
    expect(await settled()).toEqual(OTHER_TAB);
  });
});

it.each([
  ['its format key', '{"version":3,"more":true}', '[]'],
  ['a value, when the format key is damaged', '{"vers', '{"version":3,"pupils":[]}'],
])('refuses newer data, told by %s, and writes nothing', async (_, format, players) => {
  store = VERSION_1.storeWith(['rebond:format', format], ['rebond:players:0', players]);
  store.outcomeOf = jest.fn();
  expect(await start().settled()).toEqual({ stage: 'blocked', obstacle: 'newerData' });
  expect(store.outcomeOf).not.toHaveBeenCalled();
});

describe.each(['claim', 'keys'] as const)('a store that fails at %s()', (method) => {
  const cause = new Error('Locked');
  let failing: jest.SpyInstance;

  beforeEach(() => {
    failing = jest.spyOn(store, method).mockRejectedValue(cause);
  });

  it('is not taken for an empty one, and the cause is logged', async () => {
    const { device, settled } = start();
    expect(await settled()).toMatchObject({ stage: 'blocked', obstacle: 'noStorage' });
    expect(device.logged).toMatchObject([{ cause }]);
    expect(store.values).toEqual(VERSION_1.values);
  });

  it('opens on Retry, and only once after a double tap', async () => {
    const { settled } = start();
    const { retry } = (await settled()) as { retry(): void };
    failing.mockRestore();
    const keys = jest.spyOn(store, 'keys');
    retry();
    retry();
    expect(await settled()).toMatchObject({ stage: 'open' });
    expect(keys).toHaveBeenCalledTimes(1);
  });
});

it('does not wait for its own claim on Retry', async () => {
  const claim = jest.spyOn(store, 'claim');
  store.keys = () => Promise.reject(new Error('Locked'));
  const { retry } = (await start().settled()) as { retry(): void };
  retry();
  await settle();
  expect(claim).toHaveBeenCalledTimes(1);
});
