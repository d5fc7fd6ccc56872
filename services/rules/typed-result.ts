import { fillUpTo } from './fill';
import type { GameFacts, Match, Opening, Score, ScoringSystem } from './model';
import { gamesToWin, openingAmong, openingState, winnerAt } from './play';
import { resultProblem } from './scores';
import { playersOn } from './sides';

/** How many games a result has at least, going by the scores typed so far. */
export function gamesNeeded(system: ScoringSystem, scores: readonly Score[]): number {
  const winners = scores
    .slice(0, gamesToWin(system))
    .flatMap((score) => (resultProblem(system, score) ? [] : winnerAt(system, score)));
  return new Set(winners).size > 1 ? system.bestOf : gamesToWin(system);
}

export const isWholeResult = (system: ScoringSystem, scores: readonly Score[]): boolean =>
  scores.length === gamesNeeded(system, scores) && !scores.some((score) => resultProblem(system, score));

/** The games of a match of which only the scores are known: one Set score each. */
export function gamesOfResult(
  match: Match,
  firstOpening: Opening,
  scores: readonly Score[],
  newId: () => string,
): GameFacts[] {
  const createdAt = Date.parse(match.createdAt);
  return scores.map((score, at) => {
    const servers = at > 0 && playersOn(match, winnerAt(match, scores[at - 1])!);
    const opening = servers ? openingAmong(match, servers, {}) : firstOpening;
    const start = openingState(match, opening, at + 1);
    return {
      id: newId(),
      ...opening,
      rallies: fillUpTo(match, start, score, () => ({ id: newId(), createdAt })),
    };
  });
}
