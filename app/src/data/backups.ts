import type { Backup } from '@hockey/core/backup/parseBackup';
import { serializeBackup } from '@hockey/core/backup/serializeBackup';
import type { RecordType } from '@hockey/core/records/recordSchemas';
import { runTransaction, runWriteTransaction, type Database } from './database/database';
import { splitIntoBatches } from './records/splitIntoBatches';
import { writeRows } from './records/writeRows';

const EXPORT_PAGE_SIZE = 1000;

/** Returns the file's text. It includes tombstones, because games still name deleted players. */
export function exportBackup(database: Database, teamId: string): Promise<string> {
  return runTransaction(database, (transaction) =>
    serializeBackup(
      (type, afterId) =>
        transaction.sql
          .selectFrom(type)
          .selectAll()
          .where('teamId', '=', teamId)
          .where('id', '>', afterId)
          .orderBy('id')
          .limit(EXPORT_PAGE_SIZE)
          .execute(),
      transaction.getNow(),
    ),
  );
}

/**
 * Stores `backup` as the new team that `parseBackup` assigned. Unlike `saveRecords`, this keeps
 * `updatedAt`, which decides between the clocks of a live game.
 */
export function restoreBackup(database: Database, backup: Backup): Promise<void> {
  const { teamId } = backup.team;
  return runWriteTransaction(database, async (transaction) => {
    for (const { type, records } of backup.recordSets) {
      for (const batch of splitIntoBatches(records)) {
        await writeRows(transaction, teamId, type, batch);
      }
      await enqueueRecords(transaction, teamId, type);
    }
  });
}

async function enqueueRecords(database: Database, teamId: string, type: RecordType): Promise<void> {
  await database.sql
    .replaceInto('outbox')
    .columns(['teamId', 'recordType', 'recordId'])
    .expression(
      database.sql
        .selectFrom(type)
        .select(({ val }) => ['teamId', val(type).as('recordType'), 'id'])
        .where('teamId', '=', teamId),
    )
    .execute();
}
