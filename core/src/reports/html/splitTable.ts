import { sumValues } from '../../statistics/sumValues';
import type { ReportColumn, TableSection } from '../report';
import type { PageLayout } from './markup';

// Widths are in em, and large enough for the widest of the fallback fonts.
const CHARACTER_WIDTH = 0.6;
const HEADING_CHARACTER_WIDTH = 0.66;
const CELL_PADDING = 0.7;
const MIN_VALUE_WIDTH = 2.1;
const MIN_TEXT_WIDTHS = { mail: 6.5, print: 12 };

/** A longer word is broken across lines. */
const MAX_WORD_LENGTH = 14;

/** The fraction of the table's width by which `groupColumns` narrows each attempt. */
const WIDTH_STEP = 0.02;

/** Value columns take half of the unused width, and grow by at most this factor. */
const MAX_VALUE_SCALE = 1.8;

export interface SizedColumn extends ReportColumn {
  /** The index of the column's cell in each row. */
  cellIndex: number;
  /** A fraction of the table's width. */
  width: number;
}

/**
 * Mail and paper cannot scroll sideways, so a wide table becomes several parts that each fit
 * `layout.width`. Every part repeats the key and text columns.
 */
export function splitTable(table: TableSection, layout: PageLayout): SizedColumn[][] {
  const columns = table.columns.map((column, cellIndex) => {
    const texts = table.rows.map(({ cells }) => cells[cellIndex]?.text ?? '');
    const pixelWidth = estimateWidth(column, texts, layout) * layout.tableFontSize;
    return { ...column, cellIndex, width: pixelWidth / layout.width };
  });
  const repeatedColumns = columns.filter(({ kind }) => kind !== 'value');
  const valueColumns = columns.filter(({ kind }) => kind === 'value');
  const availableWidth = 1 - sumWidths(repeatedColumns);
  return groupColumns(valueColumns, availableWidth).map((group) => [
    ...repeatedColumns,
    ...widenColumns(group, availableWidth),
  ]);
}

function widenColumns(columns: SizedColumn[], availableWidth: number): SizedColumn[] {
  if (columns.length === 1) return columns;
  const unusedWidth = Math.max(0, availableWidth - sumWidths(columns));
  const scale = Math.min(MAX_VALUE_SCALE, 1 + unusedWidth / 2 / sumWidths(columns));
  return columns.map((column) => ({ ...column, width: column.width * scale }));
}

/** Returns the fewest groups that fit, made as even as possible to avoid a group of one column. */
function groupColumns(columns: SizedColumn[], availableWidth: number): SizedColumn[][] {
  let groups = fillGroups(columns, availableWidth);
  for (let width = availableWidth; width > 0; width -= WIDTH_STEP) {
    const narrowerGroups = fillGroups(columns, width);
    if (narrowerGroups.length > groups.length) break;
    groups = narrowerGroups;
  }
  return groups;
}

function fillGroups(columns: SizedColumn[], maxWidth: number): SizedColumn[][] {
  const groups: SizedColumn[][] = [];
  for (const column of columns) {
    const group = groups.at(-1);
    if (group && sumWidths([...group, column]) <= maxWidth) group.push(column);
    else groups.push([column]);
  }
  return groups;
}

function getLongestWordLength(texts: string[]): number {
  const words = texts.flatMap((text) => text.split(' '));
  return Math.min(MAX_WORD_LENGTH, Math.max(...words.map((word) => word.length)));
}

function estimateWidth(
  { kind, heading }: ReportColumn,
  texts: string[],
  { isPrint }: PageLayout,
): number {
  if (kind === 'text') {
    return Math.max(
      MIN_TEXT_WIDTHS[isPrint ? 'print' : 'mail'],
      getLongestWordLength(texts) * CHARACTER_WIDTH + CELL_PADDING,
    );
  }
  const wordLength = getLongestWordLength([heading]);
  const textLength = Math.max(...texts.map((text) => text.length));
  return Math.max(
    MIN_VALUE_WIDTH,
    wordLength * HEADING_CHARACTER_WIDTH + CELL_PADDING,
    textLength * CHARACTER_WIDTH + CELL_PADDING,
  );
}

function sumWidths(columns: SizedColumn[]): number {
  return sumValues(columns, (column) => column.width);
}
