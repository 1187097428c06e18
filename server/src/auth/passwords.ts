import type { User } from '@hockey/core/sync/accounts';
import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../database/schema';
import { clearAttempts, countAttempt } from './throttle';
import { USER_COLUMNS } from './users';

/** Argon2id is the library's default. Keyboards differ in how they encode an accented letter. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Returns null for an unknown username or a wrong password. Attempts are throttled. */
export async function verifyCredentials(
  database: Database,
  { username, password }: { username: string; password: string },
  address: string,
): Promise<(User & { passwordHash: string }) | null> {
  await countAttempt(database, 'passwordFromAddress', `${username}@${address}`);
  await countAttempt(database, 'password', username);
  const account = await database
    .selectFrom('account')
    .select([...USER_COLUMNS, 'passwordHash'])
    .where('username', '=', username)
    .executeTakeFirst();
  if (!account) {
    // Takes as long as a verification.
    await hashPassword(password);
    return null;
  }
  if (!(await verify(account.passwordHash, password.normalize('NFKC')))) return null;
  await clearPasswordAttempts(database, username, address);
  return account;
}

/** Waits for a password change in progress. */
export async function isCurrentPasswordHash(
  database: Database,
  userId: string,
  passwordHash: string,
): Promise<boolean> {
  const account = await database
    .selectFrom('account')
    .select('passwordHash')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirst();
  return account?.passwordHash === passwordHash;
}

export async function clearPasswordAttempts(
  database: Database,
  username: string,
  address: string,
): Promise<void> {
  await clearAttempts(database, 'passwordFromAddress', `${username}@${address}`);
  await clearAttempts(database, 'password', username);
}
