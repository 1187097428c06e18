import type { Language } from '../locales/languages';
import type { Player, Position } from '../records/player';
import { inferColumns, matchesColumns } from './columnLayout';
import { parseHeaders, type Header } from './headers';
import { startsWithUppercaseName } from './parseName';
import { parsePlayerRow } from './parsePlayerRow';
import { isPositionText } from './parsePosition';
import { rejectConflicts } from './rejectConflicts';
import {
  MAX_ROSTER_BYTES,
  MAX_ROSTER_LINES,
  type Roster,
  type RosterRefusal,
  type RosterResult,
} from './roster';
import { splitRows, type Row } from './splitRows';

/** Fits a spreadsheet row that is padded with a delimiter for each of Excel's 16,384 columns. */
const MAX_LINE_LENGTH = 20_000;

/** The first bytes of a ZIP file (.xlsx, .ods, .numbers) and of an .xls file, decoded as UTF-8. */
const WORKBOOK_SIGNATURES = ['PK\u0003\u0004', '\ufffd\ufffd\u0011'];
const DOCUMENT_PATTERN = /^\s*(%PDF|\{\\rtf|<(\?xml|!doctype|html|table))/i;

/** An empty row, a horizontal rule, a Markdown fence, or Excel's "sep=;" directive. */
const IGNORED_LINE_PATTERN = /^([-=_:+ ]*|sep=.?|```\w*)$/i;

interface RosterOptions {
  reportLanguage: Language;
  teamPlayers: Player[];
  /** Applies to lines without a position, which are otherwise invalid. */
  defaultPosition?: Position;
  /** The user's choice for a file such as "Novak Anna", whose header does not give the order. */
  isLastNameFirst?: boolean;
}

/** Parses `text`, in which the decoder has replaced bytes that are not UTF-8 with U+FFFD. */
export function parseRoster(text: string, options: RosterOptions): RosterResult {
  const refusal = findTextRefusal(text);
  if (refusal) return { refusal };
  const lines = text
    .replace(/^\ufeff/, '')
    .trimEnd()
    .split(/\r{0,2}\n|[\r\u2028\u2029]/);
  if (lines.length > MAX_ROSTER_LINES) return { refusal: 'tooManyLines' };
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) return { refusal: 'lineTooLong' };

  const rows = splitRows(lines);
  const headers = parseHeaders(rows.map((row) => row.cells));
  if (headers.some((header) => header?.hasAmbiguousNumber))
    return { refusal: 'ambiguousNumberColumn' };

  const roster = parseRows(rows, headers, options);
  if (roster.validLines.length + roster.invalidLines.length === 0) return { refusal: 'empty' };
  return rejectConflicts(roster, options.teamPlayers);
}

function findTextRefusal(text: string): RosterRefusal | null {
  if (text.length > MAX_ROSTER_BYTES) return 'tooLarge';
  if (WORKBOOK_SIGNATURES.some((signature) => text.startsWith(signature))) return 'workbook';
  if (DOCUMENT_PATTERN.test(text)) return 'document';
  return text.includes('\ufffd') || text.includes('\u0000') ? 'encoding' : null;
}

/** `headers` has an entry for each of `rows`: null unless that row is a header. */
function parseRows(
  rows: Row[],
  headers: (Header | null)[],
  { reportLanguage, defaultPosition, isLastNameFirst = false }: RosterOptions,
): Roster {
  const roster: Roster = { validLines: [], invalidLines: [], ignoredLineNumbers: [] };
  const firstHeaderIndex = headers.findIndex(Boolean);
  const inferredColumns = inferColumns(rows.map((row) => row.cells));
  const { fullName: nameIndex = -1 } = headers[firstHeaderIndex]?.columns ?? inferredColumns;
  const uppercaseNameRows = rows.filter((row) =>
    startsWithUppercaseName(row.cells[nameIndex] ?? ''),
  );
  const hasUppercaseLastNames = uppercaseNameRows.length > rows.length / 3;
  let hasSectionPlayers = false;
  let header: Header | null = null;
  let sectionHeading: string | null = null;

  for (const [index, row] of rows.entries()) {
    const rowHeader = headers[index];
    const rowText = row.cells.join(' ').trim();
    const isSingleCell = row.cells.filter(Boolean).length === 1;
    const isTitle = index < firstHeaderIndex && !matchesColumns(row.cells, inferredColumns);

    if (rowHeader) {
      header = rowHeader;
      // A header below a section's players starts another table.
      sectionHeading = rowHeader.sectionHeading ?? (hasSectionPlayers ? null : sectionHeading);
      roster.ignoredLineNumbers.push(row.lineNumber);
    } else if (isSingleCell && isPositionText(removePlayerCount(rowText))) {
      sectionHeading = removePlayerCount(rowText);
      hasSectionPlayers = false;
      roster.ignoredLineNumbers.push(row.lineNumber);
    } else if (isTitle || IGNORED_LINE_PATTERN.test(rowText)) {
      roster.ignoredLineNumbers.push(row.lineNumber);
    } else {
      // Any other heading, such as "Coaches", ends the section of a position.
      if (row.cells.length === 1) sectionHeading = null;
      hasSectionPlayers = true;
      const line = parsePlayerRow(row, {
        header,
        columns: header?.columns ?? inferredColumns,
        reportLanguage,
        hasUppercaseLastNames,
        isLastNameFirst,
        defaultPositionText: sectionHeading ?? defaultPosition ?? '',
      });
      if ('player' in line) roster.validLines.push(line);
      else roster.invalidLines.push(line);
    }
    for (let offset = 1; offset < row.lineCount; offset += 1) {
      roster.ignoredLineNumbers.push(row.lineNumber + offset);
    }
  }
  return roster;
}

/** Turns "Forwards (12)" into "Forwards". */
function removePlayerCount(heading: string): string {
  return heading.replace(/ \(\d+\)$/, '');
}
