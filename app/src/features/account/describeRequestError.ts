import { getErrorCode, type ApiErrorCode } from '@hockey/core/sync/ApiError';
import { i18n } from '../../i18n/i18n';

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
