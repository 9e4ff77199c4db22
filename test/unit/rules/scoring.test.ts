import fc from 'fast-check';

import { sessionsOf, type Bout } from '@/rules/bout';
import { sum } from '@/rules/numbers';
import { isMiss, recordedKinds, type ImpactKind } from '@/rules/scorers';
import { ballCount, ratioCounts, scoreOf, tallyOf } from '@/rules/tally';
import {
  after,
  DEEP,
  LEFT,
  LONG,
  MIDDLE,
  NET,
  played,
  RIGHT,
  running,
  WIDE,
} from '@/test/unit/support/play';
import { anyBout, anyPoint, anySoloBout, forAll } from '@/test/unit/support/properties';

const subtotalOf = ({ scorerType, balls }: Bout, ...kinds: ImpactKind[]) =>
  tallyOf(
    scorerType,
    balls.filter(({ kind }) => kinds.includes(kind)),
  );

describe('Rear zone', () => {
  it('scores the bonus in the zone, 1 elsewhere and 0 out, with outs in the ratio', () => {
    const session = played('rear', [DEEP, DEEP, MIDDLE, LONG]);
    expect(session).toMatchObject({ bonusScore: 7, ratio: 50 });
    expect(ratioCounts(session)).toEqual({ hits: 2, total: 4 });
  });

  it('gives nothing for a zone whose bonus is 0, and still counts the ball as in it', () => {
    const zones = { zoneBonuses: { rear: 0 } };
    expect(played('rear', [DEEP, MIDDLE], { zones })).toMatchObject({ bonusScore: 1, ratio: 50 });
  });

  it('rounds a tap to thousandths before scoring it', () => {
    const taps = [0.6994, 0.6996, 1.0004, 1.0006].map((y) => ({ x: -0.0004, y }));
    expect(running('rear', taps).balls).toMatchObject([
      { x: 0, y: 0.699, bonusApplied: 1 },
      { x: 0, y: 0.7, bonusApplied: 3 },
      { x: 0, y: 1, bonusApplied: 3 },
      { x: 0, y: 1.001, bonusApplied: 0 },
    ]);
  });
});

describe('Side zones', () => {
  it('scores 3 on either side by default, and nothing more for length', () => {
    expect(played('side', [LEFT, RIGHT, DEEP, WIDE])).toMatchObject({ bonusScore: 7, ratio: 50 });
  });

  it('gives each side its own bonus, and a corner only one', () => {
    const zones = { zoneBonuses: { left: 2, right: 5 } };
    expect(played('side', [LEFT, LEFT, { x: 1, y: 1 }], { zones }).bonusScore).toBe(9);
  });
});

describe('Exchanges', () => {
  const rally = running('exchanges', [MIDDLE, DEEP, MIDDLE, 'point', DEEP, 'winner', NET]);

  it.each([
    ['exchange', 2, 1],
    ['point', 4, 2],
    ['winner', 6, 3],
  ] as const)('scores each %s %p in the deep zone and %p elsewhere', (kind, inZone, elsewhere) => {
    expect(played('exchanges', [DEEP, kind]).bonusScore).toBe(inZone);
    expect(played('exchanges', [MIDDLE, kind]).bonusScore).toBe(elsewhere);
  });

  it('keeps half points', () => {
    const zones = { coefExchange: 0.5, zoneBonuses: { deep: 3 } };
    expect(played('exchanges', [DEEP, DEEP, MIDDLE], { zones }).bonusScore).toBe(3.5);
  });

  it('gives a ball one kind, and shows outs without putting them in the ratio', () => {
    expect(sessionsOf(rally)[0]).toMatchObject({
      counts: { exchange: 2, point: 1, winner: 1, out: 1 },
      bonusScore: 11,
      ratio: 50,
    });
  });

  it('gives a subtotal for the chosen layers', () => {
    expect(subtotalOf(rally, 'exchange', 'point')).toMatchObject({
      bonusScore: 5,
      ratio: 33.3,
    });
  });

  it('takes the whole half as the target when the deep zone is off', () => {
    const session = played('exchanges', [DEEP, MIDDLE, NET], { zones: { deepZoneOn: false } });
    expect(session).toMatchObject({ bonusScore: 2, ratio: 100 });
  });

  it('has no ratio when every ball is out', () => {
    expect(played('exchanges', [NET]).ratio).toBeUndefined();
  });
});

describe('Smashes', () => {
  it('counts won and lost together, and gives the share won', () => {
    const session = played('smash', [DEEP, MIDDLE, 'smashWon', 'smashWon', LONG]);
    expect(scoreOf(session)).toBe(4);
    expect(session).toMatchObject({ bonusScore: 3, ratio: 75 });
  });

  it('gives the deep bonus only to a smash that was won there', () => {
    const { balls } = running('smash', [DEEP, MIDDLE, DEEP, 'smashLost', 'smashWon'], {
      zones: { deepZoneOn: true },
    });
    expect(balls.map(({ bonusApplied }) => bonusApplied)).toEqual([2, 1, 0, 1]);
  });

  it("gives the half's bonus to a won smash with no position", () => {
    expect(played('smash', ['smashWon'], { zones: { zoneBonuses: { half: 4 } } }).bonusScore).toBe(
      4,
    );
  });
});

describe('any bout', () => {
  it("has totals that its scorer's kinds add up to", () => {
    forAll(anySoloBout, (bout) => {
      const parts = recordedKinds(bout).map((kind) => subtotalOf(bout, kind));
      expect(sum(parts.map(ballCount))).toBe(bout.balls.length);
      expect(sum(parts.map(({ bonusScore }) => bonusScore))).toBe(sessionsOf(bout)[0]?.bonusScore);
    });
  });

  it('scores nothing for a miss, and has only misses off the table', () => {
    forAll(anyBout, ({ balls }) => {
      const offTable = balls.filter(({ x = 0, y = 0 }) => Math.min(x, y) < 0 || Math.max(x, y) > 1);
      expect(offTable.filter(({ kind }) => !isMiss(kind))).toEqual([]);
      expect(balls.filter(({ kind, bonusApplied }) => isMiss(kind) && bonusApplied)).toEqual([]);
    });
  });

  it('gains exactly one ball from a tap, and keeps the earlier ones as they were', () => {
    forAll(fc.tuple(anySoloBout, anyPoint), ([bout, point]) => {
      expect(after(bout, point).balls).toEqual([...bout.balls, expect.anything()]);
    });
  });
});
