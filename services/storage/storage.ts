import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/ports';

import { FORMAT_KEY, partKey, partsAmong, type Collection } from './keys';
import { createWriteQueue, type WriteQueue } from './write-queue';

const FORMAT_VERSION = 1;
const formatSchema = v.object({ version: v.pipe(v.number(), v.minValue(1)) });

export type Schema<T> = v.GenericSchema<unknown, T>;

export class NewerFormatError extends Error {}

export interface Unreadable {
  key: string;
  holds: Collection | 'format';
}

interface Parts<T> {
  readable: { part: number; value: T }[];
  /** The first number past every stored part, readable or not. */
  nextPart: number;
}

export interface Storage {
  queue: WriteQueue;
  keysAtLaunch: readonly string[];
  /** What could not be read at launch. Nothing is ever written over it. */
  unreadable: StoreApi<readonly Unreadable[]>;
  /** Rejects when the value is missing or damaged. */
  read<T>(key: string, schema: Schema<T>): Promise<T>;
  readParts<T>(collection: Collection, schema: Schema<T>): Promise<Parts<T>>;
  /** For tasks of the queue only. `undefined` removes the key. */
  write(key: string, value: unknown): Promise<void>;
}

export async function openStorage(store: KeyValueStore): Promise<Storage> {
  const keysAtLaunch = await store.keys();
  const queue = createWriteQueue();
  const unreadable = createStore<readonly Unreadable[]>(() => []);

  async function read<T>(key: string, schema: Schema<T>): Promise<T> {
    return v.parse(schema, JSON.parse((await store.get(key)) ?? ''), { abortEarly: true });
  }

  function write(key: string, value: unknown): Promise<void> {
    return value === undefined ? store.remove(key) : store.set(key, JSON.stringify(value));
  }

  async function readOrReport<T>(entry: Unreadable, schema: Schema<T>): Promise<T | undefined> {
    try {
      return await read(entry.key, schema);
    } catch {
      unreadable.setState((entries) => [...entries, entry], true);
      return undefined;
    }
  }

  async function readParts<T>(collection: Collection, schema: Schema<T>): Promise<Parts<T>> {
    const parts = partsAmong(keysAtLaunch, collection);
    const outcomes = await Promise.all(
      parts.map(async (part) => {
        const value = await readOrReport(
          { key: partKey(collection, part), holds: collection },
          schema,
        );
        return value === undefined ? [] : [{ part, value }];
      }),
    );
    return { readable: outcomes.flat(), nextPart: (parts.at(-1) ?? -1) + 1 };
  }

  if (keysAtLaunch.includes(FORMAT_KEY)) {
    const format = await readOrReport({ key: FORMAT_KEY, holds: 'format' }, formatSchema);
    if (format && format.version > FORMAT_VERSION) throw new NewerFormatError();
  } else {
    void queue.run('format', () => write(FORMAT_KEY, { version: FORMAT_VERSION }));
  }

  return { queue, keysAtLaunch, unreadable, read, readParts, write };
}
