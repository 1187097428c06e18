import {
  notifyManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
  type QueryFilters,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { subscribeToCommits, type Database } from '../data/database/database';
import { useServices } from '../services/ServicesContext';
import { useCacheWarming } from './useCacheWarming';

// The default scheduler is a timer, which would delay every query result by a frame.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

const DatabaseContext = createContext<Database | null>(null);

/** A query with `meta.isRemote` reads from the server, and shows its own failure. */
const DATABASE_QUERIES: QueryFilters = { predicate: (query) => !query.meta?.isRemote };

/** Provides the database, and refreshes the queries after each of its commits. */
export function DatabaseProvider({
  database,
  children,
}: {
  database: Database;
  children: ReactNode;
}): ReactNode {
  const { reportError } = useServices();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        queryCache: new QueryCache({
          onError(error, query) {
            if (!query.meta?.isRemote) reportError(error);
          },
        }),
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
        },
      }),
  );
  useCacheWarming(database);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribeToCommits(database, () => {
      clearTimeout(timeout);
      // The timer lets the tap that caused the commit draw its frame first.
      timeout = setTimeout(() => void refreshQueries(queryClient), 0);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [database, queryClient]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // Without cancelling, a first read that began before the commit would be marked as fresh.
  await queryClient.cancelQueries(DATABASE_QUERIES);
  await queryClient.invalidateQueries(DATABASE_QUERIES);
}

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseProvider');
  return database;
}
