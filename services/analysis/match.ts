import type { GameRecord, Match, MatchRecord, Side } from '../rules/model';
import { hasGamePoint } from '../rules/play';
import { countedGames } from '../rules/progress';
import { bySide, everyoneIn, otherSide, scoreOf } from '../rules/sides';
import { addPoints, emptyPoints, type Points } from './points';
import { emptyTally, type RallyView, type Tally, viewsOfGame } from './views';

export const MARKED_RUN = 4;

/** Rallies `start + 1` to `start + length` of a game, all won by `side`. */
export interface Run {
  side: Side;
  start: number;
  length: number;
}

export interface Progression {
  played: GameRecord;
  views: RallyView[];
  runs: Run[];
  /** The number of rallies played at the interval, if it has come. */
  intervalAt: number | null;
}

export interface SideFigures {
  points: Points;
  longestRun: number;
  largestLead: number;
  /** Rallies played with a game point in hand; those lost are the ones that the other side saved. */
  gamePoints: Tally;
}

export interface MatchAnalysis {
  games: Progression[];
  rallyCount: number;
  sides: Record<Side, SideFigures>;
  /** Each player's winners and errors. */
  players: Map<string, Tally>;
}

function progressionOf(match: Match, played: GameRecord): Progression {
  const views = viewsOfGame(match, played);
  const runs: Run[] = [];
  views.forEach(({ rally }, at) => {
    const current = runs.at(-1);
    if (current?.side === rally.pointTo) current.length++;
    else runs.push({ side: rally.pointTo, start: at, length: 1 });
  });
  const interval = played.states.findIndex((state) => state.atInterval);
  return { played, views, runs, intervalAt: interval < 0 ? null : interval };
}

function figuresOf(games: Progression[], views: RallyView[], side: Side): SideFigures {
  const gamePoints = emptyTally();
  for (const view of views) {
    if (hasGamePoint(view.match, view.before, side))
      gamePoints[view.rally.pointTo === side ? 'won' : 'lost'].push(view);
  }
  const runs = games.flatMap((game) => game.runs).filter((run) => run.side === side);
  const states = games.flatMap(({ played }) => played.states);
  return {
    points: addPoints(emptyPoints(), views, side, null),
    longestRun: Math.max(0, ...runs.map((run) => run.length)),
    largestLead: Math.max(
      0,
      ...states.map((state) => scoreOf(state, side) - scoreOf(state, otherSide(side))),
    ),
    gamePoints,
  };
}

/** Analyses one game, or the whole match if `gameId` is null. */
export function analyseMatch(record: MatchRecord, gameId: string | null): MatchAnalysis {
  const games = countedGames(record)
    .filter(({ game }) => gameId === null || game.id === gameId)
    .map((played) => progressionOf(record.match, played));
  const views = games.flatMap((game) => game.views);
  const players = new Map(everyoneIn(record.match).map((id) => [id, emptyTally()]));
  for (const view of views) {
    if (view.rally.hitterId !== null)
      players.get(view.rally.hitterId)![view.error ? 'lost' : 'won'].push(view);
  }
  return { games, rallyCount: views.length, sides: bySide((side) => figuresOf(games, views, side)), players };
}
