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
