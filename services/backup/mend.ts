import { latestOf } from '../rules/days';
import {
  type GameFacts,
  isPlaceholder,
  isStopped,
  type Match,
  type MatchFacts,
  MAX_GAMES,
  type RallyFacts,
} from '../rules/model';
import { openingAmong } from '../rules/play';
import { replayMatch } from '../rules/replay';
import { everyoneIn } from '../rules/sides';
import { gamesWithPlayers } from '../rules/substitution';
import { slotsOf } from '../storage/rows';
import { salvagePlay, salvageRallies } from '../storage/salvage';
import { asideKey, gamesKey, keysOfMatch, ralliesKey, type Texts } from '../storage/store';
import type { Survey } from '../storage/survey';
import { differencesOf, isSameRally, isTakenBack, ralliesOf, type Stamps } from './copies';
import { mendedRallies } from './mend-rallies';

export interface Mended extends MatchFacts {
  /** Keys that are damaged, or that hold a rally which the mended match lacks. */
  damagedKeys: string[];
  /** False if only the row needs writing. */
  hasNewPlay: boolean;
}

const hasPlaceholder = (match: Match): boolean => everyoneIn(match).some(isPlaceholder);

/** The device's ending, or else the file's, unless the device has resumed or played on since. */
function endingOf(own: MatchFacts, filed: MatchFacts, stamps: Stamps): Pick<Match, 'ending' | 'status'> {
  const endedAt = Date.parse(filed.match.updatedAt);
  const last = ralliesOf(own).at(-1);
  const isPlayedOn = last && last.id !== ralliesOf(filed).at(-1)?.id && last.createdAt > endedAt;
  const { ending, status } = (
    isStopped(own.match) || isPlayedOn || isTakenBack(endedAt, stamps) ? own : filed
  ).match;
  return { ending, status };
}

/** The keys that may have lost rows. A repaired value reads as whole, so its set-aside text tells. */
const hurtAmong = (keys: string[], texts: Texts, faults: ReadonlyMap<string, unknown>): string[] =>
  keys.filter((key) => faults.has(key) || texts.has(asideKey(key, 1)));

/** A file cannot vouch for a list that has changed since it was saved. */
const hasChangedSince = (
  own: readonly RallyFacts[],
  filed: readonly RallyFacts[],
  { here, there }: Stamps,
): boolean => (here ?? '') > (there ?? '') || own.some(({ id }) => !filed.some((rally) => rally.id === id));

/** Fills a damaged match's gaps from the file's copy. All that the device can still read stays. */
export function mendedMatch({ texts, gameOwners }: Survey, own: Match, filed: MatchFacts): Mended {
  const isRowLost =
    own.sideA.length < filed.match.sideA.length || (hasPlaceholder(own) && !hasPlaceholder(filed.match));
  const row = isRowLost ? filed.match : own;
  const play = salvagePlay(
    texts,
    { ...row, takenBackAt: own.takenBackAt },
    (id) => gameOwners.get(id) === own.id,
  );
  const lists = filed.games.map(({ id }) => salvageRallies(row, texts.get(ralliesKey(id)) ?? null));
  const stamps = {
    here: latestOf(play.takenBackAt, ...lists.map(({ takenBackAt }) => takenBackAt)),
    there: filed.match.takenBackAt,
  };

  const ownKeys = keysOfMatch(own.id, play.games);
  const hurtKeys = hurtAmong(ownKeys, texts, play.faults);
  // A mark that nothing here explains came from another device, and any key may be its cause.
  const suspectKeys = hurtKeys.length || isRowLost ? hurtKeys : ownKeys;

  const damagedKeys = [...play.faults.keys()];
  let isGuessed = filed.match.isGuessed;
  const [ownSlots, filedSlots] = [slotsOf(row), slotsOf(filed.match)];
  const headers = suspectKeys.includes(gamesKey(own.id)) ? [] : play.games;
  const games = gamesWithPlayers(filed.games, (id) => ownSlots[filedSlots.indexOf(id)]!).map(
    (game, at): GameFacts => {
      const key = ralliesKey(game.id);
      const { items, fault } = lists[at];
      const hasGaps = fault !== null || suspectKeys.includes(key);
      const rallies = mendedRallies(items, game.rallies, stamps, hasGaps);
      if (fault || !items.every((rally, place) => isSameRally(rally, rallies[place]))) damagedKeys.push(key);
      isGuessed ||= hasGaps && hasChangedSince(items, game.rallies, stamps);
      return { ...(headers.find(({ id }) => id === game.id) ?? game), rallies };
    },
  );
  games[0] = { ...games[0], ...openingAmong(row, [row.firstServerId], games[0]) };
  const later = play.games.filter(
    ({ id, rallies }, at) => (at > 0 || rallies.length) && !games.some((game) => game.id === id),
  );
  games.push(...later.slice(0, MAX_GAMES - games.length));

  const match: Match = {
    ...row,
    ...endingOf({ match: own, games }, filed, stamps),
    note: own.note || (filed.match.updatedAt > own.updatedAt ? filed.match : row).note,
    takenBackAt: latestOf(stamps.here, stamps.there),
    isGuessed: isGuessed || later.some(({ id }) => suspectKeys.includes(ralliesKey(id))),
    updatedAt: isRowLost && !isStopped(own) ? row.updatedAt : latestOf(own.updatedAt, filed.match.updatedAt)!,
  };
  const hasNewPlay =
    damagedKeys.length > 0 || differencesOf({ match, games }, { match, games: play.games }).length > 0;
  return { match: replayMatch(match, games).match, games, damagedKeys, hasNewPlay };
}
