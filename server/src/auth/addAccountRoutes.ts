import { ApiError } from '@hockey/core/sync/ApiError';
import type { FastifyRequest } from 'fastify';
import { addRoute } from '../http/addRoute';
import type { ServerContext } from '../ServerContext';
import { purgeOwnedTeams } from '../teams/teamLifecycle';
import { hashPassword, verifyCredentials } from './passwords';
import { getCaller } from './sessions';
import { getUser } from './users';

export function addAccountRoutes(context: ServerContext): void {
  const { database } = context;

  /** Returns the caller's user id. */
  async function confirmPassword(request: FastifyRequest, password: string): Promise<string> {
    const { id, username } = await getUser(database, getCaller(request).userId);
    if (!(await verifyCredentials(database, { username, password }, request.ip))) {
      throw new ApiError('wrong_password', 'password is incorrect');
    }
    return id;
  }

  addRoute(context, 'getAccount', (_input, request) =>
    getUser(database, getCaller(request).userId),
  );

  addRoute(context, 'changeEmail', async ({ password, email }, request) => {
    const userId = await confirmPassword(request, password);
    await database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('reset_code').where('userId', '=', userId).execute();
      await transaction.updateTable('account').set({ email }).where('id', '=', userId).execute();
    });
    return {};
  });

  addRoute(context, 'changePassword', async ({ password, newPassword }, request) => {
    const userId = await confirmPassword(request, password);
    const passwordHash = await hashPassword(newPassword);
    await database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('reset_code').where('userId', '=', userId).execute();
      await transaction
        .updateTable('account')
        .set({ passwordHash })
        .where('id', '=', userId)
        .execute();
      await transaction
        .deleteFrom('session')
        .where('userId', '=', userId)
        .where('id', '!=', getCaller(request).sessionId)
        .execute();
    });
    return {};
  });

  addRoute(context, 'deleteRemoteData', async ({ password }, request) => {
    const userId = await confirmPassword(request, password);
    await database.transaction().execute((transaction) => purgeOwnedTeams(transaction, userId));
    return {};
  });

  addRoute(context, 'deleteAccount', async ({ password }, request) => {
    const userId = await confirmPassword(request, password);
    await database.transaction().execute(async (transaction) => {
      await purgeOwnedTeams(transaction, userId);
      await transaction.deleteFrom('account').where('id', '=', userId).execute();
    });
    return {};
  });
}
