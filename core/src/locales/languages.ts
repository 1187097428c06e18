/** The report languages, as BCP 47 tags. */
export const LANGUAGES = [
  'en',
  'de',
  'it',
  'fr',
  'es',
  'nb',
  'da',
  'cs',
  'sk',
  'sv',
  'hr',
  'ru',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Nynorsk and unspecified Norwegian use Bokmål. */
const LANGUAGE_ALIASES: Record<string, Language> = { no: 'nb', nn: 'nb' };

/** Returns the first report language among the ISO 639 `languageCodes`, or English. */
export function resolveLanguage(languageCodes: string[]): Language {
  return languageCodes.map((code) => LANGUAGE_ALIASES[code] ?? code).find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
