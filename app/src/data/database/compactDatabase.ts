import { sql } from 'kysely';
import type { Database } from './database';

/** Removes deleted rows from the database file and its WAL. Cannot run inside a transaction. */
export async function compactDatabase(database: Database): Promise<void> {
  await sql`VACUUM`.execute(database.sql);
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database.sql);
}
