import { isOvertime, listPeriods } from '../game/gameTime';
import { DEFAULT_GAME_FORMAT, type GameFormat } from '../records/game';
import type { PeriodTotals } from './boxScore';
import { isRecorded, type GameWithBoxScore } from './scope';

export interface SummedPeriod extends Omit<PeriodTotals, 'actionCounts'> {
  gameCount: number;
}

/**
 * Sums the recorded games by period. `format` has the most regulation periods of any game, and all
 * overtimes share the period after them. Shots come only from the games in which they were entered.
 */
export function sumPeriods(games: GameWithBoxScore[]): {
  format: GameFormat;
  periods: SummedPeriod[];
} {
  const recordedGames = games.filter(({ boxScore }) => isRecorded(boxScore));
  const regulationCount = Math.max(0, ...recordedGames.map(({ game }) => game.periods));
  const sums = listPeriods(regulationCount + 1).map((period) => ({
    period,
    gameCount: 0,
    goalsFor: 0,
    goalsAgainst: 0,
    shotsFor: 0,
    shotsAgainst: 0,
  }));
  for (const { game, boxScore } of recordedGames) {
    for (const totals of boxScore.periods) {
      const sum = sums[isOvertime(game, totals.period) ? regulationCount : totals.period - 1];
      if (!sum) continue;
      if (totals.period <= game.periods + 1) sum.gameCount += 1;
      sum.goalsFor += totals.goalsFor;
      sum.goalsAgainst += totals.goalsAgainst;
      if (boxScore.hasShots) sum.shotsFor += totals.shotsFor;
      if (boxScore.hasSaves) sum.shotsAgainst += totals.shotsAgainst;
    }
  }
  return {
    format: { ...DEFAULT_GAME_FORMAT, periods: regulationCount },
    periods: sums.filter((sum) => sum.gameCount > 0),
  };
}
