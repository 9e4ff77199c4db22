import { trendOf } from '@/rules/claims';
import { scoringKey } from '@/rules/comparison';
import {
  addPupil,
  launch,
  playAndSave,
  relaunch,
  savedIds,
  savedOf,
  type App,
} from '@/test/unit/support/app';
import { DEEP, LONG, times } from '@/test/unit/support/play';

let app: App;
let zoe: string;

async function playOn(date: string, hits: number) {
  jest.setSystemTime(new Date(date));
  return playAndSave(app, zoe, { moves: [...times(hits, DEEP), ...times(10 - hits, LONG)] });
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launch();
  zoe = addPupil(app, 'Zoé');
  await playOn('2026-09-07', 2);
  await playOn('2026-09-14', 4);
  await playOn('2001-01-01', 8);
});

it("is not upset when the device's date falls back", async () => {
  for (const sessions of [savedOf(app), savedOf(await relaunch(app))]) {
    expect(sessions.map(({ ratio }) => ratio)).toEqual([20, 40, 80]);
    expect(trendOf(sessions, 'ratio', scoringKey(sessions[0]!))).toMatchObject({
      first: { value: 20 },
      latest: { value: 80 },
    });
  }
});

it('holds through a move and a deletion', async () => {
  const [first, second, third] = savedIds(app);
  await app.sessions.move(first!, addPupil(app, 'Hugo'));
  await app.sessions.remove(second!);
  const fourth = await playOn('2026-09-10', 5);
  expect(savedIds(await relaunch(app))).toEqual([first, third, fourth]);
});
