import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { createPool } from './createPool';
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
