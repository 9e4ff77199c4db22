import { inventClass } from '@/dev/sample/pupils';
import {
  addPupil,
  against,
  damageOf,
  idsWithStoredBalls,
  launch,
  play,
  playToResults,
  savedIds,
  startBout,
  storesDuring,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { byOpponent, DEEP, LONG, MIDDLE, seriesOf, times } from '@/test/unit/support/play';

jest.useFakeTimers();

const pupilAt = (app: App, place: number) => app.players.state.getState()[place]!.id;
const lastSaved = (app: App) => savedIds(app).at(-1)!;

const LESSON: Record<string, (app: App) => unknown> = {
  'adding a pupil': (app) => addPupil(app, 'Zoé', '3A'),
  'pasting a class': (app) => app.players.add(inventClass('4B', 28)),
  Start: (app) => startBout(app, 'exchanges', pupilAt(app, 0)),
  'a first tap': (app) => play(app, DEEP),
  'naming the ball': (app) => play(app, 'winner'),
  'a second tap': (app) => play(app, MIDDLE),
  Undo: (app) => play(app, 'undo'),
  Pause: (app) => app.live.pause(),
  Resume: (app) => app.live.resume(),
  'an out ball': (app) => play(app, LONG),
  End: (app) => app.live.end(),
  Save: (app) => app.live.save(),
  'a second session': (app) => playToResults(app, pupilAt(app, 1)),
  'changing its player': (app) => app.live.reassign(0, pupilAt(app, 2)),
  'a second Save': (app) => app.live.save(),

  'starting a series': (app) => startBout(app, 'rear', pupilAt(app, 3), seriesOf(5, 3)),
  'its five balls': (app) => play(app, ...times(5, DEEP)),
  'seeing its result': (app) => app.live.end(),
  'saving the series': (app) => app.live.save(),
  'moving a session': (app) => app.sessions.move(savedIds(app)[1]!, pupilAt(app, 4)),
  'deleting a session': (app) => app.sessions.remove(lastSaved(app)),
  'deleting a pupil': (app) => app.players.markDeleted(pupilAt(app, 4)),
  'restoring that pupil': (app) => app.players.restore(pupilAt(app, 4)),
  'another session': (app) => playToResults(app, pupilAt(app, 5)),
  Discard: (app) => app.live.discard(),

  'starting a bout of two': (app) =>
    startBout(app, 'side', pupilAt(app, 7), against(pupilAt(app, 8))),
  'a ball each': (app) => play(app, DEEP, byOpponent(MIDDLE)),
  'swapping ends': (app) => app.live.swapEnds(),
  'ending the bout': (app) => app.live.end(),
  'exchanging its names': (app) => app.live.reassign(0, pupilAt(app, 8)),
  'saving both': (app) => app.live.save(),
  'moving one of the pair': (app) => app.sessions.move(lastSaved(app), pupilAt(app, 9)),
  'deleting one of the pair': (app) => app.sessions.remove(lastSaved(app)),
  'a bout between classes': (app) => playToResults(app, pupilAt(app, 6), against(pupilAt(app, 0))),
  'saving that bout': (app) => app.live.save(),

  'a bout left open': (app) => playToResults(app, pupilAt(app, 6), against(pupilAt(app, 0))),
  'erasing a class': (app) => app.erasure.erase({ of: 'class', className: '4B' }),
  'erasing everything': (app) => app.erasure.erase({ of: 'everything' }),
};
const STEPS = Object.keys(LESSON);

async function lessonUpTo(step: string) {
  const app = await launch();
  for (const earlier of STEPS.slice(0, STEPS.indexOf(step))) await LESSON[earlier]!(app);
  return app;
}

const sessionIdsIn = ({ saved, open }: Awaited<ReturnType<typeof workIn>>) => [
  ...saved.map(({ id }) => id),
  ...(open?.sides ?? []).map(({ sessionId }) => sessionId),
];

it.each(STEPS)('loses and doubles nothing when killed after any write of %s', async (step) => {
  const app = await lessonUpTo(step);
  const before = await workIn(app);
  const stores = await storesDuring(app.store, () => LESSON[step]!(app));
  const after = await workIn(app);
  const lasting = sessionIdsIn(before).filter((id) => sessionIdsIn(after).includes(id));

  expect(stores.length).toBeGreaterThan(1);
  for (const store of stores) {
    const next = await launch(store);
    const found = await workIn(next);
    // Nothing lies in between, so a bout of two is saved for both players or for neither.
    for (const part of ['players', 'saved', 'open'] as const)
      expect([before[part], after[part]]).toContainEqual(found[part]);
    expect(sessionIdsIn(found)).toEqual(expect.arrayContaining(lasting));
    expect(sessionIdsIn(found)).toEqual([...new Set(sessionIdsIn(found))]);
    const owners = [...found.saved, ...(found.open?.sides ?? [])].map(({ playerId }) => playerId);
    expect(found.players.map(({ id }) => id)).toEqual(expect.arrayContaining(owners));
    expect(idsWithStoredBalls(next).sort()).toEqual(savedIds(next).sort());
    expect(damageOf(next)).toEqual([]);
  }
  expect(await workIn(await launch(stores.at(-1)))).toEqual(after);
});
