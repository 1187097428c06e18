import type { RecordKey } from '@hockey/core/records/fields';
import {
  RECORD_SCHEMAS,
  type AnyRecord,
  type RecordsByType,
  type RecordType,
} from '@hockey/core/records/recordSchemas';
import { runWriteTransaction, type Database, type Transaction } from '../database/database';
import { isTeamReadOnly, ReadOnlyTeamError } from '../sync/teamLinks';
import { splitIntoBatches } from './splitIntoBatches';
import { readStoredTimestamps, writeRows } from './writeRows';

/** A record before `saveRecord` stamps it. `deleted` defaults to false. */
export type RecordInput<Type extends RecordType> = RecordKey &
  Omit<RecordsByType[Type], 'updatedAt' | 'deleted'> & { deleted?: boolean };

/**
 * Validates a record, sets `updatedAt`, and writes it with its outbox entry in one transaction.
 * Returns the record as it is stored.
 */
export async function saveRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  input: RecordInput<Type>,
): Promise<RecordsByType[Type]> {
  const [record] = await runWriteTransaction(database, (transaction) =>
    saveBatch(transaction, input.teamId, type, [input]),
  );
  return record as RecordsByType[Type];
}

export function saveRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  inputs: RecordInput<Type>[],
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    for (const teamId of new Set(inputs.map((input) => input.teamId))) {
      const teamInputs = inputs.filter((input) => input.teamId === teamId);
      for (const batch of splitIntoBatches(teamInputs)) {
        await saveBatch(transaction, teamId, type, batch);
      }
    }
  });
}

/** Writes a tombstone. Queries hide the record's descendants. */
export function deleteRecord(
  database: Database,
  type: RecordType,
  { teamId, id }: RecordKey,
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const record = await transaction.sql
      .selectFrom(type)
      .selectAll()
      .where('teamId', '=', teamId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (record) await saveRecord(transaction, type, { ...record, deleted: true });
  });
}

async function saveBatch(
  transaction: Transaction,
  teamId: string,
  type: RecordType,
  inputs: RecordKey[],
): Promise<AnyRecord[]> {
  if (await isTeamReadOnly(transaction, teamId)) {
    throw new ReadOnlyTeamError(`Team ${teamId} is read-only`);
  }
  const ids = inputs.map((input) => input.id);
  const storedTimestamps = await readStoredTimestamps(transaction, teamId, type, ids);
  const now = transaction.getNow();

  const records = inputs.map((input) => {
    // An edit must win over the stored version even when this device's clock is behind.
    const updatedAt = Math.max(now, (storedTimestamps.get(input.id) ?? 0) + 1);
    return RECORD_SCHEMAS[type].parse({ deleted: false, ...input, updatedAt });
  });
  await writeRows(transaction, teamId, type, records);
  // Replacing assigns a new sequence, so the acknowledgement of an earlier push cannot remove it.
  await transaction.sql
    .replaceInto('outbox')
    .values(ids.map((recordId) => ({ teamId, recordType: type, recordId })))
    .execute();
  return records;
}
