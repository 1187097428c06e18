import type { StatisticsStrings } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { statistics: StatisticsStrings };
  }
}
