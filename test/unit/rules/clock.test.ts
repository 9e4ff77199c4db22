import { advance, end, pause, reachedLimit, resume, sessionsOf, type Bout } from '@/rules/bout';
import { endedEarly } from '@/rules/session';
import { after, DEEP, lasting, NO_LIMIT, running } from '@/test/unit/support/play';

const minute = running('rear', [], lasting(60));

const sessionOf = (bout: Bout) => sessionsOf(bout)[0]!;

it.each([
  ['running', minute, ['paused', 'running', 'finished']],
  ['paused', pause(minute), ['paused', 'running', 'finished']],
  ['finished', end(minute), ['finished', 'finished', 'finished']],
])('answers Pause, Resume and End when %s', (state, bout, expected) => {
  expect(bout.state).toBe(state);
  expect([pause, resume, end].map((move) => move(bout, 0).state)).toEqual(expected);
});

it.each([pause, end])('takes no ball after %p', (stop) => {
  expect(after(stop(minute), DEEP, 'out').balls).toEqual([]);
});

it('counts no time while paused, and never resumes by itself', () => {
  const paused = advance(pause(advance(minute, 1500)), 90_000);
  expect(paused).toMatchObject({ state: 'paused', elapsedMs: 1500 });
  expect(advance(resume(paused, 100_000), 100_250).elapsedMs).toBe(1750);
});

it('takes a tap a millisecond before the deadline, and none at it', () => {
  expect(after(advance(minute, 59_999), DEEP).balls).toMatchObject([{ tSec: 59 }]);
  expect(after(advance(minute, 60_000), DEEP)).toMatchObject({ state: 'finished', balls: [] });
});

it('lasts exactly its duration however late the clock is read', () => {
  const late = advance(minute, 75_000);
  expect(reachedLimit(late)).toBe(true);
  expect(sessionOf(late).elapsedSec).toBe(60);
  expect(endedEarly(sessionOf(late))).toBe(false);
});

it('has ended early if End comes even just before the deadline', () => {
  const ended = end(advance(minute, 59_999));
  expect([reachedLimit(ended), endedEarly(sessionOf(ended))]).toEqual([false, true]);
});

it('counts up with no limit, and is then never early', () => {
  const hour = advance(running('rear', [], NO_LIMIT), 3_600_000);
  expect(hour).toMatchObject({ state: 'running', elapsedMs: 3_600_000 });
  expect(endedEarly(sessionOf(end(hour)))).toBe(false);
});
