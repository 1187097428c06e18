import { getScoringSide } from '../game/builtInActions';
import { SHOOTOUT_PERIOD } from '../game/gameTime';
import { countGoals, countShootoutGoals, type Score } from '../game/score';
import { isActionEnabled, type TeamAction } from '../game/teamActions';
import type { GameEvent, Strength } from '../records/gameEvent';
import type { GameAnalysis } from './analyzeGame';

/** An event with the score after it. */
export interface ScoreSheetEntry extends Score {
  event: GameEvent;
  /** Null unless the event is a goal. */
  strength: Strength | null;
}

/** Leaves out disabled actions, except for goals, without which the running score would jump. */
export function computeScoreSheet(
  { log, manpower }: GameAnalysis,
  actions: TeamAction[],
): ScoreSheetEntry[] {
  const entries: ScoreSheetEntry[] = [];
  const goals = { us: 0, opponent: 0 };
  for (const event of log.events) {
    const scoringSide = getScoringSide(event.actionTypeId);
    if (scoringSide) goals[scoringSide] += 1;
    if (scoringSide || isActionEnabled(actions, event.actionTypeId)) {
      const strength = manpower.goalStrengths.get(event.id) ?? null;
      entries.push({ event, scoreFor: goals.us, scoreAgainst: goals.opponent, strength });
    }
  }
  return entries;
}

/** The entries of one period, with the goals scored in it. */
interface ScoreSheetPeriod extends Score {
  period: number;
  entries: ScoreSheetEntry[];
}

export function groupByPeriod(allEntries: ScoreSheetEntry[]): ScoreSheetPeriod[] {
  const periods = new Set(allEntries.map(({ event }) => event.period));
  return [...periods].map((period) => {
    const entries = allEntries.filter(({ event }) => event.period === period);
    const events = entries.map(({ event }) => event);
    const score = period === SHOOTOUT_PERIOD ? countShootoutGoals(events) : countGoals(events);
    return { period, entries, ...score };
  });
}
