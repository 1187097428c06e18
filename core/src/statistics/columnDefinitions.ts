import type { BuiltInActionId } from '../game/builtInActions';
import { areActionsEnabled, listCustomActions, type TeamAction } from '../game/teamActions';
import type { StatisticsStrings } from '../locales/en';
import type { Translator } from '../locales/translator';
import type { PlayerRow, PlayerTotals } from './boxScore';
import type { StatisticFormat } from './formatStatistic';
import {
  computeFaceoffPercentage,
  computeGoalsAgainstAverage,
  computeSavePercentage,
  computeShotPercentage,
} from './rates';

export const PLAYER_GROUPS = ['skaters', 'goalies'] as const;
export type PlayerGroup = (typeof PLAYER_GROUPS)[number];

export interface StatisticColumn {
  id: string;
  heading: string;
  /** The legend's explanation of `heading`. */
  description: string;
  format: StatisticFormat;
  /** True when a higher value is worse. */
  isInverse: boolean;
  getValue: (row: PlayerRow) => number | null;
}

export interface ColumnOptions {
  group: PlayerGroup;
  span: 'single_game' | 'several_games';
  actions: TeamAction[];
  translator: Translator;
}

type ColumnId = keyof StatisticsStrings['columns'];

interface ColumnDefinition {
  id: ColumnId;
  /** The column is left out when one of these actions is disabled. */
  actionIds: BuiltInActionId[];
  getValue: StatisticColumn['getValue'];
  format?: StatisticFormat;
  isInverse?: boolean;
  isHiddenInSingleGame?: boolean;
}

function defineTotal(
  id: ColumnId & keyof PlayerTotals,
  actionIds: BuiltInActionId[],
): ColumnDefinition {
  return { id, actionIds, getValue: (row) => row.totals[id] };
}

function defineActionCount(id: ColumnId, actionId: BuiltInActionId): ColumnDefinition {
  return { id, actionIds: [actionId], getValue: (row) => row.actionCounts[actionId] ?? 0 };
}

const GAMES_PLAYED = { ...defineTotal('gamesPlayed', []), isHiddenInSingleGame: true };
const ASSISTS = defineTotal('assists', ['assist']);
const PENALTY_MINUTES = { ...defineTotal('penaltyMinutes', ['penalty']), isInverse: true };

const COLUMN_DEFINITIONS: Record<PlayerGroup, ColumnDefinition[]> = {
  skaters: [
    GAMES_PLAYED,
    defineTotal('goals', ['goal']),
    ASSISTS,
    {
      id: 'points',
      actionIds: ['goal', 'assist'],
      getValue: ({ totals }) => totals.goals + totals.assists,
    },
    {
      id: 'plusMinus',
      actionIds: ['goal', 'goal_against'],
      format: 'signed',
      // A goalie has plus-minus only from games played as a skater.
      getValue: ({ position, totals }) =>
        position === 'G' && totals.onIceGoals === 0 ? null : totals.plusMinus,
    },
    PENALTY_MINUTES,
    defineTotal('shotsOnGoal', ['shot_on_goal']),
    {
      id: 'shotPercentage',
      actionIds: ['goal', 'shot_on_goal'],
      format: 'percentage',
      getValue: (row) => computeShotPercentage(row.totals),
    },
    defineTotal('powerPlayGoals', ['goal']),
    defineTotal('shorthandedGoals', ['goal']),
    defineTotal('gameWinningGoals', ['goal']),
    {
      id: 'faceoffPercentage',
      actionIds: ['faceoff_won', 'faceoff_lost'],
      format: 'percentage',
      getValue: (row) => computeFaceoffPercentage(row.actionCounts),
    },
    defineActionCount('faceoffsWon', 'faceoff_won'),
    { ...defineActionCount('faceoffsLost', 'faceoff_lost'), isInverse: true },
    defineActionCount('missedShots', 'shot_missed'),
    defineActionCount('blockedShots', 'blocked_shot'),
    defineActionCount('hits', 'hit'),
    defineActionCount('takeaways', 'takeaway'),
    { ...defineActionCount('giveaways', 'giveaway'), isInverse: true },
  ],
  goalies: [
    GAMES_PLAYED,
    { ...defineTotal('gamesInNet', []), isHiddenInSingleGame: true },
    defineTotal('saves', ['save']),
    {
      id: 'savePercentage',
      actionIds: ['save', 'goal_against'],
      format: 'percentage',
      getValue: (row) => computeSavePercentage(row.totals),
    },
    { ...defineTotal('goalsAgainst', ['goal_against']), isInverse: true },
    {
      id: 'goalsAgainstAverage',
      actionIds: ['goal_against'],
      format: 'average',
      isInverse: true,
      getValue: (row) => computeGoalsAgainstAverage(row.totals),
    },
    {
      id: 'timeInNet',
      actionIds: [],
      format: 'duration',
      getValue: ({ totals }) => (totals.secondsInNet === 0 ? null : totals.secondsInNet),
    },
    defineTotal('wins', []),
    { ...defineTotal('losses', []), isInverse: true },
    defineTotal('ties', []),
    defineTotal('shutouts', ['goal_against']),
    ASSISTS,
    PENALTY_MINUTES,
  ],
};

/** The one definition of table columns, for screens, reports and exports. */
export function listColumns({
  group,
  span,
  actions,
  translator,
}: ColumnOptions): StatisticColumn[] {
  const builtInColumns = COLUMN_DEFINITIONS[group]
    .filter((definition) => span === 'several_games' || !definition.isHiddenInSingleGame)
    .filter((definition) => areActionsEnabled(actions, definition.actionIds))
    .map(({ id, getValue, format = 'count', isInverse = false }): StatisticColumn => ({
      id,
      getValue,
      format,
      isInverse,
      heading: translator.t(`columns.${id}.heading`),
      description: translator.t(`columns.${id}.description`),
    }));
  const customActions = listCustomActions(actions).filter((action) => action.enabled);
  return [...builtInColumns, ...customActions.map(createCustomColumn)];
}

function createCustomColumn({ id, label, isInverse }: TeamAction): StatisticColumn {
  return {
    id,
    heading: label,
    description: label,
    format: 'count',
    isInverse,
    getValue: (row) => row.actionCounts[id] ?? 0,
  };
}
