export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** An open SQLite database. `execute` runs exactly one statement. */
export interface SqlConnection {
  execute: (sql: string, parameters: SqlValue[]) => Promise<SqlRow[]>;
}
