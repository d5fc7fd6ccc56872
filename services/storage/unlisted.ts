import { unpackGameRows } from './game-rows';
import type { Lists } from './lists';
import type { StagedValues } from './staging';
import { GAMES_PREFIX, gamesKey, MATCHES_KEY, ralliesKey } from './store';
import type { Values } from './values';

interface Unlisted {
  /** Matches whose row is lost. */
  lost: string[];
  /** Matches without a rally, as a cut-off start leaves them. */
  empty: string[];
}

/** The ids of the matches that have games, but no readable row in the list. */
export async function unlistedMatches(values: Values, lists: Lists): Promise<Unlisted> {
  const listed = new Set((await lists.matches.read()).items.map(({ id }) => gamesKey(id)));
  const keys = new Set(await values.keys());
  const unlisted = [...keys].filter((key) => key.startsWith(GAMES_PREFIX) && !listed.has(key)).sort();
  const found: Unlisted = { lost: [], empty: [] };
  (await values.getMany(unlisted)).forEach((raw, at) => {
    const { items, fault } = unpackGameRows(raw);
    const holdsPlay = fault !== null || items.some(([id]) => keys.has(ralliesKey(id)));
    found[holdsPlay ? 'lost' : 'empty'].push(unlisted[at].slice(GAMES_PREFIX.length));
  });
  return found;
}

/** Removes what cut-off changes left behind. A rally is never among it. */
export async function sweep(values: StagedValues, lists: Lists): Promise<void> {
  await values.removeCopies();
  if ((await values.get(MATCHES_KEY)) === null || (await lists.matches.read()).fault) return;
  for (const id of (await unlistedMatches(values, lists)).empty) await values.set(gamesKey(id), null);
}
