import { sql, type Kysely } from 'kysely';
import { CACHE_ONLY_FINISHED_GAMES } from './migrations/cacheOnlyFinishedGames';
import { CREATE_GAME_TABLES } from './migrations/createGameTables';
import { CREATE_SYNC_TABLES } from './migrations/createSyncTables';
import type { Schema } from './schema';

/** Each entry is the statements of one schema version. A released entry never changes. */
export const MIGRATIONS: string[][] = [
  CREATE_GAME_TABLES,
  CREATE_SYNC_TABLES,
  CACHE_ONLY_FINISHED_GAMES,
];

export class NewerDatabaseError extends Error {}

/** Applies all pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(kysely: Kysely<Schema>): Promise<void> {
  await kysely.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(transaction);
    const storedVersion = rows[0]?.user_version ?? 0;
    if (storedVersion === MIGRATIONS.length) return;
    if (storedVersion > MIGRATIONS.length) {
      throw new NewerDatabaseError(
        `Database version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`,
      );
    }
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}
