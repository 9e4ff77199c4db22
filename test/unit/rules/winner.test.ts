import { sessionsOf } from '@/rules/bout';
import { winnerOf } from '@/rules/match';
import type { Mode, ScorerType } from '@/rules/scorers';
import type { Point } from '@/rules/table';
import { pointsWon } from '@/rules/tally';
import { BOTH, byOpponent, DEEP, LONG, MIDDLE, played, running } from '@/test/unit/support/play';

function winner(scorer: ScorerType, mode: Mode, taps: { zoe: Point[]; hugo: Point[] }) {
  const bout = running(scorer, [...taps.zoe, ...taps.hugo.map(byOpponent)], { ...BOTH, mode });
  const [zoe, hugo] = sessionsOf(bout);
  return winnerOf(zoe!, hugo!)?.playerId ?? 'draw';
}

it('goes to the higher bonus score or the higher ratio, by the mode', () => {
  const taps = { zoe: [DEEP, MIDDLE], hugo: [DEEP] };
  expect(winner('rear', 'bonusDuration', taps)).toBe('Zoé');
  expect(winner('rear', 'ratio', taps)).toBe('Hugo');
});

it('goes to the more smashes won, not the more played', () => {
  expect(winner('smash', 'countDuration', { zoe: [DEEP, LONG, LONG], hugo: [DEEP, DEEP] })).toBe(
    'Hugo',
  );
});

it('has no ratio lose even to 0 %', () => {
  expect(winner('rear', 'ratio', { zoe: [], hugo: [LONG] })).toBe('Hugo');
});

it.each([
  ['equal scores', 'rear', 'bonusDuration', { zoe: [DEEP], hugo: [MIDDLE, MIDDLE, MIDDLE] }],
  ['equal ratios', 'rear', 'ratio', { zoe: [DEEP], hugo: [DEEP, DEEP] }],
  ['as many smashes won', 'smash', 'countDuration', { zoe: [DEEP], hugo: [DEEP, LONG] }],
  ['no ratio on either side', 'rear', 'ratio', { zoe: [], hugo: [] }],
] satisfies [string, ...Parameters<typeof winner>][])(
  'is a draw with %s',
  (_, scorer, mode, taps) => {
    expect(winner(scorer, mode, taps)).toBe('draw');
  },
);

it('counts points and winning points as points won', () => {
  expect(pointsWon(played('exchanges', [DEEP, DEEP, 'point', MIDDLE, 'winner', LONG]))).toBe(2);
});
