import { MAX_FEEDBACK_LENGTH, MAX_UNSENT_MESSAGES } from '@/rules/feedback';
import { MAX_CLASS_LENGTH, MAX_NAME_LENGTH, MAX_PLAYERS } from '@/rules/players';
import {
  addPupil,
  launch,
  namesOf,
  playAndSave,
  relaunch,
  savedIds,
  settle,
} from '@/test/unit/support/app';
import { planOf, times } from '@/test/unit/support/play';

jest.useFakeTimers();

it('stores a session of 60 balls in under 1.5 kB', async () => {
  const app = await launch();
  const playerId = addPupil(app, 'Zoé');
  await playAndSave(app, playerId);
  const before = app.store.usedBytes;

  app.live.start(planOf('rear', { playerId, opponentLabel: 'Hugo' }));
  for (const point of times(60, { x: 0.123456, y: 0.987654 })) {
    jest.advanceTimersByTime(3990);
    app.live.tap(point);
  }
  app.live.end();
  expect(await app.live.save()).toBe(true);
  await settle();
  expect(app.store.usedBytes - before).toBeLessThan(1500);
});

it('begins a new page after 200 sessions, and removes a page that is emptied', async () => {
  const app = await launch();
  const pageCount = () => [...app.store.values.keys()].filter((key) => /sessions/.test(key)).length;
  for (const playerId of times(200, 'zoe')) await playAndSave(app, playerId);
  expect(pageCount()).toBe(1);

  const id = await playAndSave(app, 'zoe');
  expect(pageCount()).toBe(2);
  expect(savedIds(await relaunch(app))).toEqual(savedIds(app));

  await app.sessions.remove(id);
  expect(pageCount()).toBe(1);
});

it('reads back the longest list of players that it allows', async () => {
  const app = await launch();
  const widest = { name: '🏓'.repeat(MAX_NAME_LENGTH), className: '🏓'.repeat(MAX_CLASS_LENGTH) };
  expect(app.players.hasRoomFor(MAX_PLAYERS)).toBe(true);
  app.players.add(times(MAX_PLAYERS, widest));
  expect(app.players.hasRoomFor(1)).toBe(false);
  expect(namesOf(await relaunch(app))).toHaveLength(MAX_PLAYERS);
});

it('keeps the longest list of messages under 1 MB', async () => {
  const app = await launch();
  const longest = times(MAX_UNSENT_MESSAGES, '\u0001'.repeat(MAX_FEEDBACK_LENGTH));
  for (const online of [true, false]) {
    app.device.network.emit(online);
    longest.forEach(app.feedback.submit);
    await settle();
  }
  expect(app.feedback.state.getState()).toHaveLength(150);
  expect(app.store.usedBytes).toBeLessThan(1_000_000);
});
