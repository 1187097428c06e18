import { sortEvents } from '@hockey/core/game/sortEvents';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { sql } from 'kysely';
import { runTransaction } from './database/database';
import { selectList } from './database/selectList';
import { selectGameEvents, type EventReader } from './gameLogs';

/**
 * Changes whenever an event does. A pulled record can replace one with the same `updatedAt`, but
 * replacing a row always gives it a new `rowid`.
 */
const ROW_VERSION = sql<string>`rowid || ' ' || updatedAt || ' ' || id`;

/**
 * Returns a `listGameEvents` that reads only the rows that changed since its previous call. An
 * unchanged event keeps its identity, so comparing and rendering it are skipped too.
 */
export function createEventReader(): EventReader {
  const eventsByVersion = new Map<string, GameEvent>();

  return (database, gameKey) =>
    runTransaction(database, async (transaction) => {
      const { versionsJson } = await selectGameEvents(transaction, gameKey)
        .select(sql<string>`json_group_array(${ROW_VERSION})`.as('versionsJson'))
        .executeTakeFirstOrThrow();
      const versions = JSON.parse(versionsJson) as string[];
      const newRowIds = versions
        .filter((version) => !eventsByVersion.has(version))
        .map((version) => Number.parseInt(version, 10));
      const newRows = await transaction.sql
        .selectFrom('event')
        .selectAll()
        .select(ROW_VERSION.as('version'))
        .where(sql<number>`rowid`, 'in', selectList(newRowIds))
        .execute();
      for (const { version, ...event } of newRows) eventsByVersion.set(version, event);
      return sortEvents(versions.flatMap((version) => eventsByVersion.get(version) ?? []));
    });
}
