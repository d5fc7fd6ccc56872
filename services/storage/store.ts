/** Text by key. Every method may reject. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  /** Values in the order of `keys`. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** How full the store is, from 0 to 1. Absent where it has no limit. */
  shareUsed?(): Promise<number>;
  /** Present where other running copies of the app use the same store, as browser tabs do. */
  peers?: Peers;
}

export interface Peers {
  /** Runs `task` while no peer is writing. */
  exclusive<T>(task: () => Promise<T>, isLong: boolean): Promise<T>;
  /** Calls `listener` when a peer has written. Returns the way to stop. */
  watch(listener: () => void): () => void;
}

/** Stored values by key. */
export type Texts = ReadonlyMap<string, string>;

export const PLAYERS_KEY = 'players';
export const MATCHES_KEY = 'matches';
export const SETTINGS_KEY = 'settings';
export const LIST_KEYS = [PLAYERS_KEY, MATCHES_KEY, SETTINGS_KEY] as const;
export type ListKey = (typeof LIST_KEYS)[number];

export const GAMES_PREFIX = 'games:';
export const RALLIES_PREFIX = 'rallies:';
/** A value's copy, while a change to several keys is under way. */
export const BEFORE_PREFIX = 'before:';
/** Damaged text that a repair has replaced. */
const ASIDE_PREFIX = 'aside:';
const PREFIXES = [GAMES_PREFIX, RALLIES_PREFIX, BEFORE_PREFIX, ASIDE_PREFIX];

export const gamesKey = (matchId: string): string => GAMES_PREFIX + matchId;
export const ralliesKey = (gameId: string): string => RALLIES_PREFIX + gameId;
export const keysOfMatch = (matchId: string, games: readonly { id: string }[]): string[] => [
  gamesKey(matchId),
  ...games.map(({ id }) => ralliesKey(id)),
];
export const asideKey = (key: string, copy: number): string => `${ASIDE_PREFIX}${copy}:${key}`;

export const isListKey = (key: string): boolean => LIST_KEYS.includes(key as ListKey);

export const isAppKey = (key: string): boolean =>
  isListKey(key) || PREFIXES.some((prefix) => key.startsWith(prefix));
