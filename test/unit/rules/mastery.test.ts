import { asThresholds, masteryOf, readThreshold, thresholdFault } from '@/rules/mastery';
import type { Session } from '@/rules/session';
import { result } from '@/test/unit/support/play';

const mastery = (...sessions: Session[]) => masteryOf(sessions, [25, 50, 75]);

describe('a level', () => {
  it.each([
    [9, 'insufficient'],
    [10, 'fragile'],
    [19, 'fragile'],
    [20, 'satisfactory'],
    [29, 'satisfactory'],
    [30, 'veryGood'],
  ])('for %p of 40 is %s', (hits, level) => {
    expect(mastery(result(hits, 40)).level).toBe(level);
  });

  it('needs 20 balls, and gives the counts meanwhile', () => {
    expect(mastery(result(15, 19))).toEqual({ hits: 15, total: 19, misses: 4 });
    expect(mastery(result(15, 20)).level).toBe('veryGood');
  });

  it('pools the balls of the last three sessions, and does not average their ratios', () => {
    expect(mastery(result(50, 50), result(2, 2), result(2, 2), result(6, 36))).toEqual({
      hits: 10,
      total: 40,
      misses: 30,
      level: 'fragile',
    });
  });

  it('passes over sessions with other settings or no balls', () => {
    const wide = result(9, 9, { zones: { rearDepthPct: 50 } });
    expect(mastery(result(1, 10), result(2, 10), wide, result(0, 0), result(3, 10))).toMatchObject({
      hits: 6,
      total: 30,
    });
  });
});

describe('thresholds', () => {
  it.each([
    ['40', 40],
    [' 40 % ', 40],
    ['37,5', 37.5],
    ['0.5', 0.5],
    ['100', 100],
  ])('read %p as %p', (typed, value) => {
    expect(readThreshold(typed)).toBe(value);
  });

  it.each(['', '0', '-5', '100.1', '1e1', '12.34', 'forty'])('refuse %p', (typed) => {
    expect(readThreshold(typed)).toBeUndefined();
  });

  it('are three rising percentages', () => {
    expect(asThresholds([20, 40, 60])).toEqual([20, 40, 60]);
  });

  it.each([
    [undefined, 'notPercent'],
    [20, 'notRising'],
    [10, 'notRising'],
  ])('fault %p after 20 as %s', (second, fault) => {
    expect(thresholdFault([20, second, 60], 1)).toBe(fault);
    expect(asThresholds([20, second, 60])).toBeUndefined();
  });
});
