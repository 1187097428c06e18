import type { Translator } from '../../locales/translator';
import type { LegendEntry } from '../report';
import {
  escapeHtml,
  preventPageBreak,
  renderGrid,
  renderSectionTitle,
  REPORT_COLORS,
  type PageLayout,
} from './markup';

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
