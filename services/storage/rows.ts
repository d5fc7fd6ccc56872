import * as v from 'valibot';
import { isCalendarDay, isoTime, isTime } from '../rules/days';
import {
  DEFAULT_SETTINGS,
  ENDING_KINDS,
  GAME_LENGTHS,
  HANDS,
  LANGUAGES,
  type Lineup,
  type Match,
  MATCH_LENGTHS,
  type Player,
  type Settings,
  SIDES,
  THEMES,
} from '../rules/model';
import { capProblem, lineupProblem } from '../rules/validation';
import type { RowReader } from './envelope';
import { isId } from './short-id';

export interface RowCodec<T> extends RowReader<T> {
  encode(item: T): unknown;
}

export type Slots = (string | undefined)[];

/** Slots 0–3 are A1, A2, B1 and B2, so replacing a player rewrites no game or rally. */
export const slotsOf = ({ sideA, sideB }: Lineup): Slots => [sideA[0], sideA[1], sideB[0], sideB[1]];

const OUTCOMES: readonly Pick<Match, 'status' | 'winnerSide'>[] = [
  { status: 'in_progress', winnerSide: null },
  { status: 'completed', winnerSide: 'A' },
  { status: 'completed', winnerSide: 'B' },
  { status: 'abandoned', winnerSide: null },
];

const outcomeOf = (match: Match): number =>
  OUTCOMES.findIndex(({ status, winnerSide }) =>
    match.status === 'abandoned' ? status === 'abandoned' : winnerSide === match.winnerSide,
  );

const text = v.string();
const time = v.custom<number>(isTime);
export const storedId = v.custom<string>(isId);
export const zeroToThree = v.picklist([0, 1, 2, 3]);

/** A row ends with an object of its optional fields, if it has any. A new field goes there. */
const withNamed = (row: unknown[], named: Record<string, unknown>): unknown[] =>
  Object.values(named).some((value) => value !== undefined) ? [...row, named] : row;

const playerRow = v.tuple([
  storedId,
  text,
  text,
  time,
  time,
  v.optional(v.partial(v.object({ hand: v.picklist(HANDS), formerIds: v.array(storedId) }))),
]);

export const playerCodec: RowCodec<Player> = {
  kind: 'players',
  encode: ({ id, name, team, hand, formerIds, createdAt, updatedAt }) =>
    withNamed([id, name, team, Date.parse(createdAt), Date.parse(updatedAt)], {
      hand: hand ?? undefined,
      formerIds: formerIds.length ? formerIds : undefined,
    }),
  decode(row) {
    if (!v.is(playerRow, row)) return null;
    const [id, name, team, createdAt, updatedAt, named] = row;
    return {
      id,
      name,
      team,
      hand: named?.hand ?? null,
      formerIds: named?.formerIds ?? [],
      createdAt: isoTime(createdAt),
      updatedAt: isoTime(updatedAt),
    };
  },
};

const matchRow = v.tuple([
  storedId,
  text,
  v.pipe(text, v.check(isCalendarDay)),
  v.array(storedId),
  v.array(storedId),
  v.picklist(GAME_LENGTHS),
  v.custom<number>(Number.isInteger),
  v.picklist(MATCH_LENGTHS),
  zeroToThree,
  zeroToThree,
  v.picklist([0, 1]),
  time,
  time,
  v.optional(
    v.partial(
      v.object({
        ending: v.object({ kind: v.picklist(ENDING_KINDS), side: v.picklist(SIDES) }),
        note: text,
        takenBack: time,
        guessed: v.boolean(),
      }),
    ),
  ),
]);

export const matchCodec: RowCodec<Match> = {
  kind: 'matches',
  encode: (match) =>
    withNamed(
      [
        match.id,
        match.title,
        match.date,
        match.sideA,
        match.sideB,
        match.pointsPerGame,
        match.cap,
        match.bestOf,
        slotsOf(match).indexOf(match.firstServerId),
        outcomeOf(match),
        Number(match.endsSwapped),
        Date.parse(match.createdAt),
        Date.parse(match.updatedAt),
      ],
      {
        ending: match.ending ?? undefined,
        note: match.note || undefined,
        takenBack: match.takenBackAt ? Date.parse(match.takenBackAt) : undefined,
        guessed: match.isGuessed || undefined,
      },
    ),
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
      named,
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
      ending: named?.ending ?? null,
      note: named?.note ?? '',
      takenBackAt: named?.takenBack === undefined ? null : isoTime(named.takenBack),
      isGuessed: named?.guessed ?? false,
      createdAt: isoTime(created),
      updatedAt: isoTime(updated),
    };
    return (lineupProblem(match) ?? capProblem(match)) ? null : match;
  },
};

const settingsRow = v.object({
  pointsPerGame: v.picklist(GAME_LENGTHS),
  language: v.exactOptional(v.nullable(v.picklist(LANGUAGES))),
  caps: v.exactOptional(
    v.record(v.picklist(['21', '15', '11']), v.pipe(v.number(), v.integer(), v.minValue(1))),
  ),
  theme: v.exactOptional(v.picklist(THEMES)),
  sideView: v.exactOptional(v.boolean()),
  teamFilter: v.exactOptional(text),
  lastBackupAt: v.exactOptional(v.pipe(text, v.isoTimestamp())),
});

export const settingsCodec: RowCodec<Settings> = {
  kind: 'settings',
  encode: ({ pointsPerGame, ...others }) => ({
    pointsPerGame,
    ...Object.fromEntries(
      Object.entries(others).filter(([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings]),
    ),
  }),
  decode(row) {
    const result = v.safeParse(settingsRow, row);
    return result.success ? { ...DEFAULT_SETTINGS, ...result.output } : null;
  },
};
