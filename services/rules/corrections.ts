import { type Entry, judgeEdit, mayServe } from './judge';
import type { Call, Game, GameFacts, GameRecord, Match, MatchRecord, RallyFacts } from './model';
import { stateBefore } from './progress';
import { Refusal } from './refusal';
import { factsOf, replayMatch } from './replay';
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

export interface Consequences {
  /** The game after the change, if its result is different. */
  game: { before: Game; after: Game } | null;
  /** The match after the change, if its result is different. */
  match: Match | null;
  /** How many rallies are left uncounted, if that number is different. */
  uncounted: number | null;
}

const uncountedIn = (record: MatchRecord): number =>
  record.games.reduce((sum, played) => sum + played.rallies.length - played.countedRallies, 0);

const resultOf = (game: Game): string | null => (game.winnerSide ? `${game.scoreA}-${game.scoreB}` : null);

/** What giving a game these rallies would do to the results, or null if they all stand. */
export function consequencesOf(
  record: MatchRecord,
  before: Game,
  rallies: readonly RallyFacts[],
): Consequences | null {
  const next = replayMatch(record.match, withRallies(factsOf(record), before.id, rallies));
  const after = next.games[before.index - 1].game;
  const consequences: Consequences = {
    game: resultOf(before) === resultOf(after) ? null : { before, after },
    match: next.match.winnerSide === record.match.winnerSide ? null : next.match,
    uncounted: uncountedIn(next) === uncountedIn(record) ? null : uncountedIn(next),
  };
  return Object.values(consequences).some((change) => change !== null) ? consequences : null;
}
