import { joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import { OUTCOME_FIELDS } from '../statistics/boxScore';
import { PLAYER_GROUPS } from '../statistics/columnDefinitions';
import { listEntryNotes } from '../statistics/entryNotes';
import { describeScope, type ScopeDetail } from '../statistics/scope';
import { sumBoxScores } from '../statistics/sumBoxScores';
import { buildTeamSummary, listTeamFigures } from '../statistics/teamSummary';
import {
  buildInsightSection,
  buildLeaderSection,
  buildLegend,
  buildPlayerSection,
  buildPlayerTables,
  buildSummarySection,
  listInsightLegend,
  removeEmptySections,
} from './buildSections';
import type { Report } from './report';

/** Returns the report of a tournament, a season or all seasons. */
export function buildScopeReport(scope: ScopeDetail, translator: Translator): Report {
  const { t } = translator;
  const { team, games } = scope;
  const totals = sumBoxScores(games.map((game) => game.boxScore));
  const tables = buildPlayerTables(totals.players, scope, 'several_games', translator);
  const summary = buildTeamSummary(scope, translator);
  const figures = listTeamFigures(scope, translator);
  const notes = [
    ...PLAYER_GROUPS.flatMap((group) => listEntryNotes(scope, group, translator)),
    ...summary.notes,
  ];
  const figureLegend = [
    {
      heading: t('team.record'),
      description: Object.values(OUTCOME_FIELDS)
        .map((id) => t(`columns.${id}.description`))
        .join('–'),
    },
    { heading: t('team.powerPlayPercentage'), description: t('comparison.powerPlayGoals') },
    { heading: t('team.penaltyKillPercentage'), description: t('team.penaltyKill') },
  ].filter(({ heading }) => figures.some(({ label }) => label === heading));
  const scopeKey = getScopeKey(scope);
  const title = t(`report.titles.${scopeKey.scope}`);
  return {
    ...scopeKey,
    teamId: team.id,
    subject: joinLabels([title, team.name, describeScope(scope, translator)]),
    title,
    subtitle: joinLabels([team.category, describeScope(scope, translator)]),
    header: { kind: 'figures', name: team.name, figures },
    sections: removeEmptySections([
      buildLeaderSection(tables, translator),
      buildInsightSection(summary.insights, translator),
      ...PLAYER_GROUPS.map((group) => buildPlayerSection(tables, group, translator)),
      {
        kind: 'notes',
        notes: [t('table.highlightNote'), ...new Set(notes.map(({ text }) => text))],
      },
      { kind: 'figures', title: t('team.title'), figures: summary.rates },
      summary.periods && buildSummarySection(summary.periods),
      { kind: 'shotMap', shots: summary.shots },
      buildSummarySection(summary.venues),
      buildSummarySection(summary.opponents),
    ]),
    legend: buildLegend([
      ...PLAYER_GROUPS.flatMap((group) => tables[group].columns),
      ...figureLegend,
      ...listInsightLegend(summary.insights, translator),
    ]),
  };
}

function getScopeKey({ team, season, tournament }: ScopeDetail): Pick<Report, 'scope' | 'scopeId'> {
  if (tournament) return { scope: 'tournament', scopeId: tournament.id };
  if (season) return { scope: 'season', scopeId: season.id };
  return { scope: 'all_seasons', scopeId: team.id };
}
