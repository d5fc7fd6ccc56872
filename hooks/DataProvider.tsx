import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { tidyStorage } from '@/services/settings';
import { createRepository } from '@/services/storage/repository';
import type { Repository } from '@/services/storage/repository-types';
import type { KeyValueStore } from '@/services/storage/store';

const TIDY_AFTER_MS = 3000;

// The default timer would show a saved point one frame late.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

const RepositoryContext = createContext<Repository | null>(null);

export const useRepository = (): Repository => use(RepositoryContext)!;

const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Without `always`, react-query would pause while the device is offline.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 60_000,
        retry: false,
        structuralSharing: false,
      },
    },
  });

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
    const stopWatching = repository.watch(() => void client.invalidateQueries());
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
