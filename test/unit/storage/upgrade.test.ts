import { defaultConfig } from '@/rules/zones';
import { createPhoneStore, type PhoneStore } from '@/test/stand-ins/phone-store';
import {
  addPupil,
  collectionsOf,
  damageOf,
  isFailing,
  mendAndRetry,
  namesOf,
  openIds,
  openOf,
  relaunch,
  savedIds,
  settingsOf,
  storedText,
  storesDuring,
  type App,
} from '@/test/unit/support/app';

import { asStored, holdsBalls, holdsRecords, VERSION_1 } from './frozen';

const OLD_PARTS = [...VERSION_1.values.keys()].filter(holdsRecords);
const WRITTEN = ['rebond:format', 'rebond:classes:0', ...OLD_PARTS];

/** After an upgrade that nothing disturbed. */
let upgraded: App;

const versionUnder = (store: PhoneStore, key: string) =>
  JSON.parse(store.values.get(key) ?? '{}').version ?? 1;

const oldValuesIn = (store: PhoneStore) =>
  [...store.values.keys()].filter((key) => !holdsBalls(key) && versionUnder(store, key) !== 2);

const contentOf = ({ values }: PhoneStore) =>
  Object.fromEntries([...values].map(([key, value]) => [key, JSON.parse(value)]));

function expectUpgraded(app: App) {
  expect(damageOf(app)).toEqual([]);
  expect(collectionsOf(app)).toEqual(collectionsOf(upgraded));
  expect(contentOf(app.store)).toEqual(contentOf(upgraded.store));
}

/** All that a launch on these stores can leave, killed at any write and with any one key refused. */
async function interrupted(stores: PhoneStore[]) {
  const distinct = new Map<string, PhoneStore>();
  for (const { values } of stores) {
    for (const refused of ['nothing', ...WRITTEN]) {
      const copy = createPhoneStore(values);
      copy.outcomeOf = (key) => (key === refused ? 'refused' : 'done');
      for (const store of await storesDuring(copy, () => VERSION_1.launch(copy)))
        distinct.set(storedText({ store }), store);
    }
  }
  return [...distinct.values()];
}

beforeAll(async () => {
  upgraded = await VERSION_1.launch();
});

it('stores every value in format 2, and leaves the balls as they are', () => {
  const { store } = upgraded;
  expect(oldValuesIn(store)).toEqual([]);
  expect([...store.values].filter(([key]) => !WRITTEN.includes(key))).toEqual(
    [...VERSION_1.values].filter(([key]) => holdsBalls(key)),
  );
});

it('happens once', async () => {
  const store = createPhoneStore(upgraded.store.values);
  store.outcomeOf = jest.fn();
  expectUpgraded(await VERSION_1.launch(store));
  expect(store.outcomeOf).not.toHaveBeenCalled();
});

describe('killed or refused at any write, twice over', () => {
  let stores: PhoneStore[];

  beforeAll(async () => {
    stores = await interrupted(await interrupted([VERSION_1.storeWith()]));
  }, 60_000);

  it('keeps an older app out from the first new value on', () => {
    const touched = stores.filter((store) => WRITTEN.some((key) => versionUnder(store, key) === 2));
    expect(new Set(touched.map((store) => versionUnder(store, 'rebond:format')))).toEqual(
      new Set([2]),
    );
  });

  it('is finished by the next launch, with nothing lost', async () => {
    expect(stores.length).toBeGreaterThan(WRITTEN.length);
    for (const { values } of stores)
      expectUpgraded(await VERSION_1.launch(createPhoneStore(values)));
  }, 60_000);
});

describe.each(['refused', 'failsButLands'] as const)('a write that ends as %p', (outcome) => {
  it.each(WRITTEN)('under %s hides nothing, and is finished by Retry', async (failing) => {
    const store = VERSION_1.storeWith();
    store.outcomeOf = (key) => (key === failing ? outcome : 'done');
    const app = await VERSION_1.launch(store);
    expect([collectionsOf(app), isFailing(app)]).toEqual([collectionsOf(upgraded), true]);

    await mendAndRetry(app);
    expect(isFailing(app)).toBe(false);
    expectUpgraded(await relaunch(app));
  });
});

it('saves a session while an old page cannot be rewritten', async () => {
  const store = VERSION_1.storeWith();
  store.outcomeOf = (key) => (key === 'rebond:sessions:0' ? 'refused' : 'done');
  const app = await VERSION_1.launch(store);
  app.live.end();
  expect(await app.live.save()).toBe(true);
  expect(savedIds(await relaunch(app))).toEqual([...savedIds(upgraded), 'open']);
});

describe('a part that could not be read at first', () => {
  const drillsOf = ({ classes }: App) => [
    classes.drillOf('4B', 'rear'),
    classes.drillOf('4B', 'side'),
  ];

  it.each(OLD_PARTS)('is upgraded when it can: %s', async (key) => {
    const app = await relaunch(await VERSION_1.launch(VERSION_1.storeJammed(key)));
    expect([damageOf(app), oldValuesIn(app.store)]).toEqual([[], []]);
    expect({ ...collectionsOf(app), classes: drillsOf(app) }).toEqual({
      ...collectionsOf(upgraded),
      classes: drillsOf(upgraded),
    });
  });

  it('does not undo what was set meanwhile', async () => {
    const jammed = await VERSION_1.launch(VERSION_1.storeJammed(...OLD_PARTS));
    addPupil(jammed, 'Mei', '5C');
    jammed.settings.change({ soundOn: true });
    jammed.classes.saveZones('4B', { ...defaultConfig('side'), sideWidthPct: 40 }, 'thisClass');

    const app = await relaunch(jammed);
    expect(namesOf(app)).toEqual(['Zoé', 'Hugo', 'Mei']);
    expect(settingsOf(app)).toMatchObject({ language: 'fr', soundOn: true, classInView: '5C' });
    expect(drillsOf(app)).toMatchObject([
      { setup: { durationSec: 60 } },
      { zones: { sideWidthPct: 40 } },
    ]);
  });
});

describe('what format 1 could leave half done', () => {
  const openSession = JSON.parse(VERSION_1.values.get('rebond:open:0')!);
  const launchWith = async (values: object) =>
    relaunch(await VERSION_1.launch(VERSION_1.storeWith(...asStored(values))));

  it('counts a session that is both saved and open as saved', async () => {
    const app = await launchWith({ 'rebond:open:0': { ...openSession, id: 'smash' } });
    expect([openOf(app), savedIds(app)]).toEqual([undefined, savedIds(upgraded)]);
  });

  it('keeps an open session that waits behind another', async () => {
    const app = await launchWith({ 'rebond:open:1': { ...openSession, id: 'later' } });
    expect(openIds(app)).toEqual(['later']);
    app.live.discard();
    expect(openIds(app)).toEqual(['open']);
  });

  it('keeps the recovery code of a PIN whose record went on in a second part', async () => {
    const app = await launchWith({ 'rebond:pin:1': { isSet: true, wrongTries: 3, waitSec: 0 } });
    expect(await app.pin.recover('1111 2222 3333')).toBe(true);
  });
});
