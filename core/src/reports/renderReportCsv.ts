import Papa from 'papaparse';
import { formatClock } from '../game/clockText';
import type { Translator } from '../locales/translator';
import { NO_VALUE } from '../statistics/formatStatistic';
import type { Report, ReportSection } from './report';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

type CsvCell = string | number;

/** Returns the report's tables, one below the other, for a spreadsheet in the report's language. */
export function renderReportCsv(report: Report, translator: Translator): string {
  const rows = [
    [report.subject],
    ...report.sections.flatMap((section) => listRows(section, translator)),
  ];
  const csv = Papa.unparse(rows, {
    // Spreadsheets expect a semicolon where the decimal separator is a comma.
    delimiter: translator.language === 'en' ? ',' : ';',
    // Prefixes an apostrophe to strings only, so negative numbers stay numbers.
    escapeFormulae: /^[=+\-@]/,
    // An import dialog may split at both delimiters.
    quotes: (cell) => /[,;]\D/.test(String(cell)),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function listRows(section: ReportSection, translator: Translator): CsvCell[][] {
  if (section.kind === 'figures') {
    return [
      [],
      [section.title],
      ...section.figures.map(({ label, value, detail }) => [
        label,
        convertValue(value, translator),
        ...(detail ? [detail] : []),
      ]),
    ];
  }
  if (section.kind !== 'table') return [];
  const { title, columns, rows } = section;
  return [
    [],
    [title],
    // "+/-" would need the apostrophe.
    columns.map(({ heading }) => (heading === '+/-' ? '±' : heading)),
    ...rows.map(({ cells }) =>
      cells.map(({ text }, index) =>
        columns[index]?.kind === 'text' ? text : convertValue(text, translator),
      ),
    ),
  ];
}

/** Rewrites the display formats that a spreadsheet would misread. */
function convertValue(text: string, { t }: Translator): CsvCell {
  if (text === NO_VALUE) return '';
  if (/^[+−]\d+$/.test(text)) return Number(text.replace('−', '-'));
  // "12:30" would be read as hours and minutes.
  const duration = /^(\d+):(\d\d)$/.exec(text);
  if (duration) {
    const seconds = Number(duration[1]) * 60 + Number(duration[2]);
    return `${Math.floor(seconds / 3600)}:${formatClock(seconds % 3600)}`;
  }
  // "1 / 3" would be read as a date.
  const ratio = /^(\d+) \/ (\d+)$/.exec(text);
  if (ratio) return t('values.ratio', { part: ratio[1], total: ratio[2] });
  return text.replace('\u00a0%', '%');
}
