import { asThresholds, levelOf, readThreshold, thresholdFault } from '@/rules/levels';

describe('a level', () => {
  const QUARTERS = [25, 50, 75] as const;

  it.each([
    [0, 'insufficient'],
    [9, 'insufficient'],
    [10, 'fragile'],
    [19, 'fragile'],
    [20, 'satisfactory'],
    [29, 'satisfactory'],
    [30, 'veryGood'],
  ])('for %p of 40 is %s', (hits, level) => {
    expect(levelOf({ hits, total: 40 }, QUARTERS)).toBe(level);
  });

  it('needs 20 balls', () => {
    expect(levelOf({ hits: 15, total: 19 }, QUARTERS)).toBeUndefined();
    expect(levelOf({ hits: 15, total: 20 }, QUARTERS)).toBe('veryGood');
  });

  it('needs thresholds', () => {
    expect(levelOf({ hits: 15, total: 20 }, undefined)).toBeUndefined();
  });

  it.each([
    [166, 500, 'insufficient'],
    [10, 30, 'fragile'],
    [333, 500, 'satisfactory'],
    [20, 30, 'veryGood'],
  ])('is judged to one decimal: against thirds, %p of %p is %s', (hits, total, level) => {
    expect(levelOf({ hits, total }, [33.33, 50, 66.67])).toBe(level);
  });
});

describe('thresholds', () => {
  it.each([
    ['40', 40],
    [' 40 % ', 40],
    ['37,5', 37.5],
    ['33.33', 33.33],
    ['66,67', 66.67],
    ['0.5', 0.5],
    ['100', 100],
  ])('read %p as %p', (typed, value) => {
    expect(readThreshold(typed)).toBe(value);
  });

  it.each(['', '0', '-5', '100.1', '1e1', '1,2,3', 'forty'])('refuse %p', (typed) => {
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
