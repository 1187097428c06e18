/** The colours of the app's light theme. */
export const REPORT_COLORS = {
  background: '#F2F5F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EEF5',
  border: '#DFE5EE',
  text: '#0F1D33',
  textMuted: '#55657D',
  scoreboard: '#0B1B33',
  onScoreboard: '#FFFFFF',
  onScoreboardMuted: '#A9BBD6',
  scoreboardAccent: '#6AA5FF',
  gold: '#FFD166',
  primary: '#1559D6',
  primaryContainer: '#E3EDFF',
  opponent: '#B9470B',
  opponentContainer: '#FFEBDD',
  positive: '#0B6B40',
  positiveContainer: '#D9F4E4',
  negative: '#B0202C',
  negativeContainer: '#FDE2E2',
  ice: '#F7FBFF',
  boards: '#B7C4D6',
  rinkRed: '#E8929B',
  rinkBlue: '#7FAEF0',
};

export const TONE_STYLES = {
  primary: `background:${REPORT_COLORS.primaryContainer};color:${REPORT_COLORS.primary}`,
  opponent: `background:${REPORT_COLORS.opponentContainer};color:${REPORT_COLORS.opponent}`,
  positive: `background:${REPORT_COLORS.positiveContainer};color:${REPORT_COLORS.positive}`,
  negative: `background:${REPORT_COLORS.negativeContainer};color:${REPORT_COLORS.negative}`,
  neutral: `background:${REPORT_COLORS.surfaceRaised};color:${REPORT_COLORS.textMuted}`,
};

export const CAPTION_STYLE = `font-size:12px;color:${REPORT_COLORS.textMuted}`;
export const LABEL_STYLE =
  'font-size:12px;font-weight:600;letter-spacing:.5px;text-transform:uppercase';

export interface PageLayout {
  isPrint: boolean;
  /** The smallest content width that the layout must fit, in CSS pixels. */
  width: number;
  tableFontSize: number;
  /** Callouts in a row. A row has twice as many figures. */
  gridColumnCount: number;
}

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Escapes `text`. Returns an empty string when `text` is empty. */
export function renderText(text: string, style: string): string {
  return text === '' ? '' : `<div style="${style}">${escapeHtml(text)}</div>`;
}

export function renderNote(note: string): string {
  return renderText(note, `padding-top:8px;${CAPTION_STYLE}`);
}

/** Mail clients lay out tables reliably, but not flexbox or grid. Columns have equal widths by default. */
export function renderLayoutTable(rowsHtml: string, style = ''): string {
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;${style}">${rowsHtml}</table>`;
}

export function renderGrid(cellsHtml: string[], columnCount: number): string {
  const rows = Array.from(
    { length: Math.ceil(cellsHtml.length / columnCount) },
    (_row, rowIndex) => {
      const cells = Array.from(
        { length: columnCount },
        (_cell, columnIndex) => `<td>${cellsHtml[rowIndex * columnCount + columnIndex] ?? ''}</td>`,
      );
      return `<tr valign="top">${cells.join('')}</tr>`;
    },
  );
  return renderLayoutTable(rows.join('\n'));
}

export function renderSectionTitle(title: string): string {
  return `<h2 style="margin:0;padding:20px 0 8px;${LABEL_STYLE};color:${REPORT_COLORS.textMuted}">${escapeHtml(title)}</h2>`;
}

export function preventPageBreak(html: string): string {
  return `<div style="page-break-inside:avoid">${html}</div>`;
}

export function renderCard(title: string, contentHtml: string): string {
  return preventPageBreak(
    `${renderSectionTitle(title)}<div style="padding:6px;border:1px solid ${REPORT_COLORS.border};border-radius:14px">${contentHtml}</div>`,
  );
}
