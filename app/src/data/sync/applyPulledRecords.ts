import { groupRecordsByType, type TypedRecord } from '@hockey/core/sync/syncRecords';
import type { Transaction } from '../database/database';
import { selectList } from '../database/selectList';
import { readStoredTimestamps, writeRows } from '../records/writeRows';
import { hasUnsentChanges } from './outbox';

/** A pulled record also wins a tie, because the server keeps the first of two equal timestamps. */
export async function applyPulledRecords(
  transaction: Transaction,
  teamId: string,
  records: TypedRecord[],
): Promise<void> {
  const hasOutboxEntries = await hasUnsentChanges(transaction, teamId);
  for (const [type, group] of groupRecordsByType(records)) {
    const storedTimestamps = await readStoredTimestamps(
      transaction,
      teamId,
      type,
      group.map((record) => record.id),
    );
    const newerRecords = group.filter(
      (record) => record.updatedAt >= (storedTimestamps.get(record.id) ?? 0),
    );
    await writeRows(transaction, teamId, type, newerRecords);
    if (!hasOutboxEntries) continue;
    await transaction.sql
      .deleteFrom('outbox')
      .where('teamId', '=', teamId)
      .where('recordType', '=', type)
      .where('recordId', 'in', selectList(newerRecords.map((record) => record.id)))
      .execute();
  }
}
