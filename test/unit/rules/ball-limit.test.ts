import { isFull } from '@/rules/recording';
import { after, DEEP, MIDDLE, running, times } from '@/test/unit/support/play';

const nearlyFull = running('smash', times(499, MIDDLE));
const full = after(nearlyFull, MIDDLE);

it('accepts the 500th ball, and is then full', () => {
  expect([isFull(nearlyFull, 0), isFull(full, 0)]).toEqual([false, true]);
  expect(full.balls).toHaveLength(500);
});

it('still lets the 500th ball be named', () => {
  expect(after(full, 'smashLost').balls[499]?.kind).toBe('smashLost');
});

it('takes no more from a tap or from a button', () => {
  const named = after(full, 'smashWon');
  expect(after(named, DEEP, 'smashLost')).toBe(named);
});

it('frees a place on Undo', () => {
  expect(after(full, 'undo', DEEP).balls.slice(499)).toMatchObject([DEEP]);
});
