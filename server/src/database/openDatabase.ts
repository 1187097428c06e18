import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { createTables } from './migrations/createTables';
import type { Database, Schema } from './schema';

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS = { '001_create_tables': { up: createTables } };

/** Connects and applies pending migrations. Kysely's lock makes this safe for several replicas. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const database = new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: createPool(connectionString) }),
  });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    throw error;
  }
  return database;
}

function createPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  // Every bigint is a timestamp, a version or a count, all below Number.MAX_SAFE_INTEGER.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 50_000,
    idle_in_transaction_session_timeout: 30_000,
  });
  // A cut connection emits 'error', which ends the process without a listener. Its query fails
  // by itself, and the pool replaces the connection.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
