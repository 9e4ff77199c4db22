import { NO_CLASS } from '@/rules/class-names';
import { damageOf, openOf, savedIds, settingsOf, workIn, type App } from '@/test/unit/support/app';

import { VERSION_1 } from './frozen';

// Tablets hold data like this. Neither the fixture nor these figures may ever change.

jest.useFakeTimers();

let app: App;

beforeEach(async () => {
  app = await VERSION_1.launch();
});

it('opens whole, with its sessions in the order of play', () => {
  expect([damageOf(app), app.device.logged]).toEqual([[], []]);
  expect(savedIds(app)).toEqual(['rear', 'side', 'exchanges', 'smash']);
});

it.each([
  {
    id: 'rear',
    playerId: 'zoe',
    opponent: { kind: 'typed', label: 'Hugo' },
    startedAt: '2026-09-07T08:10:00.000Z',
    mode: 'bonusDuration',
    limit: { kind: 'time', durationSec: 60 },
    elapsedSec: 60,
    endReason: 'timeUp',
    bonusScore: 7,
    ratio: 50,
    counts: { landed: 3, out: 1 },
    placement: { cells: [0, 0, 0, 0, 1, 0, 1, 1, 0], unplaced: 1 },
    impacts: [
      { kind: 'landed', tSec: 2, x: 0.5, y: 0.9, zoneId: 'rear', bonusApplied: 3 },
      { kind: 'landed', tSec: 5, x: 0.2, y: 0.7, zoneId: 'rear', bonusApplied: 3 },
      { kind: 'landed', tSec: 9, x: 0.5, y: 0.5, zoneId: undefined, bonusApplied: 1 },
      { kind: 'out', tSec: 14, x: undefined, y: undefined, bonusApplied: 0 },
    ],
  },
  {
    id: 'side',
    playerId: 'hugo',
    opponent: undefined,
    mode: 'ratio',
    limit: { kind: 'never' },
    elapsedSec: 95,
    endReason: 'stopped',
    bonusScore: 6,
    ratio: 33.3,
    placement: { misses: { net: 1, long: 0, wide: 3 }, unplaced: 0 },
    impacts: [
      { zoneId: 'left', bonusApplied: 2 },
      { zoneId: 'right', bonusApplied: 4 },
      { kind: 'out', y: -0.04 },
      { kind: 'out', x: 1.06 },
      { kind: 'out', x: -0.02 },
      { kind: 'out', x: 1.001 },
    ],
  },
  {
    id: 'exchanges',
    layers: ['exchange', 'point', 'winner'],
    limit: { kind: 'time', durationSec: 240 },
    elapsedSec: 12,
    endReason: 'stopped',
    bonusScore: 9,
    ratio: 66.7,
    counts: { exchange: 1, point: 1, winner: 1, out: 1 },
    impacts: [
      { kind: 'exchange', zoneId: 'deep', bonusApplied: 1 },
      { kind: 'point', bonusApplied: 2 },
      { kind: 'winner', zoneId: 'deep', bonusApplied: 6 },
      { kind: 'out', bonusApplied: 0 },
    ],
  },
  {
    id: 'smash',
    mode: 'countDuration',
    bonusScore: 3,
    ratio: 75,
    counts: { smashWon: 3, smashLost: 1 },
    impacts: [
      { kind: 'smashWon', zoneId: 'half' },
      { kind: 'smashWon', x: 1 },
      { kind: 'smashWon', x: undefined },
      { kind: 'smashLost', y: 1.08 },
    ],
  },
])('gives the $id session its figures and its balls', async (expected) => {
  const { saved } = await workIn(app);
  expect(saved.find(({ scorerType }) => scorerType === expected.id)).toMatchObject(expected);
});

it('gives the players', () => {
  const createdAt = '2026-09-01T08:00:00.000Z';
  expect(app.players.state.getState()).toEqual([
    { id: 'zoe', name: 'Zoé', className: '4B', createdAt, deleted: false },
    { id: 'hugo', name: 'Hugo', createdAt, deleted: true },
  ]);
});

it('gives the open session back, paused', () => {
  expect(openOf(app)).toMatchObject({
    state: 'paused',
    sides: [{ sessionId: 'open', playerId: 'zoe', opponent: { kind: 'typed', label: 'Mei' } }],
    layers: ['point', 'winner'],
    elapsedMs: 12345,
    balls: [
      { kind: 'winner', bonusApplied: 6, hitter: 0, named: true },
      { kind: 'point', bonusApplied: 2, hitter: 0, named: false },
    ],
  });
});

it("gives the teacher's settings", () => {
  expect(settingsOf(app)).toEqual({
    language: 'fr',
    soundOn: false,
    tableTurns: 3,
    'thresholds.rear': [20, 37.5, 60],
    classInView: '4B',
    checklistHidden: true,
    bothPlayers: false,
    damageSeen: [],
  });
});

it.each(['4B', NO_CLASS])(
  "gives the class %p the teacher's zones, setups and thresholds",
  (name) => {
    expect(app.classes.drillOf(name, 'side').zones).toMatchObject({
      sideWidthPct: 25,
      zoneBonuses: { left: 2, right: 4 },
      updatedAt: '2026-09-02T08:00:00.000Z',
    });
    expect(app.classes.drillOf(name, 'rear')).toMatchObject({
      setup: { mode: 'bonusDuration', durationSec: 60, layers: [] },
      thresholds: [20, 37.5, 60],
    });
    expect(app.classes.drillOf(name, 'exchanges')).toMatchObject({
      setup: { mode: 'ratio', ratioLimit: 'never', layers: ['point', 'winner'] },
      thresholds: undefined,
    });
  },
);

it("makes those zones and setups each class's own", () => {
  expect(app.classes.state.getState()).toMatchObject([
    {
      id: '4B',
      drills: { side: { zones: { sideWidthPct: 25 } }, rear: { setup: { durationSec: 60 } } },
    },
  ]);
});

it('gives the feedback messages', () => {
  expect(app.feedback.state.getState()).toMatchObject([
    { text: 'Merci !', status: 'sent' },
    { text: 'Une idée', status: 'failed', refusedWith: 400 },
    { text: 'Deux\nlignes 🏓', status: 'queued' },
  ]);
});

it('still knows the PIN and the recovery code', async () => {
  expect(app.pin.state.getState()).toMatchObject({ isSet: true, wrongTries: 2, waitSec: 0 });
  expect(await app.pin.unlock('1357', 'settings')).toBe('right');
  expect(await app.pin.recover('1111 2222 3333')).toBe(true);
});
