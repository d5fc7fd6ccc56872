import type { GameFacts, Match, MatchFacts } from '../rules/model';
import { type Fault, pack, unpack } from './envelope';
import { packRallies, unpackRallies } from './rally-rows';
import { decodeGameId, gameCodec, type GameHeader } from './rows';
import { GAMES_PREFIX, gamesKey, ralliesKey } from './store';
import type { Values } from './values';

export interface UnreadableMatch {
  match: Match;
  fault: Fault;
  /** The match's stored values, by key. */
  raw: Record<string, string | null>;
}

/** The `games:` and `rallies:` keys of matches. */
export interface MatchValues {
  load(matches: readonly Match[]): Promise<(MatchFacts | UnreadableMatch)[]>;
  writeGames(match: Match, games: readonly GameHeader[]): Promise<void>;
  writeRallies(match: Match, game: GameFacts): Promise<void>;
  remove(matchId: string): Promise<void>;
  /** Removes what a cut-off delete or restore left behind, unless any of it is unreadable. */
  sweep(matches: readonly Match[]): Promise<void>;
}

const RECENT_GAMES = 6;
const ANY_LINEUP = { sideA: ['A1', 'A2'], sideB: ['B1', 'B2'] };

export function matchValues(values: Values): MatchValues {
  // The games being scored are read again before each write; this spares decoding them again.
  const recent = new Map<string, { match: Match; raw: string; rallies: GameFacts['rallies'] }>();

  function remember(match: Match, game: GameFacts, raw: string): void {
    recent.delete(game.id);
    recent.set(game.id, { match, raw, rallies: game.rallies });
    if (recent.size > RECENT_GAMES) recent.delete(recent.keys().next().value!);
  }

  function decode(match: Match, headers: GameHeader[], raws: (string | null)[]): GameFacts[] | Fault {
    const games: GameFacts[] = [];
    for (const [at, header] of headers.entries()) {
      const raw = raws[at];
      const known = recent.get(header.id);
      const { items, fault } =
        known?.raw === raw && known.match === match
          ? { items: known.rallies, fault: null }
          : unpackRallies(match, raw);
      if (fault) return fault;
      games.push({ ...header, rallies: items });
      if (raw !== null) remember(match, games[at], raw);
    }
    return headers.length === 0 || headers.length > match.bestOf ? 'damaged' : games;
  }

  async function load(matches: readonly Match[]): Promise<(MatchFacts | UnreadableMatch)[]> {
    const gameRaws = await values.getMany(matches.map(({ id }) => gamesKey(id)));
    const gameLists = matches.map((match, at) => unpack(gameRaws[at], gameCodec(match).decode));
    const rallyRaws = await values.getMany(
      gameLists.flatMap(({ items }) => items.map(({ id }) => ralliesKey(id))),
    );
    let taken = 0;
    return matches.map((match, at) => {
      const { items: headers, fault } = gameLists[at];
      const raws = rallyRaws.slice(taken, (taken += headers.length));
      const games = fault ?? decode(match, headers, raws);
      if (typeof games !== 'string') return { match, games };
      const rallyEntries = headers.map(({ id }, game) => [ralliesKey(id), raws[game]]);
      return {
        match,
        fault: games,
        raw: { [gamesKey(match.id)]: gameRaws[at], ...Object.fromEntries(rallyEntries) },
      };
    });
  }

  async function rallyKeysOf(matchId: string): Promise<{ keys: string[]; fault: Fault | null }> {
    const { items, fault } = unpack(await values.get(gamesKey(matchId)), decodeGameId);
    return { keys: items.map(ralliesKey), fault };
  }

  // The games key goes last, so that whatever is left can be found from it.
  async function remove(matchId: string): Promise<void> {
    for (const key of (await rallyKeysOf(matchId)).keys) await values.remove(key);
    await values.remove(gamesKey(matchId));
  }

  return {
    load,
    remove,
    writeGames: (match, games) => values.set(gamesKey(match.id), pack(games.map(gameCodec(match).encode))),
    async writeRallies(match, game) {
      const raw = packRallies(match, game.rallies);
      await values.set(ralliesKey(game.id), raw);
      remember(match, game, raw);
    },
    async sweep(matches) {
      const listed = new Set(matches.map(({ id }) => gamesKey(id)));
      for (const key of await values.keys()) {
        if (!key.startsWith(GAMES_PREFIX) || listed.has(key)) continue;
        const matchId = key.slice(GAMES_PREFIX.length);
        const { keys, fault } = await rallyKeysOf(matchId);
        const raws = await values.getMany(keys);
        if (!fault && raws.every((raw) => !unpackRallies(ANY_LINEUP, raw).fault)) await remove(matchId);
      }
    },
  };
}
