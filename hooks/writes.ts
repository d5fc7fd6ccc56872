import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { startTransition, useMemo, useState } from 'react';
import type { MatchRecord, Settings } from '@/services/rules/model';
import { Refusal } from '@/services/rules/refusal';
import { changeSettings } from '@/services/settings';
import type { Repository } from '@/services/storage/repository-types';
import { useRepository } from './DataProvider';
import { refreshEverything, refreshLibrary, refreshRecord } from './refresh';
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

/** For a change that may reach any match. Everything is read again. */
export function useWrite<Request, Result>(service: Service<Request, Result>): Write<Request, Result> {
  return useTracked(useSave(service, refreshEverything));
}

/** Saves the given settings and leaves the others. No match is read again. */
export function useSettingsSave(): Save<Partial<Settings>, void> {
  return useSave(changeSettings, refreshLibrary);
}

/** For a change to the players alone. No match is read again. */
export function useListWrite<Request, Result>(service: Service<Request, Result>): Write<Request, Result> {
  return useTracked(useSave(service, refreshLibrary));
}
