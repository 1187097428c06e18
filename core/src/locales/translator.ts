import { createInstance, type TFunction } from 'i18next';
import type { Language } from './languages';
import { STRINGS_BY_LANGUAGE } from './stringsByLanguage';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Statistics text, numbers and dates in one language. */
export interface Translator {
  language: Language;
  t: TFunction<'statistics'>;
  formatDecimal: (value: number, fractionDigits: 1 | 2) => string;
  formatDate: (timestamp: number, style: keyof typeof DATE_STYLES) => string;
}

export function createTranslator(language: Language): Translator {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { statistics: STRINGS_BY_LANGUAGE[language] } },
    initAsync: false,
    // The result is plain text. Code that puts it into HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  // Constructing an Intl formatter is slow on Hermes, so each is built once, on first use.
  const decimalFormats: Record<number, Intl.NumberFormat> = {};
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};
  const locale = language === 'en' ? 'en-GB' : language;

  return {
    language,
    t: i18n.getFixedT(language, 'statistics'),
    formatDecimal(value, fractionDigits) {
      decimalFormats[fractionDigits] ??= new Intl.NumberFormat(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
        useGrouping: false,
      });
      return decimalFormats[fractionDigits].format(value);
    },
    formatDate(timestamp, style) {
      dateFormats[style] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
      return dateFormats[style].format(timestamp);
    },
  };
}
