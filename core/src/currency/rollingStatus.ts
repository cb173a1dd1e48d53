import {millisecondsInDay} from 'date-fns/constants';
import {addCalendarDays, type CalendarDate, type DateRange} from '../calendar';
import type {Draft, RollingRule} from '../records';
import {
  EARLIEST_DATE,
  listFlightCredits,
  sumCredits,
  type FlightCredit,
} from './flightCredit';
import {deriveStatusDates, type RuleEvaluation} from './status';
import type {CurrencyFlight} from './types';

export function getRollingWindow(
  {windowDays}: Draft<RollingRule>,
  today: CalendarDate,
): DateRange {
  return {start: addCalendarDays(today, -windowDays), end: today};
}

/**
 * Returns the latest date whose window meets the requirement. That window starts on the date of a
 * flight, so the search slides a window back one flight at a time.
 */
export function findDueDate(
  rule: Draft<RollingRule>,
  credits: readonly FlightCredit<{date: CalendarDate}>[],
): CalendarDate | null {
  // A date-only string parses as UTC, where every day has the same length.
  const entries = credits
    .map(credit => ({credit, timeMs: Date.parse(credit.flight.date)}))
    .sort((left, right) => right.timeMs - left.timeMs);
  const windowMs = rule.windowDays * millisecondsInDay;
  const windowSum = {uncappedAmount: 0, cappedAmount: 0};
  let newestIndex = 0;

  for (const oldest of entries) {
    windowSum.uncappedAmount += oldest.credit.uncappedAmount;
    windowSum.cappedAmount += oldest.credit.cappedAmount;
    let newest = entries[newestIndex];
    while (newest && newest.timeMs > oldest.timeMs + windowMs) {
      windowSum.uncappedAmount -= newest.credit.uncappedAmount;
      windowSum.cappedAmount -= newest.credit.cappedAmount;
      newestIndex += 1;
      newest = entries[newestIndex];
    }
    if (sumCredits(rule, [windowSum]) >= rule.requiredAmount) {
      return addCalendarDays(oldest.credit.flight.date, rule.windowDays);
    }
  }
  return null;
}

export function evaluateRollingRule(
  rule: Draft<RollingRule>,
  flights: readonly CurrencyFlight[],
  today: CalendarDate,
): RuleEvaluation {
  const {requiredAmount} = rule;
  const windowCredits = listFlightCredits(
    rule,
    flights,
    getRollingWindow(rule, today),
  );
  const completedAmount = sumCredits(rule, windowCredits);
  // Flights before the window affect only the due date of a lapsed rule.
  const dueDate = findDueDate(
    rule,
    completedAmount >= requiredAmount
      ? windowCredits
      : listFlightCredits(rule, flights, {start: EARLIEST_DATE, end: today}),
  );
  const statusDates =
    dueDate === null
      ? {amberStartDate: null, redStartDate: null}
      : deriveStatusDates(dueDate, rule.amberDays);
  return {dueDate, ...statusDates, completedAmount, requiredAmount};
}
