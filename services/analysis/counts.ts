import { type GameRecord, type Match, type MatchRecord, type Side, SIDES } from '../rules/model';
import { playersOn, sideOf } from '../rules/sides';
import { type Cell, CELL_COUNT, FIRST_SHARED_CELL, visitCells } from './cells';
import { viewsOf } from './views';

/** How many rallies each cell holds. */
export type Counts = Uint32Array;

/** Whose rallies are counted: a player's, or a whole side's. */
export type Viewer = { playerId: string } | { playerId: null; side: Side };

export const sideOfViewer = (match: Match, viewer: Viewer): Side =>
  viewer.playerId === null ? viewer.side : sideOf(match, viewer.playerId);

export const countIn = (counts: Counts, cells: readonly Cell[]): number =>
  cells.reduce((sum, cell) => sum + counts[cell], 0);

export const noCounts = (): Counts => new Uint32Array(CELL_COUNT);

export function addUp(parts: readonly Counts[]): Counts {
  const sum = noCounts();
  for (const part of parts) for (let cell = sum.length; cell--;) sum[cell] += part[cell];
  return sum;
}

export interface MatchCounts {
  match: Match;
  byPlayer: Map<string, Counts>;
  /** All its players together. What a pair shares counts once. */
  everyone: Counts;
  /** The rallies that were entered one by one. */
  rallies: number;
  /** How many games' worth of last shots were recorded. */
  recordedGames: number;
}

/** A game that was cut short, joined late or partly scored by points alone is only part of a game. */
function recordedShare({ pointsPerGame }: Match, { game, rallies, countedRallies }: GameRecord): number {
  const recorded = rallies.filter(({ hitterId }, at) => at < countedRallies && hitterId !== null).length;
  const played = Math.min(1, Math.max(game.scoreA, game.scoreB) / pointsPerGame);
  return recorded && (played * recorded) / countedRallies;
}

function countMatch(record: MatchRecord): MatchCounts {
  const { match } = record;
  const views = viewsOf(record);
  const byPlayer = new Map<string, Counts>();
  const everyone = noCounts();
  for (const side of SIDES) {
    playersOn(match, side).forEach((id, place) => {
      const own = noCounts();
      const limit = place === 0 ? CELL_COUNT : FIRST_SHARED_CELL;
      const count = (cell: Cell): void => {
        own[cell]++;
        if (cell < limit) everyone[cell]++;
      };
      for (const view of views) visitCells(view, side, id, count);
      byPlayer.set(id, own);
    });
  }
  const rallies = views.filter(({ rally }) => !rally.filled).length;
  const recordedGames = record.games.reduce((sum, played) => sum + recordedShare(match, played), 0);
  return { match, byPlayer, everyone, rallies, recordedGames };
}

// A changed match is a new record, so each match is counted once and a new rally recounts only its own.
const counted = new WeakMap<MatchRecord, MatchCounts>();

export function countsOf(record: MatchRecord): MatchCounts {
  if (!counted.has(record)) counted.set(record, countMatch(record));
  return counted.get(record)!;
}
