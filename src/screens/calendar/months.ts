import { DateTime } from 'luxon';
import { getWeekStartByLocale } from 'weekstart';
import type { Day } from '../../core/model';

/** `YYYY-MM` */
export type Month = string;

const WEEK = 7;
export const YEAR = 12;

export const monthOf = (day: Day): Month => day.slice(0, 7);

/** In UTC, where every day has a midnight. */
const startOf = (month: Month): DateTime => DateTime.fromISO(month, { zone: 'utc' });

export const addMonths = (month: Month, months: number): Month =>
  monthOf(startOf(month).plus({ months }).toISODate() as Day);

/** By the device's region, whatever the app's language. Sunday is 0. */
export const firstWeekday = (): number => getWeekStartByLocale(new Intl.DateTimeFormat().resolvedOptions().locale);

/** The weeks that hold a month, whole: with days of the months before and after. */
export function weeksOf(month: Month, firstDay: number): Day[][] {
  const start = startOf(month);
  const before = (start.weekday - firstDay + WEEK) % WEEK;
  return Array.from({ length: Math.ceil((before + start.endOf('month').day) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, day) => start.plus({ days: week * WEEK + day - before }).toISODate() as Day),
  );
}
