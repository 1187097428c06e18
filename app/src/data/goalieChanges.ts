import type { GameTime } from '@hockey/core/game/gameTime';
import { getNetState, listReassignedShots } from '@hockey/core/game/goalies';
import type { GameKey } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { runWriteTransaction, type Database } from './database/database';
import { recordGameEvent } from './gameEvents';
import { getGame, listGameEvents } from './gameLogs';
import { saveRecord, saveRecords } from './records/saveRecord';

/**
 * Puts `playerId` in goal at `time`, or empties the net for null, and returns the change. Returns
 * null when nothing changes, and when the first goalie to be named becomes the starting goalie.
 */
export function changeGoalie(
  database: Database,
  gameKey: GameKey,
  time: GameTime,
  playerId: string | null,
): Promise<GameEvent | null> {
  return runWriteTransaction(database, async (transaction) => {
    const game = await getGame(transaction, gameKey);
    const events = await listGameEvents(transaction, gameKey);
    const { goalieId, isEmptyNet } = getNetState({ game, events }, time);
    if (playerId ? playerId === goalieId : isEmptyNet) return null;
    if (playerId && !goalieId && !isEmptyNet) {
      await saveRecord(transaction, 'game', { ...game, startingGoalieId: playerId });
      return null;
    }
    return recordGameEvent(transaction, gameKey, {
      ...time,
      actionTypeId: 'goalie_change',
      playerId,
    });
  });
}

/** Gives each save and goal against to the goalie who was in net at its time. */
export function reassignShots(database: Database, gameKey: GameKey): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const game = await getGame(transaction, gameKey);
    const events = await listGameEvents(transaction, gameKey);
    await saveRecords(transaction, 'event', listReassignedShots({ game, events }));
  });
}
