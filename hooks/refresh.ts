import type { QueryClient } from '@tanstack/react-query';
import type { MatchRecord } from '@/services/rules/model';
import { newestFirst } from '@/services/rules/progress';
import { digestKey, HISTORY_KEY, LIBRARY_KEY, recordKey } from './keys';
import type { Library } from './reads';

/** A read under way is dropped too, or it would end with matches from before the change. */
function outdateHistories(client: QueryClient): void {
  for (const query of client.getQueryCache().findAll({ queryKey: HISTORY_KEY })) {
    void query.cancel({ revert: true });
    query.invalidate();
    if (query.isActive()) void client.refetchQueries({ queryKey: query.queryKey });
  }
}

export async function refreshEverything(client: QueryClient): Promise<void> {
  await client.cancelQueries({ queryKey: HISTORY_KEY });
  await client.invalidateQueries();
}

export const refreshLibrary = (client: QueryClient): Promise<void> =>
  client.invalidateQueries({ queryKey: LIBRARY_KEY });

export function refreshRecord(client: QueryClient, record: MatchRecord): Promise<void> | undefined {
  const { match } = record;
  client.setQueryData(recordKey(match.id), record);
  client.setQueryData(digestKey(match.id), null);
  outdateHistories(client);
  const library = client.getQueryData<Library>(LIBRARY_KEY);
  const listed = library?.matches.find(({ id }) => id === match.id);
  if (!library || !listed) return refreshLibrary(client);
  if (
    listed.status !== match.status ||
    listed.winnerSide !== match.winnerSide ||
    listed.updatedAt !== match.updatedAt
  ) {
    const matches = library.matches.map((each) => (each === listed ? match : each)).sort(newestFirst);
    client.setQueryData(LIBRARY_KEY, { ...library, matches });
  }
}
