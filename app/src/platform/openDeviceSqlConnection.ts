import { open } from 'react-native-nitro-sqlite';
import type { SqlConnection } from '../services/SqlConnection';

const DATABASE_FILE_NAME = 'hockey-stats.sqlite';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  const connection = open({ name: DATABASE_FILE_NAME });
  return {
    execute: async (sql, parameters) =>
      (await connection.executeAsync(sql, parameters)).rows._array,
  };
}
