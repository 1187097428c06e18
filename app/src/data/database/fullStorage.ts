import { sql } from 'kysely';
import { runTransaction, type Database, type Transaction } from './database';

/** This is SQLite's own text for SQLITE_FULL, which every driver passes on. */
export function isStorageFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

/**
 * A read fails on a full disk when it fills `box_score_cache`. This repeats `read` with an in-memory
 * copy that shadows the table for one transaction. Any other `error` is thrown again.
 */
export async function retryReadOnFullStorage<Result>(
  error: unknown,
  database: Database,
  read: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  if (!isStorageFullError(error)) throw error;
  return runTransaction(database, async (transaction) => {
    const kysely = transaction.sql;
    await sql`CREATE TEMP TABLE box_score_cache AS SELECT * FROM box_score_cache`.execute(kysely);
    await sql`CREATE UNIQUE INDEX temp.by_game ON box_score_cache (teamId, gameId)`.execute(kysely);
    const result = await read(transaction);
    await sql`DROP TABLE temp.box_score_cache`.execute(kysely);
    return result;
  });
}
