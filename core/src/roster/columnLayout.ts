import { hasLetter } from './parseName';
import { parseNumber } from './parseNumber';
import { isPositionText } from './parsePosition';

/** The cell index of each value that a file has. */
export interface Columns {
  number?: number;
  firstName?: number;
  lastName?: number;
  fullName?: number;
  position?: number;
}

const STANDARD_COLUMNS: Columns = { number: 0, firstName: 1, lastName: 2, position: 3 };

/** The orders that are recognized without a header. An earlier one wins a tie. */
const HEADERLESS_COLUMNS: Columns[] = [
  STANDARD_COLUMNS,
  { number: 0, fullName: 1, position: 2 },
  { firstName: 0, lastName: 1, number: 2, position: 3 },
  { firstName: 0, lastName: 1, position: 2, number: 3 },
  { fullName: 0, number: 1, position: 2 },
  { fullName: 0, position: 1, number: 2 },
];

/** These end in a name, so they match only rows without further cells. */
const NAME_LAST_COLUMNS: Columns[] = [
  { number: 0, position: 1, firstName: 2, lastName: 3 },
  { number: 0, position: 1, fullName: 2 },
  { position: 0, number: 1, firstName: 2, lastName: 3 },
  { position: 0, number: 1, fullName: 2 },
  { number: 0, fullName: 1 },
  { fullName: 0, number: 1 },
];

/** Returns the column order that the most of `rows` match. */
export function inferColumns(rows: string[][]): Columns {
  if (rows.every((cells) => cells.length <= 1)) return { fullName: 0 };
  const candidates = [...HEADERLESS_COLUMNS, ...NAME_LAST_COLUMNS];
  const matchCounts = candidates.map(
    (columns) => rows.filter((cells) => matchesColumns(cells, columns)).length,
  );
  return candidates[matchCounts.indexOf(Math.max(...matchCounts))] ?? STANDARD_COLUMNS;
}

/** True when each of `columns` holds a value of its kind. */
export function matchesColumns(cells: string[], columns: Columns): boolean {
  const entries: [string, number][] = Object.entries(columns);
  if (NAME_LAST_COLUMNS.includes(columns) && cells.length !== entries.length) return false;
  return entries.every(([field, index]) => {
    const cell = cells[index] ?? '';
    if (field === 'number') return !Number.isNaN(parseNumber(cell));
    return field === 'position' ? isPositionText(cell) : hasLetter(cell);
  });
}
