import type { GameFormat } from '../records/game';

export const MAX_CLOCK_SECONDS = 3600;
export const MAX_PERIOD = 30;

/** Shootout attempts have this period, which orders them after every other event. */
export const SHOOTOUT_PERIOD = 99;

export interface GameTime {
  period: number;
  /** Time elapsed in the period. */
  clockSeconds: number;
}

export function isOvertime(format: GameFormat, period: number): boolean {
  return period > format.periods;
}

export function getPeriodSeconds(format: GameFormat, period: number): number {
  return (isOvertime(format, period) ? format.overtimeMinutes : format.periodMinutes) * 60;
}

export function getPeriodEnd(format: GameFormat, period: number): GameTime {
  return { period, clockSeconds: getPeriodSeconds(format, period) };
}

export function getRegulationSeconds(format: GameFormat): number {
  return format.periods * format.periodMinutes * 60;
}

/** Returns the playing time from the opening faceoff to `time`. */
export function getGameSeconds(format: GameFormat, time: GameTime): number {
  const regulationPeriodCount = Math.min(time.period - 1, format.periods);
  const overtimePeriodCount = time.period - 1 - regulationPeriodCount;
  const completedMinutes =
    regulationPeriodCount * format.periodMinutes + overtimePeriodCount * format.overtimeMinutes;
  return completedMinutes * 60 + time.clockSeconds;
}

export function compareGameTimes(first: GameTime, second: GameTime): number {
  return first.period - second.period || first.clockSeconds - second.clockSeconds;
}

/** Returns 1 to `lastPeriod`. */
export function listPeriods(lastPeriod: number): number[] {
  return Array.from({ length: lastPeriod }, (_, index) => index + 1);
}
