import type { Match, Player, Settings } from '../rules/model';
import { refuseIf } from '../rules/refusal';
import { pack, type Pending, unpack, type Unpacked } from './envelope';
import { matchCodec, playerCodec, type RowCodec, settingsCodec } from './rows';
import { type ListKey, MATCHES_KEY, PLAYERS_KEY, SETTINGS_KEY } from './store';
import type { Values } from './values';

/** A list that is stored whole under one key. */
export interface StoredList<T> {
  read(): Promise<Unpacked<T>>;
  /** Refuses if the stored value cannot be read in full, so that it is never overwritten. */
  write(items: T[], pending?: Pending): Promise<void>;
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
    if (last?.raw !== raw) last = { raw, list: unpack(raw, codec.decode) };
    return last.list;
  }

  return {
    read,
    async write(items, pending) {
      refuseIf((await read()).fault, { subject: key });
      const raw = pack(items.map(codec.encode), pending);
      await values.set(key, raw);
      last = { raw, list: { items, fault: null, pending } };
    },
  };
}

export function storedLists(values: Values): Lists {
  const matches = storedList(values, MATCHES_KEY, matchCodec);
  const players = storedList(values, PLAYERS_KEY, playerCodec);

  /** Hides the players of a restore whose matches were never committed. */
  async function readPlayers(): Promise<Unpacked<Player>> {
    const list = await players.read();
    const { pending } = list;
    if (!pending) return list;
    const { items, fault } = await matches.read();
    const isCommitted = fault !== null || items.some(({ id }) => id === pending.matchId);
    return isCommitted ? list : { ...list, items: list.items.slice(0, -pending.count) };
  }

  return {
    matches,
    players: { read: readPlayers, write: players.write },
    settings: storedList(values, SETTINGS_KEY, settingsCodec),
  };
}
