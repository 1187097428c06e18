import type { ProgressListener } from '@hockey/core/backup/backupFile';
import { getPageSize, serializePage, type Columns } from '@hockey/core/backup/backupPage';
import { createBackupWriter } from '@hockey/core/backup/createBackupWriter';
import type { Backup } from '@hockey/core/backup/parseBackup';
import type { RecordType } from '@hockey/core/records/recordSchemas';
import { RECORD_TYPES } from '@hockey/core/sync/syncRecords';
import { sql, type RawBuilder } from 'kysely';
import { ARRAY_COLUMN_PATTERN, BOOLEAN_COLUMN_PATTERN } from './database/createSqlDialect';
import { runTransaction, runWriteTransaction, type Database } from './database/database';
import { writeRows } from './records/writeRows';

interface PageQuery {
  teamId: string;
  type: RecordType;
  columnNames: string[];
  afterId: string;
}

/** Returns the file's text. It includes tombstones, because games still name deleted players. */
export function exportBackup(
  database: Database,
  teamId: string,
  onProgress?: ProgressListener,
): Promise<string> {
  return runTransaction(database, async (transaction) => {
    const writer = createBackupWriter(transaction.getNow());
    const totalCount = await countTeamRecords(transaction, teamId);
    let exportedCount = 0;
    for (const type of RECORD_TYPES) {
      const table = { teamId, type, columnNames: await listExportedColumnNames(transaction, type) };
      let page = await readPage(transaction, { ...table, afterId: '' });
      while (page.lastId !== null) {
        writer.addLine(serializePage(type, page.recordCount, page.columns));
        exportedCount += page.recordCount;
        await onProgress?.(exportedCount / totalCount);
        page = await readPage(transaction, { ...table, afterId: page.lastId });
      }
    }
    return writer.getText();
  });
}

/**
 * Stores `backup` as the new team that `parseBackup` assigned. Unlike `saveRecords`, this keeps
 * `updatedAt`, which decides between the clocks of a live game. The team is local-only, and
 * `requestTeamUpload` queues its records if it is ever uploaded.
 */
export function restoreBackup(
  database: Database,
  { team, pages }: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    for (const [pageIndex, { type, records }] of pages.entries()) {
      await writeRows(transaction, team.id, type, records);
      await onProgress?.((pageIndex + 1) / pages.length);
    }
  });
}

async function countTeamRecords(database: Database, teamId: string): Promise<number> {
  let totalCount = 0;
  for (const type of RECORD_TYPES) {
    const { recordCount } = await database.sql
      .selectFrom(type)
      .select(({ fn }) => fn.countAll<number>().as('recordCount'))
      .where('teamId', '=', teamId)
      .executeTakeFirstOrThrow();
    totalCount += recordCount;
  }
  return totalCount;
}

/** Leaves out `teamId`, because a restore assigns a new one. */
async function listExportedColumnNames(database: Database, type: RecordType): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from pragma_table_info(${type}) where name <> 'teamId'`.execute(database.sql);
  return rows.map((row) => row.name);
}

/** SQLite builds the JSON, so one string crosses from native code in place of every field. */
async function readPage(
  database: Database,
  { teamId, type, columnNames, afterId }: PageQuery,
): Promise<{ columns: Columns; recordCount: number; lastId: string | null }> {
  const records = database.sql
    .selectFrom(type)
    .selectAll()
    .where('teamId', '=', teamId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(getPageSize(type));
  const properties = columnNames.map(
    (name) => sql`${name}, json_group_array(${selectJsonValue(name)})`,
  );
  const { columnsJson, recordCount, lastId } = await database.sql
    .selectFrom(records.as('record'))
    .select(({ fn }) => [
      sql<string>`json_object(${sql.join(properties)})`.as('columnsJson'),
      fn.countAll<number>().as('recordCount'),
      fn.max<string | null>('id').as('lastId'),
    ])
    .executeTakeFirstOrThrow();
  return { columns: JSON.parse(columnsJson) as Columns, recordCount, lastId };
}

/** SQLite stores a boolean as 0 or 1, and an array as text. */
function selectJsonValue(columnName: string): RawBuilder<unknown> {
  const column = sql.ref(columnName);
  if (BOOLEAN_COLUMN_PATTERN.test(columnName)) return sql`json(iif(${column}, 'true', 'false'))`;
  return ARRAY_COLUMN_PATTERN.test(columnName) ? sql`json(${column})` : column;
}
