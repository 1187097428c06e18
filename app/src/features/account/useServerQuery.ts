import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

const REFETCH_INTERVAL_MS = 10_000;

/** Reads from the server while the screen is open. A local commit does not repeat the request. */
export function useServerQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey,
    queryFn,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isRemote: true },
  });
}
