import { get, setMany } from 'idb-keyval';

import { withDatabase } from './database';

const MOVED_KEY = 'moved-out-of-local-storage';

/**
 * Rebond 1.0 kept its data in localStorage. One transaction copies all of it and notes that it did,
 * since a kill can bring the old copy back after it was removed.
 */
export async function moveOutOfLocalStorage(): Promise<void> {
  const entries = Object.entries<string>(localStorage).filter(([key]) => /^rebond[:.]/.test(key));
  if (entries.length === 0) return;
  await withDatabase(async (database) => {
    if (!(await get(MOVED_KEY, database)))
      await setMany([...entries, [MOVED_KEY, 'true']], database);
  });
  for (const [key] of entries) localStorage.removeItem(key);
}
