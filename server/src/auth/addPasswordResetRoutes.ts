import { randomInt } from 'node:crypto';
import { RESET_CODE_LENGTH } from '@hockey/core/sync/accounts';
import { ApiError } from '@hockey/core/sync/ApiError';
import { addRoute } from '../http/addRoute';
import type { ServerContext } from '../ServerContext';
import { clearPasswordAttempts, hashPassword } from './passwords';
import { createSession, signText } from './sessions';
import { countAttempt } from './throttle';
import { findUserByName } from './users';

const CODE_LIFETIME_MINUTES = 30;

export function addPasswordResetRoutes(context: ServerContext): void {
  const { database, sendMail } = context;
  const hashCode = (userId: string, code: string): string =>
    signText(context, `reset:${userId}:${code}`);

  // The response is the same whether or not the account exists and has an email address.
  addRoute(context, 'requestResetCode', async ({ username }) => {
    if (!sendMail) throw new ApiError('mail_unavailable', 'SMTP_URL is not set');
    await countAttempt(database, 'resetRequest', username);
    const user = await findUserByName(database, username);
    if (!user?.email) return {};

    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    const values = {
      codeHash: hashCode(user.id, code),
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
    };
    await database
      .insertInto('reset_code')
      .values({ userId: user.id, ...values })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
      .execute();
    sendMail({
      to: user.email,
      subject: 'Your Hockey Stats reset code',
      text: [
        `Enter this code in Hockey Stats to choose a new password for ${username}:`,
        code,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.`,
      ].join('\n\n'),
    });
    return {};
  });

  addRoute(context, 'resetPassword', async ({ username, code, newPassword }, request) => {
    await countAttempt(database, 'resetCode', username);
    const invalidCodeError = new ApiError(
      'invalid_reset_code',
      'code is incorrect, used or expired',
    );
    const passwordHash = await hashPassword(newPassword);
    const user = await findUserByName(database, username);
    if (!user) throw invalidCodeError;

    await database.transaction().execute(async (transaction) => {
      const usedCode = await transaction
        .deleteFrom('reset_code')
        .where('userId', '=', user.id)
        .where('codeHash', '=', hashCode(user.id, code))
        .where('expiresAt', '>', new Date())
        .returning('userId')
        .executeTakeFirst();
      if (!usedCode) throw invalidCodeError;
      await transaction
        .updateTable('account')
        .set({ passwordHash })
        .where('id', '=', user.id)
        .execute();
      await transaction.deleteFrom('session').where('userId', '=', user.id).execute();
    });
    await clearPasswordAttempts(database, username, request.ip);
    return createSession(context, user);
  });
}
