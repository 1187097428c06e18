import { getErrorCode, type ApiErrorCode } from '@hockey/core/sync/ApiError';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { i18n } from '../../i18n/i18n';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../../ui/overlayStore';

const REFETCH_INTERVAL_MS = 10_000;

const EXPLAINED_CODES = [
  'invalid_credentials',
  'wrong_password',
  'username_taken',
  'invalid_reset_code',
  'user_not_found',
  'already_a_member',
  'invitation_not_found',
  'not_a_member',
  'not_the_owner',
  'team_deleted',
  'team_purged',
  'limit_reached',
  'unauthorized',
  'upgrade_required',
  'rate_limited',
  'mail_unavailable',
] as const;
const UNREACHABLE_CODES: (ApiErrorCode | null)[] = [
  'unreachable',
  'invalid_response',
  'server_error',
];

export type UnreachableKey = 'unreachable' | 'signInUnreachable';

export function describeRequestError(
  error: unknown,
  unreachableKey: UnreachableKey = 'unreachable',
): string {
  const code = getErrorCode(error);
  const defaultKey = UNREACHABLE_CODES.includes(code) ? unreachableKey : 'other';
  const key = EXPLAINED_CODES.find((explainedCode) => explainedCode === code) ?? defaultKey;
  return i18n.t(`errors.${key}`, { ns: 'account' });
}

/** Like `useWrite`, for a call to the server: on failure it tells the user and resolves to false. */
export function useServerRequest(): (sendRequest: () => Promise<unknown>) => Promise<boolean> {
  const { reportError } = useServices();
  const showToast = useShowToast();
  return async (sendRequest) => {
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (!getErrorCode(error)) reportError(error);
      showToast('error', describeRequestError(error));
      return false;
    }
  };
}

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
