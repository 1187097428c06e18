import { removeAssist } from '@hockey/core/game/eventPlayers';
import type { GameKey } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { runWriteTransaction, type Database, type Transaction } from './database/database';
import { saveRecord } from './records/saveRecord';

export interface UndoEntry {
  sequence: number;
  event: GameEvent;
  /** Set when the entry added this player's assist to `event`. */
  assistPlayerId: string | null;
}

export async function addUndoEntry(
  transaction: Transaction,
  { teamId, gameId, id }: GameEvent,
  assistPlayerId: string | null = null,
): Promise<void> {
  await transaction.sql
    .insertInto('undo_entry')
    .values({ teamId, gameId, eventId: id, assistPlayerId })
    .execute();
}

/** Returns this device's last entry that has not been deleted or edited away since. */
export async function findUndoEntry(
  database: Database,
  { teamId, gameId }: GameKey,
): Promise<UndoEntry | null> {
  const row = await database.sql
    .selectFrom('undo_entry')
    .innerJoin('event', (join) =>
      join
        .onRef('event.teamId', '=', 'undo_entry.teamId')
        .onRef('event.id', '=', 'undo_entry.eventId'),
    )
    .selectAll('event')
    .select(['sequence', 'assistPlayerId'])
    .where('undo_entry.teamId', '=', teamId)
    .where('undo_entry.gameId', '=', gameId)
    .where('event.deleted', '=', false)
    .where((where) =>
      where.or([
        where('assistPlayerId', 'is', null),
        where('assistPlayerId', '=', where.ref('assist1Id')),
        where('assistPlayerId', '=', where.ref('assist2Id')),
      ]),
    )
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  const { sequence, assistPlayerId, ...event } = row;
  return { sequence, assistPlayerId, event };
}

export function undoLastEntry(database: Database, gameKey: GameKey): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const entry = await findUndoEntry(transaction, gameKey);
    if (!entry) return;
    const { sequence, event, assistPlayerId } = entry;
    const changes = assistPlayerId ? removeAssist(event, assistPlayerId) : { deleted: true };
    await saveRecord(transaction, 'event', { ...event, ...changes });
    await transaction.sql.deleteFrom('undo_entry').where('sequence', '=', sequence).execute();
  });
}
