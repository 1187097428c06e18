import type { AnyRecord, RecordType } from '@hockey/core/records/recordSchemas';
import type { Transaction } from '../database/database';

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
  await transaction.sql.replaceInto(type).values(records).execute();

  const gameIds = new Set(records.flatMap((record) => getGameId(type, record) ?? []));
  if (gameIds.size === 0) return;
  await transaction.sql
    .deleteFrom('box_score_cache')
    .where('teamId', '=', teamId)
    .where('gameId', 'in', [...gameIds])
    .execute();
}

function getGameId(type: RecordType, record: AnyRecord): string | null {
  if (type === 'game' || type === 'game_result') return record.id;
  return 'gameId' in record ? record.gameId : null;
}
