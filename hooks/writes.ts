import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { MatchRecord } from '@/services/rules/model';
import { Refusal } from '@/services/rules/refusal';
import type { Repository } from '@/services/storage/repository-types';
import { useRepository } from './DataProvider';
import { HISTORY_KEY, type Library, LIBRARY_KEY, recordKey } from './reads';
import { explain, useText } from './useText';
import { showToast } from './useToast';

type Service<Request, Result> = (repository: Repository, request: Request) => Promise<Result>;

export interface Write<Request, Result> {
  /** Calls `onSaved` if it worked, and else says why not. Asking again for a save under way does nothing. */
  save: (request: Request, onSaved?: (result: Result) => void) => Promise<void>;
  isSaving: boolean;
}

/** Drops what nothing is showing, so that it is never drawn stale, and reads the rest again. */
export function refreshEverything(client: QueryClient): Promise<void> {
  client.removeQueries({ type: 'inactive', queryKey: HISTORY_KEY });
  return client.invalidateQueries();
}

async function refreshRecord(client: QueryClient, record: MatchRecord): Promise<void> {
  const { match } = record;
  client.setQueryData(recordKey(match.id), record);
  client.removeQueries({ type: 'inactive', queryKey: HISTORY_KEY });
  const listed = client.getQueryData<Library>(LIBRARY_KEY)?.matches.find(({ id }) => id === match.id);
  if (listed?.status !== match.status) await client.invalidateQueries({ queryKey: LIBRARY_KEY });
}

function useService<Request, Result>(
  service: Service<Request, Result>,
  refresh: (client: QueryClient, result: Result) => Promise<void>,
): Write<Request, Result> {
  const { t } = useText();
  const repository = useRepository();
  const client = useQueryClient();
  const underWay = useRef<{ key: string; done: Promise<void> } | null>(null);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (request: Request) => service(repository, request),
    onSuccess: (result) => refresh(client, result),
    onError(error) {
      showToast(explain(t, error), true);
      // A refusal can mean that another tab has changed what this one shows.
      if (error instanceof Refusal) void refreshEverything(client);
    },
  });
  const save: Write<Request, Result>['save'] = (request, onSaved) => {
    const key = JSON.stringify([request]);
    if (underWay.current?.key === key) return underWay.current.done;
    const done: Promise<void> = mutateAsync(request)
      .then(onSaved, () => {})
      .finally(() => {
        if (underWay.current?.done === done) underWay.current = null;
      });
    underWay.current = { key, done };
    return done;
  };
  return { save, isSaving: isPending };
}

/** For a change to players, settings or the list of matches. */
export const useWrite = <Request, Result>(service: Service<Request, Result>): Write<Request, Result> =>
  useService(service, refreshEverything);

/** For a change within one match. Its result goes straight into the cache, and nothing is read again. */
export const useMatchWrite = <Request>(service: Service<Request, MatchRecord>): Write<Request, MatchRecord> =>
  useService(service, refreshRecord);
