import { isCoherent } from '../rules/coherence';
import { latestOf } from '../rules/days';
import { type GameFacts, type Match, MAX_GAMES, type RallyFacts } from '../rules/model';
import { openingAmong } from '../rules/play';
import type { Fault, Unpacked } from './envelope';
import { type GameHeader, unpackGames } from './game-rows';
import { upsert } from './lists';
import { unpackRallies } from './rally-rows';
import { isId } from './short-id';
import { gamesKey, ralliesKey, type Texts } from './store';

/** All that can be read of a match's games and rallies. */
interface Play {
  games: GameFacts[];
  takenBackAt: string | null;
  /** By key. */
  faults: Map<string, Fault>;
}

const NO_SHOT = { hitterId: null, shotType: null, landing: null, landingX: null, landingY: null };

/** A rally whose spot cannot be right keeps its point. */
export function salvageRallies(match: Match, raw: string | null): Unpacked<RallyFacts> {
  const list = unpackRallies(match, raw);
  const isUnique = new Set(list.items.map(({ id }) => id)).size === list.items.length;
  if (isUnique && list.items.every((rally) => isCoherent(match, rally))) return list;
  const items = upsert([], list.items).map((rally) =>
    isCoherent(match, rally) ? rally : { ...rally, ...NO_SHOT },
  );
  return { ...list, items, fault: 'damaged' };
}

/** The games that a text names and that have rallies, even where their rows are broken. */
export const playedGameIds = (texts: Texts, matchId: string): string[] =>
  (texts.get(gamesKey(matchId)) ?? '').split('"').filter((word) => isId(word) && texts.has(ralliesKey(word)));

function salvageGames(texts: Texts, match: Match, isFree: (gameId: string) => boolean): Unpacked<GameHeader> {
  const list = unpackGames(match, texts.get(gamesKey(match.id)) ?? null);
  const guessed = (id: string): GameHeader => ({ id, ...openingAmong(match, [match.firstServerId], {}) });
  const items = upsert(list.fault ? playedGameIds(texts, match.id).map(guessed) : [], list.items)
    .filter(({ id }) => isFree(id))
    .slice(0, MAX_GAMES);
  const fault = list.fault ?? (items.length === list.items.length ? null : 'damaged');
  const [first = guessed(match.id), ...later] = items;
  return {
    ...list,
    items: [{ ...first, ...openingAmong(match, [match.firstServerId], first) }, ...later],
    fault,
  };
}

/** `isFree` says whether a game is not another match's. */
export function salvagePlay(texts: Texts, match: Match, isFree: (gameId: string) => boolean): Play {
  const play: Play = { games: [], takenBackAt: match.takenBackAt, faults: new Map() };
  function itemsOf<T>(key: string, { items, fault, takenBackAt }: Unpacked<T>): T[] {
    if (fault) play.faults.set(key, fault);
    play.takenBackAt = latestOf(play.takenBackAt, takenBackAt);
    return items;
  }
  for (const header of itemsOf(gamesKey(match.id), salvageGames(texts, match, isFree))) {
    const key = ralliesKey(header.id);
    play.games.push({ ...header, rallies: itemsOf(key, salvageRallies(match, texts.get(key) ?? null)) });
  }
  return play;
}
