export type Opponent = { kind: 'pupil'; playerId: string } | { kind: 'typed'; label: string };

/** Who is scored, who is opposite, and who holds the device. */
export interface Lineup {
  playerId: string;
  opponent?: Opponent;
  observerId?: string;
}

export const pupilOpponent = (playerId: string): Opponent => ({ kind: 'pupil', playerId });

export const opponentIdOf = ({ opponent }: Partial<Lineup>): string | undefined =>
  opponent?.kind === 'pupil' ? opponent.playerId : undefined;

/** Corrects the player. One who had another role changes places with the former player. */
export function withPlayer<L extends Lineup>(lineup: L, playerId: string): L {
  const former = lineup.playerId;
  return {
    ...lineup,
    playerId,
    opponent: opponentIdOf(lineup) === playerId ? pupilOpponent(former) : lineup.opponent,
    observerId: lineup.observerId === playerId ? former : lineup.observerId,
  };
}

/** The same bout as seen from the other end, if a pupil stands there. */
export function reversed(lineup: Lineup): Lineup | undefined {
  const playerId = opponentIdOf(lineup);
  if (playerId === undefined) return undefined;
  return { playerId, opponent: pupilOpponent(lineup.playerId), observerId: lineup.observerId };
}

/** A lineup for each player whose balls are scored. */
export function scoredSides(lineup: Lineup, bothScored: boolean): Lineup[] {
  const other = bothScored && reversed(lineup);
  return other ? [lineup, other] : [lineup];
}
