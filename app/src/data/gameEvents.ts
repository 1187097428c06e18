import { applyEventUpdate } from '@hockey/core/game/eventEdits';
import {
  getAssistRejection,
  toggleAssist,
  type AssistRejection,
} from '@hockey/core/game/eventPlayers';
import { getPeriodSeconds, type GameTime } from '@hockey/core/game/gameTime';
import { findLinkedShot, getDefaultShotEventId } from '@hockey/core/game/linkedShots';
import { normalizeEvent } from '@hockey/core/game/normalizeEvent';
import type { RecordKey } from '@hockey/core/records/fields';
import type { GameKey } from '@hockey/core/records/game';
import {
  EMPTY_EVENT_DETAILS,
  type EventDetails,
  type EventUpdate,
  type GameEvent,
} from '@hockey/core/records/gameEvent';

import { runWriteTransaction, type Database, type Transaction } from './database/database';
import { getGame, listGameEvents } from './gameLogs';
import { saveRecord } from './records/saveRecord';
import { addUndoEntry } from './undoEntries';

/** When `shotEventId` is omitted, a goal is linked to its scorer's shot of the last 10 seconds. */
export interface EventInput extends GameTime, Partial<EventDetails> {
  id?: string;
  actionTypeId: string;
}

/** Returns an event that is not stored yet. */
export function createGameEvent(
  database: Database,
  { teamId, gameId }: GameKey,
  input: EventInput,
): GameEvent {
  const now = database.getNow();
  return normalizeEvent({
    ...EMPTY_EVENT_DETAILS,
    ...input,
    teamId,
    gameId,
    id: input.id ?? database.generateId(),
    deviceId: database.deviceId,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  });
}

export function recordGameEvent(
  database: Database,
  gameKey: GameKey,
  input: EventInput,
): Promise<GameEvent> {
  return runWriteTransaction(database, async (transaction) => {
    const event = createGameEvent(transaction, gameKey, input);
    const precedingEvent = await findPrecedingEvent(transaction, event);
    // Entries of one game second keep their entry order even when the device's clock moves back.
    if (precedingEvent?.clockSeconds === event.clockSeconds) {
      event.createdAt = Math.max(event.createdAt, precedingEvent.createdAt + 1);
    }
    if (precedingEvent && input.shotEventId === undefined) {
      event.shotEventId = getDefaultShotEventId([precedingEvent], event);
    }
    await addUndoEntry(transaction, event);
    return saveGameEvent(transaction, event);
  });
}

export function updateGameEvent(
  database: Database,
  { teamId, id }: RecordKey,
  update: EventUpdate,
): Promise<GameEvent> {
  return runWriteTransaction(database, async (transaction) => {
    const storedEvent = await transaction.sql
      .selectFrom('event')
      .selectAll()
      .where('teamId', '=', teamId)
      .where('id', '=', id)
      .where('deleted', '=', false)
      .executeTakeFirstOrThrow();
    const event = await saveGameEvent(transaction, applyEventUpdate(storedEvent, update));

    // A goal and its linked shot are one shot, so a corrected scorer applies to both.
    if (event.playerId !== storedEvent.playerId && event.shotEventId === storedEvent.shotEventId) {
      const shots = await listGameEvents(transaction, event, ['shot_on_goal']);
      const shot = findLinkedShot(shots, storedEvent);
      if (shot) await saveRecord(transaction, 'event', { ...shot, playerId: event.playerId });
    }
    return event;
  });
}

/** Fills a free assist of our latest goal. Returns the reason when it cannot, else null. */
export function recordAssist(
  database: Database,
  gameKey: GameKey,
  playerId: string,
): Promise<AssistRejection | null> {
  return runWriteTransaction(database, async (transaction) => {
    const goal = (await listGameEvents(transaction, gameKey, ['goal'])).at(-1);
    if (!goal) return 'noGoal';
    const rejection = getAssistRejection(goal, playerId);
    if (rejection) return rejection;
    await saveRecord(transaction, 'event', { ...goal, ...toggleAssist(goal, playerId) });
    await addUndoEntry(transaction, goal, playerId);
    return null;
  });
}

async function saveGameEvent(transaction: Transaction, event: GameEvent): Promise<GameEvent> {
  const periodSeconds = getPeriodSeconds(await getGame(transaction, event), event.period);
  if (event.clockSeconds > periodSeconds) {
    throw new RangeError(
      `clockSeconds ${event.clockSeconds} exceeds periodSeconds ${periodSeconds}`,
    );
  }
  return saveRecord(transaction, 'event', event);
}

/** Returns the last event up to the time of `event` in its period. */
function findPrecedingEvent(database: Database, event: GameEvent): Promise<GameEvent | undefined> {
  return database.sql
    .selectFrom('event')
    .selectAll()
    .where('teamId', '=', event.teamId)
    .where('gameId', '=', event.gameId)
    .where('deleted', '=', false)
    .where('period', '=', event.period)
    .where('clockSeconds', '<=', event.clockSeconds)
    .orderBy('clockSeconds', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}
