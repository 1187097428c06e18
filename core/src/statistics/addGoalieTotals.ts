import { getGameSeconds, getRegulationSeconds } from '../game/gameTime';
import { getStartingGoalieId, listGoalieChanges } from '../game/goalies';
import { countGoals, getOutcome } from '../game/score';
import { compareEvents } from '../game/sortEvents';
import type { GameAnalysis } from './analyzeGame';
import { OUTCOME_FIELDS } from './boxScore';
import { getOrCreatePlayerRow, type PlayerRowsById } from './getOrCreatePlayerRow';

export function addGoalieTotals(rows: PlayerRowsById, analysis: GameAnalysis): void {
  addShotsFaced(rows, analysis);
  if (analysis.score.ending === 'score_only') return;
  addTimeInNet(rows, analysis);
  if (analysis.log.result) {
    addDecision(rows, analysis);
    addShutout(rows, analysis);
  }
}

function addShotsFaced(rows: PlayerRowsById, analysis: GameAnalysis): void {
  for (const { actionTypeId, playerId, isEmptyNet } of analysis.countedEvents) {
    const isShotFaced = actionTypeId === 'save' || (actionTypeId === 'goal_against' && !isEmptyNet);
    if (!isShotFaced || !playerId) continue;
    const { totals } = getOrCreatePlayerRow(rows, playerId);
    totals.gamesInNet = 1;
    if (actionTypeId === 'save') {
      totals.saves += 1;
    } else {
      totals.goalsAgainst += 1;
      if (analysis.hasSaves) totals.ratedGoalsAgainst += 1;
      if (analysis.isTimed) totals.weightedGoalsAgainst += getRegulationSeconds(analysis.log.game);
    }
  }
}

function addTimeInNet(rows: PlayerRowsById, { log, endTime, isTimed }: GameAnalysis): void {
  const endSeconds = getGameSeconds(log.game, endTime);
  const intervals = [
    { goalieId: getStartingGoalieId(log), startSeconds: 0 },
    ...listGoalieChanges(log.events).map((change) => ({
      goalieId: change.playerId,
      startSeconds: Math.min(getGameSeconds(log.game, change), endSeconds),
    })),
  ];
  intervals.forEach(({ goalieId, startSeconds }, index) => {
    const nextInterval = intervals[index + 1];
    const seconds = (nextInterval?.startSeconds ?? endSeconds) - startSeconds;
    // Without a clock the last interval can measure 0 seconds although it was played.
    const hasPlayed = seconds > 0 || (!isTimed && !nextInterval);
    if (!goalieId || !hasPlayed) return;
    const { totals } = getOrCreatePlayerRow(rows, goalieId);
    totals.gamesInNet = 1;
    if (isTimed) totals.secondsInNet += seconds;
  });
}

function addDecision(rows: PlayerRowsById, analysis: GameAnalysis): void {
  const goalieId = findDecisionGoalieId(analysis);
  if (!goalieId) return;
  getOrCreatePlayerRow(rows, goalieId).totals[OUTCOME_FIELDS[getOutcome(analysis.score)]] = 1;
}

/** Returns the goalie in net at the winning goal, or else the last one who was in net. */
function findDecisionGoalieId({ log, winningGoal }: GameAnalysis): string | null {
  if (winningGoal?.actionTypeId === 'goal_against' && winningGoal.playerId) {
    return winningGoal.playerId;
  }
  const lastChange = listGoalieChanges(log.events)
    .filter((change) => change.playerId && (!winningGoal || compareEvents(change, winningGoal) < 0))
    .at(-1);
  return lastChange?.playerId ?? getStartingGoalieId(log);
}

function addShutout(rows: PlayerRowsById, { countedEvents }: GameAnalysis): void {
  const [goalie, secondGoalie] = [...rows.values()].filter((row) => row.totals.gamesInNet > 0);
  if (goalie && !secondGoalie && countGoals(countedEvents).scoreAgainst === 0) {
    goalie.totals.shutouts = 1;
  }
}
