import initSqlJs from 'sql.js';
import { v7 as createUuidV7 } from 'uuid';
import { openDatabase, type Database } from '../../src/data/database/database';
import type { SqlConnection } from '../../src/services/SqlConnection';
import { createSqlJsConnection } from './createSqlJsConnection';

export async function openMemoryConnection(): Promise<SqlConnection> {
  const sqlJs = await initSqlJs();
  return createSqlJsConnection(new sqlJs.Database());
}

/** Opens an empty, migrated database in Node. */
export async function openMemoryDatabase(getNow: () => number = Date.now): Promise<Database> {
  return openNodeDatabase(await openMemoryConnection(), getNow);
}

export function openNodeDatabase(
  connection: SqlConnection,
  getNow: () => number = Date.now,
): Promise<Database> {
  return openDatabase(connection, { getNow, generateId: () => createUuidV7() });
}
