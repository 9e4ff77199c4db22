import { opponentIdOf, pupilOpponent, type Lineup, type Opponent } from './lineup';
import { proposeObserver, proposePair, type Rotation } from './rotation';

/** What has been chosen by hand on Setup. An opponent of `null` means nobody, for now. */
export interface Picks {
  playerId?: string;
  opponent?: Opponent | null;
  observerId?: string;
}

const pupilsPlaying = ({ playerId, opponent }: Picks): string[] =>
  [playerId, opponentIdOf({ opponent: opponent ?? undefined })].filter((id) => id !== undefined);

/** The table proposes whatever was not picked, and replaces an observer who now plays. */
export function lineupFrom(picks: Picks, rotation: Rotation): Lineup | undefined {
  const proposed = proposePair(rotation, picks.playerId);
  const { playerId = proposed?.playerId, opponent = proposed?.opponent, observerId } = picks;
  if (playerId === undefined) return undefined;
  const pair = { playerId, opponent: opponent ?? undefined };
  const isFree = observerId !== undefined && !pupilsPlaying(pair).includes(observerId);
  return { ...pair, observerId: isFree ? observerId : proposeObserver(rotation, pair) };
}

function pickPlayer(picks: Picks, playerId: string): Picks {
  const wasOpponent = pupilsPlaying(picks)[1] === playerId;
  return { ...picks, playerId, opponent: wasOpponent ? undefined : picks.opponent };
}

/** Picking a pupil again lets them go, and a third starts a new pair. */
function pickForPair(picks: Picks, pupil: string): Picks {
  const picked = pupilsPlaying(picks);
  const toggled = picked.includes(pupil) ? picked.filter((id) => id !== pupil) : [...picked, pupil];
  const [playerId, opponentId] = toggled.length > 2 ? [pupil] : toggled;
  if (!playerId) return { observerId: picks.observerId };
  return { ...picks, playerId, opponent: opponentId ? pupilOpponent(opponentId) : null };
}

/** What a touch on a pupil's tile does. */
export const pickPupil = (picks: Picks, pupil: string, bothScored: boolean): Picks =>
  bothScored ? pickForPair(picks, pupil) : pickPlayer(picks, pupil);
