import type {
  Game,
  Match,
  MatchFacts,
  MatchRecord,
  Player,
  Rally,
  RallyFacts,
  Settings,
} from '../rules/model';
import type { Fault } from './envelope';
import type { GameHeader } from './game-rows';
import type { UnreadableMatch } from './match-values';
import type { Rewrite } from './rewrite';
import type { ListKey, Texts } from './store';

export interface GameRef {
  matchId: string;
  gameId: string;
}

export interface Collection<T> {
  list(): Promise<T[]>;
  get(id: string): Promise<T | undefined>;
  put(item: T): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface ListFault {
  key: ListKey;
  fault: Fault;
}

export type Progress = (shareDone: number) => Promise<void>;

/** Every `put`, `remove`, `add` and `rewrite` has one committing write. If it throws, nothing has changed. */
export interface Tables {
  players: Collection<Player>;
  /** A listed match's status is a cache; its record has the replayed one, and the latest `takenBackAt`. */
  matches: Collection<Match>;
  games: {
    list(matchId: string): Promise<Game[]>;
    get(ref: GameRef): Promise<Game | undefined>;
    /** Adds a game, or corrects the first server and receiver of any game. */
    put(matchId: string, game: GameHeader): Promise<MatchRecord>;
    remove(ref: GameRef): Promise<MatchRecord>;
  };
  rallies: {
    list(ref: GameRef): Promise<Rally[]>;
    get(ref: GameRef, id: string): Promise<Rally | undefined>;
    /** Replaces the rally with the same id, or else inserts it at `position`. */
    put(ref: GameRef, rally: RallyFacts, position: number): Promise<MatchRecord>;
    remove(ref: GameRef, id: string): Promise<MatchRecord>;
    /** Replaces a game's whole list, for a change to several rallies at once. */
    replaceAll(ref: GameRef, rallies: readonly RallyFacts[]): Promise<MatchRecord>;
  };
  /** Whole matches, replayed. */
  records: {
    get(matchId: string): Promise<MatchRecord>;
    list(matches: readonly Match[]): Promise<{ records: MatchRecord[]; unreadable: UnreadableMatch[] }>;
    add(additions: { players: Player[]; matches: MatchFacts[] }): Promise<void>;
    /** Brings the listed status in line with the replayed one. Never throws for a failed write. */
    cacheStatus(record: MatchRecord): Promise<MatchRecord>;
  };
  settings: {
    get(): Promise<Settings | undefined>;
    put(settings: Settings): Promise<void>;
  };
  rewrite(change: Rewrite, onProgress?: Progress): Promise<void>;
  faults(): Promise<ListFault[]>;
  /** How many matches have games but no row in the list. */
  countLostMatches(): Promise<number>;
  /** Every stored value, as it is. */
  texts(): Promise<Texts>;
  /** Removes what a cut-off change left behind. */
  sweep(): Promise<void>;
  eraseAll(): Promise<void>;
}

/** Tasks run one at a time, in the order asked. */
export interface Repository {
  read<T>(task: (tables: Tables) => Promise<T>): Promise<T>;
  /** `isLong` is for a task that pauses to show progress, during which another tab may open. */
  write<T>(task: (tables: Tables) => Promise<T>, options?: { isLong: boolean }): Promise<T>;
  /** How full the store is, from 0 to 1. */
  shareUsed(): Promise<number>;
  /** Calls `listener` when another browser tab has written. Returns the way to stop. */
  watch(listener: () => void): () => void;
}
