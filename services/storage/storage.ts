import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/services/ports';

import type { Part } from './formats/part';
import { FORMAT_VERSION, upgradeParts, versionOf } from './formats/upgrades';
import { COLLECTIONS, FORMAT_KEY, indexKeys, partKey, type CollectionName } from './keys';
import { createWriteQueue, type WriteQueue } from './write-queue';

const READ_RETRY_WAITS_MS = [50, 250];

export class NewerFormatError extends Error {}

/** A stored value that could not be read, in whole or in part. */
export interface Damage {
  key: string;
  collection: CollectionName;
  extent: 'value' | 'records';
  /** It held something that has been set anew since. */
  replaced: boolean;
}

export interface FetchedPart extends Part {
  /** The store does not yet hold it in the present format. */
  upgraded: boolean;
}

export interface Storage {
  queue: WriteQueue;
  damage: StoreApi<readonly Damage[]>;
  reportDamage(damage: Damage): void;
  /** The values that could not be read at all. Any of them may read again at a later launch. */
  unreadValues(): Damage[];
  /** Every collection's parts, but for the saved sessions, which can take years of room. */
  partsAtLaunch: readonly FetchedPart[];
  fetchSessionPages(): Promise<FetchedPart[]>;
  impactOwnersAtLaunch(): string[];
  /** The parsed value, or nothing if it is missing, damaged or out of reach. */
  fetch(key: string): Promise<unknown>;
}

export async function openStorage(device: Device): Promise<Storage> {
  const { store, clock, log } = device;

  async function withRetries<T>(read: () => Promise<T>): Promise<T> {
    for (const waitMs of READ_RETRY_WAITS_MS) {
      try {
        return await read();
      } catch {
        await clock.sleep(waitMs);
      }
    }
    return read();
  }

  async function fetch(key: string): Promise<unknown> {
    try {
      return await withRetries(async () => JSON.parse((await store.get(key)) ?? ''));
    } catch (error) {
      log(`Could not read "${key}"`, error);
      return undefined;
    }
  }

  const keys = await withRetries(() => store.keys());
  const index = indexKeys(keys);

  async function fetchParts(collections: readonly CollectionName[]): Promise<FetchedPart[]> {
    const fetching = collections.flatMap((collection) =>
      index.partsOf(collection).map(async (number): Promise<Part> => {
        return { collection, number, content: await fetch(partKey(collection, number)) };
      }),
    );
    const stored = await Promise.all(fetching);
    return upgradeParts(stored)
      .map((part) => ({ ...part, upgraded: !stored.includes(part) }))
      .sort((a, b) => a.number - b.number);
  }

  const [format, partsAtLaunch] = await Promise.all([
    keys.includes(FORMAT_KEY) ? fetch(FORMAT_KEY) : undefined,
    fetchParts(COLLECTIONS.filter((collection) => collection !== 'sessions')),
  ]);
  let isFormatStored = versionOf(format) === FORMAT_VERSION;
  // The values have a say too, since the format's own key may be damaged.
  const versions = [format, ...partsAtLaunch.map(({ content }) => content)].map(versionOf);
  if (!isFormatStored && Math.max(...versions) > FORMAT_VERSION) throw new NewerFormatError();

  // Nothing is stored before the format's number, so that an older app keeps out.
  async function set(key: string, value: string): Promise<void> {
    if (!isFormatStored) await store.set(FORMAT_KEY, JSON.stringify({ version: FORMAT_VERSION }));
    isFormatStored = true;
    await store.set(key, value);
  }

  const damage = createStore<readonly Damage[]>(() => []);
  return {
    queue: createWriteQueue({ set, remove: (key) => store.remove(key) }, log),
    damage,
    reportDamage(found) {
      log('Damaged data was set aside', found);
      damage.setState((known) => [...known, found], true);
    },
    unreadValues: () => damage.getState().filter(({ extent }) => extent === 'value'),
    partsAtLaunch,
    fetchSessionPages: () => fetchParts(['sessions']),
    impactOwnersAtLaunch: index.impactOwners,
    fetch,
  };
}
