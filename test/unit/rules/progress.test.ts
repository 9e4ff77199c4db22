import { groupsOf, largestGroup, pointsOf, trendOf } from '@/rules/progress';
import { result } from '@/test/unit/support/play';

const NARROW = { zones: { rearDepthPct: 20 } };

const usual = result(2, 4);
const short = result(2, 4, { durationSec: 60 });
const endedEarly = result(1, 1, { endedAt: 12 });

describe('groups', () => {
  it('are by mode and set duration, no limit being one, with the latest played first', () => {
    const timed = result(2, 4, { mode: 'ratio' });
    const unlimited = result(2, 4, { mode: 'ratio', durationSec: undefined });
    expect(groupsOf([usual, timed, short, usual, unlimited])).toMatchObject([
      { mode: 'ratio', durationSec: undefined, sessions: [unlimited] },
      { mode: 'bonusDuration', durationSec: 240, sessions: [usual, usual] },
      { mode: 'bonusDuration', durationSec: 60, sessions: [short] },
      { mode: 'ratio', durationSec: 240, sessions: [timed] },
    ]);
  });

  it('keep a session that ended early or had other zones', () => {
    expect(groupsOf([usual, endedEarly, result(2, 4, NARROW)])).toHaveLength(1);
  });

  it('give the line to the largest, and to the latest on a tie', () => {
    expect(largestGroup(groupsOf([usual, usual, short]))?.durationSec).toBe(240);
    expect(largestGroup(groupsOf([short, usual, usual, short]))?.durationSec).toBe(60);
    expect(largestGroup(groupsOf([]))).toBeUndefined();
  });
});

describe('points', () => {
  it("are flagged when they are not in the line's group", () => {
    expect(pointsOf([usual, short, endedEarly], usual, 'score')).toMatchObject([
      { value: 6, comparable: true },
      { value: 6, comparable: false },
      { value: 3, comparable: true },
    ]);
  });

  it('mark a change of settings where it happens', () => {
    const narrow = result(2, 4, NARROW);
    const points = pointsOf([usual, narrow, narrow, usual], usual, 'score');
    expect(points.map((point) => point.settingsChanged)).toEqual([false, true, false, true]);
  });

  it('never show a missing ratio as 0', () => {
    const points = pointsOf([result(0, 0), result(0, 3)], usual, 'ratio');
    expect(points.map(({ value }) => value)).toEqual([undefined, 0]);
  });
});

describe('a claim of progress', () => {
  it('gives the first, the latest, the best and the change', () => {
    expect(trendOf([result(1, 3), result(3, 3), result(2, 3)], 'ratio')).toEqual({
      values: [33.3, 100, 66.7],
      first: 33.3,
      latest: 66.7,
      best: 100,
      change: 33.4,
    });
  });

  it('has no change from one session, and does not exist without a result', () => {
    expect(trendOf([usual], 'score')).toMatchObject({ latest: 6, change: undefined });
    expect(trendOf([result(0, 0)], 'ratio')).toBeUndefined();
  });

  it('uses only sessions with the settings of the latest', () => {
    const sessions = [result(1, 9, NARROW), result(9, 9), result(2, 9, NARROW)];
    expect(trendOf(sessions, 'score')).toMatchObject({ values: [3, 6], best: 6 });
  });

  it('leaves out a session ended early for a score, and keeps it for a ratio', () => {
    expect(trendOf([usual, endedEarly], 'score')?.values).toEqual([6]);
    expect(trendOf([usual, endedEarly], 'ratio')?.values).toEqual([50, 100]);
  });
});
