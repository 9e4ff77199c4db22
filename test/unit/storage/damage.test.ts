import { defaultConfig } from '@/rules/zones';
import { NewerFormatError } from '@/services/storage/storage';
import { createPhoneStore } from '@/test/stand-ins/phone-store';
import {
  addPupil,
  namesOf,
  openOf,
  playAndSave,
  playToResults,
  relaunch,
  relaunchJammed,
  savedIds,
  savedOf,
  settle,
  workIn,
  type App,
} from '@/test/unit/support/app';

import { launchVersion1, VERSION_1, version1With } from './version-1';

const KEYS = [...VERSION_1.keys()];
const holdsBalls = (key: string) => key.includes('impacts');

const DAMAGE = Object.entries({
  'is cut short': (key: string) => version1With(key, VERSION_1.get(key)!.slice(0, -5)),
  'is empty': (key: string) => version1With(key, ''),
  'has the wrong shape': (key: string) => version1With(key, '[{"id":7}]'),
  'is over 2 MB': (key: string) => version1With(key, VERSION_1.get(key)!.padEnd(2_200_000)),
  'throws when read': (key: string) =>
    Object.assign(createPhoneStore(VERSION_1), { jammed: new Set([key]) }),
});

const collectionsOf = (app: App) => ({
  players: app.players.state.getState(),
  zones: app.zones.state.getState(),
  setups: app.setups.state.getState(),
  settings: app.settings.state.getState(),
  pin: app.pin.state.getState(),
  feedback: app.feedback.state.getState(),
  open: openOf(app),
  sessions: savedOf(app),
});

async function changeEveryCollection(app: App) {
  app.live.discard();
  app.zones.save(defaultConfig('rear'));
  app.setups.remember('side', { className: '5C' });
  app.settings.change({ tableTurns: 1 });
  app.feedback.submit('Hello');
  await app.pin.choose('2468');
  return playAndSave(app, addPupil(app, 'Mei', '5C'));
}

describe.each(DAMAGE)('a value that %s', (_, damaged) => {
  it.each(KEYS.filter((key) => !holdsBalls(key)))(
    'under %s is reported and kept, and the rest works',
    async (key) => {
      const holds = key.split(':')[1]!;
      const store = damaged(key);
      const kept = [...store.values].filter(([other]) => other === key || holdsBalls(other));
      const app = await launchVersion1(store);
      const restOf = (one: App) => ({ ...collectionsOf(one), [holds]: undefined });
      expect(app.storage.unreadable.getState()).toEqual([{ key, holds }]);
      expect(restOf(app)).toEqual(restOf(await launchVersion1()));

      const id = await changeEveryCollection(app);
      const next = await relaunch(app);
      expect(savedIds(next)).toContain(id);
      expect(namesOf(next)).toContain('Mei');
      expect([...app.store.values]).toEqual(expect.arrayContaining(kept));
    },
  );

  it.each(KEYS.filter(holdsBalls))("under %s costs only that session's map", async (key) => {
    const app = await launchVersion1(damaged(key));
    expect(collectionsOf(app)).toEqual(collectionsOf(await launchVersion1()));
    const maps = await Promise.allSettled(savedOf(app).map(app.sessions.loadImpacts));
    const lost = savedIds(app).filter((_, place) => maps[place]?.status === 'rejected');
    expect(lost).toEqual([key.split(':')[2]]);

    await changeEveryCollection(app);
    expect(app.store.values.get(key)).toBe(damaged(key).values.get(key));
  });
});

it('serves the other pages of sessions when one is damaged', async () => {
  const app = await launchVersion1(version1With('rebond:sessions:1', '{'));
  expect(savedIds(app)).toEqual(['side', 'rear']);
});

it('does not draw a map that has lost balls', async () => {
  const app = await launchVersion1(version1With('rebond:impacts:smash', '[[3,1]]'));
  await expect(app.sessions.loadImpacts(savedOf(app)[0]!)).rejects.toThrow('lost balls');
});

describe('a value that can be read again', () => {
  it('is joined with what was stored meanwhile', async () => {
    const app = await relaunchJammed(
      await launchVersion1(),
      'rebond:players:0',
      'rebond:sessions:1',
    );
    await changeEveryCollection(app);
    const next = await relaunch(app);
    expect(namesOf(next)).toEqual(['Zoé', 'Hugo', 'Mei']);
    expect((await workIn(next)).saved).toHaveLength(5);
  });

  it('waits its turn if it is an open session', async () => {
    const app = await relaunchJammed(await launchVersion1(), 'rebond:open:0');
    const id = playToResults(app, 'zoe');
    const next = await relaunch(app);
    expect(openOf(next)?.id).toBe(id);
    await next.live.save();
    expect(openOf(await relaunch(next))?.id).toBe('open');
  });
});

it('refuses data from a newer version, and writes nothing', async () => {
  const store = version1With('rebond:format', '{"version":2,"more":true}');
  store.outcomeOf = jest.fn();
  await expect(launchVersion1(store)).rejects.toBeInstanceOf(NewerFormatError);
  await settle();
  expect(store.outcomeOf).not.toHaveBeenCalled();
});

it('does not take a store that cannot list its keys for an empty one', async () => {
  const store = createPhoneStore(VERSION_1);
  store.keys = () => Promise.reject(new Error('Locked'));
  await expect(launchVersion1(store)).rejects.toThrow('Locked');
  expect(store.values).toEqual(VERSION_1);
});
