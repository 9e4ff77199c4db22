import { sessionsOf } from '@/rules/bout';
import {
  addPupil,
  isFailing,
  launch,
  namesOf,
  openIds,
  openOf,
  playAndSave,
  playToResults,
  relaunch,
  savedIds,
  settle,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { DEEP, times } from '@/test/unit/support/play';

import { VERSION_1 } from './frozen';

let app: App;
let id: string;

beforeEach(async () => {
  app = await launch();
  const leaver = addPupil(app, 'Hugo', '3A');
  const zoe = addPupil(app, 'Zoé', '4B');
  app.classes.adoptDrill('4B', 'rear');
  for (const moves of times(5, times(60, DEEP))) await playAndSave(app, leaver, { moves });
  app.store.capacityBytes = app.store.usedBytes;
  id = playToResults(app, zoe, { moves: times(40, DEEP) });
  await settle();
});

it('lets scoring go on', () => {
  expect(sessionsOf(openOf(app)!)).toMatchObject([{ bonusScore: 120 }]);
});

it('keeps the error in view after a Retry that fails', async () => {
  expect(isFailing(app)).toBe(true);
  await app.storage.queue.retry();
  expect(isFailing(app)).toBe(true);
});

it('does not claim to have saved', async () => {
  expect(await app.live.save()).toBe(false);
  expect(savedIds(app)).not.toContain(id);
  expect(openIds(app)).toEqual([id]);
});

it('still opens, with all that was saved', async () => {
  const { saved } = await workIn(await launch(app.store));
  expect(saved.map(({ impacts }) => impacts.length)).toEqual(times(5, 60));
});

it('erases an old class, then stores what was waiting for room', async () => {
  await app.live.save();
  expect(await app.erasure.erase({ of: 'class', className: '3A' })).toBe(true);
  expect(await workIn(await relaunch(app))).toMatchObject({
    players: [{ name: 'Zoé' }],
    saved: [{ id, bonusScore: 120 }],
    open: undefined,
  });
  expect(isFailing(app)).toBe(false);
});

it('drops the error with the discarded session', async () => {
  await app.live.save();
  app.live.discard();
  await settle();
  expect(isFailing(app)).toBe(false);
});

it('erases a pupil whose going frees almost nothing', async () => {
  const small = await launch();
  const playerId = addPupil(small, 'Al');
  await settle();
  small.store.capacityBytes = small.store.usedBytes;
  expect(await small.erasure.erase({ of: 'player', playerId })).toBe(true);
  expect([namesOf(await relaunch(small)), isFailing(small)]).toEqual([[], false]);
});

describe('with no room for its upgrade', () => {
  beforeEach(async () => {
    const store = VERSION_1.storeWith();
    store.capacityBytes = store.usedBytes;
    app = await VERSION_1.launch(store);
  });

  it('opens whole, and says that it cannot write', async () => {
    expect(await workIn(app)).toEqual(await workIn(await VERSION_1.launch()));
    expect(isFailing(app)).toBe(true);
  });

  it('can still be emptied', async () => {
    expect(await app.erasure.erase({ of: 'everything' })).toBe(true);
    expect(await workIn(await relaunch(app))).toEqual({ players: [], saved: [] });
    expect(isFailing(app)).toBe(false);
  });
});
