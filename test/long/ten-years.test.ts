import { playBout } from '@/dev/sample/bout';
import { inventClass } from '@/dev/sample/pupils';
import { seededRandom } from '@/dev/sample/random';
import { SCORER_TYPES } from '@/rules/scorers';
import { bytesOf } from '@/test/stand-ins/phone-store';
import {
  damageOf,
  idsWithStoredBalls,
  launch,
  namesOf,
  relaunch,
  savedOf,
  type App,
} from '@/test/unit/support/app';
import { running } from '@/test/unit/support/play';

const PUPILS = 2400;
const CLASS_SIZE = 30;
const SESSIONS = 24_000;
const SESSIONS_A_YEAR = SESSIONS / 10;
const PUPILS_A_YEAR = PUPILS / 10;

jest.setTimeout(600_000);

let app: App;

/** The zones are saved anew before each session, which is the worst case for a page. */
function boutNumber(number: number) {
  const place = Math.floor(number / SESSIONS_A_YEAR) * PUPILS_A_YEAR + (number % PUPILS_A_YEAR);
  const startedAt = new Date(Date.UTC(2026, 8, 1, 0, number * 219)).toISOString();
  const started = running(SCORER_TYPES[number % SCORER_TYPES.length]!, [], {
    id: number.toString(16).padStart(16, '0'),
    playerId: app.players.state.getState()[place]!.id,
    startedAt,
    zones: { updatedAt: startedAt },
  });
  return playBout(started, { skill: 0.5, balls: 60, seconds: 240 }, seededRandom(number));
}

beforeAll(async () => {
  app = await launch();
  for (let first = 0; first < PUPILS; first += CLASS_SIZE)
    app.players.add(inventClass(`Class ${first / CLASS_SIZE}`, CLASS_SIZE, first));
  for (let number = 0; number < SESSIONS; number++)
    await app.storage.queue.run('save', (writer) => app.sessions.add(writer, boutNumber(number)));
});

it('stores no value over 1 MB', () => {
  const oversized = [...app.store.values].filter((entry) => bytesOf(...entry) > 1_000_000);
  expect(oversized.map(([key]) => key)).toEqual([]);
});

it('opens with every pupil, and every session as it was saved', async () => {
  const next = await relaunch(app);
  expect(damageOf(next)).toEqual([]);
  expect([namesOf(next).length, savedOf(next).length]).toEqual([PUPILS, SESSIONS]);
  expect(savedOf(next)).toEqual(savedOf(app));
});

it("reads every session's balls", async () => {
  const next = await relaunch(app);
  for (const [number, session] of savedOf(next).entries()) {
    const impacts = await next.sessions.loadImpacts(session);
    expect(impacts).toHaveLength(60);
    if (number % 97 === 0)
      expect(impacts).toEqual(boutNumber(number).balls.map(({ hitter, named, ...ball }) => ball));
  }
});

it('erases the oldest class from a full store', async () => {
  const full = await relaunch(app);
  full.store.capacityBytes = full.store.usedBytes;
  expect(await full.erasure.erase({ of: 'class', className: 'Class 0' })).toBe(true);
  const next = await relaunch(full);
  expect([namesOf, savedOf, idsWithStoredBalls].map((list) => list(next).length)).toEqual([
    2370, 23_700, 23_700,
  ]);
});
