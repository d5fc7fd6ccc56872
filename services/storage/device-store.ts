import AsyncStorage from '@react-native-async-storage/async-storage';
import { byteLength, MAX_BYTES_PER_UNIT } from './bytes';
import { peers } from './peers';
import { QUOTA } from './quota';
import { type KeyValueStore, MATCHES_KEY } from './store';

// Android accepts a larger value, but cannot read it back through its 2 MB cursor window.
const MAX_VALUE_BYTES = 2_000_000;

const isTooLarge = (value: string): boolean =>
  value.length * MAX_BYTES_PER_UNIT > MAX_VALUE_BYTES && byteLength(value) > MAX_VALUE_BYTES;

/** The nearer of two limits: the whole store's, and the match list's, which is one value. */
async function shareUsed(): Promise<number> {
  const listShare = byteLength((await AsyncStorage.getItem(MATCHES_KEY)) ?? '') / MAX_VALUE_BYTES;
  const keys = QUOTA === Infinity ? [] : await AsyncStorage.getAllKeys();
  const values = await deviceStore.getMany(keys);
  const used = keys.reduce((sum, key, at) => sum + key.length + (values[at]?.length ?? 0), 0);
  return Math.max(listShare, used / QUOTA);
}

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
  shareUsed,
  peers,
};
