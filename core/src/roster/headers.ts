import { LANGUAGES, type Language } from '../locales/languages';
import { jerseyNumberSchema } from '../records/player';
import { matchesColumns, type Columns } from './columnLayout';
import { foldText } from './foldText';
import { HEADER_KINDS, HEADER_TERMS, type HeaderKind } from './headerTerms';
import { hasLetter } from './parseName';
import { parseNumber } from './parseNumber';
import { isPositionText } from './parsePosition';

export interface Header {
  columns: Columns;
  columnCount: number;
  /** The languages that match the most headings. */
  languages: Language[];
  isLastNameFirst: boolean;
  hasAmbiguousNumber: boolean;
  /** The heading of the name column when it is a position, as in "#, Forwards, Height". */
  sectionHeading: string | null;
}

interface HeaderTerm {
  kind: HeaderKind;
  languages: Language[];
}

const MIN_NUMBERED_HEADER_TERMS = 3;
const MAX_POSITION_CODE_LENGTH = 3;

const JERSEY_KEY_PATTERN = /(jersey|sweater|shirt|uniform)(number|num|nbr|no|nr)$/;
const TERMS_BY_KEY = indexHeaderTerms();

/** Also reads "Position (G/D/F)", the bilingual "Name / Nom" and "home_jersey_number". */
export function findHeaderTerm(cell: string): HeaderTerm | undefined {
  const key = getHeadingKey(cell);
  if (JERSEY_KEY_PATTERN.test(key)) return TERMS_BY_KEY.get('jersey');
  return TERMS_BY_KEY.get(key) ?? TERMS_BY_KEY.get(getHeadingKey(cell.replace(/(\(| \/ ).*/, '')));
}

/**
 * Returns an entry for each of `rows`: null unless that row is a header. Cells such as "Player",
 * "No" and "C" are also values, so a row that fits the current header is a player's.
 */
export function parseHeaders(rows: string[][]): (Header | null)[] {
  let currentColumns: Columns = {};
  return rows.map((cells, index) => {
    if (currentColumns.position !== undefined && matchesColumns(cells, currentColumns)) return null;
    const header = parseHeader(cells, rows[index + 1] ?? []);
    currentColumns = header?.columns ?? currentColumns;
    return header;
  });
}

/** Returns null unless `cells` hold a name heading and at least one other known heading. */
function parseHeader(cells: string[], nextRowCells: string[]): Header | null {
  const terms = cells.map(findHeaderTerm);
  const kinds = terms.map((term) => term?.kind);
  const findColumn = (...preferredKinds: HeaderKind[]): number | undefined =>
    preferredKinds.map((kind) => kinds.indexOf(kind)).find((index) => index >= 0);

  // A header can number its columns, as an attendance sheet does, but then needs more headings.
  if (cells.some(isJerseyNumber) && kinds.filter(Boolean).length < MIN_NUMBERED_HEADER_TERMS) {
    return null;
  }

  const possibleIndex = findColumn('possibleNumber');
  const hasNumberBelow = isJerseyNumber(nextRowCells[possibleIndex ?? -1] ?? '');
  const number =
    findColumn('jersey', 'number', 'numberSign') ?? (hasNumberBelow ? possibleIndex : undefined);
  const position = findColumn('position', 'role');
  const firstName = findColumn('firstName', 'name');
  const lastName = findColumn('lastName', 'name');
  const hasNamePair = firstName !== undefined && lastName !== undefined && firstName !== lastName;
  if (!hasNamePair && number === undefined && position === undefined) return null;

  let fullName = hasNamePair ? undefined : findColumn('reversedName', 'fullName', 'name');
  let sectionHeading: string | null = null;
  if ((fullName ?? firstName ?? lastName) === undefined) {
    if (number === undefined) return null;
    fullName = number + 1;
    sectionHeading = cells[fullName] ?? '';
    const hasOtherText = cells.slice(0, number).some(hasLetter);
    if (
      hasOtherText ||
      sectionHeading.length <= MAX_POSITION_CODE_LENGTH ||
      !isPositionText(sectionHeading)
    ) {
      return null;
    }
  }
  return {
    columns: {
      number,
      position,
      ...(fullName === undefined ? { firstName, lastName } : { fullName }),
    },
    columnCount: cells.length,
    languages: findHeaderLanguages(terms),
    isLastNameFirst: kinds.includes('reversedName'),
    hasAmbiguousNumber: number !== undefined && kinds.lastIndexOf(kinds[number]) !== number,
    sectionHeading,
  };
}

function isJerseyNumber(cell: string): boolean {
  const number = parseNumber(cell);
  return number !== null && jerseyNumberSchema.safeParse(number).success;
}

function findHeaderLanguages(terms: (HeaderTerm | undefined)[]): Language[] {
  const matchCounts = LANGUAGES.map(
    (language) => terms.filter((term) => term?.languages.includes(language)).length,
  );
  const maxCount = Math.max(...matchCounts);
  return LANGUAGES.filter((_, index) => matchCounts[index] === maxCount);
}

/** "Jersey #" and "jersey_no" have the same key. A slash is kept in "N/A", which is no heading. */
function getHeadingKey(heading: string): string {
  return foldText(heading)
    .replace(/(.)#/, '$1no')
    .replace(/^n[.°º]/, 'no')
    .replace(/(..)\//g, '$1')
    .replace(/[\s_.,:*°º'’()-]/g, '');
}

function indexHeaderTerms(): Map<string, HeaderTerm> {
  const index = new Map<string, HeaderTerm>();
  for (const language of LANGUAGES) {
    for (const kind of HEADER_KINDS) {
      for (const heading of HEADER_TERMS[language][kind]?.split(', ') ?? []) {
        const key = getHeadingKey(heading);
        index.set(key, { kind, languages: [...(index.get(key)?.languages ?? []), language] });
      }
    }
  }
  return index;
}
