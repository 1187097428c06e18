import type { GameFormat } from '../../records/game';
import type { GameEvent } from '../../records/gameEvent';
import type { GameTime } from '../gameTime';
import { computeManpower, type Manpower } from './computeManpower';

/** An interval in which a penalty runs and the skater counts are constant. */
export interface ManpowerPhase extends Pick<Manpower, 'skaterCounts'> {
  /** Exceeds the period's length when the penalty carries over. */
  endClockSeconds: number;
}

/** Returns the phases from `time` until no penalty runs, so that a countdown needs no replay. */
export function listManpowerPhases(
  format: GameFormat,
  sortedEvents: GameEvent[],
  time: GameTime,
): ManpowerPhase[] {
  const { skaterCounts, secondsUntilChange } = computeManpower(format, sortedEvents, time);
  if (secondsUntilChange === null) return [];
  const endClockSeconds = time.clockSeconds + secondsUntilChange;
  return [
    { skaterCounts, endClockSeconds },
    ...listManpowerPhases(format, sortedEvents, { ...time, clockSeconds: endClockSeconds }),
  ];
}
