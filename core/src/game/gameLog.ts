import type { Game, GameStatus } from '../records/game';
import type { GameEvent } from '../records/gameEvent';
import type { GameResult } from '../records/gameResult';
import type { LineupEntry } from '../records/lineup';
import { getScoringSide } from './builtInActions';
import {
  compareGameTimes,
  getPeriodEnd,
  getPeriodSeconds,
  isOvertime,
  SHOOTOUT_PERIOD,
  type GameTime,
} from './gameTime';

const OPENING_TIME: GameTime = { period: 1, clockSeconds: 0 };

/** The stored facts of one game. Every statistic is a pure function of them. */
export interface GameLog {
  game: Game;
  lineup: LineupEntry[];
  /** Without tombstones, in the order of `sortEvents`. */
  events: GameEvent[];
  result: GameResult | null;
  /** The clock when the log was read. Null before the game starts. */
  clockTime: GameTime | null;
}

export function getGameStatus(log: GameLog): GameStatus {
  if (log.result) return 'finished';
  return log.clockTime ? 'live' : 'draft';
}

export function excludeShootout(events: GameEvent[]): GameEvent[] {
  return events.filter((event) => event.period !== SHOOTOUT_PERIOD);
}

/** False when the clock was never started, which leaves every event at 0:00. */
export function hasEventTimes(events: GameEvent[]): boolean {
  return events.some((event) => event.clockSeconds > 0);
}

/** Returns the time at which a finished game ended, or that a live game has reached. */
export function getEndTime(log: GameLog): GameTime {
  const events = excludeShootout(log.events);
  const lastGoal = events.filter((event) => getScoringSide(event.actionTypeId)).at(-1);
  const hasOvertimeGoal = log.result && lastGoal && isOvertime(log.game, lastGoal.period);
  const { period, clockSeconds } = hasOvertimeGoal
    ? lastGoal
    : getLaterTime(getRecordedEndTime(log), events.at(-1) ?? OPENING_TIME);
  return { period, clockSeconds };
}

function getRecordedEndTime({ game, events, result, clockTime }: GameLog): GameTime {
  if (!result) return clockTime ?? OPENING_TIME;
  // A correction can break the tie that led to overtime.
  if (isOvertime(game, result.endPeriod) && !isTied(events))
    return getPeriodEnd(game, game.periods);
  const periodSeconds = getPeriodSeconds(game, result.endPeriod);
  return {
    period: result.endPeriod,
    clockSeconds: Math.min(result.endClockSeconds ?? periodSeconds, periodSeconds),
  };
}

function isTied(events: GameEvent[]): boolean {
  const scoringSides = events.flatMap((event) => getScoringSide(event.actionTypeId) ?? []);
  return scoringSides.filter((side) => side === 'us').length === scoringSides.length / 2;
}

function getLaterTime(first: GameTime, second: GameTime): GameTime {
  return compareGameTimes(first, second) >= 0 ? first : second;
}
