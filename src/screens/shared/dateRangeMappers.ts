import {
  addCalendarMonths,
  formatDate,
  getLast30Days,
  getMonthRange,
  getPeriod,
  shiftPeriod,
  type CalendarDate,
  type DateRange,
} from '@bladetime/core';
import type {Option} from '@components/molecules/option';
import {t} from '@i18n/i18n';

/** Returns "Aug 2026 to Jan 2027" for whole months, otherwise both dates. null is all dates. */
export function formatDateRange(range: DateRange | null): string {
  if (!range) {
    return t('common.dateRange.all');
  }
  const hasWholeMonths =
    getMonthRange(range.start).start === range.start &&
    getMonthRange(range.end).end === range.end;
  const style = hasWholeMonths ? 'shortMonthYear' : 'full';
  const start = formatDate(range.start, style);
  const end = formatDate(range.end, style);
  return start === end ? start : t('common.dateRange.range', {start, end});
}

export function buildDateRangeOptions(
  today: CalendarDate,
  periodStartMonth: number,
): Option<DateRange | null>[] {
  const thisPeriod = getPeriod(today, periodStartMonth);
  const presets = [
    ['last30Days', getLast30Days(today)],
    ['thisPeriod', thisPeriod],
    ['lastPeriod', shiftPeriod(thisPeriod, -1)],
    ['last12Months', getMonthRange(addCalendarMonths(today, -11), 12)],
  ] as const;
  return [
    {value: null, label: formatDateRange(null)},
    ...presets.map(([key, range]) => ({
      value: range,
      label: t(`common.dateRange.${key}`),
      description: formatDateRange(range),
    })),
  ];
}

/** Moves one bound to `date`, and the other bound too when the range would be inverted. */
export function moveRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: CalendarDate,
): DateRange {
  const movedRange = {...range, [bound]: date};
  return movedRange.start <= movedRange.end
    ? movedRange
    : {start: date, end: date};
}
