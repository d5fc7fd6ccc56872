import * as v from 'valibot';
import { settingsSchema } from '../backup/schema';
import { isCalendarDay } from '../rules/days';
import {
  DEFAULT_SETTINGS,
  GAME_LENGTHS,
  type GameFacts,
  type Lineup,
  type Match,
  MATCH_LENGTHS,
  type Player,
  type Settings,
} from '../rules/model';
import { capProblem, lineupProblem, openingProblem } from '../rules/validation';

export interface RowCodec<T> {
  encode(item: T): unknown;
  /** Null for a row that is not valid. */
  decode(row: unknown): T | null;
}

export type GameHeader = Omit<GameFacts, 'rallies'>;

/** The largest time that a `Date` can hold, in milliseconds. */
export const MAX_TIME = 8.64e15;

/** Slots 0–3 are A1, A2, B1 and B2, so replacing a player rewrites no game or rally. */
export const slotsOf = ({ sideA, sideB }: Lineup): (string | undefined)[] => [
  sideA[0],
  sideA[1],
  sideB[0],
  sideB[1],
];

const OUTCOMES: readonly Pick<Match, 'status' | 'winnerSide'>[] = [
  { status: 'in_progress', winnerSide: null },
  { status: 'completed', winnerSide: 'A' },
  { status: 'completed', winnerSide: 'B' },
  { status: 'abandoned', winnerSide: null },
];

const text = v.string();
const time = v.custom<number>((value) => typeof value === 'number' && Math.abs(value) <= MAX_TIME);
const zeroToThree = v.picklist([0, 1, 2, 3]);
const toIso = (milliseconds: number): string => new Date(milliseconds).toISOString();

const playerRow = v.strictTuple([text, text, text, time, time]);

export const playerCodec: RowCodec<Player> = {
  encode: ({ id, name, team, createdAt, updatedAt }) => [
    id,
    name,
    team,
    Date.parse(createdAt),
    Date.parse(updatedAt),
  ],
  decode(row) {
    if (!v.is(playerRow, row)) return null;
    const [id, name, team, createdAt, updatedAt] = row;
    return {
      id,
      name,
      team,
      hand: null,
      formerIds: [],
      createdAt: toIso(createdAt),
      updatedAt: toIso(updatedAt),
    };
  },
};

const matchRow = v.strictTuple([
  text,
  text,
  v.pipe(text, v.check(isCalendarDay)),
  v.array(text),
  v.array(text),
  v.picklist(GAME_LENGTHS),
  v.number(),
  v.picklist(MATCH_LENGTHS),
  zeroToThree,
  zeroToThree,
  v.picklist([0, 1]),
  time,
  time,
]);

export const matchCodec: RowCodec<Match> = {
  encode: (match) => [
    match.id,
    match.title,
    match.date,
    match.sideA,
    match.sideB,
    match.pointsPerGame,
    match.cap,
    match.bestOf,
    slotsOf(match).indexOf(match.firstServerId),
    OUTCOMES.findIndex(
      ({ status, winnerSide }) => status === match.status && winnerSide === match.winnerSide,
    ),
    Number(match.endsSwapped),
    Date.parse(match.createdAt),
    Date.parse(match.updatedAt),
  ],
  decode(row) {
    if (!v.is(matchRow, row)) return null;
    const [
      id,
      title,
      date,
      sideA,
      sideB,
      pointsPerGame,
      cap,
      bestOf,
      server,
      outcome,
      swapped,
      created,
      updated,
    ] = row;
    const firstServerId = slotsOf({ sideA, sideB })[server];
    if (firstServerId === undefined) return null;
    const match: Match = {
      id,
      title,
      date,
      format: sideA.length === 1 ? 'singles' : 'doubles',
      sideA,
      sideB,
      pointsPerGame,
      cap,
      bestOf,
      firstServerId,
      status: OUTCOMES[outcome].status,
      winnerSide: OUTCOMES[outcome].winnerSide,
      endsSwapped: swapped === 1,
      ending: null,
      note: '',
      takenBackAt: null,
      isGuessed: false,
      createdAt: toIso(created),
      updatedAt: toIso(updated),
    };
    return (lineupProblem(match) ?? capProblem(match)) ? null : match;
  },
};

const gameRow = v.strictTuple([text, zeroToThree, zeroToThree]);

export const decodeGameId = (row: unknown): string | null => (v.is(gameRow, row) ? row[0] : null);

export function gameCodec(lineup: Lineup): RowCodec<GameHeader> {
  const slots = slotsOf(lineup);
  return {
    encode: (game) => [game.id, slots.indexOf(game.firstServerId), slots.indexOf(game.firstReceiverId)],
    decode(row) {
      if (!v.is(gameRow, row)) return null;
      const game = { id: row[0], firstServerId: slots[row[1]] ?? '', firstReceiverId: slots[row[2]] ?? '' };
      return openingProblem(lineup, game) ? null : game;
    },
  };
}

export const settingsCodec: RowCodec<Settings> = {
  encode: (settings) => settings,
  decode(row) {
    const result = v.safeParse(settingsSchema, row);
    return result.success ? { ...DEFAULT_SETTINGS, ...result.output } : null;
  },
};
