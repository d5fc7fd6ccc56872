import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { tidyStorage } from '@/services/settings';
import { createRepository } from '@/services/storage/repository';
import type { Repository } from '@/services/storage/repository-types';
import type { KeyValueStore } from '@/services/storage/store';

import { DIGEST_KEY } from './keys';
import { refreshEverything } from './refresh';

const TIDY_AFTER_MS = 3000;
const KEPT_UNSEEN_MS = 30 * 60_000;

// The default timer would show a saved point one frame late.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

const RepositoryContext = createContext<Repository | null>(null);

export const useRepository = (): Repository => use(RepositoryContext)!;

function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Without `always`, react-query would pause while the device is offline.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: KEPT_UNSEEN_MS,
        retry: false,
        structuralSharing: false,
      },
    },
  });
  client.setQueryDefaults(DIGEST_KEY, { gcTime: Infinity });
  return client;
}

export function DataProvider({
  store,
  children,
}: {
  store: KeyValueStore;
  children: ReactNode;
}): ReactElement {
  const [repository] = useState(() => createRepository(store));
  const [client] = useState(createQueryClient);

  useEffect(() => {
    const tidying = setTimeout(() => void tidyStorage(repository), TIDY_AFTER_MS);
    const stopWatching = repository.watch(() => void refreshEverything(client));
    return () => {
      clearTimeout(tidying);
      stopWatching();
      client.clear();
    };
  }, [repository, client]);

  return (
    <RepositoryContext value={repository}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </RepositoryContext>
  );
}
