import { NO_CLASS } from '@/rules/class-names';
import version2 from '@/test/fixtures/version-2.json';
import { damageOf, openOf, savedIds, settingsOf, workIn, type App } from '@/test/unit/support/app';

import { asStored, VERSION_2 } from './frozen';

// Tablets hold data like this. Neither the fixture nor these figures may ever change.

jest.useFakeTimers();

const ORDER_OF_PLAY = ['series', 'pair-a', 'pair-b', 'stopped'];

let app: App;

beforeEach(async () => {
  app = await VERSION_2.launch();
});

it('opens whole, and is not rewritten', () => {
  expect([damageOf(app), app.device.logged]).toEqual([[], []]);
  expect(app.store.values).toEqual(VERSION_2.values);
  expect(savedIds(app)).toEqual(ORDER_OF_PLAY);
});

it.each([
  {
    id: 'series',
    playerId: 'zoe',
    opponent: { kind: 'pupil', playerId: 'mei' },
    observerId: 'amir',
    pairedId: undefined,
    startedAt: '2027-01-11T08:10:00.000Z',
    scorerType: 'rear',
    mode: 'ratio',
    limit: { kind: 'balls', balls: 5, goal: 3 },
    elapsedSec: 10,
    endReason: 'seriesDone',
    bonusScore: 16,
    ratio: 60,
    counts: { landed: 4, out: 1 },
    placement: { cells: [0, 0, 0, 1, 1, 0, 0, 2, 0], unplaced: 1 },
    impacts: [
      { kind: 'landed', tSec: 2, x: 0.5, y: 0.9, zoneId: 'rear', bonusApplied: 5 },
      { kind: 'landed', tSec: 4, x: 0.2, y: 0.6, zoneId: 'rear', bonusApplied: 5 },
      { kind: 'landed', tSec: 6, x: 0.5, y: 0.5, zoneId: undefined, bonusApplied: 1 },
      { kind: 'out', tSec: 8, x: undefined, y: undefined, bonusApplied: 0 },
      { kind: 'landed', tSec: 10, x: 0.5, y: 0.9, zoneId: 'rear', bonusApplied: 5 },
    ],
  },
  {
    id: 'pair-a',
    playerId: 'mei',
    opponent: { kind: 'pupil', playerId: 'amir' },
    pairedId: 'pair-b',
    layers: ['exchange', 'point', 'winner'],
    limit: { kind: 'time', durationSec: 60 },
    endReason: 'timeUp',
    bonusScore: 8,
    ratio: 100,
    placement: { misses: { net: 1, long: 0, wide: 0 } },
    impacts: [
      { kind: 'exchange', bonusApplied: 2 },
      { kind: 'winner', bonusApplied: 6 },
      { kind: 'out', y: -0.05 },
    ],
  },
  {
    id: 'pair-b',
    playerId: 'amir',
    opponent: { kind: 'pupil', playerId: 'mei' },
    pairedId: 'pair-a',
    bonusScore: 5,
    ratio: 50,
    impacts: [
      { kind: 'exchange', bonusApplied: 1 },
      { kind: 'point', bonusApplied: 4 },
    ],
  },
  {
    id: 'stopped',
    playerId: 'hugo',
    opponent: { kind: 'typed', label: 'The robot' },
    observerId: undefined,
    startedAt: '2001-01-01T00:05:00.000Z',
    limit: { kind: 'never' },
    elapsedSec: 6,
    endReason: 'stopped',
    bonusScore: 3,
    ratio: 33.3,
    impacts: [{ zoneId: 'left', bonusApplied: 2 }, { bonusApplied: 1 }, { kind: 'out', y: 1.05 }],
  },
])('gives the session "$id" its figures and its balls', async (expected) => {
  const { saved } = await workIn(app);
  expect(saved.find(({ id }) => id === expected.id)).toMatchObject(expected);
});

it('gives the players', () => {
  const createdAt = '2027-01-04T08:00:00.000Z';
  expect(app.players.state.getState()).toEqual([
    { id: 'zoe', name: 'Zoé', className: '4B', createdAt, deleted: false },
    { id: 'mei', name: 'Mei', className: '4B', createdAt, deleted: false },
    { id: 'amir', name: 'Amir', className: '4B', createdAt, deleted: false },
    { id: 'hugo', name: 'Hugo', createdAt, deleted: true },
  ]);
});

it('gives the open bout of two back', () => {
  expect(openOf(app)).toMatchObject({
    state: 'paused',
    scorerType: 'smash',
    elapsedMs: 5234,
    endsSwapped: true,
    sides: [
      { sessionId: 'open-a', playerId: 'zoe', opponent: { playerId: 'amir' }, observerId: 'mei' },
      { sessionId: 'open-b', playerId: 'amir', opponent: { playerId: 'zoe' }, observerId: 'mei' },
    ],
    balls: [
      { kind: 'smashLost', hitter: 0, named: true, bonusApplied: 0 },
      { kind: 'smashWon', hitter: 1, named: false, bonusApplied: 1 },
    ],
  });
});

it("gives the teacher's settings", () => {
  expect(settingsOf(app)).toMatchObject({
    language: 'fr',
    soundOn: false,
    tableTurns: 3,
    classInView: '4B',
    bothPlayers: true,
    checklistHidden: true,
  });
});

it('gives a class its own zones, setup, thresholds and table', () => {
  expect(app.classes.drillOf('4B', 'rear')).toMatchObject({
    zones: { rearDepthPct: 40, zoneBonuses: { rear: 5 } },
    setup: { mode: 'ratio', ratioLimit: 'balls', durationSec: 120, balls: 5, goal: 3 },
    thresholds: [30, 50, 70],
  });
  expect(app.classes.drillOf('4B', 'side').thresholds).toBeUndefined();
  expect(app.classes.state.getState()).toMatchObject([{ table: ['zoe', 'mei', 'amir'] }]);
});

it("gives the scorers' defaults", () => {
  expect(app.classes.drillOf(NO_CLASS, 'side')).toMatchObject({
    zones: { sideWidthPct: 25, zoneBonuses: { left: 2, right: 4 } },
    thresholds: [10, 20, 30],
  });
  expect(app.classes.drillOf(NO_CLASS, 'exchanges').setup).toMatchObject({
    mode: 'ratio',
    ratioLimit: 'never',
    layers: ['point', 'winner'],
  });
});

it('gives the feedback messages', () => {
  expect(app.feedback.state.getState()).toMatchObject([
    { text: 'Merci !', status: 'sent' },
    { text: 'Une idée', status: 'failed', refusedWith: 429 },
    { text: 'Deux\nlignes 🏓', status: 'queued' },
  ]);
});

it('still knows the PIN and the recovery code', async () => {
  expect(app.pin.state.getState()).toMatchObject({ isSet: true, wrongTries: 1, waitSec: 0 });
  expect(await app.pin.unlock('1357', 'settings')).toBe('right');
  expect(await app.pin.recover('2505 9755 1736')).toBe(true);
});

it('still knows who was erased, what was set aside and how a PIN went', async () => {
  app = await VERSION_2.launch(VERSION_2.storeWith(...asStored(version2.afterDamage)));
  expect(savedIds(app)).toEqual(ORDER_OF_PLAY);
  expect(damageOf(app)).toMatchObject([{ key: 'rebond:sessions:1', extent: 'records' }]);
  expect(app.pin.state.getState()).toMatchObject({ isSet: false, removedBy: 'wait' });
});
