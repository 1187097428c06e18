import type { Translator } from '../../locales/translator';
import { MAX_MARKER_COUNT } from '../../statistics/shotMap';
import type { Callout, FigureSection, LegendEntry, ReportSection, ShotMapSection } from '../report';
import {
  CAPTION_STYLE,
  escapeHtml,
  preventPageBreak,
  renderCard,
  renderGrid,
  renderLayoutTable,
  renderSectionTitle,
  renderText,
  REPORT_COLORS,
  TONE_STYLES,
  type PageLayout,
} from './markup';
import { renderShotMapSvg, SIDE_COLORS } from './renderShotMapSvg';
import { renderTable } from './renderTable';

export function renderSection(
  section: ReportSection,
  layout: PageLayout,
  translator: Translator,
): string {
  switch (section.kind) {
    case 'table':
      return renderTable(section, layout);
    case 'callouts':
      return renderCard(
        section.title,
        renderGrid(
          section.callouts.map(renderCallout),
          Math.min(layout.gridColumnCount, section.callouts.length),
        ),
      );
    case 'figures':
      return renderCard(
        section.title,
        renderGrid(section.figures.map(renderFigure), layout.gridColumnCount * 2),
      );
    case 'notes':
      return section.notes.map(renderNote).join('');
    case 'shotMap':
      // Mail clients drop SVG.
      return layout.isPrint
        ? renderShotMap(section, translator)
        : renderCard(
            translator.t('shotMap.title'),
            renderText(translator.t('report.shotMapNote'), `padding:6px;${CAPTION_STYLE}`),
          );
  }
}

export function renderLegend(
  entries: LegendEntry[],
  { gridColumnCount }: PageLayout,
  { t }: Translator,
): string {
  if (entries.length === 0) return '';
  const cells = entries.map(
    ({ heading, description }) =>
      `<div style="padding:2px 8px 2px 0;font-size:11px"><b>${escapeHtml(heading)}</b>&ensp;<span style="color:${REPORT_COLORS.textMuted}">${escapeHtml(description)}</span></div>`,
  );
  return preventPageBreak(
    renderSectionTitle(t('table.legend')) + renderGrid(cells, gridColumnCount + 1),
  );
}

function renderNote(note: string): string {
  return renderText(note, `padding-top:8px;${CAPTION_STYLE}`);
}

function renderCallout({ badge, tone, title, detail, comparison }: Callout): string {
  const badgeHtml = renderText(
    badge,
    `${TONE_STYLES[tone]};border-radius:10px;font-size:${badge.length > 3 ? 12 : 16}px;font-weight:700;line-height:38px;text-align:center;white-space:nowrap`,
  );
  const textHtml =
    renderText(title, 'font-size:14px;font-weight:600') +
    renderText(detail, CAPTION_STYLE) +
    renderText(comparison ?? '', CAPTION_STYLE);
  return renderLayoutTable(
    `<tr><td width="42" style="padding:6px">${badgeHtml}</td><td style="padding:4px">${textHtml}</td></tr>`,
  );
}

function renderFigure({ label, value, detail = '' }: FigureSection['figures'][number]): string {
  const lines = [
    renderText(value, 'font-size:17px;font-weight:700'),
    renderText(label, CAPTION_STYLE),
    renderText(detail, CAPTION_STYLE),
  ];
  return `<div style="padding:4px 6px">${lines.join('')}</div>`;
}

function renderShotMap({ shots }: ShotMapSection, { t }: Translator): string {
  const ownShotCount = shots.filter((shot) => shot.side === 'us').length;
  const opponentShotCount = shots.length - ownShotCount;
  const keys = [
    opponentShotCount > 0 &&
      renderMarkerKey(t('shotMap.against', { shotCount: opponentShotCount }), SIDE_COLORS.opponent),
    renderMarkerKey(t('shotMap.goal'), REPORT_COLORS.gold, REPORT_COLORS.text),
    shots.some((shot) => shot.actionId === 'shot_missed') &&
      renderMarkerKey(t('shotMap.missed'), REPORT_COLORS.ice, SIDE_COLORS.us),
    ownShotCount > 0 &&
      renderMarkerKey(t('shotMap.for', { shotCount: ownShotCount }), SIDE_COLORS.us),
  ].filter(Boolean);
  const content = [
    renderShotMapSvg(shots, t('shotMap.summary', { count: shots.length })),
    `<div style="${CAPTION_STYLE}">${keys.join('&emsp;&emsp;')}</div>`,
    shots.length > MAX_MARKER_COUNT ? renderNote(t('shotMap.latestMarkersNote')) : '',
  ].join('');
  return renderCard(
    t('shotMap.title'),
    `<div style="max-width:480px;margin:4px auto;text-align:center">${content}</div>`,
  );
}

function renderMarkerKey(label: string, fill: string, stroke = fill): string {
  return `<svg width="10" height="10"><circle cx="5" cy="5" r="4" fill="${fill}" stroke="${stroke}"/></svg> ${escapeHtml(label)}`;
}
