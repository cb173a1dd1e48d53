import {
  addCalendarDays,
  addCalendarMonths,
  getMonthKey,
  getMonthNumber,
  type CalendarDate,
  type DateRange,
} from './calendarDate';

export const PERIOD_MONTH_COUNTS = {semiannual: 6, annual: 12} as const;
export type PeriodKind = keyof typeof PERIOD_MONTH_COUNTS;

/** Returns `monthCount` whole calendar months, starting with the month of `date`. */
export function getMonthRange(date: CalendarDate, monthCount = 1): DateRange {
  const start = `${getMonthKey(date)}-01`;
  return {
    start,
    end: addCalendarDays(addCalendarMonths(start, monthCount), -1),
  };
}

/** Returns the period that contains `date`. `periodStartMonth` is 1 to 12. */
export function getPeriod(
  date: CalendarDate,
  periodStartMonth: number,
  kind: PeriodKind = 'semiannual',
): DateRange {
  const monthCount = PERIOD_MONTH_COUNTS[kind];
  const month = getMonthNumber(date);
  const elapsedMonthCount = (month - periodStartMonth + 12) % monthCount;
  return getMonthRange(addCalendarMonths(date, -elapsedMonthCount), monthCount);
}

/** Returns the period `offset` periods after `period`; a negative `offset` goes back. */
export function shiftPeriod(
  period: DateRange,
  offset: number,
  kind: PeriodKind = 'semiannual',
): DateRange {
  const monthCount = PERIOD_MONTH_COUNTS[kind];
  return getMonthRange(
    addCalendarMonths(period.start, offset * monthCount),
    monthCount,
  );
}
