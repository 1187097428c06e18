import type { AnyRecord, RecordType } from '../records/recordSchemas';
import { RECORD_TYPES } from '../sync/syncRecords';
import { BACKUP_FORMAT, BACKUP_VERSION, INITIAL_CHECKSUM, updateChecksum } from './backupFile';

/** Returns the next records of `type` in id order, or none after the last. `afterId` starts as ''. */
type PageReader = (type: RecordType, afterId: string) => Promise<AnyRecord[]>;

/** Holds one page of records at a time, and encodes each row once for both the text and checksum. */
export async function serializeBackup(readPage: PageReader, exportedAt: number): Promise<string> {
  let checksum = INITIAL_CHECKSUM;
  const tableTexts: string[] = [];
  for (const type of RECORD_TYPES) {
    let records = await readPage(type, '');
    // A restore assigns a new `teamId`.
    const columns = Object.keys(records[0] ?? {}).filter((column) => column !== 'teamId');
    checksum = updateChecksum(checksum, JSON.stringify([type, ...columns]));
    const pageTexts: string[] = [];
    for (let lastRecord = records.at(-1); lastRecord; lastRecord = records.at(-1)) {
      const rowTexts = records.map((record: Record<string, unknown>) =>
        JSON.stringify(columns.map((column) => record[column])),
      );
      checksum = rowTexts.reduce(updateChecksum, checksum);
      pageTexts.push(rowTexts.join());
      records = await readPage(type, lastRecord.id);
    }
    tableTexts.push(stringifyWithArray({ type, columns }, 'rows', pageTexts));
  }
  return stringifyWithArray(
    { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, checksum },
    'tables',
    tableTexts,
  );
}

/** Returns the JSON of `fields` with a last property `name`, whose elements are already JSON. */
function stringifyWithArray(fields: object, name: string, elementTexts: string[]): string {
  return `${JSON.stringify(fields).slice(0, -1)},"${name}":[${elementTexts.join()}]}`;
}
