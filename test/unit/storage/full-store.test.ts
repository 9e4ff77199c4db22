import { summarise } from '@/rules/session';
import {
  addPupil,
  isFailing,
  launch,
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

let app: App;
let id: string;

beforeEach(async () => {
  app = await launch();
  const leaver = addPupil(app, 'Hugo', '3A');
  const zoe = addPupil(app, 'Zoé', '4B');
  for (const taps of times(5, times(60, DEEP))) await playAndSave(app, leaver, taps);
  app.store.capacityBytes = app.store.usedBytes;
  id = playToResults(app, zoe, times(40, DEEP));
  await settle();
});

it('lets scoring go on', () => {
  expect(summarise(openOf(app)!).bonusScore).toBe(120);
});

it('keeps the error in view after a Retry that fails', async () => {
  expect(isFailing(app)).toBe(true);
  await app.storage.queue.retry();
  expect(isFailing(app)).toBe(true);
});

it('does not claim to have saved', async () => {
  expect(await app.live.save()).toBe(false);
  expect(savedIds(app)).not.toContain(id);
  expect(openOf(app)?.id).toBe(id);
});

it('still opens, with all that was saved', async () => {
  const { saved } = await workIn(await launch(app.store));
  expect(saved.map(({ impacts }) => impacts.length)).toEqual(times(5, 60));
});

it('erases an old class, then stores what was waiting for room', async () => {
  await app.live.save();
  expect(await app.schoolYear.erase({ of: 'class', className: '3A' })).toBe(true);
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
