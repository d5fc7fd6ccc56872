import { type Entry, judgeEdit, mayServe } from './judge';
import type { Call, GameFacts, GameRecord, Match, RallyFacts } from './model';
import { stateBefore } from './progress';
import { Refusal } from './refusal';
import { playsIn } from './sides';

/** Replaces the rally with the same id, or else inserts it at `position`. */
export function withRally(rallies: readonly RallyFacts[], rally: RallyFacts, position: number): RallyFacts[] {
  return rallies.some(({ id }) => id === rally.id)
    ? rallies.map((stored) => (stored.id === rally.id ? rally : stored))
    : [...rallies.slice(0, position), rally, ...rallies.slice(position)];
}

export const withoutRally = (rallies: readonly RallyFacts[], rallyId: string): RallyFacts[] =>
  rallies.filter(({ id }) => id !== rallyId);

export const withRallies = (
  games: readonly GameFacts[],
  gameId: string,
  rallies: readonly RallyFacts[],
): GameFacts[] => games.map((game) => (game.id === gameId ? { ...game, rallies } : game));

/** The call for an entry at `position` of a game; `stored` is the rally that it replaces. */
export function callFor(
  match: Match,
  played: GameRecord,
  position: number,
  entry: Entry,
  stored?: Call,
): Call {
  const before = stateBefore(played, position);
  if ('hitterId' in entry) {
    if (!playsIn(match, entry.hitterId)) throw new Refusal('unknownPlayer');
    if (entry.shotType === 'serve' && !mayServe(before, entry.hitterId, stored))
      throw new Refusal('notServer');
  }
  return judgeEdit(match, before, stored, entry).call;
}
