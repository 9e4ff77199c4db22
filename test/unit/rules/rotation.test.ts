import fc from 'fast-check';

import { opponentIdOf, pupilOpponent, scoredSides, type Lineup } from '@/rules/lineup';
import {
  proposeLineup,
  proposeObserver,
  proposePair,
  turnsTaken,
  type Rotation,
} from '@/rules/rotation';
import { forAll, upTo } from '@/test/unit/support/properties';

const PUPILS = ['Adam', 'Bilal', 'Chloé', 'Dina', 'Élise', 'Fatou'];
const VISITOR = 'Zoé';
const LONG_LESSON = 30;

const pairOf = (lineup: Lineup) => [lineup.playerId, opponentIdOf(lineup)!];
const rolesOf = (lineup: Lineup) => [...pairOf(lineup), lineup.observerId];

const pairsAmong = (table: readonly string[]) =>
  table.flatMap((one, place) => table.slice(place + 1).map((other) => [one, other]));

const meetingsOf = (pair: string[], bouts: Lineup[]) =>
  bouts.filter((bout) => pair.every((pupil) => pairOf(bout).includes(pupil))).length;

const spread = (counts: number[]) => Math.max(...counts) - Math.min(...counts);

/** The table once these bouts are saved. */
function rotationAfter(bouts: Lineup[], table: string[], bothScored: boolean): Rotation {
  const turns = bouts.flatMap((bout, number) =>
    scoredSides(bout, bothScored).map((side, place) => ({
      ...side,
      id: `${number}.${place}`,
      pairedId: bothScored ? `${number}.${1 - place}` : undefined,
    })),
  );
  return { table, turns, bothScored };
}

function playAsProposed(count: number, table: string[], bothScored: boolean) {
  const bouts: Lineup[] = [];
  while (bouts.length < count) bouts.push(proposeLineup(rotationAfter(bouts, table, bothScored))!);
  return bouts;
}

describe('a table of four', () => {
  const four = PUPILS.slice(0, 4);

  it('gives everyone each role once in four bouts', () => {
    expect(playAsProposed(4, four, false).map(rolesOf)).toEqual([
      ['Adam', 'Bilal', 'Chloé'],
      ['Chloé', 'Dina', 'Adam'],
      ['Bilal', 'Chloé', 'Dina'],
      ['Dina', 'Adam', 'Bilal'],
    ]);
  });

  it('takes two bouts when both players are scored', () => {
    expect(playAsProposed(2, four, true).flatMap(pairOf)).toEqual(four);
  });

  it('has a latecomer play next', () => {
    const bouts = playAsProposed(3, four.slice(0, 3), false);
    expect(proposeLineup(rotationAfter(bouts, four, false))?.playerId).toBe('Dina');
  });

  it('finds an opponent and an observer for a visitor', () => {
    const rotation = rotationAfter(playAsProposed(1, four, false), four, false);
    const pair = proposePair(rotation, VISITOR)!;
    expect(pair).toEqual({ playerId: VISITOR, opponent: pupilOpponent('Chloé') });
    expect(proposeObserver(rotation, pair)).toBe('Adam');
  });
});

it('proposes nothing to fewer than two pupils', () => {
  expect(proposeLineup(rotationAfter([], [], false))).toBeUndefined();
  expect(proposeLineup(rotationAfter([], ['Adam'], false))).toBeUndefined();
});

describe.each([
  ['one player', false],
  ['both players', true],
])('scoring %s', (_, bothScored) => {
  it('gives two pupils no observer', () => {
    const bouts = playAsProposed(4, PUPILS.slice(0, 2), bothScored);
    expect(bouts.filter(({ observerId }) => observerId)).toEqual([]);
  });

  describe.each([2, 3, 4, 5, 6])('at a full table of %p', (size) => {
    const table = PUPILS.slice(0, size);
    const lesson = playAsProposed(LONG_LESSON, table, bothScored);

    /** The widest gap between the counts, at any moment of the lesson. */
    const widestGap = (countsAfter: (bouts: Lineup[]) => number[]) =>
      Math.max(...lesson.map((_, last) => spread(countsAfter(lesson.slice(0, last + 1)))));

    const sessionsIn = (bouts: Lineup[]) => bouts.flatMap((bout) => scoredSides(bout, bothScored));

    const timesEach = (names: (string | undefined)[]) =>
      table.map((pupil) => names.filter((name) => name === pupil).length);

    it('keeps the turns within one of each other', () => {
      const turns = (bouts: Lineup[]) =>
        timesEach(sessionsIn(bouts).map(({ playerId }) => playerId));
      expect(widestGap(turns)).toBeLessThanOrEqual(1);
    });

    it('has every pair meet before any meets again', () => {
      const meetings = (bouts: Lineup[]) =>
        pairsAmong(table).map((pair) => meetingsOf(pair, bouts));
      expect(widestGap(meetings)).toBeLessThanOrEqual(1);
    });

    it('puts everyone opposite about equally', () => {
      const opposite = (bouts: Lineup[]) => timesEach(sessionsIn(bouts).map(opponentIdOf));
      expect(widestGap(opposite)).toBeLessThanOrEqual(2);
    });

    it('has everyone observe about equally', () => {
      const observed = (bouts: Lineup[]) => timesEach(bouts.map(({ observerId }) => observerId));
      expect(widestGap(observed)).toBeLessThanOrEqual(2);
    });
  });

  describe('with absences, visitors and discards, a proposal', () => {
    const anyLesson = fc.integer({ min: 2, max: 6 }).chain((size) => {
      const everyone = PUPILS.slice(0, size);
      const present = fc.oneof(fc.constant(everyone), fc.subarray(everyone, { minLength: 2 }));
      const event = fc.constantFrom('saved', 'saved', 'saved', 'discarded', 'visitor');
      return upTo(12, fc.record({ present, event }));
    });

    function forAllProposals(
      check: (proposed: Lineup, rotation: Rotation, saved: Lineup[]) => void,
    ) {
      forAll(anyLesson, (lesson) => {
        const saved: Lineup[] = [];
        for (const { present, event } of lesson) {
          const rotation = rotationAfter(saved, present, bothScored);
          const proposed = proposeLineup(rotation)!;
          check(proposed, rotation, saved);
          if (event === 'saved') saved.push(proposed);
          if (event === 'visitor') saved.push(proposePair(rotation, VISITOR)!);
        }
      });
    }

    it('gives each role to a different pupil who is there', () => {
      forAllProposals((proposed, { table }) => {
        const withRole = table.filter((pupil) => rolesOf(proposed).includes(pupil));
        expect(withRole).toHaveLength(Math.min(3, table.length));
        expect(proposed.observerId === undefined).toBe(table.length === 2);
      });
    });

    it('takes those with the fewest turns, then the pair that has met least', () => {
      forAllProposals((proposed, { table, turns }, saved) => {
        const turnsOf = ([player, opponent]: string[]) =>
          turnsTaken(turns, player!) + (bothScored ? turnsTaken(turns, opponent!) : 0);
        const pairs = pairsAmong(table).flatMap((pair) => [pair, [...pair].reverse()]);
        const fewest = Math.min(...pairs.map(turnsOf));
        const meetings = pairs
          .filter((pair) => turnsOf(pair) === fewest)
          .map((pair) => meetingsOf(pair, saved));
        expect(turnsOf(pairOf(proposed))).toBe(fewest);
        expect(meetingsOf(pairOf(proposed), saved)).toBe(Math.min(...meetings));
      });
    });
  });
});
