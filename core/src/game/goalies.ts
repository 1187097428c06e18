import type { GameEvent } from '../records/gameEvent';
import { isGoalieAction } from './builtInActions';
import type { GameLog } from './gameLog';
import { compareGameTimes, type GameTime } from './gameTime';
import { compareEvents } from './sortEvents';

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

export function listGoalieChanges(events: GameEvent[]): GameEvent[] {
  return events.filter((event) => event.actionTypeId === 'goalie_change');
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

/** Returns the shots between `change` and the next change that are stored with another goalie. */
export function listReassignableEvents(sortedEvents: GameEvent[], change: GameEvent): GameEvent[] {
  const reassignableEvents: GameEvent[] = [];
  for (const event of sortedEvents) {
    if (compareEvents(event, change) <= 0) continue;
    if (event.actionTypeId === 'goalie_change') break;
    // An empty net can concede a goal but cannot make a save.
    const canBeReassigned = change.playerId
      ? isGoalieAction(event.actionTypeId)
      : event.actionTypeId === 'goal_against';
    if (canBeReassigned && event.playerId !== change.playerId) reassignableEvents.push(event);
  }
  return reassignableEvents;
}
