import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { startTransition, useMemo, useState } from 'react';
import type { MatchRecord } from '@/services/rules/model';
import { Refusal } from '@/services/rules/refusal';
import type { Repository } from '@/services/storage/repository-types';
import { useRepository } from './DataProvider';
import { HISTORY_KEY, type Library, LIBRARY_KEY, recordKey } from './reads';
import { explain, type Translate, useText } from './useText';
import { showToast } from './useToast';

type Service<Request, Result> = (repository: Repository, request: Request) => Promise<Result>;
type Refresh<Result> = (client: QueryClient, result: Result) => Promise<void> | undefined;

/** Calls `onSaved` if it worked, and else says why not. Asking again for a save under way does nothing. */
export type Save<Request, Result> = (request: Request, onSaved?: (result: Result) => void) => Promise<void>;

export interface Write<Request, Result> {
  save: Save<Request, Result>;
  isSaving: boolean;
}

/** Drops what nothing is showing, so that it is never drawn stale, and reads the rest again. */
export function refreshEverything(client: QueryClient): Promise<void> {
  client.removeQueries({ type: 'inactive', queryKey: HISTORY_KEY });
  return client.invalidateQueries();
}

const refreshRecord: Refresh<MatchRecord> = (client, record) => {
  const { match } = record;
  client.setQueryData(recordKey(match.id), record);
  client.removeQueries({ type: 'inactive', queryKey: HISTORY_KEY });
  const library = client.getQueryData<Library>(LIBRARY_KEY);
  const listed = library?.matches.find(({ id }) => id === match.id);
  if (!library || !listed) return client.invalidateQueries({ queryKey: LIBRARY_KEY });
  if (listed.status !== match.status) {
    const matches = library.matches.map((each) => (each === listed ? match : each));
    client.setQueryData(LIBRARY_KEY, { ...library, matches });
  }
};

function createSave<Request, Result>(
  client: QueryClient,
  write: (request: Request) => Promise<Result>,
  refresh: Refresh<Result>,
  t: Translate,
): Save<Request, Result> {
  let underWay: { key: string; done: Promise<void> } | null = null;

  async function run(request: Request, onSaved?: (result: Result) => void): Promise<void> {
    let result: Result;
    try {
      result = await write(request);
    } catch (error) {
      showToast(explain(t, error), true);
      // A refusal can mean that another tab has changed what this one shows.
      return error instanceof Refusal ? refreshEverything(client) : undefined;
    }
    // With nothing to read again, the new data and whatever `onSaved` does are drawn together.
    const reading = refresh(client, result);
    if (reading) await reading;
    onSaved?.(result);
  }

  return (request, onSaved) => {
    const key = JSON.stringify([request]);
    if (underWay?.key === key) return underWay.done;
    const done: Promise<void> = run(request, onSaved).finally(() => {
      if (underWay?.done === done) underWay = null;
    });
    underWay = { key, done };
    return done;
  };
}

function useSave<Request, Result>(
  service: Service<Request, Result>,
  refresh: Refresh<Result>,
): Save<Request, Result> {
  const { t } = useText();
  const repository = useRepository();
  const client = useQueryClient();
  return useMemo(
    () => createSave(client, (request: Request) => service(repository, request), refresh, t),
    [client, service, repository, refresh, t],
  );
}

function useTracked<Request, Result>(save: Save<Request, Result>): Write<Request, Result> {
  const [isSaving, setIsSaving] = useState(false);
  return {
    isSaving,
    save(request, onSaved) {
      // A save that ends within the frame is then never drawn as locked.
      startTransition(() => setIsSaving(true));
      return save(request, onSaved).finally(() => startTransition(() => setIsSaving(false)));
    },
  };
}

/** For a change within one match. Its result goes straight into the cache, and nothing is read again. */
export function useMatchSave<Request>(service: Service<Request, MatchRecord>): Save<Request, MatchRecord> {
  return useSave(service, refreshRecord);
}

/** The same, for a control that is locked while saving. */
export function useMatchWrite<Request>(service: Service<Request, MatchRecord>): Write<Request, MatchRecord> {
  return useTracked(useMatchSave(service));
}

/** For a change to players, settings or the list of matches. */
export function useWrite<Request, Result>(service: Service<Request, Result>): Write<Request, Result> {
  return useTracked(useSave(service, refreshEverything));
}
