import type { ActionCounts, PlayerTotals } from './boxScore';

/** Returns null when `total` is 0, as does every rate in this file. */
export function computePercentage(count: number, total: number): number | null {
  return total === 0 ? null : (count * 100) / total;
}

export function computeShotPercentage(totals: PlayerTotals): number | null {
  return computePercentage(totals.ratedGoals, totals.ratedShotsOnGoal);
}

export function computeSavePercentage(totals: PlayerTotals): number | null {
  return computePercentage(totals.saves, totals.saves + totals.ratedGoalsAgainst);
}

export function computeGoalsAgainstAverage(totals: PlayerTotals): number | null {
  return totals.secondsInNet === 0 ? null : totals.weightedGoalsAgainst / totals.secondsInNet;
}

export function computeFaceoffPercentage(counts: ActionCounts): number | null {
  const wonCount = counts.faceoff_won ?? 0;
  return computePercentage(wonCount, wonCount + (counts.faceoff_lost ?? 0));
}
