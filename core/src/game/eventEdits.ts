import { EMPTY_EVENT_DETAILS, type EventUpdate, type GameEvent } from '../records/gameEvent';
import { getShootingSide, isGoalieAction } from './builtInActions';
import { normalizeEvent } from './normalizeEvent';

/** Keeps only the details that mean the same under the new action. */
export function changeEventAction(event: GameEvent, actionTypeId: string): GameEvent {
  if (actionTypeId === event.actionTypeId) return event;
  const hasSameRole = isGoalieAction(actionTypeId) === isGoalieAction(event.actionTypeId);
  const hasSameNet = getShootingSide(actionTypeId) === getShootingSide(event.actionTypeId);
  return normalizeEvent({
    ...event,
    ...EMPTY_EVENT_DETAILS,
    actionTypeId,
    penaltyMinutes: event.penaltyMinutes,
    playerId: hasSameRole ? event.playerId : null,
    x: hasSameNet ? event.x : null,
    y: hasSameNet ? event.y : null,
  });
}

/** Applies a user's edit. A corrected scorer replaces the previous one among the on-ice players. */
export function applyEventUpdate(event: GameEvent, update: EventUpdate): GameEvent {
  const updatedEvent = normalizeEvent({ ...event, ...update(event) });
  const { actionTypeId, playerId, onIceIds } = updatedEvent;
  const hasNewScorer = actionTypeId === 'goal' && playerId !== null && playerId !== event.playerId;
  if (!hasNewScorer || onIceIds.length === 0 || onIceIds.includes(playerId)) return updatedEvent;
  return {
    ...updatedEvent,
    onIceIds: [playerId, ...onIceIds.filter((id) => id !== event.playerId)],
  };
}
