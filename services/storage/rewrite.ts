import type { Match, MatchFacts, Player, Settings } from '../rules/model';
import { refuseIf } from '../rules/refusal';
import { pack } from './envelope';
import { packGames } from './game-rows';
import type { Lists } from './lists';
import { packRallies } from './rally-rows';
import type { Progress } from './repository-types';
import { matchCodec, playerCodec, settingsCodec } from './rows';
import type { Batch, StagedValues } from './staging';
import {
  asideKey,
  gamesKey,
  keysOfMatch,
  LIST_KEYS,
  MATCHES_KEY,
  PLAYERS_KEY,
  ralliesKey,
  SETTINGS_KEY,
} from './store';

/** A change to several entities at once. What is left out stays as it is. */
export interface Rewrite {
  /** The whole list. */
  players?: readonly Player[];
  /** The whole list. */
  matches?: readonly Match[];
  settings?: Settings;
  /** Matches whose games and rallies are replaced. */
  contents?: readonly MatchFacts[];
  /** The ids of games that no match has any more. */
  droppedGames?: readonly string[];
  /** Keys whose present text is kept aside, if it is replaced. */
  damagedKeys?: readonly string[];
}

async function contentsBatch(values: StagedValues, contents: readonly MatchFacts[]): Promise<Batch> {
  const writes: Batch['writes'] = new Map();
  const added = new Map<string, string[]>();
  const olds = await values.getMany(contents.map(({ match }) => gamesKey(match.id)));
  contents.forEach(({ match, games }, at) => {
    writes.set(gamesKey(match.id), packGames(match, games, null));
    for (const { id, rallies } of games)
      writes.set(ralliesKey(id), rallies.length ? packRallies(match, rallies, null) : null);
    if (olds[at] === null) added.set(match.id, keysOfMatch(match.id, games));
  });
  return { writes, added };
}

async function freeAsideKey(values: StagedValues, key: string, raw: string): Promise<string> {
  for (let copy = 1; ; copy++) {
    const held = await values.get(asideKey(key, copy));
    if (held === null || held === raw) return asideKey(key, copy);
  }
}

export async function rewrite(
  values: StagedValues,
  lists: Lists,
  change: Rewrite,
  onProgress?: Progress,
): Promise<void> {
  const { players, matches, settings, contents = [], droppedGames = [], damagedKeys = [] } = change;
  const batch = await contentsBatch(values, contents);
  const { writes } = batch;
  for (const id of droppedGames) writes.set(ralliesKey(id), null);
  if (players) writes.set(PLAYERS_KEY, pack(players.map(playerCodec.encode)));
  if (matches) writes.set(MATCHES_KEY, pack(matches.map(matchCodec.encode)));
  if (settings) writes.set(SETTINGS_KEY, pack([settingsCodec.encode(settings)]));
  for (const key of LIST_KEYS.filter((each) => writes.has(each))) {
    const { fault } = await lists[key].read();
    refuseIf(fault === 'damaged' && damagedKeys.includes(key) ? null : fault, { subject: key });
  }
  for (const key of damagedKeys) {
    const raw = await values.get(key);
    if (raw !== null && writes.has(key) && writes.get(key) !== raw)
      writes.set(await freeAsideKey(values, key, raw), raw);
  }
  await values.commit(batch, onProgress);
}
