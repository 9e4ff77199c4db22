import { MAX_CLASS_LENGTH } from '@/rules/class-names';
import { MAX_FEEDBACK_LENGTH, MAX_UNSENT_MESSAGES } from '@/rules/feedback';
import { fitOnDevice, MAX_CLASSES, MAX_NAME_LENGTH, MAX_PLAYERS } from '@/rules/players';
import { TABLE_SIZE } from '@/rules/rotation';
import { SCORER_TYPES } from '@/rules/scorers';
import { defaultConfig } from '@/rules/zones';
import {
  addPupil,
  against,
  launch,
  namesOf,
  play,
  playAndSave,
  relaunch,
  savedIds,
  settle,
  startBout,
  type App,
} from '@/test/unit/support/app';
import { times } from '@/test/unit/support/play';

jest.useFakeTimers();

it('stores a session of 60 balls in under 1.5 kB', async () => {
  const app = await launch();
  const playerId = addPupil(app, 'Zoé');
  await playAndSave(app, playerId);
  const before = app.store.usedBytes;

  startBout(app, 'rear', playerId, { opponent: { kind: 'typed', label: 'Hugo' } });
  for (const point of times(60, { x: 0.123456, y: 0.987654 })) {
    jest.advanceTimersByTime(3990);
    play(app, point);
  }
  app.live.end();
  expect(await app.live.save()).toBe(true);
  await settle();
  expect(app.store.usedBytes - before).toBeLessThan(1500);
});

describe('a page with 199 sessions', () => {
  let app: App;
  let zoe: string;

  const pageCount = () => [...app.store.values.keys()].filter((key) => /sessions/.test(key)).length;

  beforeEach(async () => {
    app = await launch();
    zoe = addPupil(app, 'Zoé');
    for (const playerId of times(199, zoe)) await playAndSave(app, playerId);
  });

  it('takes one more, then a new page begins, which goes when it is emptied', async () => {
    await playAndSave(app, zoe);
    expect(pageCount()).toBe(1);

    const id = await playAndSave(app, zoe);
    expect(pageCount()).toBe(2);
    expect(savedIds(await relaunch(app))).toEqual(savedIds(app));

    await app.sessions.remove(id);
    expect(pageCount()).toBe(1);
  });

  it('leaves both sessions of a pair to the next page', async () => {
    const firstPage = app.store.values.get('rebond:sessions:0');
    await playAndSave(app, zoe, against(addPupil(app, 'Hugo')));
    expect(app.store.values.get('rebond:sessions:0')).toBe(firstPage);
    expect(savedIds(await relaunch(app))).toHaveLength(201);
  });
});

it('reads back the longest list of players that it allows', async () => {
  const app = await launch();
  const widest = { name: '🏓'.repeat(MAX_NAME_LENGTH), className: '🏓'.repeat(MAX_CLASS_LENGTH) };
  const longest = times(MAX_PLAYERS, widest);
  expect([longest, [...longest, widest]].map(fitOnDevice)).toEqual([true, false]);
  app.players.add(longest);
  expect(namesOf(await relaunch(app))).toHaveLength(MAX_PLAYERS);
});

it('reads back the longest list of classes that it allows', async () => {
  const app = await launch();
  for (const scorer of SCORER_TYPES) {
    app.classes.saveZones('4B', defaultConfig(scorer), 'thisClass');
    app.classes.saveThresholds('4B', scorer, [100 / 7, 100 / 3, 200 / 3]);
  }
  app.classes.saveTable('4B', times(TABLE_SIZE.max, addPupil(app, 'Zoé', '4B')));
  const fullest = app.classes.state.getState()[0]!;
  const nameOf = (number: number) =>
    String.fromCodePoint(0x1f300 + number).repeat(MAX_CLASS_LENGTH);
  await app.classes.set(
    times(MAX_CLASSES, fullest).map((one, number) => ({ ...one, id: nameOf(number) })),
  );
  expect((await relaunch(app)).classes.state.getState()).toHaveLength(MAX_CLASSES);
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
