import { rankedBy } from './collections';
import { opponentIdOf, pupilOpponent, type Lineup } from './lineup';

export const TABLE_SIZE = { min: 2, max: 6 };

export interface Turn extends Lineup {
  id: string;
  pairedId?: string;
}

/** A table of pupils taking turns. */
export interface Rotation {
  table: readonly string[];
  /** Today's saved sessions at this scorer, in the order of play. */
  turns: readonly Turn[];
  bothScored: boolean;
}

export const turnsTaken = (turns: readonly Turn[], pupil: string): number =>
  turns.filter(({ playerId }) => playerId === pupil).length;

const playsIn = (lineup: Partial<Lineup>, pupil: string): boolean =>
  lineup.playerId === pupil || opponentIdOf(lineup) === pupil;

/** Both players' sessions follow each other, and make one bout. */
const boutsAmong = (turns: readonly Turn[]): Turn[] =>
  turns.filter(({ id }, index) => turns[index - 1]?.pairedId !== id);

/** Of those not playing, whoever has observed least, then longest ago. */
export function proposeObserver(
  { table, turns }: Rotation,
  playing: Partial<Lineup>,
): string | undefined {
  const observers = boutsAmong(turns).map(({ observerId }) => observerId);
  const free = table.filter((pupil) => !playsIn(playing, pupil));
  return rankedBy(free, (pupil) => [
    observers.filter((observer) => observer === pupil).length,
    observers.lastIndexOf(pupil),
  ])[0];
}

/**
 * The fewest turns first, then the pair that has met least, then the longest wait. Given a
 * player, who may be a visitor, it proposes their opponent.
 */
export function proposePair(
  { table, turns, bothScored }: Rotation,
  playerId?: string,
): Lineup | undefined {
  const bouts = boutsAmong(turns);
  const boutsOf = (...pupils: string[]): number =>
    bouts.filter((bout) => pupils.every((pupil) => playsIn(bout, pupil))).length;
  const lastPlayed = (pupil: string): number => bouts.findLastIndex((bout) => playsIn(bout, pupil));
  const timesOpposite = (pupil: string): number =>
    turns.filter((turn) => opponentIdOf(turn) === pupil).length;

  const fewestTurns = Math.min(...table.map((pupil) => turnsTaken(turns, pupil)));
  const due = table.filter((pupil) => turnsTaken(turns, pupil) === fewestTurns);
  // The last two of a round have no choice. At a table of six they would always be the same two.
  function boutsOfPairLeftBy(...playing: string[]): number {
    const left = due.filter((pupil) => !playing.includes(pupil));
    return bothScored && left.length === 2 ? boutsOf(...left) : 0;
  }

  const pairs = (playerId ? [playerId] : table).flatMap((player) =>
    table.filter((opponent) => opponent !== player).map((opponent) => ({ player, opponent })),
  );
  const [next] = rankedBy(pairs, ({ player, opponent }) => [
    turnsTaken(turns, player) + (bothScored ? turnsTaken(turns, opponent) : 0),
    boutsOf(player, opponent),
    boutsOfPairLeftBy(player, opponent),
    lastPlayed(player),
    timesOpposite(opponent),
    lastPlayed(opponent),
  ]);
  return next && { playerId: next.player, opponent: pupilOpponent(next.opponent) };
}

export function proposeLineup(rotation: Rotation): Lineup | undefined {
  const pair = proposePair(rotation);
  return pair && { ...pair, observerId: proposeObserver(rotation, pair) };
}
