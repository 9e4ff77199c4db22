import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/ports';

/** A phone's store. A browser's is in store.web.ts. */
export const store: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  // A phone never runs two copies of the app.
  claim: () => Promise.resolve(),
};
