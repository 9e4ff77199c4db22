import { trendOf } from '@/rules/claims';
import { scoringKey } from '@/rules/comparison';
import { referenceKey } from '@/rules/reference';
import type { Metric, Session } from '@/rules/session';
import {
  DEEP,
  LONG,
  NO_LIMIT,
  planOf,
  played,
  result,
  seriesOf,
  times,
} from '@/test/unit/support/play';

const NARROW = { zones: { rearDepthPct: 20 } };
const BROAD = { zones: { rearDepthPct: 50 } };

function trend(metric: Metric, sessions: Session[], reference = scoringKey(planOf('rear'))) {
  const { first, latest, best, change, leftOut } = trendOf(sessions, metric, reference);
  return {
    first: first?.value,
    latest: latest?.value,
    best: best?.value,
    change,
    leftOut: [...leftOut.values()],
  };
}

it('gives the first, the latest, the best and the change', () => {
  const sessions = [result(4, 12), result(12, 12), result(8, 12)];
  expect(trend('score', sessions)).toMatchObject({ first: 12, latest: 24, best: 36, change: 12 });
  expect(trend('ratio', sessions)).toEqual({
    first: 33.3,
    latest: 66.7,
    best: 100,
    change: 33.4,
    leftOut: [],
  });
});

it('gives a change of ratio in percentage points', () => {
  expect(trend('ratio', [result(3, 12), result(6, 12)]).change).toBe(25);
});

it('has no change from one session, and no figure without a result', () => {
  expect(trend('score', [result(2, 4)])).toMatchObject({ latest: 6, change: undefined });
  expect(trend('score', [result(0, 0)])).toEqual({ leftOut: ['noBalls'] });
});

describe('the settings', () => {
  it("are the class's reference", () => {
    const sessions = [result(1, 9), result(2, 9), result(9, 9, BROAD)];
    expect(trend('score', sessions)).toMatchObject({
      latest: 6,
      best: 6,
      leftOut: ['otherSettings'],
    });
  });

  it('are their own latest for a pupil who never played the reference', () => {
    const sessions = [
      result(1, 9, NARROW),
      result(9, 9, BROAD),
      result(2, 9, NARROW),
      result(0, 0),
    ];
    expect(trend('score', sessions)).toMatchObject({ first: 3, latest: 6, best: 6 });
  });

  it('do not move when a bonus is changed and a session with no balls is saved', () => {
    const newBonus = { zones: { zoneBonuses: { rear: 5 } } };
    const sessions = [result(1, 9), result(2, 9), result(0, 0, newBonus)];
    const reference = referenceKey(sessions, planOf('rear', newBonus), scoringKey);
    expect(trend('score', sessions, reference)).toMatchObject({ first: 3, latest: 6, best: 6 });
  });
});

describe('a score', () => {
  it('counts from 90 % of the duration', () => {
    const sessions = [result(1, 9), result(5, 9, { endedAt: 216 })];
    expect(trend('score', sessions)).toMatchObject({ latest: 15, leftOut: [] });
  });

  it('ended earlier can only be the best', () => {
    const sessions = [result(1, 9), result(5, 9, { endedAt: 215 })];
    expect(trend('score', sessions)).toEqual({
      first: 3,
      latest: 3,
      best: 15,
      leftOut: ['incomplete'],
    });
  });

  it('of a series needs all of its balls', () => {
    const sessions = [result(3, 5, seriesOf(5)), result(2, 4, seriesOf(5))];
    expect(trend('score', sessions)).toMatchObject({ latest: 9, leftOut: ['incomplete'] });
  });

  it('with no limit can only be the best', () => {
    expect(trend('score', [result(5, 20, NO_LIMIT)])).toEqual({
      best: 15,
      leftOut: ['incomplete'],
    });
  });
});

describe('a ratio', () => {
  it('needs 10 balls, however early it ended, also to be the best', () => {
    const sessions = [result(5, 10, { endedAt: 12 }), result(9, 9)];
    expect(trend('ratio', sessions)).toMatchObject({ latest: 50, best: 50, leftOut: ['fewBalls'] });
  });

  it('counts from a finished series, however short', () => {
    const sessions = [result(3, 5, seriesOf(5)), result(4, 4, seriesOf(5))];
    expect(trend('ratio', sessions)).toMatchObject({ latest: 60, leftOut: ['fewBalls'] });
  });

  it('counts misses among the 10 balls in Exchanges, unless there is nothing else', () => {
    const sessions = [
      played('exchanges', [DEEP, ...times(9, LONG)]),
      played('exchanges', times(10, LONG)),
    ];
    expect(trend('ratio', sessions)).toMatchObject({ latest: 100, leftOut: ['fewBalls'] });
  });
});
