import type { Match } from '../rules/model';
import type { Unpacked } from './envelope';
import { unpackGameRows } from './game-rows';
import { playedGameIds } from './salvage';
import { isId } from './short-id';
import { GAMES_PREFIX, gamesKey, type Texts } from './store';
import { textsOf, type Values } from './values';

function unlistedKeys(keys: Iterable<string>, listed: readonly Match[]): string[] {
  const listedKeys = new Set(listed.map(({ id }) => gamesKey(id)));
  return [...keys].filter((key) => key.startsWith(GAMES_PREFIX) && !listedKeys.has(key)).sort();
}

/** The matches whose games survive, but not their row in the list. */
export function lostMatchIds(texts: Texts, list: Unpacked<Match>): string[] {
  if (list.fault === 'newerData') return [];
  return unlistedKeys(texts.keys(), list.items).flatMap((key) => {
    const id = key.slice(GAMES_PREFIX.length);
    const { items, fault } = unpackGameRows(texts.get(key)!);
    const hasGames = items.length + playedGameIds(texts, id).length > 0;
    return hasGames && fault !== 'newerData' && isId(id) ? id : [];
  });
}

export async function countLostMatches(values: Values, list: Unpacked<Match>): Promise<number> {
  const keys = await values.keys();
  // Of the other keys it only matters that they exist, so they are not read.
  const unread = keys.map((key): [string, string] => [key, '']);
  const games = await textsOf(values, unlistedKeys(keys, list.items));
  return lostMatchIds(new Map([...unread, ...games]), list).length;
}
