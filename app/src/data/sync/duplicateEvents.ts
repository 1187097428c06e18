import { findLinkedShot } from '@hockey/core/game/linkedShots';
import { mergeEvents, type DuplicatePair } from '@hockey/core/sync/duplicateEvents';
import { runWriteTransaction, type Database } from '../database/database';
import { listGameEvents } from '../gameLogs';
import { deleteRecord, saveRecord, saveRecords } from '../records/saveRecord';

export function keepBothEvents(database: Database, pair: DuplicatePair): Promise<void> {
  return saveRecords(
    database,
    'event',
    pair.map((event) => ({ ...event, isConfirmedDistinct: true })),
  );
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
