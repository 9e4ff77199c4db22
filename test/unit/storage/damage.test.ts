import { NO_CLASS } from '@/rules/class-names';
import { defaultSetup } from '@/rules/setup';
import { defaultConfig } from '@/rules/zones';
import {
  addPupil,
  collectionsOf,
  damageOf,
  namesOf,
  playAndSave,
  relaunch,
  savedIds,
  savedOf,
  type App,
} from '@/test/unit/support/app';

import { holdsBalls, holdsRecords, VERSION_1, VERSION_2 } from './frozen';

async function changeEveryCollection(app: App) {
  app.live.discard();
  app.classes.saveZones('5C', defaultConfig('rear'), 'allClasses');
  app.classes.saveSetup(NO_CLASS, 'side', defaultSetup('side'));
  app.settings.change({ tableTurns: 1 });
  app.feedback.submit('Hello');
  await app.pin.choose('2468');
  return playAndSave(app, addPupil(app, 'Nour', '5C'));
}

/** What else is lost with a collection. */
const ALSO_LOST: Record<string, string[]> = { settings: ['classInView'] };
const ALSO_LOST_IN_FORMAT_1: typeof ALSO_LOST = {
  players: ['classes'],
  zones: ['classes'],
  setups: ['classes', 'classInView'],
};

describe.each([
  { format: 1, device: VERSION_1, alsoLost: ALSO_LOST_IN_FORMAT_1 },
  { format: 2, device: VERSION_2, alsoLost: ALSO_LOST },
])('in format $format', ({ device, alsoLost }) => {
  const { values, storeWith, storeJammed, launch } = device;
  const keys = [...values.keys()];

  function allBut(collection: string, app: App) {
    const { settings, ...others } = collectionsOf(app);
    const { classInView, ...otherSettings } = settings;
    const harmed = [collection, ...(alsoLost[collection] ?? [])];
    return Object.entries({ ...others, classInView, settings: otherSettings }).filter(
      ([name]) => !harmed.includes(name),
    );
  }

  describe.each([
    ['is cut short', (key: string) => storeWith([key, values.get(key)!.slice(0, -5)])],
    ['is empty', (key: string) => storeWith([key, ''])],
    ['has the wrong shape', (key: string) => storeWith([key, '[{"id":7}]'])],
    ['is over 2 MB', (key: string) => storeWith([key, values.get(key)!.padEnd(2_200_000)])],
    ['throws when read', (key: string) => storeJammed(key)],
  ])('a value that %s', (_, damaged) => {
    it.each(keys.filter(holdsRecords))(
      'under %s is reported and kept, and the rest works',
      async (key) => {
        const collection = key.split(':')[1]!;
        const store = damaged(key);
        const kept = [...store.values].filter(([other]) => other === key || holdsBalls(other));
        const app = await launch(store);
        expect(damageOf(app)).toEqual([{ key, collection, extent: 'value', replaced: false }]);
        expect(allBut(collection, app)).toEqual(allBut(collection, await launch()));

        const id = await changeEveryCollection(app);
        const next = await relaunch(app);
        expect(savedIds(next).at(-1)).toBe(id);
        expect(namesOf(next)).toContain('Nour');
        expect([...app.store.values]).toEqual(expect.arrayContaining(kept));
      },
    );

    it.each(keys.filter(holdsBalls))("under %s costs only that session's map", async (key) => {
      const app = await launch(damaged(key));
      expect(collectionsOf(app)).toEqual(collectionsOf(await launch()));
      const maps = await Promise.all(savedOf(app).map(app.sessions.loadImpacts));
      expect(savedIds(app).filter((_, place) => !maps[place])).toEqual([key.split(':')[2]]);

      await changeEveryCollection(app);
      expect(app.store.values.get(key)).toBe(damaged(key).values.get(key));
    });

    it('under rebond:format costs nothing, and is written anew', async () => {
      const app = await launch(damaged('rebond:format'));
      expect([damageOf(app), collectionsOf(app)]).toEqual([[], collectionsOf(await launch())]);
      await changeEveryCollection(app);
      expect(app.store.values.get('rebond:format')).toBe('{"version":2}');
    });
  });

  it.each(keys.filter(holdsRecords))(
    'a read of %s that fails twice is tried again',
    async (key) => {
      const store = storeWith();
      const { get } = store;
      let failuresLeft = 2;
      store.get = (asked) =>
        asked === key && failuresLeft-- > 0 ? Promise.reject(new Error('Busy')) : get(asked);
      const app = await launch(store);
      expect([damageOf(app), collectionsOf(app)]).toEqual([[], collectionsOf(await launch())]);
    },
  );
});

it('serves the other pages of sessions when one is damaged', async () => {
  const app = await VERSION_1.launch(VERSION_1.storeWith(['rebond:sessions:1', '{']));
  expect(savedIds(app)).toEqual(['rear', 'side']);
});

it('does not draw a map that has lost balls', async () => {
  const app = await VERSION_1.launch(VERSION_1.storeWith(['rebond:impacts:rear', '[[5,1]]']));
  expect(await app.sessions.loadImpacts(savedOf(app)[0]!)).toBeUndefined();
});

it('logs why a value could not be read', async () => {
  const { device } = await VERSION_2.launch(VERSION_2.storeJammed('rebond:players:0'));
  expect(device.logged).toContainEqual({
    what: expect.stringContaining('rebond:players:0'),
    cause: new Error('The row cannot be read'),
  });
});
