import { formatDuration } from '../game/clockText';
import type { Translator } from '../locales/translator';

export const NO_VALUE = '–';

export type StatisticFormat = 'count' | 'signed' | 'percentage' | 'average' | 'duration';

export function formatStatistic(
  value: number | null,
  format: StatisticFormat,
  translator: Translator,
): string {
  if (value === null) return NO_VALUE;
  switch (format) {
    case 'count':
      return String(value);
    case 'signed':
      return value > 0 ? `+${value}` : String(value).replace('-', '−');
    case 'percentage':
      return translator.formatDecimal(value, 1);
    case 'average':
      return translator.formatDecimal(value, 2);
    case 'duration':
      return formatDuration(value);
  }
}

/** Returns "23.1%". A table cell has no percent sign, because its heading has one. */
export function formatPercentage(value: number | null, translator: Translator): string {
  if (value === null) return NO_VALUE;
  return translator.t('values.percentage', { value: translator.formatDecimal(value, 1) });
}
