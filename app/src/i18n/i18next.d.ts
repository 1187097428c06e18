import type { StatisticsStrings } from '@hockey/core/locales/en';
import type { UI_STRINGS } from './i18n';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof UI_STRINGS & { statistics: StatisticsStrings };
  }
}
