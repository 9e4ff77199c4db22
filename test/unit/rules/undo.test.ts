import fc from 'fast-check';

import { end, pause, sessionsOf } from '@/rules/bout';
import { awaitsVerdict, canUndo, undo } from '@/rules/recording';
import { after, DEEP, LONG, MIDDLE, played, running } from '@/test/unit/support/play';
import { anyPoint, anySoloBout, forAll } from '@/test/unit/support/properties';

const threeBalls = running('rear', [DEEP, MIDDLE, DEEP]);

it('removes only the latest ball, and the figures follow', () => {
  expect(undo(threeBalls).balls).toMatchObject([DEEP, MIDDLE]);
  expect(sessionsOf(undo(threeBalls))[0]).toMatchObject({ bonusScore: 4, ratio: 50 });
});

it('works while paused', () => {
  expect(undo(pause(threeBalls))).toMatchObject({ state: 'paused', balls: [DEEP, MIDDLE] });
});

it.each([
  ['with no ball', running('rear')],
  ['once the bout is over', end(threeBalls)],
])('does nothing %s', (_, bout) => {
  expect(canUndo(bout)).toBe(false);
  expect(undo(bout)).toBe(bout);
});

describe('the ball that is left', () => {
  it('counts as named, whether it was or not', () => {
    expect(awaitsVerdict(running('smash', [DEEP, 'smashWon', MIDDLE, 'undo']))).toBe(false);
    expect(awaitsVerdict(running('smash', [DEEP, MIDDLE, 'smashWon', 'undo']))).toBe(false);
  });

  it('does not swallow the next Out', () => {
    expect(played('rear', [LONG, MIDDLE, 'undo', 'out']).counts).toMatchObject({
      landed: 0,
      out: 2,
    });
  });

  it('is not turned by the next Lost', () => {
    const { counts } = played('smash', [DEEP, MIDDLE, 'undo', 'smashLost']);
    expect(counts).toMatchObject({ smashWon: 1, smashLost: 1 });
  });
});

it('does not hand the name of an undone ball to the next tap', () => {
  expect(awaitsVerdict(running('smash', [DEEP, 'smashWon', 'undo', MIDDLE]))).toBe(true);
});

it('brings any bout back to what it was before a tap, naming aside', () => {
  forAll(fc.tuple(anySoloBout, anyPoint), ([bout, point]) => {
    const balls = bout.balls.map((ball) => ({ ...ball, named: expect.any(Boolean) }));
    expect(after(bout, point, 'undo')).toEqual({ ...bout, balls });
  });
});
