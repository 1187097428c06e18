import { optionalNameSchema } from '../records/fields';
import { hasName, type PlayerName } from '../records/player';
import type { LineCause } from './roster';

/** Marks and notes: "(C)", "[injured]", " - C", "*", and a site's "\playerid". */
const MARK_PATTERN =
  /[([][^()[\]]{1,30}[)\]]| [-–] (\w+ )?(captain|kapitän|capitaine)$|["“][CA]["”]| ([-–] |\+)[CA]$| ©|\*|\\\w+$/gi;
/** A captain's letter after a whole name. In "Novak, Anna C" it may be an initial, and stays. */
const TRAILING_LETTER_PATTERN = /^([^, ]+ [^,]+),? [CA]$/;
const PARTICLE_PATTERN =
  /^(van|von|vom|zu|de|del|della|der|den|di|da|dal|dos|du|la|le|af|ter|ten|ste?\.?)$/i;
const SUFFIX_PATTERN = /^([js]r\.?|ml\.|ii|iii|iv)$/i;
const PATRONYMIC_PATTERN = /(вич|ьич|вна|чна)$/i;
const LETTER_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;

/** A formula, a spreadsheet error, or a delimiter that was not split. */
const NON_NAME_PATTERN = /^[=#@+]|[;|<>]|^NULL$/;

/** Text that was decoded with the wrong encoding: "Kova?", "MÃ¼ller", "РђРЅРЅР°". */
const MOJIBAKE_PATTERN =
  /[?\u0080-\u00a9\u00ac-\u00b3µ¶¸¹¼-¿€‚ƒ†‡ˆ‰˜™ˇ˘˝]|[ÃÄÅĂĹÐÑ][ŒœšŸžŤľĽ‘’“”–—„…‹›«»ªº´·]|[РС][ђѓєѕіїјљњћќўџЂЃЅЊЏ]/;

export interface NameFormat {
  isLastNameFirst: boolean;
  /** True when the file writes names as "NOVAK Anna". */
  hasUppercaseLastNames: boolean;
  /** True for Spanish, where "Ana García López" has the last name "García López". */
  hasTwoLastNames: boolean;
}

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function removeNameMarks(text: string): string {
  return text.replace(MARK_PATTERN, ' ').replace(/ +/g, ' ').trim();
}

/** Splits "Anna Novak (C)", "Novak, Anna" or "NOVAK Anna". A single word is a last name. */
export function splitFullName(text: string, format: NameFormat): PlayerName {
  const parts = removeNameMarks(text)
    .replace(TRAILING_LETTER_PATTERN, '$1')
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const [beforeComma = '', ...afterComma] = parts;
  if (afterComma.some((part) => !SUFFIX_PATTERN.test(part))) {
    return { firstName: afterComma.join(' '), lastName: beforeComma };
  }
  const words = parts.join(' ').split(' ');
  const leadingCount = countLeadingLastNameWords(words, format);
  if (leadingCount > 0) return joinWords(words.slice(leadingCount), words.slice(0, leadingCount));
  const lastNameIndex = findLastNameIndex(words, format);
  return joinWords(words.slice(0, lastNameIndex), words.slice(lastNameIndex));
}

export function findNameCause(name: PlayerName): LineCause | null {
  if (!hasName(name)) return 'missingName';
  const parts = [name.firstName, name.lastName];
  if (parts.some((part) => MOJIBAKE_PATTERN.test(part))) return 'garbledName';
  const isValid =
    parts.some(hasLetter) &&
    parts.every(
      (part) => optionalNameSchema.safeParse(part).success && !NON_NAME_PATTERN.test(part),
    );
  return isValid ? null : 'invalidName';
}

export function startsWithUppercaseName(text: string): boolean {
  return text !== text.toUpperCase() && isUppercaseName(text.split(' ')[0] ?? '');
}

/** False for initials, as in "TJ Lind" and "J.T. Lind". */
function isUppercaseName(word: string): boolean {
  return /^[^.\d]{3,}$/.test(word.replace('-', '')) && word === word.toUpperCase();
}

/** Returns 0 when `words` start with the first name. */
function countLeadingLastNameWords(words: string[], format: NameFormat): number {
  const uppercaseCount = words.findIndex(
    (word) => word !== word.toUpperCase() && !PARTICLE_PATTERN.test(word),
  );
  const hasUppercaseName =
    format.hasUppercaseLastNames || words.slice(0, uppercaseCount).some(isUppercaseName);
  if (uppercaseCount > 0 && hasUppercaseName) return uppercaseCount;

  // A patronymic in third position follows the last name and the first name.
  const [, secondWord = '', thirdWord = ''] = words;
  if (PATRONYMIC_PATTERN.test(thirdWord) && !PATRONYMIC_PATTERN.test(secondWord)) return 1;
  if (!format.isLastNameFirst) return 0;
  const particleCount = words.findIndex((word) => !PARTICLE_PATTERN.test(word));
  return Math.min(particleCount + (format.hasTwoLastNames ? 2 : 1), words.length - 1);
}

function findLastNameIndex(words: string[], format: NameFormat): number {
  if (words.length === 1) return 0;
  const suffixCount = SUFFIX_PATTERN.test(words.at(-1) ?? '') ? 1 : 0;
  let index = Math.max(1, words.length - suffixCount - (format.hasTwoLastNames ? 2 : 1));
  while (index > 1 && PARTICLE_PATTERN.test(words[index - 1] ?? '')) index -= 1;
  return index;
}

function joinWords(firstNameWords: string[], lastNameWords: string[]): PlayerName {
  return { firstName: firstNameWords.join(' '), lastName: lastNameWords.join(' ') };
}
