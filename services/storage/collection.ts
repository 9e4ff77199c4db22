import { createStore, type StoreApi } from 'zustand/vanilla';

import { uniqueById } from '@/rules/collections';

import { partKey } from './keys';
import { decodeParts, writePart, type Definition } from './parts';
import type { Storage } from './storage';
import type { Writer } from './write-queue';

/** A list of records kept in memory, and written to the store after each change. */
export interface Collection<T> {
  state: StoreApi<readonly T[]>;
  /** Changes memory at once, and tells later whether the change was stored. */
  set(records: readonly T[]): Promise<boolean>;
  /** Adds records, or replaces those that have their ids. */
  put(records: readonly T[]): Promise<boolean>;
  removeWhere(unwanted: (record: T) => boolean): Promise<boolean>;
  /** Drops the records that could not be read. */
  dropSetAside(): void;
  /** Tells whether the store is up to date, after one more try if it was not. */
  ensureStored(): Promise<boolean>;
  /** Brings the store up to date within a task whose next write depends on it. */
  flush(writer: Writer): Promise<void>;
}

/** Joins every readable part, the later record winning, and stores them as one from then on. */
export function openCollection<T extends { id: string }>(
  storage: Storage,
  definition: Definition<T>,
): Collection<T> {
  const { name } = definition;
  const { readable, upgraded, newest } = decodeParts(storage, definition, storage.partsAtLaunch);
  const found = uniqueById(readable.flatMap(({ records }) => records));
  const state = createStore<readonly T[]>(() => found);
  let setAside = readable.flatMap((part) => part.setAside);
  let joinedParts = readable.filter(({ number }) => number !== newest);
  let revision = 0;
  let storedRevision = 0;

  async function flush(writer: Writer): Promise<void> {
    const writing = revision;
    if (writing === storedRevision) return;
    await writePart(writer, definition, { number: newest, records: state.getState(), setAside });
    for (const { number } of joinedParts) await writer.remove(partKey(name, number));
    joinedParts = [];
    storedRevision = writing;
  }

  const ensureStored = (): Promise<boolean> => storage.queue.run(name, flush);

  function set(records: readonly T[]): Promise<boolean> {
    revision += 1;
    state.setState(records, true);
    return ensureStored();
  }

  if (upgraded.length > 0) void set(found);

  return {
    state,
    set,
    put: (records) => set(uniqueById([...state.getState(), ...records])),
    removeWhere: (unwanted) => set(state.getState().filter((record) => !unwanted(record))),
    dropSetAside() {
      setAside = [];
      void set(state.getState());
    },
    ensureStored,
    flush,
  };
}
