import Papa from 'papaparse';
import { findHeaderTerm } from './headers';
import { parseNumber } from './parseNumber';
import { isPositionText } from './parsePosition';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE_LINE_COUNT = 50;

/** A quote that is still open after this many lines is a typing error, not a multi-line cell. */
const MAX_ROW_LINES = 8;

export interface Row {
  lineNumber: number;
  /** More than 1 when a quoted cell contains line breaks. */
  lineCount: number;
  /** Trimmed, and without the empty cells at the end. */
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** Returns a row for each non-blank line, so that one bad quote cannot consume the lines below. */
export function splitRows(lines: string[]): Row[] {
  const delimiter = detectDelimiter(lines);
  const rows: Row[] = [];
  let index = 0;
  while (index < lines.length) {
    const row = readRow(lines, index, delimiter);
    if (lines[index]?.trim()) rows.push(row.cells.length === 1 ? splitSingleCell(row) : row);
    index += row.lineCount;
  }
  return rows;
}

/**
 * Returns the delimiter that yields the most headings, numbers and positions, or null for spaces.
 * Papa Parse's own detection compares cell counts, which titles and "Novak, Anna" mislead.
 */
function detectDelimiter(lines: string[]): string | null {
  const sampleLines = lines.filter((line) => line.trim()).slice(0, SAMPLE_LINE_COUNT);
  const scores = [...DELIMITERS, null].map(
    (delimiter) =>
      sampleLines.flatMap((line) => readRow([line], 0, delimiter).cells).filter(isKnownValue)
        .length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? null;
}

function isKnownValue(cell: string): boolean {
  return (
    Number.isInteger(parseNumber(cell)) ||
    isPositionText(cell) ||
    findHeaderTerm(cell) !== undefined
  );
}

function readRow(lines: string[], index: number, delimiter: string | null): Row {
  const line = lines[index] ?? '';
  const row = { lineNumber: index + 1, lineCount: 1, hasUnclosedQuote: false };
  if (delimiter === null) return { ...row, cells: cleanCells(splitAtSpaces(line)) };

  for (let lineCount = 1; lineCount <= MAX_ROW_LINES; lineCount += 1) {
    // Papa Parse recognizes an opening quote only directly after the delimiter.
    const text = lines
      .slice(index, index + lineCount)
      .join('\n')
      .replace(/(^|[;,|\t]) +"/g, '$1"')
      .trimEnd();
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    if (errors.length === 0) return { ...row, lineCount, cells: cleanCells(data[0] ?? []) };
    if (errors.some((error) => error.code === 'InvalidQuotes')) break;
  }
  return { ...row, cells: cleanCells(line.split(delimiter)), hasUnclosedQuote: true };
}

/** Splits a line that has another delimiter, or that a spreadsheet saved as one quoted cell. */
function splitSingleCell(row: Row): Row {
  const cells = DELIMITERS.map((delimiter) => readRow(row.cells, 0, delimiter).cells).find(
    (candidate) => candidate.length > 2,
  );
  return cells ? { ...row, cells } : row;
}

/** Splits aligned columns, "9 - Anna Novak - F" and "9 Anna Novak F". */
function splitAtSpaces(line: string): string[] {
  if (/[;\t|]/.test(line)) return [line];
  const cells = line.trim().split(/ {2,}| [-–] /);
  if (cells.length > 2) return cells;
  const [number = '', ...words] = cells.join(' ').split(' ');
  if (number.endsWith(',') || !Number.isInteger(parseNumber(number))) return cells;
  // The search starts after two words, because a last name such as Back can be a position too.
  const positionIndex = words.findIndex(
    (_, index) =>
      index >= Math.max(2, words.length - 3) && isPositionText(words.slice(index).join(' ')),
  );
  const isCaptainMark = /^\([ACK]\)$/i.test(words[positionIndex] ?? '');
  const nameEndIndex = positionIndex < 0 ? words.length : positionIndex + Number(isCaptainMark);
  return [number, words.slice(0, nameEndIndex).join(' '), words.slice(nameEndIndex).join(' ')];
}

function cleanCells(rawCells: string[]): string[] {
  const cells = rawCells.map(
    (cell) =>
      cell
        .normalize('NFC')
        .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '') // Invisible characters.
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^(?:="|[“„'‘])(.*)["”“'’]$/, '$1'), // Quotes that CSV does not define.
  );
  while (cells.at(-1) === '') cells.pop();
  return cells;
}
