import type { Translator } from '../locales/translator';
import type { SentReport } from '../records/sentReport';
import { renderMailHtml, renderPrintHtml } from './renderReportHtml';
import { renderReportText } from './renderReportText';
import type { Report } from './report';

/**
 * `bodyHtml` is the mail document followed by a comment that holds the print document. Stored
 * reports depend on these delimiters. Text cannot contain them, because `<` and `>` are escaped.
 */
const PRINT_START = '<!--print-v1\n';
const PRINT_END = '\n-->';

const DOCTYPE = '<!DOCTYPE html>';
const CONTENT_POLICY = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; form-action 'none'; base-uri 'none'">`;

/** Everything needed to show a report and to send it again, independent of later edits. */
export type ReportSnapshot = Omit<SentReport, 'id' | 'sentAt' | 'updatedAt' | 'deleted'>;

export function createReportSnapshot(report: Report, translator: Translator): ReportSnapshot {
  const { teamId, scope, scopeId, subject } = report;
  return {
    teamId,
    scope,
    scopeId,
    subject,
    language: translator.language,
    bodyText: renderReportText(report, translator),
    bodyHtml:
      renderMailHtml(report, translator) +
      PRINT_START +
      renderPrintHtml(report, translator) +
      PRINT_END,
  };
}

/** A `bodyHtml` without a print document is printed as it is. */
export function splitReportHtml(bodyHtml: string): { mailHtml: string; printHtml: string } {
  const [mailHtml = '', printComment] = bodyHtml.split(PRINT_START);
  return { mailHtml, printHtml: printComment?.slice(0, -PRINT_END.length) ?? mailHtml };
}

/**
 * Forbids scripts and remote resources. Stored HTML can come from another phone or a backup file,
 * and the web views that write PDFs cannot turn JavaScript off.
 */
export function applyContentPolicy(html: string): string {
  // The policy does not cover a refresh. The entity disables that attribute, and leaves text as it is.
  const content = html.replace(DOCTYPE, '').replace(/(http)-(equiv)/gi, '$1&#45;$2');
  return DOCTYPE + CONTENT_POLICY + content;
}
