import { opponentIdOf, pupilOpponent } from '@/rules/lineup';
import { lineupFrom, pickPupil, type Picks } from '@/rules/lineup-picks';
import { playersOnOffer } from '@/rules/players';
import { pupil } from '@/test/unit/support/play';

const TABLE = ['Ana', 'Ben', 'Cléo', 'Dan'];

interface Situation {
  table?: string[];
  bothScored?: boolean;
  picks?: Picks;
}

/** The player, the opponent and the observer, once these tiles have been touched. */
function rolesAfter(tiles: string[], { table = [], bothScored = false, picks = {} }: Situation) {
  const picked = tiles.reduce((soFar, tile) => pickPupil(soFar, tile, bothScored), picks);
  const lineup = lineupFrom(picked, { table, turns: [], bothScored });
  return lineup && [lineup.playerId, opponentIdOf(lineup), lineup.observerId];
}

describe('with one player scored', () => {
  it('has no lineup until a pupil is picked, unless there is a table', () => {
    expect(rolesAfter([], {})).toBeUndefined();
    expect(rolesAfter(['Dan', 'Ben'], {})).toEqual(['Ben', undefined, undefined]);
    expect(rolesAfter([], { table: TABLE })).toEqual(['Ana', 'Ben', 'Cléo']);
  });

  it('proposes the other roles around a pupil of the table, or a visitor', () => {
    expect(rolesAfter(['Dan'], { table: TABLE })).toEqual(['Dan', 'Ana', 'Ben']);
    expect(rolesAfter(['Victor'], { table: TABLE })).toEqual(['Victor', 'Ana', 'Ben']);
  });

  it('proposes no opponent once nobody has been picked', () => {
    const picks = { playerId: 'Ana', opponent: null };
    expect(rolesAfter([], { table: TABLE, picks })).toEqual(['Ana', undefined, 'Ben']);
  });

  it('keeps a typed opponent when the player changes', () => {
    const opponent = { kind: 'typed', label: 'The coach' } as const;
    expect(pickPupil({ playerId: 'Ana', opponent }, 'Ben', false)).toEqual({
      playerId: 'Ben',
      opponent,
    });
  });

  it.each([
    ['Ben', ['Ben', 'Cléo', 'Dan']],
    ['Cléo', ['Cléo', 'Ana', 'Dan']],
    ['Dan', ['Dan', 'Cléo', 'Ana']],
  ])('keeps the roles picked by hand, but for the one that %s leaves to play', (tile, roles) => {
    const picks = { playerId: 'Ana', opponent: pupilOpponent('Cléo'), observerId: 'Dan' };
    expect(rolesAfter([tile], { table: TABLE, picks })).toEqual(roles);
  });
});

describe('with both players scored', () => {
  it.each([
    ['waits for the second of a pair', ['Dan'], ['Dan', undefined, 'Ana']],
    ['takes two in the order picked', ['Dan', 'Ana'], ['Dan', 'Ana', 'Ben']],
    ['starts a new pair with a third', ['Dan', 'Ana', 'Ben'], ['Ben', undefined, 'Ana']],
    ['lets the first go', ['Dan', 'Ana', 'Dan', 'Cléo'], ['Ana', 'Cléo', 'Ben']],
    ['lets the second go', ['Dan', 'Ana', 'Ana', 'Cléo'], ['Dan', 'Cléo', 'Ana']],
    ['proposes again once nobody is picked', ['Dan', 'Dan'], ['Ana', 'Ben', 'Cléo']],
  ])('%s', (_, tiles, roles) => {
    expect(rolesAfter(tiles, { table: TABLE, bothScored: true })).toEqual(roles);
  });
});

describe('the players on offer', () => {
  const ofClass = [pupil('Zoé', '4B'), pupil('Émile', '4B')];
  const others = (length: number) => Array.from({ length }, () => pupil('Inès', '3A'));

  it('are everyone, up to a dozen', () => {
    expect(playersOnOffer([...ofClass, ...others(10)], '4B')).toHaveLength(12);
  });

  it('are the class in view beyond that, by name', () => {
    const offered = playersOnOffer([...ofClass, ...others(11)], '4B');
    expect(offered.map(({ name }) => name)).toEqual(['Émile', 'Zoé']);
  });
});
