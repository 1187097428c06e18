import type { BoxScore } from '@hockey/core/statistics/boxScore';
import { useIsFocused, useRoute } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryFunction,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { runTransaction, type Database } from '../data/database/database';
import type { LoadOptions } from '../data/finishedGames';
import { useDatabase } from './DatabaseProvider';

/**
 * Reads the database in one transaction for the current screen, and again after every commit. `read`
 * returns null when its record is deleted.
 */
export function useScreenQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useFocusedQuery(queryKey, () => runTransaction(database, read));
}

/**
 * `useScreenQuery` for a `read` that needs box scores. It opens no transaction, because computing
 * the uncached ones can take seconds and no write must wait for that.
 */
export function useStatisticsQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database, options: LoadOptions) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  const [boxScoresByJson] = useState(() => new Map<string, BoxScore>());
  return useFocusedQuery(queryKey, ({ signal }) => read(database, { signal, boxScoresByJson }));
}

/** A covered screen waits until it is focused, so a write in Live entry runs no query below it. */
function useFocusedQuery<Data>(
  queryKey: QueryKey,
  queryFn: QueryFunction<Data>,
): UseQueryResult<Data> {
  const screenQueryKey = useScreenQueryKey(queryKey);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: screenQueryKey,
    queryFn,
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
}

/** The route key keeps a form from taking its initial values from a covered screen's stale data. */
export function useScreenQueryKey(queryKey: QueryKey): QueryKey {
  return [useRoute().key, ...queryKey];
}
