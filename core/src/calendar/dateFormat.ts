import {format} from 'date-fns/format';
import {toLocalDate, type CalendarDate} from './calendarDate';

const DATE_PATTERNS = {
  /** 8 Jan 2027 */
  full: 'd MMM yyyy',
  /** Fri 8 Jan 2027 */
  fullWithWeekday: 'EEE d MMM yyyy',
  /** 8 Jan */
  dayMonth: 'd MMM',
  /** January 2027 */
  monthYear: 'MMMM yyyy',
  /** Jan 2027 */
  shortMonthYear: 'MMM yyyy',
  /** January */
  month: 'MMMM',
  /** Jan */
  shortMonth: 'MMM',
  /** Fri */
  weekday: 'EEE',
  /** 8 */
  day: 'd',
} as const;

type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(
  date: CalendarDate,
  style: DateStyle = 'full',
): string {
  return format(toLocalDate(date), DATE_PATTERNS[style]);
}
