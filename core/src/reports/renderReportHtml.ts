import type { Translator } from '../locales/translator';
import { escapeHtml, renderLayoutTable, REPORT_COLORS, type PageLayout } from './html/markup';
import { renderHeader } from './html/renderHeader';
import { renderLegend } from './html/renderLegend';
import { renderSection } from './html/renderSection';
import type { Report } from './report';

/** A 360 px screen, less the padding. */
const MAIL_LAYOUT: PageLayout = {
  isPrint: false,
  width: 336,
  tableFontSize: 12,
  gridColumnCount: 1,
};

/** A4, which is narrower than Letter, less the margins. */
const PRINT_LAYOUT: PageLayout = {
  isPrint: true,
  width: 700,
  tableFontSize: 10,
  gridColumnCount: 2,
};

export const PAGE_MARGIN_POINTS = 32;

const TEXT_STYLE = `font-family:Inter,-apple-system,Roboto,'Segoe UI',Helvetica,Arial,sans-serif;line-height:1.4;color:${REPORT_COLORS.text};word-wrap:break-word;-webkit-text-size-adjust:100%`;

const PRINT_STYLESHEET = `@page{margin:${PAGE_MARGIN_POINTS}pt}*{-webkit-print-color-adjust:exact;print-color-adjust:exact}tr{page-break-inside:avoid}h2{page-break-after:avoid}@media screen{body{padding:${PAGE_MARGIN_POINTS}pt}}`;

/** Returns the body of a mail: table layout and inline styles only. */
export function renderMailHtml(report: Report, translator: Translator): string {
  const content = `<div style="max-width:640px;margin:0 auto">${renderContent(report, MAIL_LAYOUT, translator)}</div>`;
  return renderDocument(report, translator, {
    head: '<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="format-detection" content="telephone=no,date=no">',
    body: renderLayoutTable(
      `<tr><td bgcolor="${REPORT_COLORS.surface}" style="padding:12px 12px 24px;${TEXT_STYLE}">${content}</td></tr>`,
    ),
  });
}

/** Returns the source of the PDF, with wider tables and the shot map. */
export function renderPrintHtml(report: Report, translator: Translator): string {
  return renderDocument(report, translator, {
    head: `<style>${PRINT_STYLESHEET}</style>`,
    body: `<div style="${TEXT_STYLE}">${renderContent(report, PRINT_LAYOUT, translator)}</div>`,
  });
}

function renderContent(report: Report, layout: PageLayout, translator: Translator): string {
  return [
    renderHeader(report),
    ...report.sections.map((section) => renderSection(section, layout, translator)),
    renderLegend(report.legend, layout, translator),
  ].join('\n');
}

function renderDocument(
  { subject }: Report,
  { language }: Translator,
  { head, body }: { head: string; body: string },
): string {
  return [
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
    '<meta name="color-scheme" content="only light">',
    `<title>${escapeHtml(subject)}</title>${head}</head>`,
    `<body style="margin:0;background:${REPORT_COLORS.surface}">${body}</body></html>`,
  ].join('\n');
}
