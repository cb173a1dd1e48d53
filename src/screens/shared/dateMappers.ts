import {
  countDaysBetween,
  formatDate,
  getTimestampDate,
  toCalendarDate,
  type CalendarDate,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {format} from 'date-fns/format';

const MAX_DAYS_WITHOUT_YEAR = 184;

/** Returns "28 Jan", with the year when `date` is more than six months from `today`. */
export function formatCompactDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = Math.abs(countDaysBetween(today, date));
  return formatDate(
    date,
    dayCount > MAX_DAYS_WITHOUT_YEAR ? 'full' : 'dayMonth',
  );
}

/** Formats the local date of an ISO 8601 `timestamp`. */
export function formatTimestampDate(timestamp: string): string {
  return formatDate(getTimestampDate(timestamp));
}

/** Formats an ISO 8601 `timestamp` in local time, as `Today 08:12`. */
export function formatTimestamp(
  timestamp: string,
  today: CalendarDate,
): string {
  const instant = new Date(timestamp);
  const date = toCalendarDate(instant);
  const time = format(instant, 'HH:mm');
  switch (countDaysBetween(date, today)) {
    case 0:
      return t('account.timestamp.today', {time});
    case 1:
      return t('account.timestamp.yesterday', {time});
    default:
      return t('account.timestamp.date', {date: formatDate(date), time});
  }
}
