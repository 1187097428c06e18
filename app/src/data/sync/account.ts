import { runWriteTransaction, type Database } from '../database/database';
import type { Account } from '../database/schema';

export async function findAccount(database: Database): Promise<Account | null> {
  return (await database.sql.selectFrom('account').selectAll().executeTakeFirst()) ?? null;
}

/** Null signs out. The account decides which teams are visible. */
export function setAccount(database: Database, account: Account | null): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    await transaction.sql.deleteFrom('account').execute();
    if (account) await transaction.sql.insertInto('account').values(account).execute();
  });
}

export async function setLastSyncAt(database: Database, lastSyncAt: number): Promise<void> {
  await database.sql.updateTable('account').set({ lastSyncAt }).execute();
}
