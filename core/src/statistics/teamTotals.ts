import { getPenalizedSide, getScoringSide, getShootingSide } from '../game/builtInActions';
import { listAssistIds } from '../game/eventPlayers';
import { listPeriods } from '../game/gameTime';
import { countGoals } from '../game/score';
import type { Side } from '../game/side';
import type { GameEvent } from '../records/gameEvent';
import type { GameAnalysis } from './analyzeGame';
import { addActionCount, type ActionCounts, type PeriodTotals, type SideTotals } from './boxScore';
import { sumValues } from './sumValues';

/** A goal is a shot on goal. `countedEvents` must have its linked shots merged. */
export function countShotsOnGoal(countedEvents: GameEvent[], side: Side): number {
  return countedEvents.filter(
    ({ actionTypeId }) => getShootingSide(actionTypeId) === side && actionTypeId !== 'shot_missed',
  ).length;
}

export function computeSideTotals(
  { countedEvents, manpower, isTimed }: GameAnalysis,
  side: Side,
): SideTotals {
  const goals = countedEvents.filter((event) => getScoringSide(event.actionTypeId) === side);
  const strengths = goals.map((goal) => manpower.goalStrengths.get(goal.id));
  const powerPlayGoals = strengths.filter((strength) => strength === 'power_play').length;
  const penalties = countedEvents.filter((event) => getPenalizedSide(event.actionTypeId) === side);
  const faceoffActionId = side === 'us' ? 'faceoff_won' : 'faceoff_lost';
  // A goal marked as a power-play goal implies an opportunity even when no penalty was entered.
  const hasOverride = goals.some((goal) => goal.strengthOverride === 'power_play');
  const opportunityCount = Math.max(
    manpower.powerPlayOpportunities[side],
    hasOverride ? powerPlayGoals : 0,
  );
  return {
    goals: goals.length,
    shotsOnGoal: countShotsOnGoal(countedEvents, side),
    penaltyMinutes: sumValues(penalties, (penalty) => penalty.penaltyMinutes ?? 0),
    faceoffsWon: countedEvents.filter((event) => event.actionTypeId === faceoffActionId).length,
    powerPlayGoals,
    shorthandedGoals: strengths.filter((strength) => strength === 'short_handed').length,
    timedPowerPlayGoals: isTimed ? powerPlayGoals : 0,
    powerPlayOpportunities: isTimed ? opportunityCount : 0,
  };
}

/** Returns one entry for each period that has begun. */
export function computePeriodTotals({
  countedEvents,
  endTime,
  score,
}: GameAnalysis): PeriodTotals[] {
  const lastEventPeriod = countedEvents.at(-1)?.period ?? 0;
  const lastPeriod =
    score.ending === 'score_only' ? lastEventPeriod : Math.max(endTime.period, lastEventPeriod);
  return listPeriods(lastPeriod).map((period) => {
    const events = countedEvents.filter((event) => event.period === period);
    const { scoreFor, scoreAgainst } = countGoals(events);
    return {
      period,
      goalsFor: scoreFor,
      goalsAgainst: scoreAgainst,
      shotsFor: countShotsOnGoal(events, 'us'),
      shotsAgainst: countShotsOnGoal(events, 'opponent'),
      actionCounts: countActions(events),
    };
  });
}

function countActions(events: GameEvent[]): ActionCounts {
  const counts: ActionCounts = {};
  for (const event of events) {
    addActionCount(counts, event.actionTypeId, 1);
    if (event.actionTypeId === 'goal') {
      addActionCount(counts, 'assist', listAssistIds(event).length);
    }
  }
  return counts;
}
