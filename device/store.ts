import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStore } from '@/services/ports';

const LOCK_NAME = 'rebond';

let overtaken = false;

/** Waits for the lock, then holds it until the tab closes. */
function holdLock(onWaiting: () => void): Promise<void> {
  return new Promise((granted, refused) => {
    const keep = (): Promise<never> => new Promise(() => granted());
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return keep();
        onWaiting();
        return navigator.locks.request(LOCK_NAME, keep);
      })
      .catch(refused);
  });
}

/** Once another tab has written, this one's memory is stale and must never be stored. */
function yieldToFirstWriter(onOvertaken: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (!key?.startsWith(LOCK_NAME)) return;
    overtaken = true;
    onOvertaken();
  });
}

async function unlessOvertaken(write: () => Promise<void>): Promise<void> {
  if (overtaken) throw new Error('Another tab has changed the data');
  await write();
}

export const store: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => unlessOvertaken(() => AsyncStorage.setItem(key, value)),
  remove: (key) => unlessOvertaken(() => AsyncStorage.removeItem(key)),
  async claim(onHeldElsewhere) {
    // Only a browser runs two copies of the app on one store. Plain HTTP has no Web Locks.
    if (Platform.OS !== 'web') return;
    if ('locks' in navigator) await holdLock(onHeldElsewhere);
    else yieldToFirstWriter(onHeldElsewhere);
  },
};
