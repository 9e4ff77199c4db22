import { del, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@/services/ports';

import { withDatabase } from './browser/database';
import { moveOutOfLocalStorage } from './browser/local-storage-move';
import { asOnlyWriter, becomeOnlyWriter } from './browser/only-writer';

/** IndexedDB rather than localStorage, which reaches the disk too late to survive a crash. */
export const store: KeyValueStore = {
  keys: () => withDatabase((database) => keys<string>(database)),
  get: async (key) => (await withDatabase((database) => get<string>(key, database))) ?? null,
  set: (key, value) => asOnlyWriter(() => withDatabase((database) => set(key, value, database))),
  remove: (key) => asOnlyWriter(() => withDatabase((database) => del(key, database))),
  async claim(onHeldElsewhere) {
    await becomeOnlyWriter(onHeldElsewhere);
    await moveOutOfLocalStorage();
  },
};
