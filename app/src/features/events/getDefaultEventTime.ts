import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getEndTime, hasEventTimes } from '@hockey/core/game/gameLog';
import type { GameTime } from '@hockey/core/game/gameTime';
import { getIntermissionTime } from './getIntermissionTime';

/** Returns the time that the event editor proposes for a new event. */
export function getDefaultEventTime(detail: GameDetail): GameTime {
  const { events, result } = detail;
  const endTime = getEndTime(detail);
  // One event with a time would make the statistics treat an untimed game as timed.
  const isUntimed = result !== null && events.length > 0 && !hasEventTimes(events);
  if (isUntimed) return { period: endTime.period, clockSeconds: 0 };
  return getIntermissionTime(detail) ?? endTime;
}
