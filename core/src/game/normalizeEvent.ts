import { EMPTY_EVENT_DETAILS, type EventUpdate, type GameEvent } from '../records/gameEvent';
import { getPenalizedSide, getShootingSide, isGoalieAction } from './builtInActions';
import { removeAssist } from './eventPlayers';

const DEFAULT_PENALTY_MINUTES = 2;

/** Resolves fields that contradict each other, such as a scorer who also has an assist. */
export function normalizeEvent(event: GameEvent): GameEvent {
  const hasNoPlayer =
    event.actionTypeId === 'opponent_penalty' ||
    event.isBenchPenalty ||
    (event.actionTypeId === 'goal_against' && event.isEmptyNet);
  const canHaveAssists = event.actionTypeId === 'goal' && !event.isPenaltyShot;
  const isPenalty = getPenalizedSide(event.actionTypeId) !== null;
  return {
    ...event,
    ...(canHaveAssists
      ? removeAssist(event, event.playerId)
      : { assist1Id: null, assist2Id: null }),
    playerId: hasNoPlayer ? null : event.playerId,
    penaltyMinutes: isPenalty ? (event.penaltyMinutes ?? DEFAULT_PENALTY_MINUTES) : null,
  };
}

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
