import { isMissingPlayer } from '../game/eventPlayers';
import { getGameStatus, type GameLog } from '../game/gameLog';
import { addGoalieTotals } from './addGoalieTotals';
import { addSkaterTotals } from './addSkaterTotals';
import { analyzeGame, type GameAnalysis } from './analyzeGame';
import { addActionCount, type ActionCounts, type BoxScore } from './boxScore';
import { encodeShots } from './boxScoreEncoding';
import { getOrCreatePlayerRow, type PlayerRowsById } from './getOrCreatePlayerRow';
import { isMissingOnIce, isPlusMinusGoal } from './plusMinus';
import { listShotMarkers } from './shotMap';
import { computePeriodTotals, computeSideTotals } from './teamTotals';

export function computeBoxScore(log: GameLog, analysis: GameAnalysis = analyzeGame(log)): BoxScore {
  const rows: PlayerRowsById = new Map();
  for (const { playerId, number, position } of log.lineup) {
    const row = getOrCreatePlayerRow(rows, playerId);
    row.number = number;
    row.position = position;
    row.totals.gamesPlayed = log.result ? 1 : 0;
  }
  addSkaterTotals(rows, analysis);
  addGoalieTotals(rows, analysis);
  const players = [...rows.values()];
  const missingPlayerCounts: ActionCounts = {};
  for (const event of log.events.filter(isMissingPlayer)) {
    addActionCount(missingPlayerCounts, event.actionTypeId, 1);
  }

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
    players,
    missingPlayerCounts,
    plusMinusGoalCount: log.events.filter((event) => isPlusMinusGoal(event, analysis)).length,
    missingOnIceCount: log.events.filter((event) => isMissingOnIce(event, analysis)).length,
    encodedShots: encodeShots(listShotMarkers(log.events), players),
  };
}
