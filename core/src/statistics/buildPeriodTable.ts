import type { TeamAction } from '../game/teamActions';
import { getActionPluralName } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import type { PeriodTotals } from './boxScore';
import { sumValues } from './sumValues';

export interface PeriodTableRow {
  actionId: string;
  label: string;
  /** One count for each period. */
  counts: number[];
  total: number;
}

/** Returns the totals by period of every enabled action. */
export function buildPeriodTable(
  periods: PeriodTotals[],
  actions: TeamAction[],
  translator: Translator,
): PeriodTableRow[] {
  return actions
    .filter((action) => action.enabled)
    .map((action) => {
      const counts = periods.map((period) =>
        action.id === 'shot_on_goal' ? period.shotsFor : (period.actionCounts[action.id] ?? 0),
      );
      return {
        actionId: action.id,
        label: getActionPluralName(action, translator),
        counts,
        total: sumValues(counts, (count) => count),
      };
    });
}
