import type { SqlConnection } from '../../src/services/SqlConnection';

/** While `isStorageFull` returns true, a save fails at its last statement, as SQLITE_FULL would. */
export function simulateFullStorage(
  connection: SqlConnection,
  isStorageFull: () => boolean,
): SqlConnection {
  return {
    execute: (sql, parameters) =>
      sql.includes('into "outbox"') && isStorageFull()
        ? Promise.reject(new Error('database or disk is full'))
        : connection.execute(sql, parameters),
  };
}
