import type { Translator } from '../../locales/translator';
import type { Callout, FigureSection, ReportSection } from '../report';
import {
  CAPTION_STYLE,
  renderCard,
  renderGrid,
  renderLayoutTable,
  renderNote,
  renderText,
  TONE_STYLES,
  type PageLayout,
} from './markup';
import { renderShotMap } from './renderShotMap';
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
