import { latestOf } from '../rules/days';
import type { GameFacts, Match, MatchFacts, RallyFacts } from '../rules/model';
import type { Fault, Unpacked } from './envelope';
import { type GameHeader, packGames, unpackGames } from './game-rows';
import { packRallies, unpackRallies } from './rally-rows';
import { gamesKey, ralliesKey } from './store';
import type { Values } from './values';

export interface UnreadableMatch {
  match: Match;
  fault: Fault;
}

/** The `games:` and `rallies:` keys of matches. Each write carries the match's `takenBackAt`. */
interface MatchValues {
  load(matches: readonly Match[]): Promise<(MatchFacts | UnreadableMatch)[]>;
  writeGames(match: Match, games: readonly GameHeader[]): Promise<void>;
  writeRallies(match: Match, game: GameFacts): Promise<void>;
}

const RECENT_GAMES = 6;

export function matchValues(values: Values): MatchValues {
  // The games being scored are read again before each write; this spares decoding them again.
  const recent = new Map<string, { match: Match; raw: string | null; list: Unpacked<RallyFacts> }>();
  // The same match stays the same object, so that what depends on it alone is not redrawn.
  const stamped = new WeakMap<Match, Match>();

  function remember(match: Match, gameId: string, raw: string | null, list: Unpacked<RallyFacts>): void {
    recent.delete(gameId);
    recent.set(gameId, { match, raw, list });
    if (recent.size > RECENT_GAMES) recent.delete(recent.keys().next().value!);
  }

  function ralliesOf(match: Match, gameId: string, raw: string | null): Unpacked<RallyFacts> {
    const known = recent.get(gameId);
    if (known?.raw === raw && known.match.sideA === match.sideA && known.match.sideB === match.sideB)
      return known.list;
    const list = unpackRallies(match, raw);
    remember(match, gameId, raw, list);
    return list;
  }

  function withStamp(match: Match, lists: Unpacked<unknown>[]): Match {
    const takenBackAt = latestOf(match.takenBackAt, ...lists.map((list) => list.takenBackAt));
    if (takenBackAt === match.takenBackAt) return match;
    if (stamped.get(match)?.takenBackAt !== takenBackAt) stamped.set(match, { ...match, takenBackAt });
    return stamped.get(match)!;
  }

  return {
    async load(matches) {
      const gameRaws = await values.getMany(matches.map(({ id }) => gamesKey(id)));
      const gameLists = matches.map((match, at) => unpackGames(match, gameRaws[at]));
      const rallyRaws = await values.getMany(
        gameLists.flatMap(({ items }) => items.map(({ id }) => ralliesKey(id))),
      );
      let taken = 0;
      return matches.map((match, at) => {
        const headers = gameLists[at].items;
        const rallyLists = headers.map(({ id }) => ralliesOf(match, id, rallyRaws[taken++]));
        const lists = [gameLists[at], ...rallyLists];
        const faults = lists.map(({ fault }) => fault);
        if (faults.some(Boolean))
          return { match, fault: faults.includes('newerData') ? 'newerData' : 'damaged' };
        const games = headers.map((header, game) => ({ ...header, rallies: rallyLists[game].items }));
        return { match: withStamp(match, lists), games };
      });
    },
    writeGames: (match, games) => values.set(gamesKey(match.id), packGames(match, games, match.takenBackAt)),
    async writeRallies(match, { id, rallies }) {
      const raw = packRallies(match, rallies, match.takenBackAt);
      await values.set(ralliesKey(id), raw);
      remember(match, id, raw, {
        items: [...rallies],
        fault: null,
        takenBackAt: match.takenBackAt ?? undefined,
      });
    },
  };
}
