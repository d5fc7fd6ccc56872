import * as v from 'valibot';
import { SPOT_LIMITS } from '../rules/court';
import { isCalendarDay } from '../rules/days';
import {
  ENDING_KINDS,
  FORMATS,
  GAME_LENGTHS,
  HANDS,
  LANDINGS,
  LANGUAGES,
  MATCH_LENGTHS,
  MATCH_STATUSES,
  SHOT_TYPES,
  SIDES,
} from '../rules/model';

export const BACKUP_APP = 'badminton-score-analysis';
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));
const text = v.pipe(v.nullish(v.string(), ''), v.trim());
const ordinal = v.pipe(v.number(), v.integer(), v.minValue(1));
const time = v.pipe(
  v.string(),
  v.transform((value) => value.replace(' ', 'T')),
  v.check((value) => ISO_INSTANT.test(value) && !Number.isNaN(Date.parse(value))),
  v.transform(Date.parse),
);
const instant = v.pipe(
  time,
  v.transform((milliseconds) => new Date(milliseconds).toISOString()),
);
const coordinate = v.nullish(
  v.pipe(v.number(), v.minValue(SPOT_LIMITS.minX), v.maxValue(SPOT_LIMITS.maxX)),
  null,
);

export const appSchema = v.object({ app: v.literal(BACKUP_APP) });
export const versionSchema = v.object({ version: ordinal });

export const settingsSchema = v.object({
  pointsPerGame: v.picklist(GAME_LENGTHS),
  language: v.nullish(v.picklist(LANGUAGES), null),
  caps: v.optional(v.record(v.picklist(['21', '15', '11']), ordinal), {}),
});

export const listsSchema = v.object({
  players: v.array(v.unknown()),
  matches: v.array(v.unknown()),
  games: v.array(v.unknown()),
  rallies: v.array(v.unknown()),
  settings: v.nullish(settingsSchema, null),
});

export const playerSchema = v.object({
  id,
  name: text,
  team: text,
  hand: v.nullish(v.picklist(HANDS), null),
  formerIds: v.optional(v.array(id), () => []),
  createdAt: instant,
  updatedAt: instant,
});

// Scores, winners and servers in the file are not read: replay derives them again.
export const matchSchema = v.object({
  id,
  title: text,
  date: v.pipe(v.string(), v.check(isCalendarDay)),
  format: v.picklist(FORMATS),
  sideA: v.array(id),
  sideB: v.array(id),
  pointsPerGame: v.picklist(GAME_LENGTHS),
  cap: ordinal,
  bestOf: v.picklist(MATCH_LENGTHS),
  firstServerId: id,
  status: v.picklist(MATCH_STATUSES),
  endsSwapped: v.optional(v.boolean(), false),
  ending: v.nullish(v.object({ kind: v.picklist(ENDING_KINDS), side: v.picklist(SIDES) }), null),
  note: text,
  takenBackAt: v.nullish(instant, null),
  isGuessed: v.optional(v.boolean(), false),
  createdAt: instant,
  updatedAt: instant,
});

export const gameSchema = v.object({
  id,
  matchId: id,
  index: ordinal,
  firstServerId: id,
  firstReceiverId: id,
});

export const rallySchema = v.object({
  id,
  gameId: id,
  seq: ordinal,
  hitterId: v.nullish(id, null),
  hitterSide: v.nullish(v.picklist(SIDES), null),
  shotType: v.nullish(v.picklist(SHOT_TYPES), null),
  landing: v.nullish(v.picklist(LANDINGS), null),
  landingX: coordinate,
  landingY: coordinate,
  pointTo: v.picklist(SIDES),
  createdAt: time,
  filled: v.optional(v.boolean()),
  serviceAfter: v.optional(v.object({ serverId: id, receiverId: id })),
});

export type FiledGame = v.InferOutput<typeof gameSchema>;
export type FiledRally = v.InferOutput<typeof rallySchema>;
