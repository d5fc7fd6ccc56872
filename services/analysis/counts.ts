import type { Match, MatchRecord, Side } from '../rules/model';
import { everyoneIn, playersPerSide, sideOf } from '../rules/sides';
import { type Cell, CELL_COUNT, FIRST_SHARED_CELL, visitCells } from './cells';
import { type RallyView, viewsOf } from './views';

/** How many rallies each cell holds. */
export type Counts = Uint32Array;

/** Whose rallies are counted: a player's, or a whole side's. */
export type Viewer = { playerId: string } | { playerId: null; side: Side };

export const sideOfViewer = (match: Match, viewer: Viewer): Side =>
  viewer.playerId === null ? viewer.side : sideOf(match, viewer.playerId);

export const countIn = (counts: Counts, cells: readonly Cell[]): number =>
  cells.reduce((sum, cell) => sum + counts[cell], 0);

export function addUp(parts: readonly Counts[]): Counts {
  const sum = new Uint32Array(CELL_COUNT);
  for (const part of parts) for (let cell = sum.length; cell--;) sum[cell] += part[cell];
  return sum;
}

/** Counts rallies of one match. */
export function countRallies(views: readonly RallyView[], side: Side, playerId: string | null): Counts {
  const counts = new Uint32Array(CELL_COUNT);
  const count = (cell: Cell): void => void counts[cell]++;
  for (const view of views) visitCells(view, side, playerId, count);
  return counts;
}

/** All that the analysis keeps of a match. */
export interface MatchCounts {
  match: Match;
  byPlayer: Map<string, Counts>;
  /** All its players together. What a pair shares counts once. */
  everyone: Counts;
  /** The rallies that were entered one by one. */
  rallies: number;
  /** The games in which a last shot was recorded. */
  recordedGames: number;
}

function countMatch(record: MatchRecord): MatchCounts {
  const { match } = record;
  const views = viewsOf(record);
  const byPlayer = new Map(everyoneIn(match).map((id) => [id, countRallies(views, sideOf(match, id), id)]));
  const everyone = addUp([...byPlayer.values()]);
  const partners = playersPerSide(match.format);
  for (let cell = FIRST_SHARED_CELL; cell < everyone.length; cell++) everyone[cell] /= partners;
  const recordedGames = new Set<number>();
  let rallies = 0;
  for (const { rally, gameIndex } of views) {
    if (!rally.filled) rallies++;
    if (rally.hitterId !== null) recordedGames.add(gameIndex);
  }
  return { match, byPlayer, everyone, rallies, recordedGames: recordedGames.size };
}

// A changed match is a new record, so each match is counted once and a new rally recounts only its own.
const counted = new WeakMap<MatchRecord, MatchCounts>();

export function countsOf(record: MatchRecord): MatchCounts {
  if (!counted.has(record)) counted.set(record, countMatch(record));
  return counted.get(record)!;
}
