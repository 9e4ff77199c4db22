import fc from 'fast-check';

import { reassign, sessionsOf } from '@/rules/bout';
import { pupilOpponent, scoredSides, withPlayer, type Lineup } from '@/rules/lineup';
import { BOTH, byOpponent, DEEP, MIDDLE, running } from '@/test/unit/support/play';
import { forAll } from '@/test/unit/support/properties';

const lineup = (playerId: string, opponentId: string, observerId: string): Lineup => ({
  playerId,
  opponent: pupilOpponent(opponentId),
  observerId,
});

const usual = lineup('Zoé', 'Hugo', 'Mei');

describe('the scored sides', () => {
  it('are the player alone, or both pupils', () => {
    expect(scoredSides(usual, false)).toEqual([usual]);
    expect(scoredSides(usual, true)).toEqual([usual, lineup('Hugo', 'Zoé', 'Mei')]);
  });

  it('never include a typed opponent', () => {
    const typed: Lineup = { playerId: 'Zoé', opponent: { kind: 'typed', label: 'Hugo' } };
    expect(scoredSides(typed, true)).toEqual([typed]);
  });
});

it.each([
  ['Adam', lineup('Adam', 'Hugo', 'Mei')],
  ['Hugo', lineup('Hugo', 'Zoé', 'Mei')],
  ['Mei', lineup('Mei', 'Hugo', 'Zoé')],
  ['Zoé', usual],
])('gives nobody two roles when the player turns out to be %s', (playerId, corrected) => {
  expect(withPlayer(usual, playerId)).toEqual(corrected);
  expect(reassign(running('rear', [], usual), 0, playerId).sides).toMatchObject([corrected]);
});

describe('with both players scored, a correction', () => {
  const bout = running('rear', [DEEP, byOpponent(MIDDLE)], { ...BOTH, ...usual });

  it("changes the other side's opponent too", () => {
    expect(sessionsOf(reassign(bout, 1, 'Adam'))).toMatchObject([
      { ...lineup('Zoé', 'Adam', 'Mei'), bonusScore: 3 },
      { ...lineup('Adam', 'Zoé', 'Mei'), bonusScore: 1 },
    ]);
  });

  it("to the other side's name exchanges the names, and not the balls", () => {
    expect(sessionsOf(reassign(bout, 0, 'Hugo'))).toMatchObject([
      { ...lineup('Hugo', 'Zoé', 'Mei'), bonusScore: 3 },
      { ...lineup('Zoé', 'Hugo', 'Mei'), bonusScore: 1 },
    ]);
  });

  it('never makes two names the same', () => {
    const correction = fc.tuple(fc.nat(1), fc.constantFrom('Zoé', 'Hugo', 'Mei', 'Adam'));
    forAll(fc.array(correction), (corrections) => {
      const { sides } = corrections.reduce((current, each) => reassign(current, ...each), bout);
      const [one, other, observer] = [
        sides[0]!.playerId,
        sides[1]!.playerId,
        sides[0]!.observerId!,
      ];
      expect(new Set([one, other, observer]).size).toBe(3);
      expect(sides).toMatchObject([lineup(one, other, observer), lineup(other, one, observer)]);
    });
  });
});
