import { Kysely, sql, type Transaction as KyselyTransaction } from 'kysely';
import type { SqlConnection } from '../../services/SqlConnection';
import { createSqlDialect } from './createSqlDialect';
import { migrateDatabase } from './migrateDatabase';
import type { Schema } from './schema';

/** The first parameter of every data function. */
export interface Database {
  sql: Kysely<Schema>;
  deviceId: string;
  getNow: () => number;
  generateId: () => string;
  commitListeners: Set<() => void>;
}

/** Inside a transaction, pass this object on. A query on the outer `Database` deadlocks. */
export interface Transaction extends Database {
  sql: KyselyTransaction<Schema>;
}

export async function openDatabase(
  connection: SqlConnection,
  { getNow, generateId }: Pick<Database, 'getNow' | 'generateId'>,
): Promise<Database> {
  const kysely = new Kysely<Schema>({ dialect: createSqlDialect(connection) });
  await sql`PRAGMA journal_mode = WAL`.execute(kysely);
  // FULL syncs every commit, so that an event also survives a battery that fails in a cold rink.
  await sql`PRAGMA synchronous = FULL`.execute(kysely);
  // A large sort or update would spill to a temporary file, and Android has no writable /tmp.
  await sql`PRAGMA temp_store = MEMORY`.execute(kysely);
  await migrateDatabase(kysely);

  const device =
    (await kysely.selectFrom('device').select('id').executeTakeFirst()) ??
    (await kysely
      .insertInto('device')
      .values({ id: generateId() })
      .returning('id')
      .executeTakeFirstOrThrow());
  return { sql: kysely, deviceId: device.id, getNow, generateId, commitListeners: new Set() };
}

/** Clocks and events with the previous id then count as another device's. */
export async function renewDeviceId(database: Database): Promise<void> {
  const id = database.generateId();
  await database.sql.updateTable('device').set({ id }).execute();
  database.deviceId = id;
}

/** Runs `work` on one consistent state without notifying listeners. Joins an open transaction. */
export function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  if (isTransaction(database)) return work(database);
  return database.sql.transaction().execute((kysely) => work({ ...database, sql: kysely }));
}

/** Runs `work` atomically and notifies listeners after the commit. Joins an open transaction. */
export async function runWriteTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await runTransaction(database, work);
  if (!isTransaction(database)) database.commitListeners.forEach((listener) => listener());
  return result;
}

/** Returns the function that unsubscribes `listener`. */
export function subscribeToCommits(database: Database, listener: () => void): () => void {
  database.commitListeners.add(listener);
  return () => database.commitListeners.delete(listener);
}

function isTransaction(database: Database): database is Transaction {
  return database.sql.isTransaction;
}
