import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Player } from '@/rules/players';

import { useServices } from './useServices';

/** Deleted players included. */
export function useAllPlayers(): readonly Player[] {
  return useStore(useServices().players.state);
}

export function useActivePlayers(): readonly Player[] {
  const players = useAllPlayers();
  return useMemo(() => players.filter((player) => !player.deleted), [players]);
}

export function usePlayer(id: string | undefined): Player | undefined {
  const players = useAllPlayers();
  return useMemo(() => players.findLast((player) => player.id === id), [players, id]);
}
