import { opponentIdOf, pupilOpponent, type Lineup, type Opponent } from './lineup';
import { proposeObserver, proposePair, type Rotation } from './rotation';

/** What has been chosen by hand on Setup. An opponent of `null` means nobody, for now. */
export interface Picks {
  playerId?: string;
  opponent?: Opponent | null;
  observerId?: string;
}

/** The table proposes whatever was not picked. */
export function lineupFrom(picks: Picks, rotation: Rotation): Lineup | undefined {
  const proposed = proposePair(rotation, picks.playerId);
  const playerId = picks.playerId ?? proposed?.playerId;
  if (playerId === undefined) return undefined;
  const opponent =
    picks.opponent === undefined ? proposed?.opponent : (picks.opponent ?? undefined);
  const pair = { playerId, opponent };
  return { ...pair, observerId: picks.observerId ?? proposeObserver(rotation, pair) };
}

/** With both players scored, pupils are picked in pairs, and a third starts a new pair. */
export function pickPupil(picks: Picks, playerId: string, bothScored: boolean): Picks {
  if (!bothScored) {
    const wasOpponent = opponentIdOf({ opponent: picks.opponent ?? undefined }) === playerId;
    return { playerId, opponent: wasOpponent ? undefined : picks.opponent };
  }
  if (!picks.playerId || picks.opponent !== null) return { playerId, opponent: null };
  return playerId === picks.playerId
    ? {}
    : { playerId: picks.playerId, opponent: pupilOpponent(playerId) };
}
