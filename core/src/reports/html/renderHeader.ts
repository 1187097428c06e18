import type { FigureHeader, Report, ScoreHeader } from '../report';
import { escapeHtml, LABEL_STYLE, renderLayoutTable, renderText, REPORT_COLORS } from './markup';

const STRONG_STYLE = `font-weight:700;color:${REPORT_COLORS.onScoreboard}`;
const MUTED_STYLE = `font-size:12px;color:${REPORT_COLORS.onScoreboardMuted}`;

/** Longer figures, as over many seasons, need a smaller font to fit one line at 360 px. */
const MAX_LARGE_CHARACTER_COUNT = 22;

export function renderHeader({ title, subtitle, header }: Report): string {
  const content = [
    `<h1 style="margin:0 0 2px;${LABEL_STYLE};color:${REPORT_COLORS.scoreboardAccent}">${escapeHtml(title)}</h1>`,
    header.kind === 'figures' ? renderText(header.name, `font-size:24px;${STRONG_STYLE}`) : '',
    renderText(subtitle, MUTED_STYLE),
    header.kind === 'figures' ? renderFigures(header) : renderScore(header),
  ].join('');
  return renderLayoutTable(
    `<tr><td align="center" bgcolor="${REPORT_COLORS.scoreboard}" style="padding:18px 8px;border-radius:16px">${content}</td></tr>`,
  );
}

function renderFigures({ figures }: FigureHeader): string {
  const characterCount = figures.map(({ value }) => value).join('').length;
  const fontSize = characterCount > MAX_LARGE_CHARACTER_COUNT ? 16 : 20;
  const width = Math.floor(100 / figures.length);
  const cells = figures.map(({ label, value }) => {
    const valueHtml = renderText(
      value,
      `padding:0 4px;font-size:${fontSize}px;white-space:nowrap;${STRONG_STYLE}`,
    );
    return `<td align="center" width="${width}%">${valueHtml}${renderText(label, MUTED_STYLE)}</td>`;
  });
  return renderLayoutTable(`<tr>${cells.join('')}</tr>`, 'table-layout:auto;margin-top:12px');
}

function renderScore({ us, opponent, status, periodScores }: ScoreHeader): string {
  const renderName = ({ name }: ScoreHeader['us']): string =>
    renderText(name, `font-size:15px;${STRONG_STYLE}`);
  const renderGoals = ({ score, shots }: ScoreHeader['us']): string =>
    renderText(String(score), `font-size:48px;line-height:1.1;${STRONG_STYLE}`) +
    renderText(shots, MUTED_STYLE);
  // U+2060 keeps a line from breaking inside a score.
  const statusHtml =
    renderText(status, `${LABEL_STYLE};color:${REPORT_COLORS.onScoreboard}`) +
    renderText(periodScores.replace(/–/g, '–\u2060'), MUTED_STYLE);
  const rows = [
    [renderName(us), '', renderName(opponent)],
    [renderGoals(us), statusHtml, renderGoals(opponent)],
  ];
  return renderLayoutTable(
    rows.map((cells) => `<tr>${cells.map(renderCentredCell).join('')}</tr>`).join(''),
    'margin-top:12px',
  );
}

function renderCentredCell(html: string): string {
  return `<td align="center">${html}</td>`;
}
