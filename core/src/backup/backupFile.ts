import { z } from 'zod';
import type { AnyRecord, RecordType } from '../records/recordSchemas';
import { RECORD_TYPES } from '../sync/syncRecords';

export const BACKUP_FORMAT = 'hockey-stats-backup';

/** Increase this when a record type or field is added, and keep every earlier version readable. */
export const BACKUP_VERSION = 1;

/** About 35 seasons of 60 games. */
export const MAX_BACKUP_BYTES = 150 * 1024 * 1024;

/** Field names are stored once for each type, to keep the file small. */
export const backupTableSchema = z.object({
  type: z.enum(RECORD_TYPES),
  columns: z.array(z.string()),
  rows: z.array(z.custom<unknown[]>(Array.isArray)),
});

export type BackupTable = z.infer<typeof backupTableSchema>;

/** One team's records of one type, including tombstones. */
export interface RecordSet {
  type: RecordType;
  records: AnyRecord[];
}

export const INITIAL_CHECKSUM = 0x811c9dc5;

/**
 * Continues a 32-bit FNV-1a hash with the UTF-16 code units of `json`. A file's checksum covers the
 * compact JSON of each table's `[type, ...columns]`, and then of each of its rows.
 */
export function updateChecksum(checksum: number, json: string): number {
  // Hermes has no JIT, so it would look up these properties for every character.
  const { imul } = Math;
  const { length } = json;
  let hash = checksum | 0;
  for (let index = 0; index < length; index += 1) {
    hash = imul(hash ^ json.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
