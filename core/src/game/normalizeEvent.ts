import type { GameEvent } from '../records/gameEvent';
import { getPenalizedSide } from './builtInActions';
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
