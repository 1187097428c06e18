import type { GameEvent } from '../records/gameEvent';
import { isGoalieAction } from './builtInActions';
import type { GameLog } from './gameLog';
import { compareGameTimes, type GameTime } from './gameTime';

type GoalieLog = Pick<GameLog, 'game' | 'events'>;

/** Without a chosen starter, it is the goalie who faced the first shot before any change. */
export function getStartingGoalieId({ game, events }: GoalieLog): string | null {
  if (game.startingGoalieId) return game.startingGoalieId;
  for (const event of events) {
    if (event.actionTypeId === 'goalie_change') break;
    if (isGoalieAction(event.actionTypeId) && event.playerId) return event.playerId;
  }
  return null;
}

/** A save while the net is recorded as empty counts as that goalie's return. */
export function listGoalieChanges(sortedEvents: GameEvent[]): GameEvent[] {
  const changes: GameEvent[] = [];
  for (const event of sortedEvents) {
    const isReturn =
      event.actionTypeId === 'save' && event.playerId !== null && changes.at(-1)?.playerId === null;
    if (event.actionTypeId === 'goalie_change' || isReturn) changes.push(event);
  }
  return changes;
}

/** `goalieId` is null when the net is empty, and also while no goalie has been named. */
export function getNetState(
  log: GoalieLog,
  time: GameTime,
): { goalieId: string | null; isEmptyNet: boolean } {
  const lastChange = listGoalieChanges(log.events)
    .filter((change) => compareGameTimes(change, time) <= 0)
    .at(-1);
  return lastChange
    ? { goalieId: lastChange.playerId, isEmptyNet: lastChange.playerId === null }
    : { goalieId: getStartingGoalieId(log), isEmptyNet: false };
}

/** Returns a corrected copy of each shot that is not stored with the goalie in net at its time. */
export function listReassignedShots(log: GoalieLog): GameEvent[] {
  const changes = new Set(listGoalieChanges(log.events));
  let net = { playerId: getStartingGoalieId(log), isEmptyNet: false };
  const reassignedShots: GameEvent[] = [];
  for (const event of log.events) {
    if (changes.has(event)) net = { playerId: event.playerId, isEmptyNet: event.playerId === null };
    // An empty-net goal is the recorder's own choice, with or without a goalie change before it.
    if (!isGoalieAction(event.actionTypeId) || event.isEmptyNet) continue;
    // Only a goal against can be reassigned to a net without a goalie.
    const canReassign = net.playerId !== null || event.actionTypeId === 'goal_against';
    if (canReassign && event.playerId !== net.playerId) reassignedShots.push({ ...event, ...net });
  }
  return reassignedShots;
}
