import type { ReportCell, ReportRow, TableSection } from '../report';
import {
  escapeHtml,
  preventPageBreak,
  renderSectionTitle,
  REPORT_COLORS,
  TONE_STYLES,
  type PageLayout,
} from './markup';
import { splitTable, type SizedColumn } from './splitTable';

/** The first part of a longer table may continue on the next page, under a repeated heading row. */
const MAX_UNBROKEN_ROW_COUNT = 12;

const HIGHLIGHT_STYLES = {
  best: `${TONE_STYLES.positive};font-weight:700`,
  worst: `${TONE_STYLES.negative};text-decoration:underline`,
};

const GOAL_STYLES = {
  us: `${TONE_STYLES.primary};font-weight:700`,
  opponent: `${TONE_STYLES.opponent};font-weight:700`,
};

/** Cells inherit their style from the table, since Gmail clips a body above about 100 kB. */
export function renderTable(table: TableSection, layout: PageLayout): string {
  const parts = splitTable(table, layout).map((columns, partIndex) => {
    const style = [
      'table-layout:fixed',
      'border-collapse:collapse',
      `border-bottom:1px solid ${REPORT_COLORS.border}`,
      `margin-top:${partIndex === 0 ? 0 : 14}px`,
      `font-size:${layout.tableFontSize}px`,
      `text-align:${getDefaultAlignment(columns)}`,
    ].join(';');
    const html = [
      partIndex === 0 ? renderSectionTitle(table.title) : '',
      `<table width="100%" cellpadding="3" cellspacing="0" style="${style}">`,
      renderHeadingRow(columns),
      ...table.rows.map((row, rowIndex) => renderRow(row, rowIndex, columns, layout)),
      '</table>',
    ].join('\n');
    return partIndex === 0 && table.rows.length > MAX_UNBROKEN_ROW_COUNT
      ? html
      : preventPageBreak(html);
  });
  return parts.join('');
}

function getAlignment({ kind }: SizedColumn): string {
  return kind === 'value' ? 'center' : 'left';
}

/** Returns the alignment of most columns, which their cells then need not repeat. */
function getDefaultAlignment(columns: SizedColumn[]): string {
  return columns.filter(({ kind }) => kind === 'value').length > columns.length / 2
    ? 'center'
    : 'left';
}

function renderHeadingRow(columns: SizedColumn[]): string {
  const cells = columns.map((column) => {
    const width = column.kind === 'text' ? '' : ` width="${(column.width * 100).toFixed(1)}%"`;
    const padding = column.kind === 'value' ? '6px 1px' : '6px 3px';
    return `<th scope="col" align="${getAlignment(column)}"${width} style="padding:${padding}">${escapeHtml(column.heading)}</th>`;
  });
  return `<thead><tr style="${TONE_STYLES.neutral};font-size:.9em">${cells.join('')}</tr></thead>`;
}

function renderRow(
  row: ReportRow,
  rowIndex: number,
  columns: SizedColumn[],
  layout: PageLayout,
): string {
  const defaultAlignment = getDefaultAlignment(columns);
  const cells = columns.map((column) => {
    const alignment = getAlignment(column);
    return renderCell(
      row.cells[column.cellIndex] ?? { text: '' },
      alignment === defaultAlignment ? '' : ` align="${alignment}"`,
      layout,
    );
  });
  return `<tr${getRowAttributes(row, rowIndex)}>${cells.join('')}</tr>`;
}

function getRowAttributes({ scoringSide }: ReportRow, rowIndex: number): string {
  if (scoringSide) return ` style="${GOAL_STYLES[scoringSide]}"`;
  return rowIndex % 2 === 1 ? ` bgcolor="${REPORT_COLORS.background}"` : '';
}

function renderCell(
  { text, shortText = text, highlight }: ReportCell,
  attributes: string,
  { isPrint }: PageLayout,
): string {
  const style = highlight ? ` style="${HIGHLIGHT_STYLES[highlight]}"` : '';
  return `<td${attributes}${style}>${escapeHtml(isPrint ? text : shortText)}</td>`;
}
