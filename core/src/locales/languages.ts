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
  const [language = 'en'] = languageCodes.flatMap((code) =>
    LANGUAGES.filter((candidate) => candidate === (LANGUAGE_ALIASES[code] ?? code)),
  );
  return language;
}
