import type { GameEvent } from '../records/gameEvent';

const MAX_ON_ICE_COUNT = 6;

type Assists = Pick<GameEvent, 'assist1Id' | 'assist2Id'>;

export type AssistRejection =
  'noGoal' | 'penaltyShot' | 'isScorer' | 'alreadyAssisted' | 'assistsFull';

export function listAssistIds(goal: Assists): string[] {
  return [goal.assist1Id, goal.assist2Id].filter((id) => id !== null);
}

function createAssists(assistIds: string[]): Assists {
  return { assist1Id: assistIds[0] ?? null, assist2Id: assistIds[1] ?? null };
}

export function removeAssist(goal: Assists, playerId: string | null): Assists {
  return createAssists(listAssistIds(goal).filter((id) => id !== playerId));
}

/** A third player replaces the second assist. */
export function toggleAssist(goal: Assists, playerId: string): Assists {
  const assistIds = listAssistIds(goal);
  return assistIds.includes(playerId)
    ? removeAssist(goal, playerId)
    : createAssists([...assistIds.slice(0, 1), playerId]);
}

export function getAssistRejection(goal: GameEvent, playerId: string): AssistRejection | null {
  const assistIds = listAssistIds(goal);
  if (goal.isPenaltyShot) return 'penaltyShot';
  if (goal.playerId === playerId) return 'isScorer';
  if (assistIds.includes(playerId)) return 'alreadyAssisted';
  return assistIds.length === 2 ? 'assistsFull' : null;
}

/** Returns every player whom the event names, without duplicates. */
export function listEventPlayerIds(event: GameEvent): string[] {
  const playerIds = [event.playerId, ...listAssistIds(event), ...event.onIceIds];
  return [...new Set(playerIds)].filter((id) => id !== null);
}

/** The on-ice picker starts with the scorer and the assists of our goal. */
export function getOnIceSelection(goal: GameEvent): string[] {
  return goal.actionTypeId === 'goal' && goal.onIceIds.length === 0
    ? listEventPlayerIds(goal)
    : goal.onIceIds;
}

export function toggleOnIce(goal: GameEvent, playerId: string): Pick<GameEvent, 'onIceIds'> {
  const selectedIds = getOnIceSelection(goal);
  const onIceIds = selectedIds.includes(playerId)
    ? selectedIds.filter((id) => id !== playerId)
    : [...selectedIds, playerId].slice(0, MAX_ON_ICE_COUNT);
  return { onIceIds };
}

/** True for an entry that counts for the team and still needs its player. */
export function isMissingPlayer(event: GameEvent): boolean {
  if (event.playerId !== null) return false;
  switch (event.actionTypeId) {
    case 'opponent_penalty':
    case 'goalie_change':
      return false;
    case 'penalty':
      return !event.isBenchPenalty;
    case 'goal_against':
      return !event.isEmptyNet;
    default:
      return true;
  }
}
