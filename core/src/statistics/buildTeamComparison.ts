import type { Side } from '../game/side';
import { areActionsEnabled, type TeamAction } from '../game/teamActions';
import type { Translator } from '../locales/translator';
import type { SideTotals } from './boxScore';
import { NO_VALUE } from './formatStatistic';

const COMPARISONS = [
  { field: 'shotsOnGoal', actionIds: ['shot_on_goal', 'save'] },
  { field: 'faceoffsWon', actionIds: ['faceoff_won', 'faceoff_lost'] },
  { field: 'powerPlayGoals', actionIds: ['penalty', 'opponent_penalty'] },
  { field: 'penaltyMinutes', actionIds: ['penalty', 'opponent_penalty'] },
] as const;

interface ComparisonValue {
  value: number;
  text: string;
}

export interface ComparisonRow extends Record<Side, ComparisonValue> {
  label: string;
}

export function buildTeamComparison(
  { sides, isTimed }: { sides: Record<Side, SideTotals>; isTimed: boolean },
  actions: TeamAction[],
  translator: Translator,
): ComparisonRow[] {
  function getValue(totals: SideTotals, field: keyof SideTotals): ComparisonValue {
    const value = totals[field];
    const opportunities = isTimed ? totals.powerPlayOpportunities : NO_VALUE;
    return { value, text: field === 'powerPlayGoals' ? `${value} / ${opportunities}` : `${value}` };
  }

  return COMPARISONS.filter(({ actionIds }) => areActionsEnabled(actions, actionIds)).map(
    ({ field }) => ({
      label: translator.t(`comparison.${field}`),
      us: getValue(sides.us, field),
      opponent: getValue(sides.opponent, field),
    }),
  );
}
