import { type Score, type ScoringSystem, type Side, SIDES } from './model';
import { winnerAt } from './play';
import { scoreOf, withPoints } from './sides';

export type ScoreProblem =
  | { code: 'notNumber' | 'same' | 'unfinished' }
  | { code: 'overCap'; cap: number }
  /** `score` is the present one for `falls`, and the one that would have ended the game for `pastEnd`. */
  | { code: 'falls' | 'pastEnd'; score: Score };

export const LOVE_ALL: Score = { scoreA: 0, scoreB: 0 };

/** The sides that can have won the last rally on the way between two scores. */
export const lastScorers = (system: ScoringSystem, from: Score, to: Score): Side[] =>
  SIDES.filter(
    (side) => scoreOf(to, side) > scoreOf(from, side) && !winnerAt(system, withPoints(to, side, -1)),
  );

/** Why a game at `from` cannot come to `to`, or null if it can. */
export function scoreProblem(system: ScoringSystem, from: Score, to: Score): ScoreProblem | null {
  const { scoreA, scoreB } = to;
  const { cap, pointsPerGame } = system;
  if (![scoreA, scoreB].every((points) => Number.isInteger(points) && points >= 0))
    return { code: 'notNumber' };
  if (scoreA < from.scoreA || scoreB < from.scoreB) return { code: 'falls', score: from };
  if (scoreA === from.scoreA && scoreB === from.scoreB) return { code: 'same' };
  if (lastScorers(system, from, to).length > 0) return null;
  const lower = Math.min(scoreA, scoreB);
  if (Math.max(scoreA, scoreB) > cap || lower === cap) return { code: 'overCap', cap };
  const end = Math.min(cap, Math.max(pointsPerGame, lower + 2));
  return { code: 'pastEnd', score: scoreA > scoreB ? { scoreA: end, scoreB } : { scoreA, scoreB: end } };
}

/** Why no game can end at `score`, or null if one can. */
export const resultProblem = (system: ScoringSystem, score: Score): ScoreProblem | null => {
  const problem = scoreProblem(system, LOVE_ALL, score);
  if (problem && problem.code !== 'same') return problem;
  return winnerAt(system, score) ? null : { code: 'unfinished' };
};
