import type { GameDetail } from '@hockey/core/game/gameDetail';
import { upsertEvent } from '@hockey/core/game/sortEvents';
import type { GameKey } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import type { Database } from './database/database';
import { findGameDetail } from './gameDetails';
import type { EventReader } from './gameLogs';
import { isTeamReadOnly } from './sync/teamLinks';
import { findUndoEntry } from './undoEntries';

/** Everything that Live entry shows. */
export interface LiveGame {
  detail: GameDetail;
  isReadOnly: boolean;
  /** What Undo removes: the event, or only the assist of `assistPlayerId`. */
  lastEntry: { eventId: string; assistPlayerId: string | null } | null;
}

export async function findLiveGame(
  database: Database,
  gameKey: GameKey,
  readEvents?: EventReader,
): Promise<LiveGame | null> {
  const detail = await findGameDetail(database, gameKey, readEvents);
  if (!detail) return null;
  const isReadOnly = await isTeamReadOnly(database, gameKey.teamId);
  const undoEntry = isReadOnly ? null : await findUndoEntry(database, gameKey);
  return {
    // Live entry computes the time from `clock`. A running clockTime would make each read differ.
    detail: { ...detail, clockTime: { period: detail.clock.period, clockSeconds: 0 } },
    isReadOnly,
    lastEntry: undoEntry && {
      eventId: undoEntry.event.id,
      assistPlayerId: undoEntry.assistPlayerId,
    },
  };
}

/** Returns `liveGame` with the event that `updateGameEvent` returned. */
export function applyUpdatedEvent(liveGame: LiveGame, event: GameEvent): LiveGame {
  const { detail } = liveGame;
  return { ...liveGame, detail: { ...detail, events: upsertEvent(detail.events, event) } };
}

/** Returns `liveGame` with the event that `recordGameEvent` returned. */
export function applyRecordedEvent(liveGame: LiveGame, event: GameEvent): LiveGame {
  return {
    ...applyUpdatedEvent(liveGame, event),
    lastEntry: { eventId: event.id, assistPlayerId: null },
  };
}
