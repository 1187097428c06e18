import type { TeamAction } from '../game/teamActions';
import type { Translator } from '../locales/translator';
import { getFullName, getNumberedName, getShortName, type Player } from '../records/player';
import type { PlayerRow } from '../statistics/boxScore';
import type { ColumnOptions, PlayerGroup } from '../statistics/columnDefinitions';
import { NO_VALUE } from '../statistics/formatStatistic';
import type { Insights } from '../statistics/insights/buildInsights';
import {
  buildPlayerTable,
  DEFAULT_SORTS,
  sortPlayerTable,
  type PlayerTable,
} from '../statistics/playerTable';
import type { SummaryTableModel } from '../statistics/summaryModels';
import type {
  Callout,
  CalloutSection,
  LegendEntry,
  ReportColumn,
  ReportSection,
  TableSection,
} from './report';

export type PlayerTables = Record<PlayerGroup, PlayerTable>;

const LEADER_COLUMNS = [
  { group: 'skaters', columnId: 'points' },
  { group: 'skaters', columnId: 'goals' },
  { group: 'skaters', columnId: 'shotsOnGoal' },
  { group: 'goalies', columnId: 'saves' },
] as const;

/** Returns both tables in the order in which the screens first show them. */
export function buildPlayerTables(
  playerRows: PlayerRow[],
  { players, actions }: { players: Player[]; actions: TeamAction[] },
  span: ColumnOptions['span'],
  translator: Translator,
): PlayerTables {
  const buildTable = (group: PlayerGroup): PlayerTable =>
    sortPlayerTable(
      buildPlayerTable(playerRows, players, { group, span, actions, translator }),
      DEFAULT_SORTS[group],
    );
  return { skaters: buildTable('skaters'), goalies: buildTable('goalies') };
}

export function buildValueColumn(heading: string): ReportColumn {
  return { kind: 'value', heading };
}

export function buildPlayerSection(
  tables: PlayerTables,
  group: PlayerGroup,
  { t }: Translator,
): TableSection {
  const { columns, rows } = tables[group];
  return {
    kind: 'table',
    title: t(`table.${group}`),
    columns: [
      { kind: 'key', heading: t('report.number') },
      { kind: 'text', heading: t('table.player') },
      ...columns.map(({ heading }) => buildValueColumn(heading)),
    ],
    rows: rows.map(({ player, cells }) => ({
      cells: [
        { text: String(player.number ?? NO_VALUE) },
        { text: getFullName(player), shortText: getShortName(player) },
        ...cells,
      ],
    })),
  };
}

export function buildSummarySection({ title, headings, rows }: SummaryTableModel): TableSection {
  return {
    kind: 'table',
    title,
    columns: [{ kind: 'text', heading: '' }, ...headings.map(buildValueColumn)],
    rows: rows.map(({ label, values }) => ({
      cells: [label, ...values].map((value) => ({ text: String(value) })),
    })),
  };
}

/** Names the leaders in points, goals, shots on goal and saves. Tied players are all named. */
export function buildLeaderSection(tables: PlayerTables, { t }: Translator): CalloutSection {
  const callouts = LEADER_COLUMNS.flatMap(({ group, columnId }): Callout[] => {
    const { columns, rows } = tables[group];
    const columnIndex = columns.findIndex(({ id }) => id === columnId);
    const column = columns[columnIndex];
    const maxValue = Math.max(0, ...rows.map(({ cells }) => cells[columnIndex]?.value ?? 0));
    if (!column || maxValue === 0) return [];
    const names = rows
      .filter(({ cells }) => cells[columnIndex]?.value === maxValue)
      .map(({ player }) => getNumberedName(player));
    return [
      {
        badge: String(maxValue),
        tone: 'primary',
        title: column.description,
        detail: names.join(', '),
      },
    ];
  });
  return { kind: 'callouts', title: t('report.highlights'), callouts };
}

/** Leaves out pending topics, whose text asks the coach to record more games. */
export function buildInsightSection(
  { strengths, weaknesses, notice }: Insights,
  { t }: Translator,
): CalloutSection {
  const callouts = [
    ...strengths.map((claim): Callout => ({
      badge: '▲',
      tone: 'positive',
      ...claim,
    })),
    ...weaknesses.map((claim): Callout => ({
      badge: '▼',
      tone: 'negative',
      ...claim,
    })),
  ];
  if (notice) callouts.push({ badge: NO_VALUE, tone: 'neutral', title: '', detail: notice });
  return { kind: 'callouts', title: t('insights.title'), callouts };
}

export function listInsightLegend({ notice }: Insights, { t }: Translator): LegendEntry[] {
  if (notice) return [];
  return [
    { heading: '▲', description: t('insights.strength') },
    { heading: '▼', description: t('insights.weakness') },
  ];
}

/** Lists each abbreviation once. A heading that is written out in full is left out. */
export function buildLegend(entries: LegendEntry[]): LegendEntry[] {
  const descriptionsByHeading = new Map(
    entries
      .filter(({ heading, description }) => heading !== description)
      .map(({ heading, description }) => [heading, description]),
  );
  return [...descriptionsByHeading].map(([heading, description]) => ({ heading, description }));
}

export function removeEmptySections(sections: (ReportSection | null)[]): ReportSection[] {
  return sections
    .filter((section) => section !== null)
    .filter((section) => countItems(section) > 0);
}

function countItems(section: ReportSection): number {
  switch (section.kind) {
    case 'table':
      return section.rows.length;
    case 'callouts':
      return section.callouts.length;
    case 'figures':
      return section.figures.length;
    case 'shotMap':
      return section.shots.length;
    case 'notes':
      return section.notes.length;
  }
}
