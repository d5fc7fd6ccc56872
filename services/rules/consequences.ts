import { withRallies } from './corrections';
import type { Ending, Game, Match, MatchRecord, Rally, RallyFacts } from './model';
import { factsOf, replayMatch } from './replay';
import { everyoneIn, playsIn, sideOf } from './sides';

interface Change<Value> {
  before: Value;
  after: Value;
}

export interface Consequences {
  /** The games whose result is different. */
  games: Change<Game>[];
  /** The last rally of each Set score that reaches another score. */
  setScores: Change<Rally>[];
  /** A retirement that no longer holds, since the rallies decide the match. */
  lapsed: Ending | null;
  /** The match after the change, if it has other winners, or none any more. */
  match: Match | null;
  /** How many rallies are left uncounted, if that number is different. */
  uncounted: number | null;
}

const uncountedIn = (record: MatchRecord): number =>
  record.games.reduce((sum, played) => sum + played.rallies.length - played.countedRallies, 0);

const resultOf = (game: Game): string | null => (game.winnerSide ? `${game.scoreA}-${game.scoreB}` : null);

const setScoresIn = (record: MatchRecord): Rally[] =>
  record.games.flatMap(({ rallies }) => rallies.filter(({ serviceAfter }) => serviceAfter));

/** Putting a new player in a place corrects a name. Moving one across the net changes who won. */
const hasOtherWinners = (before: Match, after: Match): boolean =>
  before.winnerSide !== after.winnerSide ||
  (after.winnerSide !== null &&
    everyoneIn(after).some((id) => playsIn(before, id) && sideOf(before, id) !== sideOf(after, id)));

/** What a correction does to the results, or null if they all stand. */
export function consequencesOf(record: MatchRecord, next: MatchRecord): Consequences | null {
  const games = record.games
    .map(({ game }, at) => ({ before: game, after: next.games[at].game }))
    .filter(({ before, after }) => resultOf(before) !== resultOf(after));
  const setScores = setScoresIn(record).flatMap((before) =>
    setScoresIn(next)
      .filter(({ id }) => id === before.id)
      .filter((after) => after.scoreAAfter !== before.scoreAAfter || after.scoreBAfter !== before.scoreBAfter)
      .map((after) => ({ before, after })),
  );
  const lapsed = next.match.ending ? null : record.match.ending;
  const match = lapsed || hasOtherWinners(record.match, next.match) ? next.match : null;
  const uncounted = uncountedIn(next) === uncountedIn(record) ? null : uncountedIn(next);
  const stands = games.length + setScores.length === 0 && !match && uncounted === null;
  return stands ? null : { games, setScores, lapsed, match, uncounted };
}

/** The same, for giving one game these rallies. */
export const consequencesOfRallies = (
  record: MatchRecord,
  gameId: string,
  rallies: readonly RallyFacts[],
): Consequences | null =>
  consequencesOf(record, replayMatch(record.match, withRallies(factsOf(record), gameId, rallies)));
