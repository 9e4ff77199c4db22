import type { KeyValueStore } from '@/services/ports';

/** A store on a map that the caller can fill, inspect, and hand to the next launch. */
export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    keys: async () => [...values.keys()],
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    claim: async () => undefined,
  };
}
