import type { StoreApi } from 'zustand/vanilla';

import {
  classNames,
  matchClass,
  MAX_PLAYERS,
  type Player,
  type PlayerDraft,
} from '@/rules/players';
import { tidy } from '@/rules/text';

import { mergeById, newId } from './ids';
import type { Device } from './ports';
import { playersSchema } from './storage/schemas/records';
import type { Storage } from './storage/storage';
import { openStoredValue } from './storage/stored-value';

export interface PlayerService {
  /** Deleted players included. */
  state: StoreApi<readonly Player[]>;
  hasRoomFor(count: number): boolean;
  add(drafts: readonly PlayerDraft[]): Player[];
  edit(id: string, draft: PlayerDraft): void;
  /** The record stays, so that past sessions keep their name. */
  markDeleted(id: string): void;
  renameClass(from: string, to: string): void;
  forget(ids: ReadonlySet<string>): void;
  flush(): Promise<void>;
}

function tidyDraft({ name, className = '' }: PlayerDraft, known: readonly string[]): PlayerDraft {
  return { name: tidy(name), className: matchClass(className, known) };
}

export async function openPlayers(storage: Storage, device: Device): Promise<PlayerService> {
  const { state, set, flush } = await openStoredValue<readonly Player[]>(storage, {
    collection: 'players',
    schema: playersSchema,
    initial: [],
    merge: mergeById,
  });

  function change(applies: (player: Player) => boolean, changes: Partial<Player>): void {
    void set(
      state.getState().map((player) => (applies(player) ? { ...player, ...changes } : player)),
    );
  }

  return {
    state,
    flush,
    hasRoomFor: (count) => state.getState().length + count <= MAX_PLAYERS,
    add(drafts) {
      const known = classNames(state.getState());
      const createdAt = device.clock.now().toISOString();
      const added = drafts.map((draft) => ({
        id: newId(device),
        ...tidyDraft(draft, known),
        createdAt,
        deleted: false,
      }));
      void set([...state.getState(), ...added]);
      return added;
    },
    edit(id, draft) {
      const others = state.getState().filter((player) => player.id !== id);
      change((player) => player.id === id, tidyDraft(draft, classNames(others)));
    },
    markDeleted: (id) => change((player) => player.id === id, { deleted: true }),
    renameClass: (from, to) => change((player) => player.className === from, { className: to }),
    forget: (ids) => void set(state.getState().filter(({ id }) => !ids.has(id))),
  };
}
