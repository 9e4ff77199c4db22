import { openServices } from '@/services/services';
import { createStandInDevice } from '@/test/stand-ins/device';
import {
  addPupil,
  launch,
  playAndSave,
  relaunch,
  savedIds,
  savedOf,
  storedText,
} from '@/test/unit/support/app';

/** A launch that has not yet read the one session saved before it. */
async function launchUnloaded() {
  const before = await launch();
  const pupil = addPupil(before, 'Zoé');
  const earlier = await playAndSave(before, pupil);
  const { store } = before;
  const get = jest.spyOn(store, 'get');
  const device = createStandInDevice({ store });
  return { app: { ...(await openServices(device)), device, store }, pupil, earlier, get };
}

test('the start reads neither saved sessions nor their balls', async () => {
  const { get } = await launchUnloaded();
  expect(get).toHaveBeenCalledWith('rebond:players:0');
  expect(get).not.toHaveBeenCalledWith(expect.stringMatching(/sessions|impacts/));
});

test('a Save that comes before the pages are read loses none of them', async () => {
  const { app, pupil, earlier } = await launchUnloaded();
  const later = await playAndSave(app, pupil);
  expect(savedIds(await relaunch(app))).toEqual([earlier, later]);
});

test('an erasure that comes before the pages are read still reaches them', async () => {
  const { app, pupil, earlier } = await launchUnloaded();
  await app.erasure.erase({ of: 'player', playerId: pupil });
  expect(storedText(app)).not.toMatch(new RegExp(`${pupil}|${earlier}`));
});

test('a move that comes before the pages are read finds its session', async () => {
  const { app, earlier } = await launchUnloaded();
  const playerId = addPupil(app, 'Hugo');
  await app.sessions.move(earlier, playerId);
  expect(savedOf(await relaunch(app))).toMatchObject([{ playerId }]);
});
