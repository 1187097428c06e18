import type { Database } from 'sql.js';
import type { SqlConnection, SqlRow, SqlValue } from '../../src/services/SqlConnection';

/** Real SQLite, compiled to WebAssembly. The preview, the tests and the scripts use it. */
export function createSqlJsConnection(database: Database): SqlConnection {
  function executeStatement(sql: string, parameters: SqlValue[]): SqlRow[] {
    const statement = database.prepare(sql, parameters);
    try {
      const columnNames = statement.getColumnNames();
      const rows: SqlRow[] = [];
      while (statement.step()) {
        const values = statement.get();
        const row: SqlRow = {};
        columnNames.forEach((name, index) => {
          row[name] = values[index];
        });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execute: (sql, parameters) =>
      new Promise((resolve) => resolve(executeStatement(sql, parameters))),
  };
}
