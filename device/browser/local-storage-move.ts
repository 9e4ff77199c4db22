import { commit, type Turn } from './database';
import { localStorageIfAllowed } from './local-storage';

/** The data's keys, and the PIN's. */
const OLD_KEY = /^rebond[:.]/;

/** Rebond 1.0 kept its data in localStorage. It is removed only once all of it is copied. */
export async function moveOutOfLocalStorage(turn: Turn): Promise<void> {
  const stored = Object.entries<string>(localStorageIfAllowed() ?? {});
  const old = stored.filter(([key]) => OLD_KEY.test(key));
  // A kill can bring the old copy back after its removal, and it must not replace newer data.
  if (old.length > 0 && turn.stampAtStart === null) await commit(turn, old);
  for (const [key] of old) localStorage.removeItem(key);
}
