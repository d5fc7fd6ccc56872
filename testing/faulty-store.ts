import { memoryStore } from '@/services/storage/memory-store';
import type { KeyValueStore } from '@/services/storage/store';

export interface Trouble {
  /** The number of the write that goes wrong, from 0. */
  at: number;
  /**
   * `fail`: that write alone is refused. `dead`: it and all later ones never happen.
   * `sticky`: it is refused but stays in the store's memory, as on iOS.
   */
  kind: 'fail' | 'dead' | 'sticky';
}

export function faultyStore(values: Map<string, string>, trouble?: Trouble) {
  const store = memoryStore(values);
  const written: string[] = [];
  async function attempt(key: string, write: () => Promise<void>) {
    const number = written.push(key) - 1;
    const isRefused = trouble && (trouble.kind === 'dead' ? number >= trouble.at : number === trouble.at);
    if (!isRefused || trouble.kind === 'sticky') await write();
    if (isRefused) throw new Error('write failed');
  }
  const faulty: KeyValueStore = {
    ...store,
    set: (key, value) => attempt(key, () => store.set(key, value)),
    remove: (key) => attempt(key, () => store.remove(key)),
  };
  return { store: faulty, written };
}

export const sizeOf = (values: Map<string, string>) =>
  [...values].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

/** A store with room for `spare` more characters. */
export function crampedStore(values: Map<string, string>, spare: number): KeyValueStore {
  const limit = sizeOf(values) + spare;
  return {
    ...memoryStore(values),
    async set(key, value) {
      if (sizeOf(new Map(values).set(key, value)) > limit) throw new Error('storage full');
      values.set(key, value);
    },
  };
}
