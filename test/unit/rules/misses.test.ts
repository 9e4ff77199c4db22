import { ballsOf, sessionsOf } from '@/rules/bout';
import { compareFigures } from '@/rules/comparison';
import { missesAmong, missesOver, type Misses } from '@/rules/misses';
import { sum } from '@/rules/numbers';
import type { ScorerType } from '@/rules/scorers';
import { missCount } from '@/rules/tally';
import {
  DEEP,
  LONG,
  MIDDLE,
  NET,
  played,
  running,
  times,
  WIDE,
  type Move,
} from '@/test/unit/support/play';
import { anyBout, anySession, forAll, upTo } from '@/test/unit/support/properties';

const lostOnTable = (count: number) => times<Move[]>(count, [MIDDLE, 'smashLost']).flat();

const totalOf = (misses: Misses) => sum(Object.values(misses));

const withoutZeros = (misses: Misses) =>
  Object.fromEntries(Object.entries(misses).filter(([, count]) => count > 0));

it.each<[Misses, ScorerType, Move[]]>([
  [{ net: 1, long: 2, wide: 1, notTapped: 1 }, 'rear', [NET, LONG, LONG, WIDE, DEEP, 'out']],
  [{ notTapped: 7 }, 'rear', times(7, 'out')],
  [{ long: 1 }, 'exchanges', [DEEP, LONG]],
  [{ lostOnTable: 6, net: 4 }, 'smash', [...lostOnTable(6), ...times(4, NET)]],
  [{}, 'smash', times(3, 'smashWon')],
  [{ notTapped: 2 }, 'smash', ['smashWon', 'smashLost', 'smashLost']],
])(
  'finds the misses %j in %s, from its balls, its session and a comparison',
  (misses, scorer, moves) => {
    const session = played(scorer, moves);
    const compared = compareFigures(session, session).find(({ name }) => name === 'misses');
    expect(withoutZeros(missesAmong(running(scorer, moves).balls))).toEqual(misses);
    expect(withoutZeros(missesOver([session]))).toEqual(misses);
    expect(compared?.to).toBe(totalOf(misses));
  },
);

it('needs the balls to tell smashes lost on the table from those not tapped', () => {
  const moves: Move[] = [...lostOnTable(2), 'smashLost', NET];
  expect(withoutZeros(missesAmong(running('smash', moves).balls))).toEqual({
    net: 1,
    lostOnTable: 2,
    notTapped: 1,
  });
  expect(withoutZeros(missesOver([played('smash', moves)]))).toEqual({ net: 1, other: 3 });
});

it("has parts that add up to any session's misses", () => {
  forAll(anyBout, (bout) => {
    const totals = bout.sides.map((_, side) => totalOf(missesAmong(ballsOf(bout, side))));
    expect(totals).toEqual(sessionsOf(bout).map(missCount));
  });
});

it('has parts that add up over several sessions, none of them negative', () => {
  forAll(upTo(3, anySession), (sessions) => {
    const misses = missesOver(sessions);
    expect(totalOf(misses)).toBe(sum(sessions.map(missCount)));
    expect(Math.min(...Object.values(misses))).toBeGreaterThanOrEqual(0);
  });
});
