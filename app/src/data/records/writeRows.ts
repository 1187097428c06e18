import type { AnyRecord, RecordType } from '@hockey/core/records/recordSchemas';
import { CompiledQuery } from 'kysely';
import type { Transaction } from '../database/database';
import { selectList } from '../database/selectList';

/**
 * Stores one batch of one team's validated records, and invalidates the box scores that depend on
 * them. Every write to a record table goes through here, or the cache would serve stale figures.
 */
export async function writeRows(
  transaction: Transaction,
  teamId: string,
  type: RecordType,
  records: AnyRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await transaction.sql.executeQuery(compileReplace(type, records));

  const gameIds = new Set(records.flatMap((record) => getGameId(type, record) ?? []));
  if (gameIds.size === 0) return;
  await transaction.sql
    .deleteFrom('box_score_cache')
    .where('teamId', '=', teamId)
    .where('gameId', 'in', [...gameIds])
    .execute();
}

/** Returns `updatedAt` by id, for those of `ids` that are stored. */
export async function readStoredTimestamps(
  transaction: Transaction,
  teamId: string,
  type: RecordType,
  ids: string[],
): Promise<Map<string, number>> {
  const rows = await transaction.sql
    .selectFrom(type)
    .select(['id', 'updatedAt'])
    .where('teamId', '=', teamId)
    .where('id', 'in', selectList(ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}

/** Kysely's builder would allocate a syntax node for each of a page's 21,000 values. */
function compileReplace(type: RecordType, records: AnyRecord[]): CompiledQuery {
  const columnNames = Object.keys(records[0] ?? {}) as (keyof AnyRecord)[];
  const parameters: unknown[] = [];
  for (const record of records) {
    for (const name of columnNames) parameters.push(record[name]);
  }
  const row = `(${columnNames.map(() => '?').join()})`;
  const columns = columnNames.map((name) => `"${name}"`).join();
  return CompiledQuery.raw(
    `replace into "${type}" (${columns}) values ${records.map(() => row).join()}`,
    parameters,
  );
}

function getGameId(type: RecordType, record: AnyRecord): string | null {
  if (type === 'game' || type === 'game_result') return record.id;
  return 'gameId' in record ? record.gameId : null;
}
