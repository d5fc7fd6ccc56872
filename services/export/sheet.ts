import type { Ending, GameRecord, Match, MatchRecord, PlayState, Score, Side } from '../rules/model';
import { gamesInResult } from '../rules/progress';
import { everyoneIn, scoreOf, sideOf } from '../rules/sides';
import { stepsOf } from '../rules/steps';

export interface SheetRow {
  playerId: string;
  side: Side;
  /** The game's first server or first receiver. */
  role: 'S' | 'R' | null;
}

export type SheetColumn =
  /** `points` has an entry for each row. The opening zeros belong to no rally. */
  | { kind: 'points'; points: (number | null)[]; rallyId: string | null; intervalFollows: boolean }
  /** `gap` stands for rallies whose order is unknown; `extraPoints` is the umpire's diagonal stroke. */
  | { kind: 'gap' | 'extraPoints' }
  | { kind: 'result'; score: Score }
  | { kind: 'ending'; ending: Ending };

export interface GameSheet {
  rows: SheetRow[];
  /** The columns, wrapped like lines of text. */
  bands: SheetColumn[][];
}

/** How many squares of the grid each kind of column takes. */
export const SPANS: Record<SheetColumn['kind'], number> = {
  points: 1,
  gap: 1,
  extraPoints: 1,
  result: 2,
  ending: 4,
};

/** A match that ended before its first rally still has one grid, to say so on. */
export function gamesOnSheet(record: MatchRecord): GameRecord[] {
  const games = gamesInResult(record);
  return games.length ? games : record.games.slice(0, 1);
}

const pointsFor = (match: Match, state: PlayState, playerIds: string[]): (number | null)[] =>
  everyoneIn(match).map((id) => (playerIds.includes(id) ? scoreOf(state, sideOf(match, id)) : null));

const bothScores = (match: Match, state: PlayState, rallyId: string | null): SheetColumn => ({
  kind: 'points',
  points: pointsFor(match, state, [state.serverId, state.receiverId]),
  rallyId,
  intervalFollows: false,
});

function playColumns(match: Match, { rallies, states, game }: GameRecord): SheetColumn[] {
  const columns = [bothScores(match, states[0], null)];
  const levelAt = match.cap > match.pointsPerGame ? match.pointsPerGame - 1 : null;
  for (const { last } of stepsOf(rallies.slice(0, states.length - 1))) {
    const after = states[last.seq];
    if (last.filled) columns.push({ kind: 'gap' }, bothScores(match, after, last.id));
    else {
      const points = pointsFor(match, after, [after.serverId]);
      columns.push({ kind: 'points', points, rallyId: last.id, intervalFollows: after.atInterval });
    }
    if (after.scoreA === levelAt && after.scoreB === levelAt) columns.push({ kind: 'extraPoints' });
  }
  if (game.winnerSide) columns.push({ kind: 'result', score: game });
  return columns;
}

function wrapped(columns: SheetColumn[], squaresPerBand: number): SheetColumn[][] {
  const bands: SheetColumn[][] = [[]];
  let room = squaresPerBand;
  for (const column of columns) {
    if (SPANS[column.kind] > room) {
      bands.push([]);
      room = squaresPerBand;
    }
    bands[bands.length - 1].push(column);
    room -= SPANS[column.kind];
  }
  return bands;
}

/** One game as an umpire writes it, for the screen and for paper. */
export function layOutSheet(record: MatchRecord, played: GameRecord, squaresPerBand: number): GameSheet {
  const { match } = record;
  const { firstServerId, firstReceiverId, winnerSide } = played.game;
  const wasBegun = gamesInResult(record).includes(played);
  const columns = wasBegun ? playColumns(match, played) : [];
  if (match.ending && played === gamesOnSheet(record).at(-1))
    columns.push({ kind: 'ending', ending: match.ending });

  // Nobody was asked who served first in a game known only by its result.
  const knowsOpening = wasBegun && !(winnerSide && played.rallies.every(({ filled }) => filled));
  const roleOf = (id: string): SheetRow['role'] =>
    id === firstServerId ? 'S' : id === firstReceiverId ? 'R' : null;
  return {
    rows: everyoneIn(match).map((playerId) => ({
      playerId,
      side: sideOf(match, playerId),
      role: knowsOpening ? roleOf(playerId) : null,
    })),
    bands: wrapped(columns, squaresPerBand),
  };
}

/** A band's columns by square, so that a wide one is there several times. */
export const squaresOf = (band: SheetColumn[]): SheetColumn[] =>
  band.flatMap((column) => Array<SheetColumn>(SPANS[column.kind]).fill(column));

export type SheetMark = 'roles' | 'interval' | 'extraPoints' | 'gap';

/** The marks that a key to these games has to explain. */
export function marksIn(sheets: GameSheet[]): SheetMark[] {
  const columns = sheets.flatMap(({ bands }) => bands.flat());
  const isUsed: Record<SheetMark, boolean> = {
    roles: sheets.some(({ rows }) => rows.some(({ role }) => role)),
    interval: columns.some((column) => column.kind === 'points' && column.intervalFollows),
    extraPoints: columns.some(({ kind }) => kind === 'extraPoints'),
    gap: columns.some(({ kind }) => kind === 'gap'),
  };
  return (Object.keys(isUsed) as SheetMark[]).filter((mark) => isUsed[mark]);
}
