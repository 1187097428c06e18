import { getScoringSide } from '../game/builtInActions';
import { formatClock } from '../game/clockText';
import type { GameDetail } from '../game/gameDetail';
import { SHOOTOUT_PERIOD } from '../game/gameTime';
import { formatScore } from '../game/score';
import type { Side } from '../game/side';
import { isActionEnabled } from '../game/teamActions';
import { getPeriodAbbreviation, getPeriodName, joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import { analyzeGame } from '../statistics/analyzeGame';
import type { BoxScore } from '../statistics/boxScore';
import { PLAYER_GROUPS } from '../statistics/columnDefinitions';
import { computeBoxScore } from '../statistics/computeBoxScore';
import { describeEvent } from '../statistics/describeEvent';
import { describeGameStatus, formatPeriodScores, listGameNotes } from '../statistics/describeGame';
import { countEntryGaps } from '../statistics/entryNotes';
import { buildPeriodTable } from '../statistics/buildPeriodTable';
import { isRecorded } from '../statistics/scope';
import { computeScoreSheet, groupByPeriod, type ScoreSheetEntry } from '../statistics/scoreSheet';
import { listShotMarkers } from '../statistics/shotMap';
import { buildTeamComparison } from '../statistics/buildTeamComparison';
import {
  buildLeaderSection,
  buildLegend,
  buildPlayerSection,
  buildPlayerTables,
  buildSummarySection,
  removeEmptySections,
  type PlayerTables,
} from './buildSections';
import type { Report, ReportRow, ScoreHeader, TableSection } from './report';

const TAGS = ['power_play', 'short_handed', 'penaltyShot', 'emptyNet'] as const;

const CONTENT_BUILDERS = {
  single: buildSingleContent,
  game: buildGameContent,
  sheet: buildScoreSheetContent,
};

interface GameStatistics {
  detail: GameDetail;
  boxScore: BoxScore;
  tables: PlayerTables;
}

type ReportContent = Pick<Report, 'sections' | 'legend'>;

/** Returns the report of one tab of the game statistics. */
export function buildGameReport(
  scope: keyof typeof CONTENT_BUILDERS,
  detail: GameDetail,
  translator: Translator,
): Report {
  const { t } = translator;
  const { game, team, tournament } = detail;
  const boxScore = computeBoxScore(detail);
  const tables = buildPlayerTables(boxScore.players, detail, 'single_game', translator);
  const statistics = { detail, boxScore, tables };
  const { sections, legend } = CONTENT_BUILDERS[scope](statistics, translator);
  const title = t(`report.titles.${scope}`);
  const date = translator.formatDate(game.startsAt, 'full');
  const { ending } = boxScore;
  const endingLegend =
    ending === 'overtime' || ending === 'shootout'
      ? [{ heading: t(`periods.${ending}Abbreviation`), description: t(`periods.${ending}`) }]
      : [];
  return {
    teamId: game.teamId,
    scope,
    scopeId: game.id,
    subject: joinLabels([title, `${team.name} ${formatScore(boxScore)} ${game.opponent}`, date]),
    title,
    subtitle: joinLabels([tournament.name, date, t(game.home ? 'game.home' : 'game.away')]),
    header: buildScoreHeader(statistics, translator),
    sections: removeEmptySections([buildLeaderSection(tables, translator), ...sections]),
    legend: [...buildLegend(legend), ...endingLegend],
  };
}

function buildScoreHeader(
  { detail, boxScore }: GameStatistics,
  translator: Translator,
): ScoreHeader {
  function describeShots(side: Side, actionId: string): string {
    if (!isRecorded(boxScore) || !isActionEnabled(detail.actions, actionId)) return '';
    return translator.t('game.shots', { count: boxScore.sides[side].shotsOnGoal });
  }

  return {
    kind: 'score',
    status: describeGameStatus(boxScore, translator),
    periodScores: formatPeriodScores(boxScore),
    us: {
      name: detail.team.name,
      score: boxScore.scoreFor,
      shots: describeShots('us', 'shot_on_goal'),
    },
    opponent: {
      name: detail.game.opponent,
      score: boxScore.scoreAgainst,
      shots: describeShots('opponent', 'save'),
    },
  };
}

function buildSingleContent(
  { detail: { actions }, boxScore, tables }: GameStatistics,
  translator: Translator,
): ReportContent {
  const notes = listGameNotes(boxScore, actions, translator);
  const missingPlayerCount = countEntryGaps('missingPlayer', boxScore, actions);
  if (missingPlayerCount > 0) {
    notes.unshift(translator.t('game.missingPlayers', { count: missingPlayerCount }));
  }
  return {
    sections: [
      ...PLAYER_GROUPS.map((group) => buildPlayerSection(tables, group, translator)),
      { kind: 'notes', notes },
    ],
    legend: PLAYER_GROUPS.flatMap((group) => tables[group].columns),
  };
}

function buildGameContent(
  { detail, boxScore }: GameStatistics,
  translator: Translator,
): ReportContent {
  const { t } = translator;
  const { game, team, events, actions } = detail;
  const comparison = buildTeamComparison(boxScore, actions, translator);
  const powerPlayLegend = {
    heading: t('comparison.powerPlayGoals'),
    description: t('report.powerPlayLegend'),
  };
  const periods = boxScore.periods.map(({ period }) => period);
  return {
    sections: [
      {
        kind: 'shotMap',
        shots: listShotMarkers(events).filter(({ actionId }) => isActionEnabled(actions, actionId)),
      },
      buildSummarySection({
        title: t('game.tabs.game'),
        headings: [team.name, game.opponent],
        rows: comparison.map(({ label, us, opponent }) => ({
          id: label,
          label,
          values: [us.text, opponent.text],
        })),
      }),
      buildSummarySection({
        title: t('table.byPeriod'),
        headings: [
          ...periods.map((period) => getPeriodAbbreviation(game, period, translator)),
          t('table.total'),
        ],
        rows: buildPeriodTable(boxScore.periods, actions, translator).map(
          ({ actionId, label, counts, total }) => ({
            id: actionId,
            label,
            values: [...counts, total],
          }),
        ),
      }),
    ],
    legend: comparison.some(({ label }) => label === powerPlayLegend.heading)
      ? [powerPlayLegend]
      : [],
  };
}

function buildScoreSheetContent({ detail }: GameStatistics, translator: Translator): ReportContent {
  const { t } = translator;
  const periods = groupByPeriod(computeScoreSheet(analyzeGame(detail), detail.actions));
  return {
    sections: periods.map((group): TableSection => ({
      kind: 'table',
      title: joinLabels([getPeriodName(detail.game, group.period, translator), formatScore(group)]),
      columns: [
        { kind: 'key', heading: t('report.time') },
        { kind: 'text', heading: t('report.action') },
        { kind: 'text', heading: t('report.details') },
        { kind: 'value', heading: t('report.score') },
      ],
      rows: group.entries.map((entry) => buildEventRow(entry, detail, translator)),
    })),
    legend: TAGS.map((tag) => ({
      heading: t(`tags.${tag}.heading`),
      description: t(`tags.${tag}.description`),
    })),
  };
}

function buildEventRow(
  entry: ScoreSheetEntry,
  detail: GameDetail,
  translator: Translator,
): ReportRow {
  const { event } = entry;
  const description = describeEvent(entry, detail, translator);
  const time =
    event.period === SHOOTOUT_PERIOD
      ? translator.t('periods.shootoutAbbreviation')
      : formatClock(event.clockSeconds);
  const action = [description.title, ...description.tags.map((tag) => `(${tag})`)].join(' ');
  return {
    cells: [time, action, description.detail, formatScore(entry)].map((text) => ({ text })),
    scoringSide: getScoringSide(event.actionTypeId),
  };
}
