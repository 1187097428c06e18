import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getEndTime, hasEventTimes } from '@hockey/core/game/gameLog';
import { getPeriodEnd, type GameTime } from '@hockey/core/game/gameTime';

/** Returns the time that the event editor proposes for a new event. */
export function getDefaultEventTime(detail: GameDetail): GameTime {
  const { events, result } = detail;
  const endTime = getEndTime(detail);
  // One event with a time would make the statistics treat an untimed game as timed.
  const isUntimed = result !== null && events.length > 0 && !hasEventTimes(events);
  if (isUntimed) return { period: endTime.period, clockSeconds: 0 };
  return getIntermissionTime(detail) ?? endTime;
}

/**
 * Returns the end of the previous period during an intermission of regulation time, else null. A
 * game without event times has no detectable intermission, because its clock always reads 0:00.
 */
export function getIntermissionTime({ game, clock, events, result }: GameDetail): GameTime | null {
  const isBeforeFaceoff = clock.startedAt === null && clock.elapsedMs === 0;
  if (result || !isBeforeFaceoff || clock.period === 1 || clock.period > game.periods) return null;
  const hasPlayResumed = events.some(
    ({ period, actionTypeId }) => period === clock.period && actionTypeId !== 'goalie_change',
  );
  return hasEventTimes(events) && !hasPlayResumed ? getPeriodEnd(game, clock.period - 1) : null;
}
