import { joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import { getFullName } from '../records/player';
import { OUTCOME_FIELDS } from '../statistics/boxScore';
import type { PlayerDetail, PlayerSummary } from '../statistics/playerSummary';
import { describeScope } from '../statistics/scope';
import {
  buildInsightSection,
  buildLegend,
  buildSummarySection,
  buildValueColumn,
  listInsightLegend,
  removeEmptySections,
} from './buildSections';
import type { Report, TableSection } from './report';

/** `summary` is the player page's content, built with the same `translator`. */
export function buildPlayerReport(
  { player, scope }: PlayerDetail,
  summary: PlayerSummary,
  translator: Translator,
): Report {
  const { t } = translator;
  const title = t('report.titles.player');
  const name = `${player.number ?? ''} ${getFullName(player)}`.trim();
  const outcomeLegend = Object.values(OUTCOME_FIELDS).map((id) => ({
    heading: t(`columns.${id}.heading`),
    description: t(`columns.${id}.description`),
  }));
  return {
    teamId: player.teamId,
    scope: 'player',
    scopeId: player.id,
    subject: joinLabels([
      title,
      getFullName(player),
      scope.team.name,
      describeScope(scope, translator),
    ]),
    title,
    subtitle: joinLabels([
      t(`positions.${player.position}`),
      scope.team.name,
      describeScope(scope, translator),
    ]),
    header: { kind: 'figures', name, figures: summary.headline },
    sections: removeEmptySections([
      buildInsightSection(summary.insights, translator),
      { kind: 'figures', title: t('player.totals'), figures: summary.totals },
      { kind: 'notes', notes: summary.notes.map(({ text }) => text) },
      { kind: 'shotMap', shots: summary.shots },
      summary.zones && buildSummarySection(summary.zones),
      summary.zones && { kind: 'notes', notes: [t('zones.note')] },
      buildSummarySection(summary.seasons),
      buildGameLogSection(summary, translator),
    ]),
    legend: buildLegend([
      ...summary.legend,
      ...outcomeLegend,
      ...listInsightLegend(summary.insights, translator),
    ]),
  };
}

function buildGameLogSection(
  { gameLog, gameLogHeadings }: PlayerSummary,
  { t, formatDate }: Translator,
): TableSection {
  return {
    kind: 'table',
    title: t('player.gameLog'),
    columns: [
      { kind: 'key', heading: t('report.date') },
      { kind: 'text', heading: t('report.opponent') },
      ...[t('report.score'), ...gameLogHeadings].map(buildValueColumn),
    ],
    rows: gameLog.map(({ startsAt, opponent, outcomeLetter, score, values }) => ({
      cells: [
        formatDate(startsAt, 'numeric').replace(/\s/g, ''),
        opponent,
        `${outcomeLetter} ${score}`,
        ...values,
      ].map((text) => ({ text })),
    })),
  };
}
