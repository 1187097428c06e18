import { formatScore } from '../game/score';
import { joinLabels } from '../locales/gameLabels';
import type { Translator } from '../locales/translator';
import type { Callout, Report } from './report';

/** Returns the header and highlights, as the body for mail apps that drop HTML tables. */
export function renderReportText(report: Report, { t }: Translator): string {
  const paragraphs = [
    [report.title, report.subtitle],
    listHeaderLines(report),
    ...report.sections
      .filter((section) => section.kind === 'callouts')
      .map(({ title, callouts }) => [title, ...callouts.map(formatCallout)]),
    [t('report.attachmentNote')],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}

function listHeaderLines({ header }: Report): string[] {
  if (header.kind === 'figures') {
    return [header.name, joinLabels(header.figures.map(({ label, value }) => `${label} ${value}`))];
  }
  const { us, opponent, status, periodScores } = header;
  const score = formatScore({ scoreFor: us.score, scoreAgainst: opponent.score });
  return [`${us.name} ${score} ${opponent.name}`, joinLabels([status, periodScores])];
}

function formatCallout({ badge, tone, title, detail, comparison }: Callout): string {
  return tone === 'primary'
    ? `${title}: ${detail} (${badge})`
    : `${badge} ${joinLabels([title, detail, comparison])}`;
}
