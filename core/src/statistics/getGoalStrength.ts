import type { GameLog } from '../game/gameLog';
import { sortEvents } from '../game/sortEvents';
import type { GameEvent, Strength } from '../records/gameEvent';
import { analyzeGame } from './analyzeGame';

/** Returns the strength that `goal` has in the game. `goal` may be an unsaved draft. */
export function getGoalStrength(log: GameLog, goal: GameEvent): Strength {
  const events = sortEvents([...log.events.filter((event) => event.id !== goal.id), goal]);
  return analyzeGame({ ...log, events }).manpower.goalStrengths.get(goal.id) ?? 'even';
}
