import type { Bout } from '@/rules/bout';

// Play as the model sees it: who played, and the x of each ball.

type X = number | undefined;

interface Owned {
  id: string;
  playerId: string;
}

/** A saved session. */
export interface Sheet extends Owned {
  balls: X[];
}

/** An open bout. */
export interface Log {
  sides: Owned[];
  balls: { sideId: string; x: X }[];
}

export const sheetOf = (session: Owned & { impacts: readonly { x?: number }[] }): Sheet => ({
  id: session.id,
  playerId: session.playerId,
  balls: session.impacts.map(({ x }) => x),
});

export const logOf = (bout?: Bout): Log | undefined =>
  bout && {
    sides: bout.sides.map(({ sessionId, playerId }) => ({ id: sessionId, playerId })),
    balls: bout.balls.map(({ hitter, x }) => ({ sideId: bout.sides[hitter]!.sessionId, x })),
  };

export const sheetsOf = ({ sides, balls }: Log): Sheet[] =>
  sides.map((side) => ({
    ...side,
    balls: balls.filter(({ sideId }) => sideId === side.id).map(({ x }) => x),
  }));

export function withoutPlayers(log: Log, playerIds: string[]): Log | undefined {
  const sides = log.sides.filter(({ playerId }) => !playerIds.includes(playerId));
  const balls = log.balls.filter(({ sideId }) => sides.some(({ id }) => id === sideId));
  return sides.length > 0 ? { sides, balls } : undefined;
}
