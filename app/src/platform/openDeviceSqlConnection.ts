import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlConnection } from '../services/SqlConnection';

/** Android's backup rules in res/xml name this file. */
const DATABASE_FILE_NAME = 'hockey-stats.sqlite';

/** A second `open` throws, and Android mounts `App` again whenever it recreates the activity. */
let cachedConnection: NitroSQLiteConnection | undefined;

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  cachedConnection ??= openNativeConnection();
  const { executeAsync } = cachedConnection;
  return { execute: async (sql, parameters) => (await executeAsync(sql, parameters)).rows._array };
}

function openNativeConnection(): NitroSQLiteConnection {
  try {
    // The native connection outlives a reload of the JavaScript runtime, and would fail `open`.
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // `close` throws when the database is not open, which is the case in a new process.
  }
  return open({ name: DATABASE_FILE_NAME });
}
