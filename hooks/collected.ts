import { useIsFocused } from '@react-navigation/native';
import { type QueryFunctionContext, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { countsOf, type MatchCounts } from '@/services/analysis/counts';
import { type Everyone, everyoneOf } from '@/services/analysis/others';
import { listMatches } from '@/services/matches';
import type { Match, MatchRecord } from '@/services/rules/model';
import { playsIn } from '@/services/rules/sides';
import type { Repository } from '@/services/storage/repository-types';
import { useRepository } from './DataProvider';
import { digestKey, HISTORY_KEY, recordKey } from './keys';

export interface Collected<Item> {
  /** One for each readable match, newest first. An unchanged match keeps its object. */
  items: Item[];
  unreadable: Match[];
}

interface Collection<Item> {
  includes: (match: Match) => boolean;
  keyOf: (matchId: string) => string[];
  itemOf: (record: MatchRecord) => Item;
  /** Taps are answered between steps. */
  matchesPerStep: number;
}

const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

/** Reads only the matches whose item is missing from the cache or out of date. */
async function collect<Item>(
  repository: Repository,
  { client, signal }: QueryFunctionContext,
  { includes, keyOf, itemOf, matchesPerStep }: Collection<Item>,
): Promise<Collected<Item>> {
  const matches = (await listMatches(repository)).filter(includes);
  const items = new Map<string, Item>();
  function cached<Data>(key: string[]): Data | undefined {
    const state = client.getQueryState<Data>(key);
    return state?.isInvalidated ? undefined : state?.data;
  }
  function keep(record: MatchRecord): void {
    const { id } = record.match;
    items.set(id, itemOf(record));
    client.setQueryData(keyOf(id), items.get(id));
  }
  for (const { id } of matches) {
    const item = cached<Item>(keyOf(id));
    const record = item ? undefined : cached<MatchRecord>(recordKey(id));
    if (item) items.set(id, item);
    if (record) keep(record);
  }
  const isMissing = ({ id }: Match): boolean => !items.has(id);
  const missing = matches.filter(isMissing);
  for (let at = 0; at < missing.length; at += matchesPerStep) {
    if (at > 0) await pause();
    const step = missing.slice(at, at + matchesPerStep);
    const { records } = await repository.read((tables) => tables.records.list(step));
    if (signal.aborted) throw new Error('The matches have changed, or no screen waits for them');
    records.forEach(keep);
  }
  return {
    items: matches.map(({ id }) => items.get(id)).filter((item) => item !== undefined),
    unreadable: matches.filter(isMissing),
  };
}

export function useRecordsOf(playerId: string): UseQueryResult<Collected<MatchRecord>> {
  const repository = useRepository();
  return useQuery({
    queryKey: [...HISTORY_KEY, 'player', playerId],
    queryFn: (context) =>
      collect(repository, context, {
        includes: (match) => playsIn(match, playerId),
        keyOf: recordKey,
        itemOf: (record) => record,
        matchesPerStep: 100,
      }),
    subscribed: useIsFocused(),
  });
}

export interface AllCounts extends Collected<MatchCounts> {
  everyone: Everyone;
}

/** The counts of every stored match. The rallies are let go, since thousands of matches would fill a phone. */
export function useAllCounts(): UseQueryResult<AllCounts> {
  const repository = useRepository();
  return useQuery({
    queryKey: [...HISTORY_KEY, 'everyone'],
    queryFn: async (context) => {
      // The screen that asks is drawn first. A timer alone may come before its frame.
      await new Promise((resume) => requestAnimationFrame(resume));
      await pause();
      const counted = await collect(repository, context, {
        includes: () => true,
        keyOf: digestKey,
        itemOf: countsOf,
        matchesPerStep: 25,
      });
      return { ...counted, everyone: everyoneOf(counted.items) };
    },
    subscribed: useIsFocused(),
  });
}
