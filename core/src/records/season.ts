import dayjs from 'dayjs';
import { z } from 'zod';
import { baseRecordSchema, nameSchema } from './fields';

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** August, as a zero-based month index. */
const FIRST_MONTH_INDEX = 7;

interface DateRange {
  startDate: string | null;
  endDate: string | null;
}

export const seasonSchema = baseRecordSchema
  .extend({
    name: nameSchema,
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
  })
  .refine(hasOrderedDates, { path: ['endDate'], error: 'endDate precedes startDate' });

export type Season = z.infer<typeof seasonSchema>;

export function hasOrderedDates({ startDate, endDate }: DateRange): boolean {
  return startDate === null || endDate === null || startDate <= endDate;
}

/** Returns the August-to-July season that contains `timestamp`. */
export function getDefaultSeason(timestamp: number): DateRange & { name: string } {
  const startYear = dayjs(timestamp).subtract(FIRST_MONTH_INDEX, 'month').year();
  const endYear = startYear + 1;
  return {
    name: `${startYear}/${String(endYear).slice(2)}`,
    startDate: `${startYear}-08-01`,
    endDate: `${endYear}-07-31`,
  };
}

/** Latest first. Seasons without dates come last. */
export function sortSeasons(seasons: Season[]): Season[] {
  const getSortDate = (season: Season): string => season.startDate ?? season.endDate ?? '';
  return [...seasons].sort(
    (first, second) =>
      getSortDate(second).localeCompare(getSortDate(first)) || second.id.localeCompare(first.id),
  );
}

/** Returns the season that contains `now`, else the latest one. */
export function findActiveSeason(seasons: Season[], now: number): Season | null {
  const today = dayjs(now).format(ISO_DATE_FORMAT);
  const sortedSeasons = sortSeasons(seasons);
  return sortedSeasons.find((season) => containsDate(season, today)) ?? sortedSeasons[0] ?? null;
}

function containsDate({ startDate, endDate }: DateRange, date: string): boolean {
  const hasDates = startDate !== null || endDate !== null;
  return hasDates && (startDate ?? date) <= date && date <= (endDate ?? date);
}
