import type { User } from '@hockey/core/sync/accounts';
import type { Database } from '../database/schema';

export const USER_COLUMNS = ['id', 'username', 'email'] as const;

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('account')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function findUserByName(database: Database, username: string): Promise<User | undefined> {
  return database
    .selectFrom('account')
    .select(USER_COLUMNS)
    .where('username', '=', username)
    .executeTakeFirst();
}
