import { advance, end, isClockRunning, reachedLimit, sessionsOf } from '@/rules/bout';
import { awaitsVerdict } from '@/rules/recording';
import { endedEarly, goalOf } from '@/rules/session';
import {
  after,
  DEEP,
  LEFT,
  LONG,
  MIDDLE,
  played,
  result,
  running,
  seriesOf,
  times,
} from '@/test/unit/support/play';

describe.each([
  { scorer: 'rear', hit: DEEP, goodKind: 'landed' },
  { scorer: 'side', hit: LEFT, goodKind: 'landed' },
  { scorer: 'exchanges', hit: DEEP, goodKind: 'winner' },
  { scorer: 'smash', hit: MIDDLE, goodKind: 'smashWon' },
] as const)('a series of the $scorer scorer', ({ scorer, hit, goodKind }) => {
  const oneToGo = advance(running(scorer, [hit, hit, LONG, hit], seriesOf(5)), 8000);
  const done = after(oneToGo, LONG);

  it('reaches its limit at the last ball, misses included', () => {
    expect([oneToGo, done].map(reachedLimit)).toEqual([false, true]);
  });

  it('has no deadline', () => {
    expect(advance(oneToGo, 3_600_000)).toMatchObject({ state: 'running', elapsedMs: 3_600_000 });
  });

  it('stops the clock and the table at the last ball', () => {
    expect(isClockRunning(done)).toBe(false);
    expect(advance(done, 60_000).elapsedMs).toBe(8000);
    expect(after(done, hit)).toBe(done);
  });

  it('still lets the last ball be named', () => {
    expect(after(done, goodKind).balls.slice(4)).toMatchObject([{ kind: goodKind }]);
  });

  it('goes on after Undo, without the time for which it stood still', () => {
    const reopened = advance(after(advance(done, 60_000), 'undo'), 62_000);
    expect(after(reopened, hit).balls.slice(4)).toMatchObject([{ ...hit, tSec: 10 }]);
  });

  it('is complete when ended after the last ball, and early before it', () => {
    expect(sessionsOf(end(done))).toMatchObject([{ endReason: 'seriesDone', elapsedSec: 8 }]);
    expect(sessionsOf(end(done)).map(endedEarly)).toEqual([false]);
    expect(sessionsOf(end(oneToGo)).map(endedEarly)).toEqual([true]);
  });

  it.each([
    [5, false],
    [6, true],
    [10, true],
  ])('with %p on target, reaches a goal of 6 of 10: %p', (hits, reached) => {
    const moves = [...times(hits, hit), ...times(10 - hits, LONG)];
    expect(goalOf(played(scorer, moves, seriesOf(10, 6)))).toEqual({ goal: 6, balls: 10, reached });
  });
});

it.each([
  ['rear', 'out'],
  ['smash', 'smashWon'],
] as const)("counts the balls that the %s scorer's %s adds, up to the last", (scorer, kind) => {
  const bout = running(scorer, times(7, kind), seriesOf(5));
  expect(bout.balls).toHaveLength(5);
  expect(reachedLimit(bout)).toBe(true);
});

it('still asks how the last smash ended, once the result shows', () => {
  expect(awaitsVerdict(end(running('smash', times(5, MIDDLE), seriesOf(5))))).toBe(true);
});

it('has no goal unless one was set', () => {
  expect(goalOf(result(6, 10, seriesOf(10)))).toBeUndefined();
  expect(goalOf(result(6, 10))).toBeUndefined();
});
