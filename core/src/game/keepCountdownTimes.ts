import type { GameFormat } from '../records/game';
import type { GameEvent } from '../records/gameEvent';
import { findFormatConflict } from './findFormatConflict';
import type { GameLog } from './gameLog';
import { isOvertime } from './gameTime';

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
