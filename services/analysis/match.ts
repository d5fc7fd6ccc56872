import type { GameRecord, Match, MatchRecord, Side } from '../rules/model';
import { hasGamePoint } from '../rules/play';
import { bySide, otherSide, scoreOf } from '../rules/sides';
import { type Step, stepsOf } from '../rules/steps';
import { type Counted, countedAlone } from './figures';
import { type RallyView, viewsOfGame } from './views';

export const MARKED_RUN = 4;

/** Rallies `start + 1` to `start + length` of a game, all won by `side` and none filled. */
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

export interface SideFigures extends Counted {
  longestRun: number;
  largestLead: number;
  /** Won, of the rallies played with a game point in hand. The other side saved the rest. */
  gamePoints: { count: number; of: number };
}

export interface MatchAnalysis {
  games: Progression[];
  views: RallyView[];
  /** Rallies added by Set score, which count in nothing that needs an order. */
  filledCount: number;
  sides: Record<Side, SideFigures>;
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
  const chances = views.filter(
    ({ match, rally, before }) => !rally.filled && hasGamePoint(match, before, side),
  );
  const runs = games.flatMap((game) => game.runs).filter((run) => run.side === side);
  // A lead is largest where a run starts or ends.
  const turns = games.flatMap((game) =>
    game.runs.flatMap(({ start, length }) => [game.played.states[start], game.played.states[start + length]]),
  );
  return {
    ...countedAlone(views, { playerId: null, side }),
    longestRun: Math.max(0, ...runs.map((run) => run.length)),
    largestLead: Math.max(0, ...turns.map((state) => scoreOf(state, side) - scoreOf(state, otherSide(side)))),
    gamePoints: { count: chances.filter(({ rally }) => rally.pointTo === side).length, of: chances.length },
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
  return {
    games,
    views,
    filledCount: views.filter(({ rally }) => rally.filled).length,
    sides: bySide((side) => figuresOf(games, views, side)),
  };
}
