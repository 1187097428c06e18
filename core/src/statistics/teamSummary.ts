import { computeWinLossRecord, formatScore, formatWinLossRecord } from '../game/score';
import { isActionEnabled } from '../game/teamActions';
import { getPeriodAbbreviation } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import { listEntryNotes, type EntryNote } from './entryNotes';
import { formatPercentage, formatStatistic, NO_VALUE } from './formatStatistic';
import { buildGameChart } from './buildGameChart';
import type { Insights } from './insights/buildInsights';
import { computeTeamInsights } from './insights/computeTeamInsights';
import type { GameWithBoxScore, ScopeGames } from './scope';
import type { ShotMarker } from './shotMap';
import { listScopeShots } from './shotZones';
import type { Figure, GameChartModel, SummaryTableModel } from './summaryModels';
import { sumPeriods } from './sumPeriods';
import { sumValues } from './sumValues';
import { listTeamRates } from './teamRates';

const RATE_LABEL_KEYS = {
  shotShare: 'team.shotShare',
  faceoffs: 'comparison.faceoffsWon',
  powerPlay: 'comparison.powerPlayGoals',
  penaltyKill: 'team.penaltyKill',
} as const;

export interface RateFigure extends Figure {
  percentage: number | null;
  /** The counts behind `value`: "12 of 52". */
  detail: string;
}

export interface TeamSummary {
  insights: Insights;
  rates: RateFigure[];
  notes: EntryNote[];
  trend: GameChartModel | null;
  periods: SummaryTableModel | null;
  venues: SummaryTableModel;
  opponents: SummaryTableModel;
  shots: ShotMarker[];
}

/** Returns the headline figures: record, goals, PP% and PK%. */
export function listTeamFigures(scope: ScopeGames, translator: Translator): Figure[] {
  const { t } = translator;
  const specialTeamFigures = listTeamRates(scope).flatMap(({ id, percentage }) =>
    id === 'powerPlay' || id === 'penaltyKill'
      ? {
          label: t(`team.${id}Percentage`),
          value: formatStatistic(percentage, 'percentage', translator),
        }
      : [],
  );
  return [
    { label: t('team.record'), value: formatRecord(scope.games) },
    { label: t('team.goals'), value: formatGoals(scope.games) },
    ...specialTeamFigures,
  ];
}

export function buildTeamSummary(scope: ScopeGames, translator: Translator): TeamSummary {
  const { t } = translator;
  const { games } = scope;
  const shots = listScopeShots(scope);
  const venues = [
    { label: t('game.home'), games: games.filter(({ game }) => game.home) },
    { label: t('game.away'), games: games.filter(({ game }) => !game.home) },
  ];
  return {
    insights: computeTeamInsights(scope, shots, translator),
    rates: listTeamRates(scope).map(({ id, count, total, percentage }) => ({
      label: t(RATE_LABEL_KEYS[id]),
      value: formatPercentage(percentage, translator),
      percentage,
      detail: t('values.ratio', { part: count, total }),
    })),
    notes: listEntryNotes(scope, 'team', translator),
    trend: buildGameChart(
      games,
      {
        kind: 'goals',
        title: t('team.trend'),
        series: [
          { label: t('team.goalsFor'), getValue: ({ boxScore }) => boxScore.scoreFor },
          {
            label: t('actionTotals.goal_against'),
            getValue: ({ boxScore }) => boxScore.scoreAgainst,
          },
        ],
      },
      translator,
    ),
    periods: buildScopePeriodTable(scope, translator),
    venues: buildRecordTable(t('team.venues'), venues, translator),
    opponents: buildRecordTable(t('team.opponents'), groupByOpponent(games), translator),
    shots: shots.markers,
  };
}

function buildScopePeriodTable(
  { games, actions }: ScopeGames,
  translator: Translator,
): SummaryTableModel | null {
  const { t } = translator;
  const { format, periods } = sumPeriods(games);
  const hasShots = games.some(({ boxScore }) => boxScore.hasShots);
  const hasSaves = games.some(({ boxScore }) => boxScore.hasSaves);
  const definitions = [
    { field: 'goalsFor', actionId: 'goal', label: t('team.goalsFor'), isEntered: true },
    {
      field: 'goalsAgainst',
      actionId: 'goal_against',
      label: t('actionTotals.goal_against'),
      isEntered: true,
    },
    { field: 'shotsFor', actionId: 'shot_on_goal', label: t('team.shotsFor'), isEntered: hasShots },
    { field: 'shotsAgainst', actionId: 'save', label: t('team.shotsAgainst'), isEntered: hasSaves },
  ] as const;
  const rows = definitions
    .filter(({ actionId }) => isActionEnabled(actions, actionId))
    .map(({ field, label, isEntered }) => {
      const counts = [
        ...periods.map((period) => period[field]),
        sumValues(periods, (period) => period[field]),
      ];
      return { id: field, label, values: isEntered ? counts : counts.map(() => NO_VALUE) };
    });
  if (periods.length === 0 || rows.length === 0) return null;
  const periodHeadings = periods.map(({ period }) =>
    getPeriodAbbreviation(format, period, translator),
  );
  return { title: t('table.byPeriod'), headings: [...periodHeadings, t('table.total')], rows };
}

interface GameGroup {
  label: string;
  games: GameWithBoxScore[];
}

/** Opponents are typed for each game, so names that differ only in case or spacing are one team. */
function groupByOpponent(games: GameWithBoxScore[]): GameGroup[] {
  const groups = new Map<string, GameGroup>();
  for (const entry of games) {
    const key = entry.game.opponent.normalize().toLowerCase().replace(/\s+/g, ' ');
    const group = groups.get(key) ?? { label: entry.game.opponent, games: [] };
    group.games.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => first.label.localeCompare(second.label));
}

function buildRecordTable(
  title: string,
  groups: GameGroup[],
  { t }: Translator,
): SummaryTableModel {
  return {
    title,
    headings: [t('columns.gamesPlayed.heading'), t('team.goals'), t('team.winLossTie')],
    rows: groups.map(({ label, games }) => ({
      id: label,
      label,
      values: [games.length, formatGoals(games), formatRecord(games)],
    })),
  };
}

function formatRecord(games: GameWithBoxScore[]): string {
  return formatWinLossRecord(computeWinLossRecord(games.map((game) => game.boxScore)));
}

function formatGoals(games: GameWithBoxScore[]): string {
  return formatScore({
    scoreFor: sumValues(games, ({ boxScore }) => boxScore.scoreFor),
    scoreAgainst: sumValues(games, ({ boxScore }) => boxScore.scoreAgainst),
  });
}
