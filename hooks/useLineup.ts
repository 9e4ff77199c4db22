import { useState } from 'react';

import type { Lineup, Opponent } from '@/rules/lineup';
import { lineupFrom, pickPupil, type Picks } from '@/rules/lineup-picks';
import type { Rotation } from '@/rules/rotation';
import type { ScorerType } from '@/rules/scorers';

import { useShowClassOf } from './useClasses';
import { useActivePlayers } from './usePlayers';
import { useRotation } from './useRotation';

/** Who plays next: what has been picked on Setup, and what the table proposes for the rest. */
export interface LineupChoice {
  rotation: Rotation;
  lineup?: Lineup;
  pickPupil(playerId: string): void;
  pickOpponent(opponent: Opponent | null): void;
  pickObserver(observerId: string): void;
  clear(): void;
}

export function useLineup(scorer: ScorerType, firstPlayerId?: string): LineupChoice {
  const players = useActivePlayers();
  const rotation = useRotation(scorer);
  const [picks, setPicks] = useState<Picks>({
    playerId: players.find(({ id }) => id === firstPlayerId)?.id,
  });
  const lineup = lineupFrom(picks, rotation);
  useShowClassOf(players.find(({ id }) => id === picks.playerId));

  return {
    rotation,
    lineup,
    pickPupil: (playerId) => setPicks(pickPupil(picks, playerId, rotation.bothScored)),
    // Both fix what was proposed so far, so that changing one role moves no earlier one.
    pickOpponent: (opponent) => setPicks({ ...picks, playerId: lineup?.playerId, opponent }),
    pickObserver: (observerId) =>
      setPicks({ ...lineup, opponent: lineup?.opponent ?? null, observerId }),
    clear: () => setPicks({}),
  };
}
