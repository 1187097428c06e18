import { findLinkedShot } from '@hockey/core/game/linkedShots';
import type { GameKey } from '@hockey/core/records/game';
import { getPairId, mergeEvents, type DuplicatePair } from '@hockey/core/sync/duplicateEvents';
import { runWriteTransaction, type Database } from '../database/database';
import { listGameEvents } from '../gameLogs';
import { deleteRecord, saveRecord } from '../records/saveRecord';

/** The result includes the id of each pair that `keepBothEvents` has dismissed. */
export async function listEventTombstoneIds(
  database: Database,
  { teamId, gameId }: GameKey,
): Promise<string[]> {
  const tombstones = await database.sql
    .selectFrom('event')
    .select('id')
    .where('teamId', '=', teamId)
    .where('gameId', '=', gameId)
    .where('deleted', '=', true)
    .execute();
  return tombstones.map((tombstone) => tombstone.id);
}

/** Writes an event tombstone with the pair's id. It reaches every phone and counts in no statistic. */
export function keepBothEvents(database: Database, pair: DuplicatePair): Promise<void> {
  return saveRecord(database, 'event', { ...pair[0], id: getPairId(pair), deleted: true });
}

/**
 * Keeps the content of the event with `chosenId`. It is always stored under the pair's first id, or
 * two offline phones that choose differently would delete both events.
 */
export function keepOneEvent(
  database: Database,
  [first, second]: DuplicatePair,
  chosenId: string,
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const event = chosenId === first.id ? mergeEvents(first, second) : mergeEvents(second, first);
    // Both phones may also have entered the goal's shot. The first one stays linked to it.
    const shots = await listGameEvents(transaction, first, ['shot_on_goal']);
    const [shot, extraShot] = new Set(
      [first, second].flatMap((goal) => findLinkedShot(shots, goal) ?? []),
    );

    await saveRecord(transaction, 'event', {
      ...event,
      id: first.id,
      shotEventId: shot?.id ?? null,
    });
    await deleteRecord(transaction, 'event', second);
    if (shot) await saveRecord(transaction, 'event', { ...shot, playerId: event.playerId });
    if (extraShot) await deleteRecord(transaction, 'event', extraShot);
  });
}
