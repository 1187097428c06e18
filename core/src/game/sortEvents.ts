import type { GameEvent } from '../records/gameEvent';
import { compareGameTimes } from './gameTime';

export function compareEvents(first: GameEvent, second: GameEvent): number {
  if (first.id === second.id) return 0;
  return (
    compareGameTimes(first, second) ||
    first.createdAt - second.createdAt ||
    (first.id < second.id ? -1 : 1)
  );
}

export function sortEvents(events: GameEvent[]): GameEvent[] {
  return [...events].sort(compareEvents);
}

/** Returns the sorted events with `event` added, or in place of its stored version. */
export function upsertEvent(events: GameEvent[], event: GameEvent): GameEvent[] {
  return sortEvents([...events.filter(({ id }) => id !== event.id), event]);
}
