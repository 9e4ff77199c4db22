import { buttonEffect } from '@/rules/recording';
import { LONG, MIDDLE, running } from '@/test/unit/support/play';

describe.each([
  ['rear', 'landed', 3],
  ['side', 'landed', 3],
  ['smash', 'smashWon', 1],
  ['exchanges', 'exchange', 2],
  ['exchanges', 'point', 4],
  ['exchanges', 'winner', 6],
] as const)("the %s scorer's %s button", (scorer, kind, cornerBonus) => {
  it('moves a tap within 0.05 of the table to the nearest point on it', () => {
    const taps = [
      { x: -0.05, y: 0.4 },
      { x: 1.05, y: 0.4 },
      { x: 0.4, y: -0.05 },
      { x: 0.4, y: 1.05 },
    ];
    const moves = taps.flatMap((tap) => [tap, kind]);
    expect(running(scorer, moves).balls).toMatchObject([
      { kind, x: 0, y: 0.4 },
      { kind, x: 1, y: 0.4 },
      { kind, x: 0.4, y: 0 },
      { kind, x: 0.4, y: 1 },
    ]);
  });

  it('scores the edge ball where it now lies', () => {
    expect(running(scorer, [{ x: -0.03, y: 1.02 }, kind]).balls).toMatchObject([
      { kind, x: 0, y: 1, bonusApplied: cornerBonus },
    ]);
  });

  it.each([
    { x: -0.051, y: 0.4 },
    { x: 1.051, y: 0.4 },
    { x: 0.4, y: -0.051 },
    { x: 0.4, y: 1.051 },
  ])('is disabled after a tap further out, at %j', (tap) => {
    expect(buttonEffect(running(scorer, [MIDDLE, tap]), kind)).toBeUndefined();
  });

  it('makes no edge ball of a miss that Undo uncovered', () => {
    const { balls } = running(scorer, [LONG, MIDDLE, 'undo', kind]);
    expect(balls[0]).toMatchObject({ ...LONG, bonusApplied: 0 });
  });
});

it('leaves a smash off the table with Lost', () => {
  expect(running('smash', [LONG, 'smashLost']).balls).toMatchObject([
    { kind: 'smashLost', ...LONG },
  ]);
});

it.each([NaN, Infinity])('records no ball for a tap at %d', (x) => {
  expect(running('rear', [{ x, y: 0.5 }]).balls).toEqual([]);
});
