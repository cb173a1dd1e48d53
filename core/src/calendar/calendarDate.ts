import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {z} from 'zod';

/** `YYYY-MM-DD` with no time zone. String order is chronological order. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Both bounds are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, {representation: 'date'});
}

/** Returns the date of an ISO 8601 `timestamp` in the device's time zone. */
export function getTimestampDate(timestamp: string): CalendarDate {
  return toCalendarDate(new Date(timestamp));
}

/** Returns local noon on `date`; a DST transition can skip local midnight. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of a shorter month. */
export function addCalendarMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Returns `end − start` in days; negative when `end` is earlier. */
export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns `YYYY-MM`. */
export function getMonthKey(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** Returns 1 to 12. */
export function getMonthNumber(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}
