import type { KeyValueStore } from './store';

export function memoryStore(values: Map<string, string> = new Map()): KeyValueStore {
  return {
    get: async (key) => values.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}
