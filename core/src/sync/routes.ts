import { z } from 'zod';
import { idSchema } from '../records/fields';
import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  resetCodeSchema,
  sessionSchema,
  usernameSchema,
  userSchema,
} from './accounts';
import { MAX_PAGE_RECORDS, rejectionSchema } from './syncRecords';
import { invitationSchema, memberSchema, remoteTeamSchema } from './teams';

/** Increase it when a record gains a field, or an older app would erase that field. */
export const PROTOCOL_VERSION = '1';
export const PROTOCOL_VERSION_HEADER = 'x-protocol-version';

interface Route<Input, Output> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** The path parameters, together with the query of a GET or the body of a POST or PUT. */
  input: Input;
  output: Output;
}

function defineRoute<Input, Output>(
  method: Route<Input, Output>['method'],
  path: string,
  input: Input,
  output: Output,
): Route<Input, Output> {
  return { method, path, input, output };
}

const emptySchema = z.object({});
const teamInput = z.object({ teamId: idSchema });
const usernameInput = z.object({ username: usernameSchema });
const passwordInput = z.object({ password: passwordSchema });
const refreshTokenInput = z.object({ refreshToken: z.string().max(200) });
/** The elements are validated one by one with `parseSyncRecord`. */
const recordsSchema = z.custom<unknown[]>(
  (value) => Array.isArray(value) && value.length <= MAX_PAGE_RECORDS,
  `Expected an array of at most ${MAX_PAGE_RECORDS} records`,
);

export const AUTH_ROUTES = {
  register: defineRoute(
    'POST',
    '/auth/register',
    usernameInput.extend({ password: newPasswordSchema, email: emailSchema.nullish() }),
    sessionSchema,
  ),
  login: defineRoute(
    'POST',
    '/auth/login',
    usernameInput.extend(passwordInput.shape),
    sessionSchema,
  ),
  refreshSession: defineRoute('POST', '/auth/refresh', refreshTokenInput, sessionSchema),
  logout: defineRoute('POST', '/auth/logout', refreshTokenInput, emptySchema),
  requestResetCode: defineRoute('POST', '/auth/reset-code', usernameInput, emptySchema),
  resetPassword: defineRoute(
    'POST',
    '/auth/reset-password',
    usernameInput.extend({ code: resetCodeSchema, newPassword: newPasswordSchema }),
    sessionSchema,
  ),
  getAccount: defineRoute('GET', '/account', emptySchema, userSchema),
  changeEmail: defineRoute(
    'PUT',
    '/account/email',
    passwordInput.extend({ email: emailSchema.nullable() }),
    emptySchema,
  ),
  changePassword: defineRoute(
    'PUT',
    '/account/password',
    passwordInput.extend({ newPassword: newPasswordSchema }),
    emptySchema,
  ),
  deleteRemoteData: defineRoute('POST', '/account/delete-data', passwordInput, emptySchema),
  deleteAccount: defineRoute('POST', '/account/delete', passwordInput, emptySchema),
};

export const SYNC_ROUTES = {
  listTeams: defineRoute(
    'GET',
    '/teams',
    emptySchema,
    z.object({ teams: z.array(remoteTeamSchema), invitations: z.array(invitationSchema) }),
  ),
  createTeam: defineRoute(
    'PUT',
    '/teams/:teamId',
    teamInput.extend({ shouldReactivate: z.boolean().optional() }),
    z.object({ epoch: idSchema }),
  ),
  deleteTeam: defineRoute('DELETE', '/teams/:teamId', teamInput, emptySchema),
  pushRecords: defineRoute(
    'POST',
    '/sync/records',
    teamInput.extend({ epoch: idSchema, records: recordsSchema }),
    z.object({ rejected: z.array(rejectionSchema), previousVersion: z.int(), version: z.int() }),
  ),
  pullRecords: defineRoute(
    'GET',
    '/sync',
    teamInput.extend({
      epoch: idSchema,
      since: z.coerce.number().int().min(0),
      limit: z.coerce.number().int().min(1).max(MAX_PAGE_RECORDS).optional(),
    }),
    z.object({ records: recordsSchema, cursor: z.int(), hasMore: z.boolean() }),
  ),
  listMembers: defineRoute(
    'GET',
    '/teams/:teamId/members',
    teamInput,
    z.object({ members: z.array(memberSchema) }),
  ),
  inviteMember: defineRoute(
    'POST',
    '/teams/:teamId/members',
    teamInput.extend(usernameInput.shape),
    emptySchema,
  ),
  removeMember: defineRoute(
    'DELETE',
    '/teams/:teamId/members/:userId',
    teamInput.extend({ userId: idSchema }),
    emptySchema,
  ),
  acceptInvitation: defineRoute('POST', '/invitations/:teamId/accept', teamInput, emptySchema),
  declineInvitation: defineRoute('DELETE', '/invitations/:teamId', teamInput, emptySchema),
};

/** The whole protocol. The server, the app's client and the test handlers are built from it. */
export const ROUTES = { ...AUTH_ROUTES, ...SYNC_ROUTES };

export type RouteName = keyof typeof ROUTES;
export type RouteInput<Name extends RouteName> = z.output<(typeof ROUTES)[Name]['input']>;
export type RouteOutput<Name extends RouteName> = z.output<(typeof ROUTES)[Name]['output']>;

export function requiresAccessToken(name: RouteName): boolean {
  return !ROUTES[name].path.startsWith('/auth/');
}

export function isPathParameter(name: RouteName, parameterName: string): boolean {
  return ROUTES[name].path.split('/').includes(`:${parameterName}`);
}
