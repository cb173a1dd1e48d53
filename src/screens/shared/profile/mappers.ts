import {
  addCalendarMonths,
  formatDate,
  getPeriod,
  shiftPeriod,
  type CalendarDate,
  type DateRange,
} from '@bladetime/core';
import type {Stat} from '@components/molecules/StatRow';
import {t} from '@i18n/i18n';

const JANUARY_DATE = '2000-01-01';

export function listMonthOptions() {
  return Array.from({length: 12}, (_, index) => {
    const date = addCalendarMonths(JANUARY_DATE, index);
    return {
      month: index + 1,
      name: formatDate(date, 'month'),
      shortName: formatDate(date, 'shortMonth'),
    };
  });
}

function formatPeriod({start, end}: DateRange): string {
  return t('common.dateRange.range', {
    start: formatDate(start, 'dayMonth'),
    end: formatDate(end, 'dayMonth'),
  });
}

/** Returns both semiannual periods of the annual period that contains `today`. */
export function listPeriodStats(
  periodStartMonth: number,
  today: CalendarDate,
): Stat[] {
  const {start} = getPeriod(today, periodStartMonth, 'annual');
  const firstPeriod = getPeriod(start, periodStartMonth);
  return [
    {label: t('settings.profile.firstPeriod'), text: formatPeriod(firstPeriod)},
    {
      label: t('settings.profile.secondPeriod'),
      text: formatPeriod(shiftPeriod(firstPeriod, 1)),
    },
  ];
}
