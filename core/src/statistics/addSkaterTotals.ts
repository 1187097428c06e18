import { listAssistIds } from '../game/eventPlayers';
import type { GameEvent } from '../records/gameEvent';
import type { GameAnalysis } from './analyzeGame';
import { addActionCount, type PlayerRow } from './boxScore';
import { getOrCreatePlayerRow, type PlayerRowsById } from './getOrCreatePlayerRow';
import { isPlusMinusGoal } from './plusMinus';

export function addSkaterTotals(rows: PlayerRowsById, analysis: GameAnalysis): void {
  for (const event of analysis.countedEvents) {
    if (event.playerId) addOwnEvent(getOrCreatePlayerRow(rows, event.playerId), event, analysis);
    if (event.actionTypeId === 'goal') {
      for (const id of listAssistIds(event)) getOrCreatePlayerRow(rows, id).totals.assists += 1;
    }
    addPlusMinus(rows, event, analysis);
  }
}

function addOwnEvent(
  { totals, actionCounts }: PlayerRow,
  event: GameEvent,
  analysis: GameAnalysis,
): void {
  const { actionTypeId } = event;
  addActionCount(actionCounts, actionTypeId, 1);
  if (actionTypeId === 'penalty') totals.penaltyMinutes += event.penaltyMinutes ?? 0;
  if (actionTypeId === 'goal' || actionTypeId === 'shot_on_goal') {
    totals.shotsOnGoal += 1;
    if (analysis.hasShots) totals.ratedShotsOnGoal += 1;
  }
  if (actionTypeId === 'goal') {
    const strength = analysis.manpower.goalStrengths.get(event.id);
    totals.goals += 1;
    if (analysis.hasShots) totals.ratedGoals += 1;
    if (strength === 'power_play') totals.powerPlayGoals += 1;
    if (strength === 'short_handed') totals.shorthandedGoals += 1;
    if (event.id === analysis.winningGoal?.id) totals.gameWinningGoals += 1;
  }
}

function addPlusMinus(rows: PlayerRowsById, event: GameEvent, analysis: GameAnalysis): void {
  if (!isPlusMinusGoal(event, analysis)) return;
  for (const playerId of new Set(event.onIceIds)) {
    const row = getOrCreatePlayerRow(rows, playerId);
    if (row.position === 'G') continue;
    row.totals.plusMinus += event.actionTypeId === 'goal' ? 1 : -1;
    row.totals.onIceGoals += 1;
  }
}
