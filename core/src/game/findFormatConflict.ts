import type { GameFormat } from '../records/game';
import type { GameEvent } from '../records/gameEvent';
import { excludeShootout, type GameLog } from './gameLog';
import { getPeriodSeconds, isOvertime } from './gameTime';

/** Returns the field of `format` that the game's recorded events do not fit, or null. */
export function findFormatConflict(
  log: GameLog,
  format: GameFormat,
): 'periods' | 'periodMinutes' | 'overtimeMinutes' | null {
  for (const { period, clockSeconds } of excludeShootout(log.events)) {
    if (isOvertime(format, period) && !isOvertime(log.game, period)) return 'periods';
    if (clockSeconds > getPeriodSeconds(format, period)) {
      return isOvertime(format, period) ? 'overtimeMinutes' : 'periodMinutes';
    }
  }
  return null;
}

/**
 * Returns the events with the times that keep their countdown readings under `format`:
 * 14:00 left is 6:00 played of 20 minutes, and 1:00 played of 15. Null when they still do not fit.
 */
export function keepCountdownTimes(log: GameLog, format: GameFormat): GameEvent[] | null {
  const offsetSeconds = (format.periodMinutes - log.game.periodMinutes) * 60;
  // An event at 0:00 was entered before the clock was set, and stays at the period's start.
  const events = log.events.map((event) =>
    event.clockSeconds === 0 || isOvertime(log.game, event.period)
      ? event
      : { ...event, clockSeconds: event.clockSeconds + offsetSeconds },
  );
  const hasNegativeTime = events.some((event) => event.clockSeconds < 0);
  return hasNegativeTime || findFormatConflict({ ...log, events }, format) ? null : events;
}
