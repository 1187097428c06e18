import type { GameTime } from '@hockey/core/game/gameTime';
import { getNetState, listReassignableEvents } from '@hockey/core/game/goalies';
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

/** Gives the saves and goals against that follow `change` to the goalie whom it put in net. */
export function reassignGoalieEvents(database: Database, change: GameEvent): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const events = listReassignableEvents(await listGameEvents(transaction, change), change);
    const { playerId } = change;
    await saveRecords(
      transaction,
      'event',
      events.map((event) => ({ ...event, playerId, isEmptyNet: playerId === null })),
    );
  });
}
