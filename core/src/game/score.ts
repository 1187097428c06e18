import type { GameEvent } from '../records/gameEvent';
import { getEndTime, type GameLog } from './gameLog';
import { isOvertime } from './gameTime';

export interface Score {
  scoreFor: number;
  scoreAgainst: number;
}

export type Outcome = 'win' | 'loss' | 'tie';

/** `score_only` is a game that holds a final score in place of events. */
export type GameEnding = 'regulation' | 'overtime' | 'shootout' | 'score_only';

export type WinLossRecord = Record<Outcome, number>;

function countEvents(events: GameEvent[], actionTypeId: string): number {
  return events.filter((event) => event.actionTypeId === actionTypeId).length;
}

export function countGoals(events: GameEvent[]): Score {
  return {
    scoreFor: countEvents(events, 'goal'),
    scoreAgainst: countEvents(events, 'goal_against'),
  };
}

export function countShootoutGoals(events: GameEvent[]): Score {
  return {
    scoreFor: countEvents(events, 'shootout_goal'),
    scoreAgainst: countEvents(events, 'shootout_goal_against'),
  };
}

/** The winner of a shootout gains one goal. */
export function computeScore(log: GameLog): Score & { ending: GameEnding } {
  const { result } = log;
  if (result && result.finalScoreFor !== null && result.finalScoreAgainst !== null) {
    return {
      scoreFor: result.finalScoreFor,
      scoreAgainst: result.finalScoreAgainst,
      ending: 'score_only',
    };
  }
  const { scoreFor, scoreAgainst } = countGoals(log.events);
  if (result?.shootoutWinner && scoreFor === scoreAgainst) {
    return result.shootoutWinner === 'us'
      ? { scoreFor: scoreFor + 1, scoreAgainst, ending: 'shootout' }
      : { scoreFor, scoreAgainst: scoreAgainst + 1, ending: 'shootout' };
  }
  const ending = isOvertime(log.game, getEndTime(log).period) ? 'overtime' : 'regulation';
  return { scoreFor, scoreAgainst, ending };
}

export function getOutcome({ scoreFor, scoreAgainst }: Score): Outcome {
  if (scoreFor === scoreAgainst) return 'tie';
  return scoreFor > scoreAgainst ? 'win' : 'loss';
}

export function computeWinLossRecord(scores: Score[]): WinLossRecord {
  const record = { win: 0, loss: 0, tie: 0 };
  for (const score of scores) record[getOutcome(score)] += 1;
  return record;
}

export function formatScore({ scoreFor, scoreAgainst }: Score): string {
  return `${scoreFor}–${scoreAgainst}`;
}

export function formatWinLossRecord({ win, loss, tie }: WinLossRecord): string {
  return `${win}–${loss}–${tie}`;
}
