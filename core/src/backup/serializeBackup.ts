import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  computeChecksum,
  type BackupTable,
  type RecordSet,
} from './backupFile';

export function serializeBackup(recordSets: RecordSet[], exportedAt: number): string {
  const tables = recordSets.map(createTable);
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    checksum: computeChecksum(tables),
    tables,
  });
}

/** Omits `teamId`, because a restore assigns a new one. */
function createTable({ type, records }: RecordSet): BackupTable {
  const columns = Object.keys(records[0] ?? {}).filter((column) => column !== 'teamId');
  const rows = records.map((record: Record<string, unknown>) =>
    columns.map((column) => record[column]),
  );
  return { type, columns, rows };
}
