import type { GameEvent } from '../records/gameEvent';
import { compareEvents } from './sortEvents';

const SAME_SHOT_MAX_SECONDS = 10;

/** Returns the event before `goal` when it is the scorer's shot on goal in the same period. */
export function findPrecedingShot(sortedEvents: GameEvent[], goal: GameEvent): GameEvent | null {
  const previousEvent = sortedEvents.filter((event) => compareEvents(event, goal) < 0).at(-1);
  return previousEvent && goal.playerId && canLinkShot(goal, previousEvent) ? previousEvent : null;
}

export function getDefaultShotEventId(sortedEvents: GameEvent[], goal: GameEvent): string | null {
  const shot = findPrecedingShot(sortedEvents, goal);
  return shot && goal.clockSeconds - shot.clockSeconds <= SAME_SHOT_MAX_SECONDS ? shot.id : null;
}

/** Returns null once the linked shot has been deleted, or edited into a different shot. */
export function findLinkedShot(events: GameEvent[], goal: GameEvent): GameEvent | null {
  if (!goal.shotEventId) return null;
  return events.find((event) => event.id === goal.shotEventId && canLinkShot(goal, event)) ?? null;
}

/** Drops each linked shot. Its goal takes over the location unless it has its own. */
export function mergeLinkedShots(events: GameEvent[]): GameEvent[] {
  const linkedShotIds = new Set<string>();
  const locatedEvents = events.map((event) => {
    const shot = findLinkedShot(events, event);
    if (!shot) return event;
    linkedShotIds.add(shot.id);
    return event.x === null ? { ...event, x: shot.x, y: shot.y } : event;
  });
  return locatedEvents.filter((event) => !linkedShotIds.has(event.id));
}

function canLinkShot(goal: GameEvent, shot: GameEvent): boolean {
  return (
    goal.actionTypeId === 'goal' &&
    shot.actionTypeId === 'shot_on_goal' &&
    shot.playerId === goal.playerId &&
    shot.period === goal.period
  );
}
