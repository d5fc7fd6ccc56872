import AsyncStorage from '@react-native-async-storage/async-storage';
import { peers } from './peers';
import type { KeyValueStore } from './store';

// Android accepts a larger value, but cannot read it back through its 2 MB cursor window.
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_UNIT = 3;

const isTooLarge = (value: string): boolean =>
  value.length * MAX_BYTES_PER_UNIT > MAX_VALUE_BYTES &&
  new TextEncoder().encode(value).length > MAX_VALUE_BYTES;

export const deviceStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  async set(key, value) {
    if (isTooLarge(value)) throw new Error(`The value of "${key}" is too large to store`);
    await AsyncStorage.setItem(key, value);
  },
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  peers,
};
