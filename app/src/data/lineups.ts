import type { GameKey } from '@hockey/core/records/game';
import { getLineupEntryId } from '@hockey/core/records/lineup';
import { runWriteTransaction, type Database } from './database/database';
import { findGameClock, listLineup } from './gameLogs';
import { listAllPlayers } from './players';
import { saveRecords } from './records/saveRecord';

/**
 * Dresses exactly `playerIds`, with skaters by number and then goalies. Once the game has started,
 * existing entries keep their order and new ones are appended.
 */
export function setLineup(
  database: Database,
  gameKey: GameKey,
  playerIds: string[],
): Promise<void> {
  const { teamId, gameId } = gameKey;
  return runWriteTransaction(database, async (transaction) => {
    const lineup = await listLineup(transaction, gameKey);
    const hasStarted = (await findGameClock(transaction, gameKey)) !== null;
    const firstSortOrder = hasStarted ? (lineup.at(-1)?.sortOrder ?? -1) + 1 : 0;
    const players = (await listAllPlayers(transaction, teamId))
      .filter((player) => playerIds.includes(player.id))
      .sort((first, second) => Number(first.position === 'G') - Number(second.position === 'G'));

    const changedEntries = players.flatMap(({ id: playerId, number, position }, index) => {
      const sortOrder = firstSortOrder + index;
      const storedEntry = lineup.find((entry) => entry.playerId === playerId);
      if (!storedEntry) {
        const id = getLineupEntryId(gameId, playerId);
        return { teamId, id, gameId, playerId, number, position, sortOrder };
      }
      return hasStarted || storedEntry.sortOrder === sortOrder ? [] : { ...storedEntry, sortOrder };
    });
    const removedEntries = lineup
      .filter((entry) => !playerIds.includes(entry.playerId))
      .map((entry) => ({ ...entry, deleted: true }));
    await saveRecords(transaction, 'lineup', [...changedEntries, ...removedEntries]);
  });
}

export function addToLineup(database: Database, gameKey: GameKey, playerId: string): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const lineup = await listLineup(transaction, gameKey);
    await setLineup(transaction, gameKey, [...lineup.map((entry) => entry.playerId), playerId]);
  });
}
