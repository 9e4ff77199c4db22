import fc from 'fast-check';

import { advance, ballsOf, sessionsOf, swapEnds, withSides } from '@/rules/bout';
import { hasPosition } from '@/rules/impacts';
import { pupilOpponent } from '@/rules/lineup';
import { buttonEffect, isFull } from '@/rules/recording';
import { IMPACT_KINDS, type ScorerType } from '@/rules/scorers';
import { pointsWon } from '@/rules/tally';
import {
  after,
  BOTH,
  byOpponent,
  DEEP,
  LONG,
  MIDDLE,
  NET,
  played,
  running,
  times,
  type Move,
} from '@/test/unit/support/play';
import { anyBoutOfTwo, forAll } from '@/test/unit/support/properties';

const kindsAfter = (scorer: ScorerType, ...moves: Move[]) =>
  running(scorer, moves, BOTH).balls.map(({ kind }) => kind);

const rally = running('rear', [DEEP, byOpponent(MIDDLE), DEEP, byOpponent(NET)], {
  ...BOTH,
  observerId: 'Mei',
});

it('makes two sessions on one clock, each with the other player as opponent', () => {
  const [zoe, hugo] = sessionsOf(advance(rally, 240_000));
  const shared = { observerId: 'Mei', elapsedSec: 240, endReason: 'timeUp' };
  expect([zoe, hugo]).toMatchObject([
    {
      ...shared,
      playerId: 'Zoé',
      opponent: pupilOpponent('Hugo'),
      pairedId: hugo?.id,
      bonusScore: 6,
    },
    {
      ...shared,
      playerId: 'Hugo',
      opponent: pupilOpponent('Zoé'),
      pairedId: zoe?.id,
      bonusScore: 1,
    },
  ]);
});

it('gives each side the figures of the same balls scored alone', () => {
  forAll(anyBoutOfTwo, (bout) => {
    const alone = [0, 1].map((side) => {
      const moves = ballsOf(bout, side)
        .filter(hasPosition)
        .flatMap(({ x, y, kind }) => [{ x, y }, kind]);
      const session = played(bout.scorerType, moves, { zones: bout.configSnapshot });
      const { counts, inZone, bonusScore, ratio, placement } = session;
      return { counts, inZone, bonusScore, ratio, placement };
    });
    expect(sessionsOf(bout)).toMatchObject(alone);
  });
});

it('takes 500 balls a side, whatever the other side has', () => {
  const oneFull = running('rear', times(501, DEEP), BOTH);
  expect([isFull(oneFull, 0), isFull(oneFull, 1)]).toEqual([true, false]);
  const bothFull = after(oneFull, ...times(501, byOpponent(DEEP)));
  expect(sessionsOf(bothFull)).toMatchObject([{ inZone: 500 }, { inZone: 500 }]);
});

it('undoes the latest ball, whoever hit it', () => {
  expect(after(rally, 'undo').balls.map(({ hitter }) => hitter)).toEqual([0, 1, 0]);
  expect(after(rally, 'undo', 'undo').balls.map(({ hitter }) => hitter)).toEqual([0, 1]);
});

it('swaps the ends, and not the balls', () => {
  expect(swapEnds(rally)).toEqual({ ...rally, endsSwapped: true });
  expect(swapEnds(swapEnds(rally))).toEqual(rally);
});

it("keeps one side's session whole when the other side is removed", () => {
  forAll(fc.tuple(anyBoutOfTwo, fc.nat(1)), ([bout, kept]) => {
    const alone = withSides(bout, [bout.sides[kept]!]);
    expect(sessionsOf(alone)).toEqual([{ ...sessionsOf(bout)[kept], pairedId: undefined }]);
  });
});

describe('a button', () => {
  it('names the latest ball, whoever hit it', () => {
    expect(kindsAfter('smash', DEEP, byOpponent(DEEP), 'smashLost')).toEqual([
      'smashWon',
      'smashLost',
    ]);
    expect(kindsAfter('exchanges', DEEP, byOpponent(DEEP), 'winner')).toEqual([
      'exchange',
      'winner',
    ]);
  });

  it("makes an edge ball on its hitter's half", () => {
    expect(running('rear', [DEEP, byOpponent(LONG), 'landed'], BOTH).balls[1]).toMatchObject({
      hitter: 1,
      kind: 'landed',
      y: 1,
    });
  });

  it('is disabled where it would add a ball for one player', () => {
    expect(buttonEffect(running('rear', [DEEP], BOTH), 'out')).toBeUndefined();
    expect(buttonEffect(running('smash', [], BOTH), 'smashWon')).toBeUndefined();
  });

  it('never adds a ball', () => {
    forAll(fc.tuple(anyBoutOfTwo, fc.constantFrom(...IMPACT_KINDS)), ([bout, kind]) => {
      expect(after(bout, kind).balls).toHaveLength(bout.balls.length);
    });
  });
});

describe('after a miss in Exchanges, a button', () => {
  it("names the other player's last ball, which won the point", () => {
    const bout = running(
      'exchanges',
      [DEEP, byOpponent(MIDDLE), DEEP, byOpponent(NET), 'point'],
      BOTH,
    );
    expect(bout.balls.map(({ kind }) => kind)).toEqual(['exchange', 'exchange', 'point', 'out']);
    expect(sessionsOf(bout).map(pointsWon)).toEqual([1, 0]);
  });

  it('renames that same ball, and makes no edge ball of the miss', () => {
    expect(kindsAfter('exchanges', byOpponent(DEEP), LONG, 'point', 'winner')).toEqual([
      'winner',
      'out',
    ]);
  });

  it.each([
    ['has hit no ball', [byOpponent(NET)]],
    ['missed too', [DEEP, byOpponent(DEEP), LONG, byOpponent(NET)]],
  ])('is disabled if the other player %s', (_, moves) => {
    expect(buttonEffect(running('exchanges', moves, BOTH), 'point')).toBeUndefined();
  });
});
