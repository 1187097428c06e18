import type { Language } from '../locales/languages';
import { getFullName, jerseyNumberSchema, type PlayerName } from '../records/player';
import type { Columns } from './columnLayout';
import type { Header } from './headers';
import { findNameCause, removeNameMarks, splitFullName } from './parseName';
import { isPlaceholder, parseNumber } from './parseNumber';
import { isPositionText, parsePosition } from './parsePosition';
import type { InvalidLine, LineCause, ValidLine } from './roster';
import type { Row } from './splitRows';

interface RowContext {
  header: Header | null;
  columns: Columns;
  reportLanguage: Language;
  hasUppercaseLastNames: boolean;
  isLastNameFirst: boolean;
  /** Applies to a row without a position. Empty when there is none. */
  defaultPositionText: string;
}

export function parsePlayerRow(row: Row, context: RowContext): ValidLine | InvalidLine {
  const { lineNumber, cells } = row;
  const { header, columns, reportLanguage, defaultPositionText } = context;
  const name = readName(cells, context);
  const numberText = getCell(cells, columns.number);
  const rejectRow = (cause: LineCause): InvalidLine => ({
    lineNumber,
    cause,
    numberText: '',
    label: cells.join(' ').trim(),
  });
  const rejectPlayer = (cause: LineCause, detail?: string): InvalidLine => ({
    lineNumber,
    cause,
    detail,
    numberText,
    label: getFullName(name),
  });

  if (row.hasUnclosedQuote) return rejectRow('unclosedQuote');
  if (header && hasSplitName(cells, header)) return rejectRow('tooManyColumns');
  const nameCause = findNameCause(name);
  if (nameCause === 'missingName')
    return rejectRow(cells.length === 1 ? 'tooFewColumns' : nameCause);
  if (nameCause) return rejectPlayer(nameCause);

  const number = parseNumber(numberText);
  if (!jerseyNumberSchema.safeParse(number).success) return rejectPlayer('invalidNumber');

  const positionCell = getCell(cells, columns.position);
  const positionText = isPlaceholder(positionCell) ? defaultPositionText : positionCell;
  if (positionText === '') return rejectPlayer('missingPosition');
  if (!isPositionText(positionText)) return rejectPlayer('unknownPosition', positionText);
  const position = parsePosition(positionText, {
    headerLanguages: header?.languages ?? [],
    reportLanguage,
  });
  if (!position) return rejectPlayer('ambiguousPosition', positionText);

  return { lineNumber, player: { number, ...name, position } };
}

function readName(
  cells: string[],
  { columns, header, hasUppercaseLastNames, isLastNameFirst }: RowContext,
): PlayerName {
  if (columns.fullName === undefined) {
    const firstName = removeNameMarks(getCell(cells, columns.firstName));
    const lastName = removeNameMarks(getCell(cells, columns.lastName));
    return isLastNameFirst ? { firstName: lastName, lastName: firstName } : { firstName, lastName };
  }
  return splitFullName(getCell(cells, columns.fullName), {
    isLastNameFirst: isLastNameFirst || (header?.isLastNameFirst ?? false),
    hasUppercaseLastNames,
    hasTwoLastNames: header?.languages.every((language) => language === 'es') ?? false,
  });
}

/**
 * True when an unquoted delimiter may have truncated the name. A position after the name would
 * reveal the shift, so extra cells are accepted there.
 */
function hasSplitName(cells: string[], { columns, columnCount }: Header): boolean {
  const { position = -1, fullName = -1, firstName = -1, lastName = -1 } = columns;
  return cells.length > columnCount && position < Math.max(fullName, firstName, lastName);
}

function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}
