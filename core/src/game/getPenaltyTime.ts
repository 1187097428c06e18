import type { GameEvent } from '../records/gameEvent';
import { getPenalizedSide } from './builtInActions';
import type { ClockState } from './clockState';
import type { GameTime } from './gameTime';

const MAX_STOPPAGE_SECONDS = 20;

/**
 * Returns the time of a penalty that is entered at `time`. The penalties of one stoppage take a few
 * seconds to enter. If the clock kept running meanwhile, they share the first one's time, or they
 * would not cancel.
 */
export function getPenaltyTime(
  sortedEvents: GameEvent[],
  clock: ClockState,
  time: GameTime,
): GameTime {
  const lastEvent = sortedEvents.at(-1);
  if (!lastEvent || !getPenalizedSide(lastEvent.actionTypeId)) return time;
  const hasClockKeptRunning = clock.startedAt !== null && clock.startedAt <= lastEvent.createdAt;
  const intervalSeconds = time.clockSeconds - lastEvent.clockSeconds;
  const isSameStoppage =
    hasClockKeptRunning &&
    lastEvent.period === time.period &&
    intervalSeconds >= 0 &&
    intervalSeconds <= MAX_STOPPAGE_SECONDS;
  return isSameStoppage ? { ...time, clockSeconds: lastEvent.clockSeconds } : time;
}
