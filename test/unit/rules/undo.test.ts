import fc from 'fast-check';

import { awaitsVerdict, canUndo, undo } from '@/rules/recording';
import { end, pause, summarise } from '@/rules/session';
import { after, DEEP, MIDDLE, running } from '@/test/unit/support/play';
import { anyPoint, anySession, forAll } from '@/test/unit/support/properties';

const threeBalls = running('rear', [DEEP, MIDDLE, DEEP]);

it('removes only the latest ball, and the figures follow', () => {
  expect(undo(threeBalls).impacts).toMatchObject([DEEP, MIDDLE]);
  expect(summarise(undo(threeBalls))).toMatchObject({ bonusScore: 4, ratio: 50 });
});

it('works while paused', () => {
  expect(undo(pause(threeBalls))).toMatchObject({ state: 'paused', impacts: [DEEP, MIDDLE] });
});

it.each([
  ['with no ball', running('rear')],
  ['once the session is over', end(threeBalls)],
])('does nothing %s', (_, session) => {
  expect(canUndo(session)).toBe(false);
  expect(undo(session)).toBe(session);
});

it('leaves the earlier ball named if it was, and unnamed if it was not', () => {
  expect(awaitsVerdict(running('smash', [DEEP, 'smashWon', MIDDLE, 'undo']))).toBe(false);
  expect(awaitsVerdict(running('smash', [DEEP, MIDDLE, 'smashWon', 'undo']))).toBe(true);
});

it('does not hand the name of an undone ball to the next tap', () => {
  expect(awaitsVerdict(running('smash', [DEEP, 'smashWon', 'undo', MIDDLE]))).toBe(true);
});

it('brings any session back to exactly what it was before a tap', () => {
  forAll(fc.tuple(anySession, anyPoint), ([session, point]) => {
    expect(after(session, point, 'undo')).toEqual(session);
  });
});
