import { z } from 'zod';
import { timestampSchema } from '../records/fields';
import { RECORD_SCHEMAS, type AnyRecord } from '../records/recordSchemas';
import { teamSchema, type Team } from '../records/team';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupTableSchema,
  INITIAL_CHECKSUM,
  updateChecksum,
  type BackupTable,
  type RecordSet,
} from './backupFile';

/** `format` is the first property, so a truncated file still has it within this many characters. */
const SIGNATURE_LENGTH = 100;

const ROWS_PER_YIELD = 1000;

const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const contentSchema = z.object({
  exportedAt: timestampSchema,
  checksum: z.int(),
  tables: z.array(backupTableSchema),
});

export type BackupRefusal = 'notBackup' | 'newerVersion' | 'damaged';

/** Validated records that belong to a new team. */
export interface Backup {
  team: Team;
  exportedAt: number;
  recordSets: RecordSet[];
}

/** Validates every record and assigns it to `teamId`. All other ids are kept. */
export async function parseBackup(
  text: string,
  teamId: string,
  yieldToEventLoop: () => Promise<void>,
): Promise<Backup | { refusal: BackupRefusal }> {
  try {
    const json: unknown = JSON.parse(text.trimStart());
    if (versionSchema.parse(json).version > BACKUP_VERSION) return { refusal: 'newerVersion' };
    const { exportedAt, checksum, tables } = contentSchema.parse(json);
    let actualChecksum = INITIAL_CHECKSUM;
    const recordSets: RecordSet[] = [];
    for (const table of tables) {
      actualChecksum = updateChecksum(
        actualChecksum,
        JSON.stringify([table.type, ...table.columns]),
      );
      const records: AnyRecord[] = [];
      for (const row of table.rows) {
        actualChecksum = updateChecksum(actualChecksum, JSON.stringify(row));
        records.push(parseRow(table, row, teamId));
        if (records.length % ROWS_PER_YIELD === 0) await yieldToEventLoop();
      }
      recordSets.push({ type: table.type, records });
    }
    if (actualChecksum !== checksum) return { refusal: 'damaged' };
    const team = teamSchema.parse(recordSets.find(({ type }) => type === 'team')?.records[0]);
    return team.deleted ? { refusal: 'damaged' } : { team, exportedAt, recordSets };
  } catch (error) {
    if (!(error instanceof SyntaxError || error instanceof z.ZodError)) throw error;
    return {
      refusal: text.slice(0, SIGNATURE_LENGTH).includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup',
    };
  }
}

function parseRow({ type, columns }: BackupTable, row: unknown[], teamId: string): AnyRecord {
  const fields: Record<string, unknown> = {};
  columns.forEach((column, index) => {
    fields[column] = row[index];
  });
  fields.teamId = teamId;
  if (type === 'team') fields.id = teamId;
  return RECORD_SCHEMAS[type].parse(fields);
}
