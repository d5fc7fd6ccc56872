import type { Match, Player, Settings } from '../rules/model';
import { refuseIf } from '../rules/refusal';
import { pack, unpack, type Unpacked } from './envelope';
import { matchCodec, playerCodec, type RowCodec, settingsCodec } from './rows';
import { type ListKey, MATCHES_KEY, PLAYERS_KEY, SETTINGS_KEY } from './store';
import type { Values } from './values';

/** A list that is stored whole under one key. */
export interface StoredList<T> {
  read(): Promise<Unpacked<T>>;
  /** The value to store. Refuses if the present one cannot be read in full, so that it is never overwritten. */
  replacement(items: readonly T[]): Promise<string>;
  write(items: T[]): Promise<void>;
}

export interface Lists {
  players: StoredList<Player>;
  matches: StoredList<Match>;
  settings: StoredList<Settings>;
}

function storedList<T>(values: Values, key: ListKey, codec: RowCodec<T>): StoredList<T> {
  let last: { raw: string | null; list: Unpacked<T> } | undefined;

  async function read(): Promise<Unpacked<T>> {
    const raw = await values.get(key);
    if (last?.raw !== raw) last = { raw, list: unpack(raw, codec) };
    return last.list;
  }

  async function replacement(items: readonly T[]): Promise<string> {
    refuseIf((await read()).fault, { subject: key });
    return pack(items.map(codec.encode));
  }

  return {
    read,
    replacement,
    async write(items) {
      const raw = await replacement(items);
      await values.set(key, raw);
      last = { raw, list: { items, fault: null } };
    },
  };
}

export const storedLists = (values: Values): Lists => ({
  players: storedList(values, PLAYERS_KEY, playerCodec),
  matches: storedList(values, MATCHES_KEY, matchCodec),
  settings: storedList(values, SETTINGS_KEY, settingsCodec),
});

/** Replaces the items with the same ids, and appends the rest. */
export const upsert = <T extends { id: string }>(items: readonly T[], changed: readonly T[]): T[] => [
  ...new Map([...items, ...changed].map((item) => [item.id, item])).values(),
];
