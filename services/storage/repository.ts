import { withoutRally, withRallies, withRally } from '../rules/corrections';
import type { GameFacts, MatchFacts, MatchRecord, Rally, RallyFacts } from '../rules/model';
import { findGame } from '../rules/progress';
import { Refusal } from '../rules/refusal';
import { hasOutcome, replayMatch } from '../rules/replay';
import { addMatches, type Parts, settlePlayers, sweep } from './add-matches';
import { type StoredList, storedLists } from './lists';
import { matchValues } from './match-values';
import type { Collection, GameRef, ListFault, Repository, Tables } from './repository-types';
import { type KeyValueStore, LIST_KEYS, ralliesKey } from './store';
import { guardedValues, quietly } from './values';

const upsert = <T extends { id: string }>(items: T[], item: T): T[] =>
  items.some(({ id }) => id === item.id)
    ? items.map((old) => (old.id === item.id ? item : old))
    : [...items, item];

function collection<T extends { id: string }>(stored: StoredList<T>): Collection<T> {
  const list = async (): Promise<T[]> => (await stored.read()).items;
  return {
    list,
    get: async (id) => (await list()).find((item) => item.id === id),
    put: async (item) => stored.write(upsert(await list(), item)),
    remove: async (id) => stored.write((await list()).filter((item) => item.id !== id)),
  };
}

function createTables(parts: Parts): Tables {
  const { values, lists, contents } = parts;
  const matches = collection(lists.matches);

  async function load(matchId: string): Promise<MatchFacts> {
    const match = await matches.get(matchId);
    if (!match) throw new Refusal('gone');
    const [loaded] = await contents.load([match]);
    if ('fault' in loaded) throw new Refusal(loaded.fault, { subject: 'match' });
    return loaded;
  }

  const cacheStatus = ({ match }: MatchRecord): Promise<void> =>
    quietly(
      matches.get(match.id).then(async (listed) => {
        if (!hasOutcome(listed, match)) await matches.put(match);
      }),
    );

  /** Commits a change to a match's games or rallies. The result is not read back, so no read can fail after it. */
  async function change(
    matchId: string,
    commit: (loaded: MatchFacts) => Promise<GameFacts[]>,
  ): Promise<MatchRecord> {
    const loaded = await load(matchId);
    const record = replayMatch(loaded.match, await commit(loaded));
    await cacheStatus(record);
    return record;
  }

  const changeGames = (matchId: string, update: (games: GameFacts[]) => GameFacts[]): Promise<MatchRecord> =>
    change(matchId, async ({ match, games }) => {
      const updated = update(games);
      await contents.writeGames(match, updated);
      return updated;
    });

  const changeRallies = (
    ref: GameRef,
    update: (rallies: readonly RallyFacts[]) => RallyFacts[],
  ): Promise<MatchRecord> =>
    change(ref.matchId, async ({ match, games }) => {
      const game = games.find(({ id }) => id === ref.gameId);
      if (!game) throw new Refusal('gone');
      const rallies = update(game.rallies);
      await contents.writeRallies(match, { ...game, rallies });
      return withRallies(games, game.id, rallies);
    });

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
      async remove(id) {
        await matches.remove(id);
        await quietly(contents.remove(id));
      },
    },
    games: {
      list: async (matchId) => (await getRecord(matchId)).games.map(({ game }) => game),
      get: async (ref) => findGame(await getRecord(ref.matchId), ref.gameId)?.game,
      put: (matchId, game) =>
        changeGames(matchId, (games) =>
          upsert(games, { ...game, rallies: games.find(({ id }) => id === game.id)?.rallies ?? [] }),
        ),
      async remove({ matchId, gameId }) {
        const record = await changeGames(matchId, (games) => {
          if (games[0].id === gameId) throw new Refusal('badGames');
          return games.filter(({ id }) => id !== gameId);
        });
        await quietly(values.remove(ralliesKey(gameId)));
        return record;
      },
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
      add: (additions, onProgress) => addMatches(parts, additions, onProgress),
      cacheStatus,
    },
    settings: {
      get: async () => (await lists.settings.read()).items[0],
      put: (settings) => lists.settings.write([settings]),
    },
    async faults() {
      const found: ListFault[] = [];
      for (const key of LIST_KEYS) {
        const { fault } = await lists[key].read();
        if (fault) found.push({ key, fault, raw: await values.get(key) });
      }
      return found;
    },
    sweep: () => sweep(parts),
    eraseAll: values.eraseAll,
  };
}

export function createRepository(store: KeyValueStore): Repository {
  const values = guardedValues(store);
  const parts: Parts = { values, lists: storedLists(values), contents: matchValues(values) };
  const tables = createTables(parts);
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
        await values.finishErase();
        await settlePlayers(parts);
        return task(tables);
      };
      return enqueue(() => store.peers?.exclusive(run, isLong) ?? run());
    },
    watch: (listener) => store.peers?.watch(listener) ?? (() => {}),
  };
}
