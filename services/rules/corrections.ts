import { fillUpTo } from './fill';
import { type Entry, judgeEdit, mayServe } from './judge';
import type { Call, GameFacts, GameRecord, Match, RallyFacts, Score } from './model';
import { stateBefore } from './progress';
import { Refusal } from './refusal';
import { serversAt } from './service';
import { playsIn } from './sides';
import type { Step } from './steps';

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

/** The game's rallies, with a Set score that reaches `score`. It keeps its id, and its service where it can. */
export function withScoreReached(
  match: Match,
  played: GameRecord,
  { rallies, last }: Step,
  score: Score,
  newId: () => string,
): RallyFacts[] {
  const start = rallies[0].seq - 1;
  const from = stateBefore(played, start);
  const { serviceAfter, createdAt } = last;
  const canServe = serviceAfter && serversAt(match, from, score).includes(serviceAfter.serverId);
  const filled = fillUpTo(
    match,
    from,
    score,
    () => ({ id: newId(), createdAt }),
    canServe ? serviceAfter : undefined,
  );
  return [
    ...played.rallies.slice(0, start),
    ...filled.slice(0, -1),
    { ...filled.at(-1)!, id: last.id },
    ...played.rallies.slice(last.seq),
  ];
}
