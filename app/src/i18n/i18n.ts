import { createTranslator } from '@hockey/core/locales/translator';
import { createInstance } from 'i18next';
import { account } from './en/account';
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
import { sync } from './en/sync';
import { teams } from './en/teams';

/** The app's own text, with one namespace for each feature. */
export const UI_STRINGS = {
  account,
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
  sync,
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
