import {
  getPeriod,
  shiftPeriod,
  type CalendarDate,
  type DateRange,
} from '../calendar';
import type {CurrencyContext} from '../currency';

/** Returns the semiannual periods from today's back to `earliestDate`'s, and always the previous one. */
export function listReportPeriods(
  earliestDate: CalendarDate,
  {today, periodStartMonth}: CurrencyContext,
): DateRange[] {
  let period = getPeriod(today, periodStartMonth);
  const periods = [period];
  do {
    period = shiftPeriod(period, -1);
    periods.push(period);
  } while (period.start > earliestDate);
  return periods;
}
