import {
  getPeriod,
  isDateInRange,
  shiftPeriod,
  type CalendarDate,
  type DateRange,
} from '../calendar';
import type {MinimumRule, PeriodRule, RollingRule} from '../records';
import {EARLIEST_DATE, listFlightCredits} from './flightCredit';
import {findDueDate, getRollingWindow} from './rollingStatus';
import type {CurrencyContext, CurrencyFlight} from './types';

const LEADING_FLIGHT_COUNT = 100;

function listPeriodRanges(
  {kind}: PeriodRule,
  {today, periodStartMonth}: CurrencyContext,
): DateRange[] {
  const period = getPeriod(today, periodStartMonth, kind);
  return [period, shiftPeriod(period, -1, kind)];
}

/** The window that ends on a past due date distinguishes a lapsed rule from one never met. */
function listRollingRanges(
  rule: RollingRule,
  flights: readonly CurrencyFlight[],
  today: CalendarDate,
): DateRange[] {
  const findDueDateIn = (candidates: readonly CurrencyFlight[]) =>
    findDueDate(
      rule,
      listFlightCredits(rule, candidates, {start: EARLIEST_DATE, end: today}),
    );

  // More flights can only make the due date later, so the leading ones give a lower bound.
  const minDueDate = findDueDateIn(flights.slice(0, LEADING_FLIGHT_COUNT));
  const dueRange = minDueDate
    ? {start: getRollingWindow(rule, minDueDate).start, end: today}
    : getRollingWindow(rule, findDueDateIn(flights) ?? today);
  return [getRollingWindow(rule, today), dueRange];
}

/**
 * Returns the flights that the current status of `rules` depends on, so that each rule need not
 * scan the logbook's history. `flights` can be in any order; newest first is the fastest.
 */
export function selectStatusFlights(
  flights: readonly CurrencyFlight[],
  rules: readonly MinimumRule[],
  context: CurrencyContext,
): CurrencyFlight[] {
  const ranges = rules.flatMap(rule =>
    rule.kind === 'currency'
      ? listRollingRanges(rule, flights, context.today)
      : listPeriodRanges(rule, context),
  );
  const [earliestDate = context.today] = ranges
    .map(range => range.start)
    .sort();
  return flights.filter(
    ({date}) =>
      date >= earliestDate && ranges.some(range => isDateInRange(date, range)),
  );
}
