import { isListKey, type KeyValueStore, type Texts } from './store';

export interface Values extends Pick<KeyValueStore, 'get' | 'getMany' | 'keys'> {
  /** Null removes the key. */
  set(key: string, value: string | null): Promise<void>;
}

/** For a write after the committing one: the change is saved, so its failure must not be reported. */
export const quietly = (write: Promise<unknown>): Promise<void> =>
  write.then(
    () => {},
    () => {},
  );

export async function textsOf(values: Values, keys: readonly string[]): Promise<Texts> {
  const raws = await values.getMany(keys);
  return new Map(keys.flatMap((key, at) => (raws[at] === null ? [] : [[key, raws[at]]])));
}

/** The store's values, where a failed write changes nothing. */
export function guardedValues(store: KeyValueStore): Values {
  // Without peers nobody else writes, so the lists, which grow with use, are read only once.
  const remembered = new Map<string, string | null>();

  function remember(key: string, value: string | null): void {
    if (!store.peers && isListKey(key)) remembered.set(key, value);
  }

  async function get(key: string): Promise<string | null> {
    const known = remembered.get(key);
    if (known !== undefined) return known;
    const value = await store.get(key);
    remember(key, value);
    return value;
  }

  const write = (key: string, value: string | null): Promise<void> =>
    value === null ? store.remove(key) : store.set(key, value);

  async function set(key: string, value: string | null): Promise<void> {
    const before = await get(key);
    if (value === before) return;
    try {
      await write(key, value);
    } catch (error) {
      // On iOS a failed write still changes the store's copy in memory, which a later write would flush.
      await quietly(write(key, before));
      throw error;
    }
    remember(key, value);
  }

  return { get, getMany: store.getMany, keys: store.keys, set };
}
