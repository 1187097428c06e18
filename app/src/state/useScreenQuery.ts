import { useIsFocused, useRoute } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { runRestartableRead } from '../data/boxScoreCache';
import type { Database } from '../data/database/database';
import { retryReadOnFullStorage } from '../data/database/fullStorage';
import { useDatabase } from './DatabaseProvider';

/**
 * Reads the database for the current screen, and again after every commit. `read` returns null when
 * its record is deleted. A covered screen waits until it is focused, so that a write in Live entry
 * runs no query of the screens below it.
 */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  const screenQueryKey = useScreenQueryKey(queryKey);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: screenQueryKey,
    queryFn: ({ signal }) =>
      runRestartableRead(database, read, signal).catch((error: unknown) =>
        retryReadOnFullStorage(error, database, read),
      ),
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
}

/** The route key keeps a form from taking its initial values from a covered screen's stale data. */
export function useScreenQueryKey(queryKey: QueryKey): QueryKey {
  return [useRoute().key, ...queryKey];
}
