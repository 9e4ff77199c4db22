import type { KeyValueStore } from '@/services/ports';

import { createMemoryStore } from './memory-store';

const MEGABYTE = 1024 * 1024;
const LARGEST_READABLE = 2 * MEGABYTE;

/** On iOS a write that reports a failure may have landed all the same. */
export type WriteOutcome = 'done' | 'refused' | 'failsButLands';

export interface PhoneStore extends KeyValueStore {
  values: ReadonlyMap<string, string>;
  usedBytes: number;
  capacityBytes: number;
  /** Keys whose every read throws. */
  jammed: Set<string>;
  /** Asked before each write or removal. A promise makes it slow. */
  outcomeOf(key: string): WriteOutcome | Promise<WriteOutcome>;
}

export const bytesOf = (key: string, value: string | undefined): number =>
  value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);

/** Android's limits: a cap on the total, and a value over 2 MB is written but never read. */
export function createPhoneStore(entries: Iterable<readonly [string, string]> = []): PhoneStore {
  const values = new Map(entries);
  const memory = createMemoryStore(values);

  async function write(key: string, value?: string): Promise<void> {
    const outcome = await store.outcomeOf(key);
    if (outcome === 'refused') throw new Error('The store is not answering');
    const growth = bytesOf(key, value) - bytesOf(key, values.get(key));
    if (store.usedBytes + growth > store.capacityBytes) throw new Error('The store is full');
    store.usedBytes += growth;
    await (value === undefined ? memory.remove(key) : memory.set(key, value));
    if (outcome === 'failsButLands') throw new Error('The write was not confirmed');
  }

  const store: PhoneStore = {
    ...memory,
    values,
    usedBytes: [...values].reduce((total, entry) => total + bytesOf(...entry), 0),
    capacityBytes: 200 * MEGABYTE,
    jammed: new Set(),
    outcomeOf: () => 'done',
    async get(key) {
      if (store.jammed.has(key) || bytesOf(key, values.get(key)) > LARGEST_READABLE)
        throw new Error('The row cannot be read');
      return memory.get(key);
    },
    set: write,
    remove: write,
  };
  return store;
}
