import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { subscribeToCommits, type Database } from '../data/database/database';
import { useServices } from '../services/ServicesContext';

const DatabaseContext = createContext<Database | null>(null);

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
        queryCache: new QueryCache({ onError: (error) => reportError(error) }),
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
        },
      }),
  );

  useEffect(
    () =>
      subscribeToCommits(database, () => {
        // Without cancelling, a first read that began before the commit would be marked as fresh.
        void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
      }),
    [database, queryClient],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseProvider');
  return database;
}
