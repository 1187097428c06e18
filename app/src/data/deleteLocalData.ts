import { runWriteTransaction, type Database } from './database/database';
import { TEAM_CONTENT_TABLES } from './teams';

/** Erases every team, setting and account. It writes no tombstone, so the server keeps its copies. */
export function deleteLocalData(database: Database): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    for (const tableName of [
      ...TEAM_CONTENT_TABLES,
      'team',
      'team_link',
      'account',
      'setting',
    ] as const) {
      await transaction.sql.deleteFrom(tableName).execute();
    }
  });
}
