import { withoutRally, withRallies, withRally } from '../rules/corrections';
import { isoTime, latestOf } from '../rules/days';
import {
  type GameFacts,
  isStopped,
  type Match,
  type MatchFacts,
  type MatchRecord,
  MAX_GAMES,
  type Rally,
  type RallyFacts,
} from '../rules/model';
import { findGame } from '../rules/progress';
import { Refusal } from '../rules/refusal';
import { hasOutcome, replayMatch } from '../rules/replay';
import { type GameHeader, unpackGames } from './game-rows';
import { type StoredList, storedLists, upsert } from './lists';
import { matchValues } from './match-values';
import type { Collection, GameRef, ListFault, Repository, Tables } from './repository-types';
import { rewrite } from './rewrite';
import { type StagedValues, stagedValues } from './staging';
import { BEFORE_PREFIX, gamesKey, isAppKey, type KeyValueStore, LIST_KEYS, ralliesKey } from './store';
import { countLostMatches } from './unlisted';
import { guardedValues, quietly, textsOf } from './values';

function collection<T extends { id: string }>(stored: StoredList<T>): Collection<T> {
  const list = async (): Promise<T[]> => (await stored.read()).items;
  return {
    list,
    get: async (id) => (await list()).find((item) => item.id === id),
    put: async (item) => stored.write(upsert(await list(), [item])),
    remove: async (id) => stored.write((await list()).filter((item) => item.id !== id)),
  };
}

/** The stamp is later than the last one and than all that it takes back, even if another phone's clock was ahead. */
function takenBack(match: Match, removed: readonly RallyFacts[]): Match {
  const earlier = Date.parse(latestOf(match.takenBackAt, match.updatedAt)!);
  const time = Math.max(Date.now(), earlier + 1, ...removed.map(({ createdAt }) => createdAt));
  return { ...match, takenBackAt: isoTime(time) };
}

/** Moves `updatedAt` up to the last rally, so that the list alone tells when a result came in. */
function withFinishTime({ match, games }: MatchRecord): Match {
  const last = games.flatMap(({ rallies }) => rallies).at(-1);
  if (!last || match.status !== 'completed') return match;
  return { ...match, updatedAt: latestOf(match.updatedAt, isoTime(last.createdAt))! };
}

function createTables(values: StagedValues): Tables {
  const lists = storedLists(values);
  const contents = matchValues(values);
  const matches = collection(lists.matches);

  async function load(matchId: string): Promise<MatchFacts> {
    const match = await matches.get(matchId);
    if (!match) throw new Refusal('gone');
    const [loaded] = await contents.load([match]);
    if ('fault' in loaded) throw new Refusal(loaded.fault, { subject: 'match' });
    return loaded;
  }

  async function writeStatus(record: MatchRecord): Promise<MatchRecord> {
    if (hasOutcome(await matches.get(record.match.id), record.match)) return record;
    const match = withFinishTime(record);
    await matches.put(match);
    return { ...record, match };
  }

  const cacheStatus = (record: MatchRecord): Promise<MatchRecord> => writeStatus(record).catch(() => record);

  /** Commits a change to a match's games or rallies. The result is not read back, so no read can fail after it. */
  async function change(
    matchId: string,
    commit: (loaded: MatchFacts) => Promise<MatchFacts>,
  ): Promise<MatchRecord> {
    const { match, games } = await commit(await load(matchId));
    return cacheStatus(replayMatch(match, games));
  }

  const putGame = (matchId: string, header: GameHeader): Promise<MatchRecord> =>
    change(matchId, async (before) => {
      const rallies = before.games.find(({ id }) => id === header.id)?.rallies ?? [];
      const games = upsert<GameFacts>(before.games, [{ ...header, rallies }]);
      if (games.length > MAX_GAMES) throw new Refusal('changedElsewhere');
      const { firstServerId, firstReceiverId } = games[0];
      if (firstServerId === before.match.firstServerId) {
        await contents.writeGames(before.match, games);
        return { match: before.match, games };
      }
      const match = { ...before.match, firstServerId };
      const [implied] = unpackGames(match, await values.get(gamesKey(matchId))).items;
      if (implied.firstReceiverId === firstReceiverId) await matches.put(match);
      else
        await rewrite(values, lists, {
          matches: upsert(await matches.list(), [match]),
          contents: [{ match, games }],
        });
      return { match, games };
    });

  const removeGame = ({ matchId, gameId }: GameRef): Promise<MatchRecord> =>
    change(matchId, async (before) => {
      const game = before.games.slice(1).find(({ id }) => id === gameId);
      if (!game) throw new Refusal('gone');
      const match = takenBack(before.match, game.rallies);
      const games = before.games.filter((each) => each !== game);
      await contents.writeGames(match, games);
      await quietly(values.set(ralliesKey(gameId), null));
      return { match, games };
    });

  const changeRallies = (
    ref: GameRef,
    update: (rallies: readonly RallyFacts[]) => RallyFacts[],
  ): Promise<MatchRecord> =>
    change(ref.matchId, async (before) => {
      const game = before.games.find(({ id }) => id === ref.gameId);
      if (!game) throw new Refusal('gone');
      const rallies = update(game.rallies);
      const kept = new Set(rallies.map(({ id }) => id));
      const removed = game.rallies.filter(({ id }) => !kept.has(id));
      const match = removed.length ? takenBack(before.match, removed) : before.match;
      await contents.writeRallies(match, { ...game, rallies });
      return { match, games: withRallies(before.games, game.id, rallies) };
    });

  async function putMatch(match: Match): Promise<void> {
    const before = await matches.get(match.id);
    if (!before) return matches.put(match);
    const stamps = { ...before, takenBackAt: latestOf(before.takenBackAt, match.takenBackAt) };
    const { takenBackAt } = isStopped(before) && !isStopped(match) ? takenBack(stamps, []) : stamps;
    return matches.put({ ...match, takenBackAt });
  }

  const add: Tables['records']['add'] = async ({ players, matches: added }) => {
    const rows = added.map(({ match, games }) => replayMatch(match, games).match);
    await rewrite(values, lists, {
      players: players.length ? upsert((await lists.players.read()).items, players) : undefined,
      matches: rows.length ? upsert(await matches.list(), rows) : undefined,
      contents: added,
    });
  };

  async function getRecord(matchId: string): Promise<MatchRecord> {
    const { match, games } = await load(matchId);
    return replayMatch(match, games);
  }

  const listRallies = async (ref: GameRef): Promise<Rally[]> =>
    findGame(await getRecord(ref.matchId), ref.gameId)?.rallies ?? [];

  return {
    players: collection(lists.players),
    matches: {
      ...matches,
      put: putMatch,
      async remove(id) {
        const others = (await matches.list()).filter((match) => match.id !== id);
        await values.dropMatch(id, await lists.matches.replacement(others));
      },
    },
    games: {
      list: async (matchId) => (await getRecord(matchId)).games.map(({ game }) => game),
      get: async (ref) => findGame(await getRecord(ref.matchId), ref.gameId)?.game,
      put: putGame,
      remove: removeGame,
    },
    rallies: {
      list: listRallies,
      get: async (ref, id) => (await listRallies(ref)).find((rally) => rally.id === id),
      put: (ref, rally, position) => changeRallies(ref, (rallies) => withRally(rallies, rally, position)),
      remove: (ref, id) => changeRallies(ref, (rallies) => withoutRally(rallies, id)),
      replaceAll: (ref, rallies) => changeRallies(ref, () => [...rallies]),
    },
    records: {
      get: getRecord,
      async list(wanted) {
        const loaded = await contents.load(wanted);
        return {
          records: loaded.flatMap((each) => ('games' in each ? [replayMatch(each.match, each.games)] : [])),
          unreadable: loaded.filter((each) => 'fault' in each),
        };
      },
      add,
      cacheStatus,
    },
    settings: {
      get: async () => (await lists.settings.read()).items[0],
      put: (settings) => lists.settings.write([settings]),
    },
    rewrite: (whole, onProgress) => rewrite(values, lists, whole, onProgress),
    async faults() {
      const found: ListFault[] = [];
      for (const key of LIST_KEYS) {
        const { fault } = await lists[key].read();
        if (fault) found.push({ key, fault });
      }
      return found;
    },
    countLostMatches: async () => countLostMatches(values, await lists.matches.read()),
    texts: async () =>
      textsOf(
        values,
        (await values.keys()).filter((key) => isAppKey(key) && !key.startsWith(BEFORE_PREFIX)),
      ),
    sweep: values.removeCopies,
    eraseAll: values.eraseAll,
  };
}

export function createRepository(store: KeyValueStore): Repository {
  const values = stagedValues(guardedValues(store));
  const tables = createTables(values);
  let queue: Promise<void> = Promise.resolve();

  function enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = quietly(result);
    return result;
  }

  return {
    read: (task) => enqueue(() => task(tables)),
    write<T>(task: (tables: Tables) => Promise<T>, { isLong } = { isLong: false }): Promise<T> {
      const run = async (): Promise<T> => {
        await values.settle();
        return task(tables);
      };
      return enqueue(() => store.peers?.exclusive(run, isLong) ?? run());
    },
    shareUsed: async () => (await store.shareUsed?.()) ?? 0,
    watch: (listener) => store.peers?.watch(listener) ?? (() => {}),
  };
}
