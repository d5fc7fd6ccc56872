export const SIDES = ['A', 'B'] as const;
export const FORMATS = ['singles', 'doubles'] as const;
export const GAME_LENGTHS = [21, 15, 11] as const;
export const MATCH_LENGTHS = [3, 1] as const;
/** A match may hold this many games whatever its best-of, so that the best-of can be corrected. */
export const MAX_GAMES = 3;
export const MATCH_STATUSES = ['in_progress', 'completed', 'abandoned'] as const;
export const LANDINGS = ['in', 'out', 'net'] as const;
export const ENDING_KINDS = ['retired', 'disqualified', 'walkover'] as const;
export const HANDS = ['right', 'left'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'ja'] as const;
// Stored rallies name a shot by its place in this list: append, never reorder.
export const SHOT_TYPES = [
  'serve',
  'clear',
  'smash',
  'drop',
  'drive',
  'net',
  'push',
  'lob',
  'other',
] as const;

export type Side = (typeof SIDES)[number];
export type Format = (typeof FORMATS)[number];
export type GameLength = (typeof GAME_LENGTHS)[number];
export type MatchLength = (typeof MATCH_LENGTHS)[number];
export type MatchStatus = (typeof MATCH_STATUSES)[number];
export type Landing = (typeof LANDINGS)[number];
export type EndingKind = (typeof ENDING_KINDS)[number];
export type Hand = (typeof HANDS)[number];
export type ThemeChoice = (typeof THEMES)[number];
export type Language = (typeof LANGUAGES)[number];
export type ShotType = (typeof SHOT_TYPES)[number];
export type ServiceCourt = 'right' | 'left';

/** x runs 0–1 between the doubles sidelines from Side A's left; y from A's back line to B's. */
export interface Spot {
  x: number;
  y: number;
}

export interface Player {
  id: string;
  name: string;
  team: string;
  hand: Hand | null;
  /** The ids of the players who were merged into this one. */
  formerIds: string[];
  createdAt: string;
  updatedAt: string;
}

export interface Lineup {
  sideA: string[];
  sideB: string[];
}

/** Who sits in a repaired match whose players are lost. No `Player` has these ids. */
export const PLACEHOLDERS: Lineup = { sideA: ['?A1', '?A2'], sideB: ['?B1', '?B2'] };

export const isPlaceholder = (playerId: string): boolean =>
  PLACEHOLDERS.sideA.includes(playerId) || PLACEHOLDERS.sideB.includes(playerId);

export interface ScoringSystem {
  pointsPerGame: GameLength;
  cap: number;
  bestOf: MatchLength;
}

/** `side` retired, was disqualified or gave a walkover, so the other side wins. */
export interface Ending {
  kind: EndingKind;
  side: Side;
}

export interface Match extends Lineup, ScoringSystem {
  id: string;
  title: string;
  date: string;
  format: Format;
  firstServerId: string;
  status: MatchStatus;
  winnerSide: Side | null;
  endsSwapped: boolean;
  ending: Ending | null;
  note: string;
  /** The time of the last Undo, deletion or Resume. A restore brings back nothing older unasked. */
  takenBackAt: string | null;
  /** A repair rebuilt the match, and the user has not confirmed its players, date, rules and score. */
  isGuessed: boolean;
  createdAt: string;
  updatedAt: string;
}

/** Whether the match was ended or abandoned by hand. */
export const isStopped = ({ ending, status }: Match): boolean => ending !== null || status === 'abandoned';

export interface Opening {
  firstServerId: string;
  firstReceiverId: string;
}

export interface Game extends Opening {
  id: string;
  matchId: string;
  index: number;
  scoreA: number;
  scoreB: number;
  status: 'in_progress' | 'completed';
  winnerSide: Side | null;
}

/** How a rally ended. In a point-only rally everything but `pointTo` is null. */
export interface Call {
  hitterId: string | null;
  shotType: ShotType | null;
  landing: Landing | null;
  landingX: number | null;
  landingY: number | null;
  pointTo: Side;
}

export interface Service {
  serverId: string;
  receiverId: string;
}

/** What is stored of a rally; replay derives the rest. */
export interface RallyFacts extends Call {
  id: string;
  /** Milliseconds since 1970, and ISO text only in a backup: an analysis reads thousands and shows none. */
  createdAt: number;
  /** A point-only rally added by Set score. Its place in the order of play is unknown. */
  filled?: boolean;
  /** Only on the last rally of one Set score: who serves and receives next. */
  serviceAfter?: Service;
}

export interface Rally extends RallyFacts {
  gameId: string;
  seq: number;
  hitterSide: Side | null;
  scoreAAfter: number;
  scoreBAfter: number;
  serverIdAfter: string;
}

export interface GameFacts extends Opening {
  id: string;
  rallies: readonly RallyFacts[];
}

export interface MatchFacts {
  match: Match;
  games: GameFacts[];
}

export interface Score {
  scoreA: number;
  scoreB: number;
}

/** A game between two rallies. */
export interface PlayState extends Score {
  servingSide: Side;
  serverId: string;
  receiverId: string;
  serviceCourt: ServiceCourt;
  /** Who holds each side's right-hand service court. */
  rightCourt: Record<Side, string>;
  /** True while the sides are at the opposite ends from the start of the match. */
  endsChanged: boolean;
  atInterval: boolean;
  winner: Side | null;
}

export interface GameRecord {
  game: Game;
  /** Every stored rally, counted or not. */
  rallies: Rally[];
  /** The state before each rally up to the game's end, then the present state. */
  states: PlayState[];
  /** False for a game after the one that decides the match. */
  isCounted: boolean;
  /** The first `countedRallies` of `rallies` count. */
  countedRallies: number;
}

export interface MatchRecord {
  match: Match;
  games: GameRecord[];
  gamesWon: Record<Side, number>;
}

export interface Settings {
  pointsPerGame: GameLength;
  /** Null follows the device. */
  language: Language | null;
  /** The cap last chosen for each game length. */
  caps: Partial<Record<`${GameLength}`, number>>;
  theme: ThemeChoice;
  /** Scoring lays the court on its side in portrait too. */
  sideView: boolean;
  /** The team that Players shows, or null for all. */
  teamFilter: string | null;
  lastBackupAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  pointsPerGame: 21,
  language: null,
  caps: {},
  theme: 'system',
  sideView: false,
  teamFilter: null,
  lastBackupAt: null,
};
