import { getGameStatus, type GameLog } from '../game/gameLog';
import { addGoalieTotals } from './addGoalieTotals';
import { addSkaterTotals } from './addSkaterTotals';
import { analyzeGame } from './analyzeGame';
import type { BoxScore } from './boxScore';
import { getOrCreatePlayerRow, type PlayerRowsById } from './playerRows';
import { computePeriodTotals, computeSideTotals } from './teamTotals';

export function computeBoxScore(log: GameLog): BoxScore {
  const analysis = analyzeGame(log);
  const rows: PlayerRowsById = new Map();
  for (const { playerId, number, position } of log.lineup) {
    const row = getOrCreatePlayerRow(rows, playerId);
    row.number = number;
    row.position = position;
    row.totals.gamesPlayed = log.result ? 1 : 0;
  }
  addSkaterTotals(rows, analysis);
  addGoalieTotals(rows, analysis);

  return {
    ...analysis.score,
    status: getGameStatus(log),
    isTimed: analysis.isTimed,
    hasShots: analysis.hasShots,
    hasSaves: analysis.hasSaves,
    sides: {
      us: computeSideTotals(analysis, 'us'),
      opponent: computeSideTotals(analysis, 'opponent'),
    },
    periods: computePeriodTotals(analysis),
    players: [...rows.values()],
  };
}
