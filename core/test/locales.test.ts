import { describe, expect, test } from 'vitest';
import { getPeriodName } from '../src/locales/gameLabels';
import { LANGUAGES, resolveLanguage } from '../src/locales/languages';
import { STRINGS_BY_LANGUAGE } from '../src/locales/stringsByLanguage';
import { createTranslator } from '../src/locales/translator';
import { formatPercentage } from '../src/statistics/formatStatistic';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const strings = STRINGS_BY_LANGUAGE[language];

  test('has the English placeholders in every plural form that a count selects', () => {
    const pluralRules = new Intl.PluralRules(language);
    const forms = [
      ...new Set(Array.from({ length: 1200 }, (_, count) => pluralRules.select(count))),
    ];
    const expected = listEntries(STRINGS_BY_LANGUAGE.en).flatMap(([key, text]) =>
      forms.map((form) => [key.replace(PLURAL_SUFFIX, `_${form}`), listPlaceholders(text)]),
    );

    const actual = listEntries(strings).map(([key, text]) => [key, listPlaceholders(text)]);

    expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
  });

  test.each(['heading', 'description'])('gives no two columns the same %s', (field) => {
    const texts = Object.values(strings.columns).map((column) => column[field]);

    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });
});

test.each([
  ['ru', ['1 бросок', '3 броска', '11 бросков', '21 бросок']],
  ['cs', ['1 střela', '3 střely', '11 střel', '21 střel']],
  ['hr', ['1 udarac', '3 udarca', '11 udaraca', '21 udarac']],
])('%s selects the plural form of each count', (language, expected) => {
  const { t } = createTranslator(language);

  expect([1, 3, 11, 21].map((count) => t('game.shots', { count }))).toEqual(expected);
});

test('a German percentage has a decimal comma', () => {
  expect(formatPercentage(23.14, createTranslator('de'))).toBe('23,1\u00a0%');
});

test('German calls a period a third only in a game of three', () => {
  const names = [3, 2].map((periods) => getPeriodName({ periods }, 1, createTranslator('de')));

  expect(names).toEqual(['1. Drittel', '1. Abschnitt']);
});

test.each([
  [['de', 'en'], 'de'],
  [['fi', 'sv'], 'sv'],
  [['no'], 'nb'],
  [['nn'], 'nb'],
  [['ja'], 'en'],
])('the device languages %j select %s', (languageCodes, expected) => {
  expect(resolveLanguage(languageCodes)).toBe(expected);
});
