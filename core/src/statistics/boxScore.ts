import type { GameEnding, Score } from '../game/score';
import type { Side } from '../game/side';
import type { GameStatus } from '../records/game';
import type { Position } from '../records/player';

/** Increase this when `computeBoxScore` changes its output. It invalidates every cached box score. */
export const STATISTICS_VERSION = 3;

/** Event counts by action id. An action without events has no key. */
export type ActionCounts = Record<string, number>;

/** Every field is a count that can be summed over games. Rates are computed from the sums. */
export const EMPTY_PLAYER_TOTALS = {
  gamesPlayed: 0,
  goals: 0,
  assists: 0,
  plusMinus: 0,
  /** The goals of either team that entered `plusMinus`. */
  onIceGoals: 0,
  penaltyMinutes: 0,
  shotsOnGoal: 0,
  powerPlayGoals: 0,
  shorthandedGoals: 0,
  gameWinningGoals: 0,
  /** Goals and shots of the games that enter shot%. */
  ratedGoals: 0,
  ratedShotsOnGoal: 0,
  gamesInNet: 0,
  secondsInNet: 0,
  saves: 0,
  goalsAgainst: 0,
  /** Goals against in the games that enter save%. */
  ratedGoalsAgainst: 0,
  /** Goals against multiplied by the regulation length in seconds, for timed games. */
  weightedGoalsAgainst: 0,
  wins: 0,
  losses: 0,
  ties: 0,
  shutouts: 0,
};
export type PlayerTotals = typeof EMPTY_PLAYER_TOTALS;

/** The field of `PlayerTotals` that counts each outcome, which is also its column's id. */
export const OUTCOME_FIELDS = { win: 'wins', loss: 'losses', tie: 'ties' } as const;

export interface PlayerRow {
  playerId: string;
  /** From the lineup. Null for a player who has events but was not dressed. */
  position: Position | null;
  number: number | null;
  totals: PlayerTotals;
  actionCounts: ActionCounts;
}

export const EMPTY_SIDE_TOTALS = {
  goals: 0,
  shotsOnGoal: 0,
  penaltyMinutes: 0,
  faceoffsWon: 0,
  powerPlayGoals: 0,
  shorthandedGoals: 0,
  /** Opportunities need event times, so PP% uses the goals of timed games only. */
  timedPowerPlayGoals: 0,
  powerPlayOpportunities: 0,
};
export type SideTotals = typeof EMPTY_SIDE_TOTALS;

export interface PeriodTotals {
  period: number;
  goalsFor: number;
  goalsAgainst: number;
  shotsFor: number;
  shotsAgainst: number;
  actionCounts: ActionCounts;
}

export interface BoxScore extends Score {
  status: GameStatus;
  ending: GameEnding;
  /** False when the clock was never started. */
  isTimed: boolean;
  /** A game enters shot% only with a `shot_on_goal` event, and save% only with a `save` event. */
  hasShots: boolean;
  hasSaves: boolean;
  sides: Record<Side, SideTotals>;
  periods: PeriodTotals[];
  players: PlayerRow[];
  /** The entries that still need their player. */
  missingPlayerCounts: ActionCounts;
  /** The goals of either team that count in plus-minus, and those that lack on-ice players. */
  plusMinusGoalCount: number;
  missingOnIceCount: number;
  /** The located shots, as written by `encodeShots`. */
  encodedShots: string;
}

export function addActionCount(counts: ActionCounts, actionId: string, amount: number): void {
  counts[actionId] = (counts[actionId] ?? 0) + amount;
}
