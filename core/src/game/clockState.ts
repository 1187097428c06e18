import type { GameFormat } from '../records/game';
import type { GameClock } from '../records/gameClock';
import { getPeriodSeconds, type GameTime } from './gameTime';

export type ClockState = Pick<GameClock, 'period' | 'elapsedMs' | 'startedAt' | 'isShootout'>;

export function createStoppedClock({ period, clockSeconds }: GameTime): ClockState {
  return { period, elapsedMs: clockSeconds * 1000, startedAt: null, isShootout: false };
}

export const INITIAL_CLOCK = createStoppedClock({ period: 1, clockSeconds: 0 });

/** A device follows the most recently updated clock until it has one of its own. */
export function selectClock(clocks: GameClock[], deviceId: string): GameClock | null {
  const [latestClock] = [...clocks].sort((first, second) => second.updatedAt - first.updatedAt);
  return clocks.find((clock) => clock.deviceId === deviceId) ?? latestClock ?? null;
}

/** Computed from timestamps, so it is correct after the process was suspended or killed. */
function getElapsedMs(format: GameFormat, clock: ClockState, now: number): number {
  const runningMs = clock.startedAt === null ? 0 : Math.max(0, now - clock.startedAt);
  return Math.min(clock.elapsedMs + runningMs, getPeriodSeconds(format, clock.period) * 1000);
}

export function getClockTime(format: GameFormat, clock: ClockState, now: number): GameTime {
  return {
    period: clock.period,
    clockSeconds: Math.floor(getElapsedMs(format, clock, now) / 1000),
  };
}

export function stopClock(format: GameFormat, clock: ClockState, now: number): ClockState {
  return { ...clock, elapsedMs: getElapsedMs(format, clock, now), startedAt: null };
}

/** A clock that is running keeps running from `time`. One that stopped at the period's end does not. */
export function setClockTime(
  format: GameFormat,
  clock: ClockState,
  time: GameTime,
  now: number,
): ClockState {
  const hasTimeLeft =
    getClockTime(format, clock, now).clockSeconds < getPeriodSeconds(format, clock.period);
  const isRunning = clock.startedAt !== null && hasTimeLeft;
  return { ...createStoppedClock(time), startedAt: isRunning ? now : null };
}

export function toggleClock(format: GameFormat, clock: ClockState, now: number): ClockState {
  return clock.startedAt === null ? { ...clock, startedAt: now } : stopClock(format, clock, now);
}
