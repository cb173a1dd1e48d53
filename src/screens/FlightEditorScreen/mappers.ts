import {addCalendarDays, formatDate, type CalendarDate} from '@bladetime/core';
import {t} from '@i18n/i18n';

export function formatFlightDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayMonth = formatDate(date, 'dayMonth');
  switch (date) {
    case today:
      return t('flights.date.todayWithDate', {date: dayMonth});
    case addCalendarDays(today, -1):
      return t('flights.date.yesterdayWithDate', {date: dayMonth});
    default:
      return formatDate(date);
  }
}
