import { ApiError } from '@hockey/core/sync/ApiError';
import { v7 as createUuidV7 } from 'uuid';
import { addRoute } from '../http/addRoute';
import type { ServerContext } from '../ServerContext';
import { hashPassword, isCurrentPasswordHash, verifyCredentials } from './passwords';
import { createSession, deleteSession, refreshSession } from './sessions';
import { USER_COLUMNS } from './users';

export function addSessionRoutes(context: ServerContext): void {
  const { database } = context;

  addRoute(context, 'register', async ({ username, password, email = null }) => {
    const user = await database
      .insertInto('account')
      .values({ id: createUuidV7(), username, email, passwordHash: await hashPassword(password) })
      .onConflict((conflict) => conflict.column('username').doNothing())
      .returning(USER_COLUMNS)
      .executeTakeFirst();
    if (!user) throw new ApiError('username_taken', 'username belongs to another account');
    return createSession(context, user);
  });

  addRoute(context, 'login', async (credentials, request) => {
    const credentialsError = new ApiError(
      'invalid_credentials',
      'username or password is incorrect',
    );
    const account = await verifyCredentials(database, credentials, request.ip);
    if (!account) throw credentialsError;
    const { passwordHash, ...user } = account;
    const session = await createSession(context, user);
    // A password change during the verification ends only the sessions that existed by then.
    if (!(await isCurrentPasswordHash(database, user.id, passwordHash))) throw credentialsError;
    return session;
  });

  addRoute(context, 'refreshSession', ({ refreshToken }) => refreshSession(context, refreshToken));

  addRoute(context, 'logout', async ({ refreshToken }) => {
    await deleteSession(context, refreshToken);
    return {};
  });
}
