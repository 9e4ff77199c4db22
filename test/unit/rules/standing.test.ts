import { standingOf } from '@/rules/comparison';
import { onDay, result } from '@/test/unit/support/play';

const day = (number: number, hits: number, changes?: Parameters<typeof result>[2]) =>
  result(hits, 9, { startedAt: onDay(number), ...changes });

it('says nothing of a first session', () => {
  expect(standingOf(day(1, 5), [])).toBeUndefined();
});

it('gives the change since the last session, whatever the order of the list', () => {
  expect(standingOf(day(3, 5), [day(2, 3), day(1, 8)])).toEqual({ change: 6, personalBest: false });
});

it('is a personal best only above every earlier result', () => {
  const earlier = [day(1, 5), day(2, 3)];
  expect(standingOf(day(3, 5), earlier)?.personalBest).toBe(false);
  expect(standingOf(day(3, 6), earlier)?.personalBest).toBe(true);
});

it('ignores the session itself and those played since', () => {
  const session = day(2, 4);
  expect(standingOf(session, [day(3, 9), session, day(1, 3)])).toEqual({
    change: 3,
    personalBest: true,
  });
});

it.each([
  ['player', { playerId: 'Hugo' }],
  ['scorer', { scorerType: 'side' }],
  ['mode', { mode: 'ratio' }],
  ['duration', { durationSec: 60 }],
  ['zone', { zones: { rearDepthPct: 40 } }],
  ['bonus', { zones: { zoneBonuses: { rear: 5 } } }],
] as const)('ignores a session with another %s', (_, changes) => {
  expect(standingOf(day(2, 5), [day(1, 3, changes)])).toBeUndefined();
});

it('makes no claim from a bonus score if either session ended early', () => {
  expect(standingOf(day(2, 5), [day(1, 3, { endedAt: 12 })])).toBeUndefined();
  expect(standingOf(day(2, 5, { endedAt: 12 }), [day(1, 3)])).toBeUndefined();
});

it('compares ratios even so', () => {
  const changes = { mode: 'ratio', endedAt: 12 } as const;
  expect(standingOf(day(2, 3, changes), [day(1, 6, changes)])?.change).toBe(-33.4);
});
