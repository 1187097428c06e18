/** The HTTP status of each error code that the server sends. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_reset_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  wrong_password: 403,
  not_a_member: 403,
  not_the_owner: 403,
  not_found: 404,
  user_not_found: 404,
  invitation_not_found: 404,
  username_taken: 409,
  already_a_member: 409,
  owner_cannot_leave: 409,
  limit_reached: 409,
  epoch_mismatch: 409,
  team_deleted: 410,
  team_purged: 410,
  request_too_large: 413,
  upgrade_required: 426,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

/** The client adds a code for no response, and one for a response that is not the server's. */
export type ApiErrorCode = ServerErrorCode | 'unreachable' | 'invalid_response';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function isServerErrorCode(code: string): code is ServerErrorCode {
  return Object.keys(ERROR_STATUSES).includes(code);
}

export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}
