import { getPenalizedSide } from '../game/builtInActions';
import { excludeShootout, getEndTime, hasEventTimes, type GameLog } from '../game/gameLog';
import type { GameTime } from '../game/gameTime';
import { mergeLinkedShots } from '../game/linkedShots';
import { computeManpower, type Manpower } from '../game/manpower/computeManpower';
import { computeScore, countGoals, getOutcome, type GameEnding, type Score } from '../game/score';
import type { GameEvent } from '../records/gameEvent';

/** The game-wide facts that the totals of players, goalies and teams depend on. */
export interface GameAnalysis {
  log: GameLog;
  /** The events that count: no shootout attempts, and linked shots merged into their goals. */
  countedEvents: GameEvent[];
  score: Score & { ending: GameEnding };
  endTime: GameTime;
  manpower: Manpower;
  winningGoal: GameEvent | null;
  isTimed: boolean;
  hasShots: boolean;
  hasSaves: boolean;
}

export function analyzeGame(log: GameLog): GameAnalysis {
  const events = excludeShootout(log.events);
  const isTimed = hasEventTimes(events);
  const endTime = getEndTime(log);
  const manpowerEvents = isTimed
    ? events
    : events.filter((event) => !getPenalizedSide(event.actionTypeId));
  return {
    log,
    countedEvents: mergeLinkedShots(events),
    score: computeScore(log),
    endTime,
    manpower: computeManpower(log.game, manpowerEvents, endTime),
    winningGoal: log.result ? findWinningGoal(events) : null,
    isTimed,
    hasShots: events.some((event) => event.actionTypeId === 'shot_on_goal'),
    hasSaves: events.some((event) => event.actionTypeId === 'save'),
  };
}

/** Returns the winner's goal number (loser's total + 1). A tie or a shootout has none. */
function findWinningGoal(events: GameEvent[]): GameEvent | null {
  const score = countGoals(events);
  const outcome = getOutcome(score);
  if (outcome === 'tie') return null;
  const winnerActionId = outcome === 'win' ? 'goal' : 'goal_against';
  const loserGoalCount = Math.min(score.scoreFor, score.scoreAgainst);
  return events.filter((event) => event.actionTypeId === winnerActionId)[loserGoalCount] ?? null;
}
