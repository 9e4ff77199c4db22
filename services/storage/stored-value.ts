import { createStore, type StoreApi } from 'zustand/vanilla';

import { partKey, type Collection } from './keys';
import type { Schema, Storage } from './storage';

interface Definition<T> {
  collection: Collection;
  schema: Schema<T>;
  initial: T;
  encode?: (value: T) => unknown;
  /** Joins a part that can be read again with the one begun meanwhile. Else the older waits. */
  merge?: (older: T, newer: T) => T;
}

/** A value that lives in memory, and that storage follows. */
interface StoredValue<T> {
  state: StoreApi<T>;
  /** Something was stored, and none of it could be read. */
  lost: boolean;
  /** Changes memory at once, and tells later whether the value was stored. */
  set(value: T): Promise<boolean>;
  /** Tells whether the value is stored, after one more try if it was not. */
  ensureStored(): Promise<boolean>;
  /** For a task of the queue whose next write depends on this value. */
  flush(): Promise<void>;
  /** For a task of the queue: removes older parts that wait behind this one. */
  removeWaiting(unwanted: (value: T) => boolean): Promise<void>;
}

/** When its part cannot be read, the value goes on in a new part and leaves those bytes alone. */
export async function openStoredValue<T>(
  storage: Storage,
  { collection, schema, initial, encode = (value) => value, merge }: Definition<T>,
): Promise<StoredValue<T>> {
  const { readable, nextPart } = await storage.readParts(collection, schema);
  const newest = readable.at(-1);
  const key = partKey(collection, newest?.part ?? nextPart);
  const found = merge && newest ? readable.map(({ value }) => value).reduce(merge) : newest?.value;
  const state = createStore<T>(() => found ?? initial);
  let mergedParts = merge ? readable.slice(0, -1) : [];
  const waitingParts = merge ? [] : readable.slice(0, -1);
  let revision = 0;
  let storedRevision = 0;

  async function flush(): Promise<void> {
    const writing = revision;
    if (writing === storedRevision) return;
    await storage.write(key, encode(state.getState()));
    for (const { part } of mergedParts) await storage.write(partKey(collection, part), undefined);
    mergedParts = [];
    storedRevision = writing;
  }

  async function removeWaiting(unwanted: (value: T) => boolean): Promise<void> {
    for (const { part, value } of waitingParts) {
      if (unwanted(value)) await storage.write(partKey(collection, part), undefined);
    }
  }

  const ensureStored = (): Promise<boolean> => storage.queue.run(collection, flush);

  function set(value: T): Promise<boolean> {
    revision += 1;
    state.setState(value, true);
    return ensureStored();
  }

  return { state, lost: !newest && nextPart > 0, set, ensureStored, flush, removeWaiting };
}
