import type { AnyRecord, RecordType } from '@hockey/core/records/recordSchemas';
import {
  RECORD_TYPES,
  toSyncRecord,
  type Rejection,
  type SyncRecord,
} from '@hockey/core/sync/syncRecords';
import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database';
import { selectList } from '../database/selectList';

export interface OutboxRange {
  teamId: string;
  afterSequence: number;
  pageSize: number;
}

/** `sequences[index]` is the outbox entry of `records[index]`. */
export interface OutboxPage {
  sequences: number[];
  records: SyncRecord[];
}

export interface OutboxCounts {
  /** Includes the rejected entries. */
  unsentCount: number;
  rejectedCount: number;
}

export interface RejectedRecord {
  type: RecordType;
  record: AnyRecord;
  code: Rejection['code'];
}

/**
 * Returns the oldest entries after `afterSequence` that were not rejected. A sent report can fill a
 * request, so it is a page of its own. A full page of any other type is below `MAX_PAGE_BYTES`.
 */
export async function readOutboxPage(
  transaction: Transaction,
  { teamId, pageSize, afterSequence }: OutboxRange,
): Promise<OutboxPage> {
  const candidates = await transaction.sql
    .selectFrom('outbox')
    .select(['sequence', 'recordType', 'recordId'])
    .where('teamId', '=', teamId)
    .where('sequence', '>', afterSequence)
    .where('rejectionCode', 'is', null)
    .orderBy('sequence')
    .limit(pageSize)
    .execute();
  const reportIndex = candidates.findIndex((entry) => entry.recordType === 'sent_report');
  const entries = reportIndex === -1 ? candidates : candidates.slice(0, Math.max(1, reportIndex));

  const page: OutboxPage = { sequences: [], records: [] };
  for (const type of new Set(entries.map((entry) => entry.recordType))) {
    const typeEntries = entries.filter((entry) => entry.recordType === type);
    const records = await transaction.sql
      .selectFrom(type)
      .selectAll()
      .where('teamId', '=', teamId)
      .where('id', 'in', selectList(typeEntries.map((entry) => entry.recordId)))
      .execute();
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const { sequence, recordId } of typeEntries) {
      const record = recordsById.get(recordId);
      if (!record) throw new Error(`Outbox sequence ${sequence} has no ${type} row`);
      page.sequences.push(sequence);
      page.records.push(toSyncRecord(type, record));
    }
  }
  return page;
}

/** A record that was edited during the push has a new sequence, so its entry stays. */
export async function acknowledgeOutboxPage(
  transaction: Transaction,
  { sequences }: OutboxPage,
  rejections: Rejection[],
): Promise<void> {
  for (const { index, code } of rejections) {
    await transaction.sql
      .updateTable('outbox')
      .set({ rejectionCode: code })
      .where('sequence', '=', sequences[index] ?? 0)
      .execute();
  }
  await transaction.sql
    .deleteFrom('outbox')
    .where('sequence', 'in', selectList(sequences))
    .where('rejectionCode', 'is', null)
    .execute();
}

export async function queueAllRecords(transaction: Transaction, teamId: string): Promise<void> {
  for (const type of RECORD_TYPES) {
    await transaction.sql
      .insertInto('outbox')
      .orIgnore()
      .columns(['teamId', 'recordType', 'recordId'])
      .expression(
        transaction.sql
          .selectFrom(type)
          .select(['teamId', sql.lit(type).as('recordType'), 'id'])
          .where('teamId', '=', teamId),
      )
      .execute();
  }
}

export async function clearOutbox(database: Database, teamId: string): Promise<void> {
  await database.sql.deleteFrom('outbox').where('teamId', '=', teamId).execute();
}

export async function requeueRejectedRecords(database: Database): Promise<void> {
  await database.sql
    .updateTable('outbox')
    .set({ rejectionCode: null })
    .where('rejectionCode', 'is not', null)
    .execute();
}

export async function hasUnsentChanges(database: Database, teamId: string): Promise<boolean> {
  const entries = await database.sql
    .selectFrom('outbox')
    .select('sequence')
    .where('teamId', '=', teamId)
    .limit(1)
    .execute();
  return entries.length > 0;
}

/** Counts the entries of the teams that sync with the account. */
export function countOutboxEntries(database: Database, userId: string): Promise<OutboxCounts> {
  const teamIds = database.sql
    .selectFrom('team_link')
    .innerJoin('team', 'team.teamId', 'team_link.teamId')
    .select('team.teamId')
    .where('userId', '=', userId)
    .where('state', 'in', ['pending', 'active'])
    .where('isSample', '=', false);
  const selectCount = database.sql
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('teamId', 'in', teamIds);
  // This runs after every commit. As separate subqueries, both counts read only an index.
  return database.sql
    .selectNoFrom([
      selectCount.$asScalar().as('unsentCount'),
      selectCount.where('rejectionCode', 'is not', null).$asScalar().as('rejectedCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function countQueuedRecords(database: Database, teamId: string): Promise<number> {
  const { rowCount } = await database.sql
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('teamId', '=', teamId)
    .where('rejectionCode', 'is', null)
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function countRejectedRecords(database: Database, teamId: string): Promise<number> {
  const { rowCount } = await database.sql
    .selectFrom('outbox')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where('teamId', '=', teamId)
    .where('rejectionCode', 'is not', null)
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function listRejectedRecords(
  database: Database,
  teamId: string,
  limit: number,
): Promise<RejectedRecord[]> {
  const entries = await database.sql
    .selectFrom('outbox')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('rejectionCode', 'is not', null)
    .$narrowType<{ rejectionCode: Rejection['code'] }>()
    .limit(limit)
    .execute();
  const rejectedRecords: RejectedRecord[] = [];
  for (const { recordType: type, recordId, rejectionCode: code } of entries) {
    const record = await database.sql
      .selectFrom(type)
      .selectAll()
      .where('teamId', '=', teamId)
      .where('id', '=', recordId)
      .executeTakeFirstOrThrow();
    rejectedRecords.push({ type, record, code });
  }
  return rejectedRecords;
}
