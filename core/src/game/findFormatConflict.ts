import type { GameFormat } from '../records/game';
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
