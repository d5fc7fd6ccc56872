import { latestOf } from '../rules/days';
import {
  isPlaceholder,
  isStopped,
  type Match,
  type MatchFacts,
  MAX_GAMES,
  type RallyFacts,
} from '../rules/model';
import { replayMatch } from '../rules/replay';
import { everyoneIn } from '../rules/sides';
import { gamesWithPlayers } from '../rules/substitution';
import { salvagePlay, salvageRallies } from '../storage/salvage';
import { ralliesKey } from '../storage/store';
import type { Survey } from '../storage/survey';
import { differencesOf, isSameRally } from './copies';

export interface Mended extends MatchFacts {
  /** Keys that are damaged, or that hold a rally which the mended match lacks. */
  damagedKeys: string[];
  /** False if only the row needs writing. */
  hasNewPlay: boolean;
}

type Rallies = readonly RallyFacts[];

const timeOf = (rallies: Rallies): number => rallies.at(-1)?.createdAt ?? -Infinity;

/** The file's rallies, then whatever was played on the device since. */
function mendedRallies(own: Rallies, filed: Rallies, isOwnWhole: boolean): Rallies {
  if (isOwnWhole && !own.every((rally, at) => isSameRally(rally, filed[at]))) return own;
  const positions = new Map(filed.map(({ id }, at) => [id, at]));
  const lastShared = own.findLastIndex(({ id }) => positions.has(id));
  const sharedCount = lastShared < 0 ? 0 : positions.get(own[lastShared].id)! + 1;
  const since = own.slice(lastShared + 1);
  return timeOf(since) > timeOf(filed.slice(sharedCount))
    ? [...filed.slice(0, sharedCount), ...since]
    : filed;
}

/** A row that survives stays, with the file's ending if the device has not had one. */
function mendedRow(own: Match, filed: Match): Match {
  const isEndedSince = !isStopped(own) && filed.updatedAt > (own.takenBackAt ?? '');
  const { ending, status } = isEndedSince ? filed : own;
  return { ...own, ending, status, updatedAt: latestOf(own.updatedAt, filed.updatedAt)! };
}

/** Fills a damaged match's gaps from the file's copy. What the device has beyond that copy stays. */
export function mendedMatch(device: Survey, own: Match, filed: MatchFacts): Mended {
  const isRowLost = everyoneIn(own).some(isPlaceholder) || own.format !== filed.match.format;
  const row = isRowLost ? filed.match : mendedRow(own, filed.match);
  const play = salvagePlay(device.texts, row, (id) => device.gameOwners.get(id) === own.id);
  // An earlier repair may have closed a gap in any list, so that it reads as whole.
  const mayHaveGaps = !isRowLost && play.faults.size === 0;
  const filedPlaces = everyoneIn(filed.match);
  const ownPlaces = everyoneIn(row);
  const games = gamesWithPlayers(filed.games, (id) => ownPlaces[filedPlaces.indexOf(id)]);
  const damagedKeys = [...play.faults.keys()];
  for (const game of games) {
    const key = ralliesKey(game.id);
    const { items, fault } = salvageRallies(row, device.texts.get(key) ?? null);
    game.rallies = mendedRallies(items, game.rallies, !fault && !mayHaveGaps);
    if (fault || !items.every((rally, at) => isSameRally(rally, game.rallies[at]))) damagedKeys.push(key);
  }
  const later = play.games.filter(
    ({ id, rallies }, at) => (at > 0 || rallies.length) && !games.some((game) => game.id === id),
  );
  games.push(...later.slice(0, MAX_GAMES - games.length));
  const match: Match = {
    ...row,
    firstServerId: games[0].firstServerId,
    takenBackAt: latestOf(play.takenBackAt, own.takenBackAt, filed.match.takenBackAt),
    isGuessed: filed.match.isGuessed,
  };
  const hasNewPlay =
    damagedKeys.length > 0 || differencesOf({ match, games }, { match, games: play.games }).length > 0;
  return { match: replayMatch(match, games).match, games, damagedKeys, hasNewPlay };
}
