import { isAppKey, isListKey, type KeyValueStore, MATCHES_KEY } from './store';

// Written over `matches`, this commits "Delete all data" in one write; the keys are removed after it.
const ERASED = '{"v":1,"erased":true}';

export interface Values extends Omit<KeyValueStore, 'peers'> {
  eraseAll(): Promise<void>;
  /** Finishes an erase that was cut off. It must succeed before anything else is written. */
  finishErase(): Promise<void>;
}

/** For a write after the committing one: the change is saved, so its failure must not be reported. */
export const quietly = (write: Promise<unknown>): Promise<void> =>
  write.then(
    () => {},
    () => {},
  );

/** The store's values, where a failed write changes nothing and an erase is all or nothing. */
export function guardedValues(store: KeyValueStore): Values {
  // Without peers nobody else writes, so the lists, which grow with use, are read only once.
  const remembered = new Map<string, string | null>();

  function remember(key: string, value: string | null): void {
    if (!store.peers && isListKey(key)) remembered.set(key, value);
  }

  async function read(key: string): Promise<string | null> {
    const known = remembered.get(key);
    if (known !== undefined) return known;
    const value = await store.get(key);
    remember(key, value);
    return value;
  }

  async function set(key: string, value: string): Promise<void> {
    const before = await read(key);
    try {
      await store.set(key, value);
    } catch (error) {
      // On iOS a failed write still changes the store's copy in memory, which a later write would flush.
      await quietly(before === null ? store.remove(key) : store.set(key, before));
      throw error;
    }
    remember(key, value);
  }

  async function remove(key: string): Promise<void> {
    await store.remove(key);
    remember(key, null);
  }

  const isErased = async (): Promise<boolean> => (await read(MATCHES_KEY)) === ERASED;

  async function finishErase(): Promise<void> {
    if (!(await isErased())) return;
    for (const key of await store.keys()) if (isAppKey(key) && key !== MATCHES_KEY) await remove(key);
    await remove(MATCHES_KEY);
  }

  return {
    get: async (key) => ((await isErased()) ? null : read(key)),
    getMany: store.getMany,
    keys: store.keys,
    set,
    remove,
    finishErase,
    async eraseAll() {
      await set(MATCHES_KEY, ERASED);
      await quietly(finishErase());
    },
  };
}
