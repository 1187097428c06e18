import { createTranslator } from '@hockey/core/locales/translator';
import { createInstance } from 'i18next';
import { common } from './en/common';
import { events } from './en/events';
import { games } from './en/games';
import { liveEntry } from './en/liveEntry';
import { players } from './en/players';
import { schedule } from './en/schedule';
import { seasonStatistics } from './en/seasonStatistics';
import { rosterImport } from './en/rosterImport';
import { settings } from './en/settings';
import { reports } from './en/reports';
import { teams } from './en/teams';

/** The app's own text, with one namespace for each feature. */
export const UI_STRINGS = {
  common,
  events,
  games,
  liveEntry,
  players,
  schedule,
  seasonStatistics,
  rosterImport,
  settings,
  reports,
  teams,
};

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: UI_STRINGS },
  initAsync: false,
  // React Native renders text without interpreting markup.
  interpolation: { escapeValue: false },
});

/** Hockey terms in the app's own language, for screens that the report language does not affect. */
export const UI_TRANSLATOR = createTranslator('en');
