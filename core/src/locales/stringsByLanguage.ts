import { cs } from './cs';
import { da } from './da';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hr } from './hr';
import { it } from './it';
import type { Language } from './languages';
import { nb } from './nb';
import { ru } from './ru';
import { sk } from './sk';
import { sv } from './sv';

export const STRINGS_BY_LANGUAGE = {
  en,
  de,
  it,
  fr,
  es,
  nb,
  da,
  cs,
  sk,
  sv,
  hr,
  ru,
} satisfies Record<Language, object>;
