import type { GameRecord, Match, MatchRecord, Side } from '../rules/model';
import { hasGamePoint } from '../rules/play';
import { bySide, everyoneIn, otherSide, scoreOf } from '../rules/sides';
import { type Step, stepsOf } from '../rules/steps';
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
  /** The score is known only at the end of each. */
  steps: Step[];
  runs: Run[];
  /** The number of rallies played at the interval, if it has come and no Set score passed over it. */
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
  /** Rallies added by Set score, which count in nothing that needs an order. */
  filledCount: number;
  sides: Record<Side, SideFigures>;
  /** Each player's winners and errors. */
  players: Map<string, Tally>;
}

function progressionOf(match: Match, played: GameRecord): Progression {
  const views = viewsOfGame(match, played);
  const runs: Run[] = [];
  views.forEach(({ rally }, at) => {
    if (rally.filled) return;
    const current = runs.at(-1);
    if (current?.side === rally.pointTo && current.start + current.length === at) current.length++;
    else runs.push({ side: rally.pointTo, start: at, length: 1 });
  });
  const steps = stepsOf(views.map(({ rally }) => rally));
  const interval = steps.find(({ last }) => played.states[last.seq].atInterval);
  return { played, views, steps, runs, intervalAt: interval?.last.seq ?? null };
}

function figuresOf(games: Progression[], views: RallyView[], side: Side): SideFigures {
  const gamePoints = emptyTally();
  for (const view of views) {
    if (!view.rally.filled && hasGamePoint(view.match, view.before, side))
      gamePoints[view.rally.pointTo === side ? 'won' : 'lost'].push(view);
  }
  const runs = games.flatMap((game) => game.runs).filter((run) => run.side === side);
  // A lead is largest where a run starts or ends, and no run holds a filled rally.
  const states = games.flatMap((game) =>
    game.runs.flatMap(({ start, length }) => [game.played.states[start], game.played.states[start + length]]),
  );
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

export const gamesWithRallies = (record: MatchRecord): GameRecord[] =>
  record.games.filter(({ countedRallies }) => countedRallies > 0);

/** Analyses one game, or the whole match if `gameId` is null. */
export function analyseMatch(record: MatchRecord, gameId: string | null): MatchAnalysis {
  const games = gamesWithRallies(record)
    .filter(({ game }) => gameId === null || game.id === gameId)
    .map((played) => progressionOf(record.match, played));
  const views = games.flatMap((game) => game.views);
  const players = new Map(everyoneIn(record.match).map((id) => [id, emptyTally()]));
  for (const view of views) {
    if (view.rally.hitterId !== null)
      players.get(view.rally.hitterId)![view.error ? 'lost' : 'won'].push(view);
  }
  return {
    games,
    rallyCount: views.length,
    filledCount: views.filter(({ rally }) => rally.filled).length,
    sides: bySide((side) => figuresOf(games, views, side)),
    players,
  };
}
