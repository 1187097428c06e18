import { LANGUAGES, type Language } from '../locales/languages';
import { POSITIONS, type Position } from '../records/player';
import { foldText } from './foldText';
import { POSITION_QUALIFIERS, POSITION_TERMS } from './positionTerms';

export interface PositionLanguages {
  /** The languages that match the header equally well. Empty without a header. */
  headerLanguages: Language[];
  reportLanguage: Language;
}

type Meanings = Partial<Record<Language, Position>>;

const QUALIFIERS = new Set(foldText(POSITION_QUALIFIERS).split(' '));
const MEANINGS_BY_TERM = indexPositionTerms();

/** True when `text` is a position in at least one language. */
export function isPositionText(text: string): boolean {
  const terms = splitTerms(text);
  return terms.length > 0 && terms.every((term) => MEANINGS_BY_TERM.has(term));
}

/** Returns null when `text` is unknown or ambiguous. "C/LW" is a forward, and "F/D" is ambiguous. */
export function parsePosition(text: string, languages: PositionLanguages): Position | null {
  return findCommonPosition(splitTerms(text).map((term) => resolveTerm(term, languages)));
}

function resolveTerm(
  term: string,
  { headerLanguages, reportLanguage }: PositionLanguages,
): Position | null {
  const meanings = MEANINGS_BY_TERM.get(term) ?? {};
  return (
    findCommonPosition(headerLanguages.map((language) => meanings[language] ?? null)) ??
    meanings[reportLanguage] ??
    findCommonPosition(Object.values(meanings))
  );
}

function findCommonPosition([first = null, ...others]: (Position | null)[]): Position | null {
  return others.every((position) => position === first) ? first : null;
}

function splitTerms(text: string): string[] {
  return foldText(text)
    .replace(/ \([ack]\)$/, '') // A captain's letter, as in "D (A)".
    .replace(/\./g, '')
    .split(/[\s/,;()*:+&–-]+/)
    .filter((term) => term !== '' && !QUALIFIERS.has(term));
}

function indexPositionTerms(): Map<string, Meanings> {
  const index = new Map<string, Meanings>();
  for (const language of LANGUAGES) {
    for (const position of POSITIONS) {
      for (const term of foldText(POSITION_TERMS[language][position]).split(' ')) {
        index.set(term, { ...index.get(term), [language]: position });
      }
    }
  }
  return index;
}
