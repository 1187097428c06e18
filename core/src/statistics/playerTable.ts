import { findPlayer } from '../game/gameDetail';
import { comparePlayers, type Player } from '../records/player';
import type { PlayerRow } from './boxScore';
import {
  listColumns,
  type ColumnOptions,
  type PlayerGroup,
  type StatisticColumn,
} from './columnDefinitions';
import { formatStatistic } from './formatStatistic';
import { computeHighlights, type Highlight } from './computeHighlights';

interface PlayerTableRow {
  player: Player;
  /** One cell for each column. */
  cells: { value: number | null; text: string; highlight: Highlight | null }[];
}

export interface PlayerTable {
  columns: StatisticColumn[];
  rows: PlayerTableRow[];
}

export interface TableSort {
  columnId: string;
  direction: 'ascending' | 'descending';
}

export const DEFAULT_SORTS: Record<PlayerGroup, TableSort> = {
  skaters: { columnId: 'points', direction: 'descending' },
  goalies: { columnId: 'saves', direction: 'descending' },
};

/** Returns the skater or goalie table, ordered by jersey number. */
export function buildPlayerTable(
  playerRows: PlayerRow[],
  roster: Player[],
  options: ColumnOptions,
): PlayerTable {
  const columns = listColumns(options);
  const rows = playerRows.flatMap((row): PlayerTableRow[] => {
    const rosterPlayer = findPlayer(roster, row.playerId);
    if (!rosterPlayer) return [];
    const player = row.position
      ? { ...rosterPlayer, number: row.number, position: row.position }
      : rosterPlayer;
    if (!isInGroup(options.group, player, row)) return [];
    const cells = columns.map((column) => {
      const value = column.getValue(row);
      return {
        value,
        text: formatStatistic(value, column.format, options.translator),
        highlight: null,
      };
    });
    return [{ player, cells }];
  });
  rows.sort((first, second) => comparePlayers(first.player, second.player));
  return options.span === 'several_games' ? addHighlights({ columns, rows }) : { columns, rows };
}

function addHighlights({ columns, rows }: PlayerTable): PlayerTable {
  const highlightsByColumn = columns.map((column, columnIndex) =>
    computeHighlights(
      rows.flatMap((row) => row.cells[columnIndex] ?? []),
      column,
    ),
  );
  return {
    columns,
    rows: rows.map(({ player, cells }, rowIndex) => ({
      player,
      cells: cells.map((cell, columnIndex) => ({
        ...cell,
        highlight: highlightsByColumn[columnIndex]?.[rowIndex] ?? null,
      })),
    })),
  };
}

/** Both groups list a skater who was put in goal, and a goalie with a shot on goal or plus-minus. */
function isInGroup(group: PlayerGroup, player: Player, { totals }: PlayerRow): boolean {
  const isGoalie = player.position === 'G';
  return group === 'goalies'
    ? isGoalie || totals.gamesInNet > 0
    : !isGoalie || totals.shotsOnGoal > 0 || totals.onIceGoals > 0;
}

/** Rows without a value come last in both directions. Ties keep their order. */
export function sortPlayerTable(table: PlayerTable, sort: TableSort): PlayerTable {
  const columnIndex = table.columns.findIndex((column) => column.id === sort.columnId);
  const rows = [...table.rows].sort((firstRow, secondRow) => {
    const first = firstRow.cells[columnIndex]?.value ?? null;
    const second = secondRow.cells[columnIndex]?.value ?? null;
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    return sort.direction === 'ascending' ? first - second : second - first;
  });
  return { ...table, rows };
}
