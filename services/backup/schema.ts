import * as v from 'valibot';
import { SPOT_LIMITS, SPOT_STEPS } from '../rules/court';
import { isCalendarDay, isoTime, isTime } from '../rules/days';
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
  THEMES,
} from '../rules/model';
import { isId } from '../storage/short-id';

export const BACKUP_APP = 'badminton-score-analysis';
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

const ISO_INSTANT =
  /^(.{10})[T ]((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?) ?(?:Z|([+-](?:[01]\d|2[0-3]))(?::?([0-5]\d))?)$/;

// Each part is checked first, since Hermes's `Date.parse` accepts month 13.
function millisecondsOf(text: string): number {
  const parts = ISO_INSTANT.exec(text);
  if (!parts || !isCalendarDay(parts[1])) return NaN;
  return Date.parse(`${parts[1]}T${parts[2]}${parts[3] ?? '+00'}:${parts[4] ?? '00'}`);
}

const id = v.custom<string>(isId);
const text = v.pipe(v.nullish(v.string(), ''), v.trim());
const ordinal = v.custom<number>((value) => Number.isInteger(value) && Number(value) >= 1);
const time = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue }) => {
    const milliseconds = millisecondsOf(dataset.value);
    if (!isTime(milliseconds)) addIssue();
    return milliseconds;
  }),
);
const instant = v.pipe(time, v.transform(isoTime));
// Rounded as storage rounds it, or a restored match would differ from its file.
const coordinate = v.nullish(
  v.pipe(
    v.custom<number>(
      (value) => typeof value === 'number' && value >= SPOT_LIMITS.minX && value <= SPOT_LIMITS.maxX,
    ),
    v.transform((value) => Math.round(value * SPOT_STEPS) / SPOT_STEPS),
  ),
  null,
);
const side = v.nullish(v.picklist(SIDES), null);
const statedScore = v.nullish(v.number(), null);
// Not `v.array`, which would copy millions of elements before the first is refused.
const list = v.custom<unknown[]>(Array.isArray);

export const appSchema = v.object({ app: v.literal(BACKUP_APP) });
export const versionSchema = v.object({ version: ordinal });

// The team filter and the time of the last backup belong to one device, and are not here.
const settingsSchema = v.object({
  pointsPerGame: v.picklist(GAME_LENGTHS),
  language: v.nullish(v.picklist(LANGUAGES), null),
  caps: v.optional(v.record(v.picklist(['21', '15', '11']), ordinal), {}),
  theme: v.exactOptional(v.picklist(THEMES)),
  sideView: v.exactOptional(v.boolean()),
});

export const SHARED_SETTINGS = v.keyof(settingsSchema).options;

export const listsSchema = v.object({
  players: list,
  matches: list,
  games: list,
  rallies: list,
  settings: v.nullish(settingsSchema, null),
  unreadable: v.fallback(v.record(v.string(), v.unknown()), {}),
});

export const playerSchema = v.object({
  id,
  name: text,
  team: text,
  hand: v.nullish(v.picklist(HANDS), null),
  formerIds: v.array(id),
  createdAt: instant,
  updatedAt: instant,
});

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
  winnerSide: side,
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
  scoreA: statedScore,
  scoreB: statedScore,
  winnerSide: side,
});

export const rallySchema = v.object({
  id,
  gameId: id,
  seq: ordinal,
  hitterId: v.nullish(id, null),
  hitterSide: side,
  shotType: v.nullish(v.picklist(SHOT_TYPES), null),
  landing: v.nullish(v.picklist(LANDINGS), null),
  landingX: coordinate,
  landingY: coordinate,
  pointTo: v.picklist(SIDES),
  scoreAAfter: statedScore,
  scoreBAfter: statedScore,
  createdAt: time,
  filled: v.optional(v.boolean()),
  serviceAfter: v.optional(v.object({ serverId: id, receiverId: id })),
});

export type FiledLists = v.InferOutput<typeof listsSchema>;
export type FiledSettings = v.InferOutput<typeof settingsSchema>;
export type FiledGame = v.InferOutput<typeof gameSchema>;
export type FiledRally = v.InferOutput<typeof rallySchema>;
