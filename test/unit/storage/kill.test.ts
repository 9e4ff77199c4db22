import { inventClass } from '@/dev/sample/pupils';
import { createPhoneStore, type PhoneStore } from '@/test/stand-ins/phone-store';
import {
  addPupil,
  idsWithStoredBalls,
  launch,
  playToResults,
  savedIds,
  settle,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { DEEP, LONG, MIDDLE, planOf } from '@/test/unit/support/play';

jest.useFakeTimers();

const pupilAt = (app: App, place: number) => app.players.state.getState()[place]!.id;

const LESSON: Record<string, (app: App) => unknown> = {
  'adding a pupil': (app) => addPupil(app, 'Zoé', '3A'),
  'pasting a class': (app) => app.players.add(inventClass('4B', 28)),
  Start: (app) => app.live.start(planOf('exchanges', { playerId: pupilAt(app, 0) })),
  'a first tap': (app) => app.live.tap(DEEP),
  'naming the ball': (app) => app.live.press('winner'),
  'a second tap': (app) => app.live.tap(MIDDLE),
  Undo: (app) => app.live.undo(),
  Pause: (app) => app.live.pause(),
  Resume: (app) => app.live.resume(),
  'an out ball': (app) => app.live.tap(LONG),
  End: (app) => app.live.end(),
  Save: (app) => app.live.save(),
  'a second session': (app) => playToResults(app, pupilAt(app, 1)),
  'changing its player': (app) => app.live.reassign(pupilAt(app, 2)),
  'a second Save': (app) => app.live.save(),
  'a third session': (app) => playToResults(app, pupilAt(app, 3)),
  'a third Save': (app) => app.live.save(),
  'moving a session': (app) => app.sessions.move(savedIds(app)[1]!, pupilAt(app, 4)),
  'deleting a session': (app) => app.sessions.remove(savedIds(app)[0]!),
  'deleting a pupil': (app) => app.players.markDeleted(pupilAt(app, 4)),
  'a fourth session': (app) => playToResults(app, pupilAt(app, 5)),
  Discard: (app) => app.live.discard(),
  'a session left open': (app) => playToResults(app, pupilAt(app, 6)),
  'erasing a class': (app) => app.schoolYear.erase({ of: 'class', className: '4B' }),
  'erasing everything': (app) => app.schoolYear.erase({ of: 'everything' }),
};
const STEPS = Object.keys(LESSON);

async function lessonUpTo(step: string) {
  const app = await launch();
  for (const earlier of STEPS.slice(0, STEPS.indexOf(step))) await LESSON[earlier]!(app);
  await settle();
  return app;
}

/** What a kill would leave before the step's first write, and after each one. */
async function storesDuring(app: App, step: string) {
  const stores: PhoneStore[] = [];
  app.store.outcomeOf = () => {
    stores.push(createPhoneStore(app.store.values));
    return 'done';
  };
  await LESSON[step]!(app);
  await settle();
  return [...stores, createPhoneStore(app.store.values)];
}

it.each(STEPS)('loses and doubles nothing when killed after any write of %s', async (step) => {
  const app = await lessonUpTo(step);
  const before = await workIn(app);
  const stores = await storesDuring(app, step);
  const after = await workIn(app);
  const idsIn = ({ saved, open }: typeof after) =>
    [...saved, ...(open ? [open] : [])].map(({ id }) => id);
  const lasting = idsIn(before).filter((id) => idsIn(after).includes(id));

  expect(stores.length).toBeGreaterThan(1);
  for (const store of stores) {
    const next = await launch(store);
    const found = await workIn(next);
    for (const part of ['players', 'saved', 'open'] as const)
      expect([before[part], after[part]]).toContainEqual(found[part]);
    expect(idsIn(found)).toEqual(expect.arrayContaining(lasting));
    expect(idsIn(found)).toEqual([...new Set(idsIn(found))]);
    expect(found.players.map(({ id }) => id)).toEqual(
      expect.arrayContaining(found.saved.map(({ playerId }) => playerId)),
    );
    expect(idsWithStoredBalls(next).sort()).toEqual(savedIds(next).sort());
    expect(next.storage.unreadable.getState()).toEqual([]);
  }
  expect(await workIn(await launch(stores.at(-1)))).toEqual(after);
});
