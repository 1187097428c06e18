import type { GameFormat } from '../records/game';
import { getPeriodSeconds, type GameTime } from './gameTime';

export const CLOCK_DIRECTIONS = ['down', 'up'] as const;
export type ClockDirection = (typeof CLOCK_DIRECTIONS)[number];

/** Formats 72 as "1:12". Minutes do not roll over into hours. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats 72 as "01:12". */
export function formatClock(seconds: number): string {
  return formatDuration(seconds).padStart(5, '0');
}

/** Returns what the rink's scoreboard shows at `time`. */
export function formatScoreboardClock(
  format: GameFormat,
  time: GameTime,
  direction: ClockDirection,
): string {
  return formatClock(
    convertClockSeconds(time.clockSeconds, getPeriodSeconds(format, time.period), direction),
  );
}

/** Converts elapsed seconds to displayed seconds, and back: the conversion is its own inverse. */
function convertClockSeconds(
  seconds: number,
  periodSeconds: number,
  direction: ClockDirection,
): number {
  return direction === 'down' ? Math.max(0, periodSeconds - seconds) : seconds;
}

/**
 * Parses a scoreboard time into seconds: "12:34", "12.34", "1234", or the last minute's "45.3".
 * Returns null for any other text.
 */
export function parseClockText(text: string): number | null {
  const trimmedText = text.trim();
  const secondsMatch = /^:?([0-5]?\d)(?:[.,]\d)?$/.exec(trimmedText);
  if (secondsMatch) return Number(secondsMatch[1]);
  const minutesMatch = /^(\d{1,2})[:., ]?([0-5]\d)(?:[.,]\d)?$/.exec(trimmedText);
  return minutesMatch ? Number(minutesMatch[1]) * 60 + Number(minutesMatch[2]) : null;
}

/** Returns the elapsed seconds, or null when `text` is not a time within the period. */
export function parseElapsedSeconds(
  text: string,
  periodSeconds: number,
  direction: ClockDirection,
): number | null {
  const seconds = parseClockText(text);
  if (seconds === null || seconds > periodSeconds) return null;
  return convertClockSeconds(seconds, periodSeconds, direction);
}
