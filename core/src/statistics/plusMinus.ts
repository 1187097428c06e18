import { getScoringSide } from '../game/builtInActions';
import type { GameEvent } from '../records/gameEvent';
import type { GameAnalysis } from './analyzeGame';

/** A power-play goal counts in nobody's plus-minus. */
export function isPlusMinusGoal(event: GameEvent, { manpower }: GameAnalysis): boolean {
  return (
    getScoringSide(event.actionTypeId) !== null &&
    manpower.goalStrengths.get(event.id) !== 'power_play'
  );
}

/** True for a plus-minus goal whose `onIceIds` has fewer players than we had skaters on the ice. */
export function isMissingOnIce(event: GameEvent, analysis: GameAnalysis): boolean {
  // No other skater is on the ice for a penalty shot.
  if (!isPlusMinusGoal(event, analysis) || event.isPenaltyShot) return false;
  return event.onIceIds.length < (analysis.manpower.goalSkaterCounts.get(event.id) ?? 0);
}
