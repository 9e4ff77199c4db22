import { createStore, type StoreApi } from 'zustand/vanilla';

import { groupBy, uniqueById } from '@/rules/collections';

import { applyChange, type Change } from './change';
import { partKey } from './keys';
import { decodeParts, writePart, type Definition } from './parts';
import type { Storage } from './storage';
import type { Writer } from './write-queue';

export interface Flushable {
  /** Brings the store up to date within a task whose next write depends on it. */
  flush(writer: Writer): Promise<void>;
}

/** A list of records kept in memory, and written to the store after each change. */
export interface Collection<T> extends Flushable {
  state: StoreApi<readonly T[]>;
  /** Changes memory at once, and tells later whether the change was stored. */
  set(records: readonly T[]): Promise<boolean>;
  /** Adds records, or replaces those that have their ids. */
  put(records: readonly T[]): Promise<boolean>;
  update(change: Change<T>): Promise<boolean>;
  removeWhere(unwanted: (record: T) => boolean): Promise<boolean>;
  /** Drops the records that could not be read. */
  dropSetAside(): void;
  /** Tells whether the store is up to date, after one more try if it was not. */
  ensureStored(): Promise<boolean>;
}

interface CollectionDefinition<T> extends Definition<T> {
  /** Makes one record of its versions in two parts. By default the later one wins. */
  join?: (earlier: T, later: T) => T;
  /** A change is stored only once these are up to date. */
  storedAfter?: readonly Flushable[];
}

/** Joins every readable part, and stores them as one from then on. */
export function openCollection<T extends { id: string }>(
  storage: Storage,
  definition: CollectionDefinition<T>,
): Collection<T> {
  const { name, join = (_, later) => later, storedAfter = [] } = definition;
  const { readable, upgraded, newest } = decodeParts(storage, definition, storage.partsAtLaunch);
  const versions = readable.flatMap(({ records }) => records);
  const found = [...groupBy(versions, ({ id }) => id).values()].map((same) => same.reduce(join));
  const state = createStore<readonly T[]>(() => found);
  let setAside = readable.flatMap((part) => part.setAside);
  let joinedParts = readable.filter(({ number }) => number !== newest);
  let revision = 0;
  let storedRevision = 0;

  async function flush(writer: Writer): Promise<void> {
    const writing = revision;
    if (writing === storedRevision) return;
    const part = { number: newest, records: state.getState(), setAside };
    for (const other of storedAfter) await other.flush(writer);
    await writePart(writer, definition, part);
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

  function update(change: Change<T>): Promise<boolean> {
    const changed = applyChange(state.getState(), change);
    return changed ? set(changed) : ensureStored();
  }

  if (upgraded.length > 0 || readable.length > 1) void set(found);

  return {
    state,
    set,
    put: (records) => set(uniqueById([...state.getState(), ...records])),
    update,
    removeWhere: (unwanted) => update((record) => (unwanted(record) ? undefined : record)),
    dropSetAside() {
      setAside = [];
      void set(state.getState());
    },
    ensureStored,
    flush,
  };
}
