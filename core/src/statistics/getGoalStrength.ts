import type { GameLog } from '../game/gameLog';
import { upsertEvent } from '../game/sortEvents';
import type { GameEvent, Strength } from '../records/gameEvent';
import { analyzeGame } from './analyzeGame';

/** Returns the strength that `goal` has in the game. `goal` may be an unsaved draft. */
export function getGoalStrength(log: GameLog, goal: GameEvent): Strength {
  const events = upsertEvent(log.events, goal);
  return analyzeGame({ ...log, events }).manpower.goalStrengths.get(goal.id) ?? 'even';
}
