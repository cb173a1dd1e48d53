import {addCalendarDays, type CalendarDate} from '../calendar';
import type {RollingRule} from '../records';
import {listFlightCredits, sumCredits} from './flightCredit';
import {findDueDate, getRollingWindow} from './rollingStatus';
import type {CurrencyFlight} from './types';

export interface NextStep {
  /** The least amount that makes a red rule current, or keeps a current one past its due date. */
  amount: number;
  /** The due date if `amount` is flown today; null when flying today cannot move it. */
  nextDueDate: CalendarDate | null;
}

export function computeNextStep(
  rule: RollingRule,
  flights: readonly CurrencyFlight[],
  today: CalendarDate,
): NextStep {
  const credits = listFlightCredits(
    rule,
    flights,
    getRollingWindow(rule, today),
  );
  const dueDate = findDueDate(rule, credits);
  const firstShortDate = dueDate === null ? today : addCalendarDays(dueDate, 1);
  const {start} = getRollingWindow(rule, firstShortDate);
  const remainingCredits = credits.filter(({flight}) => flight.date >= start);
  const amount = rule.requiredAmount - sumCredits(rule, remainingCredits);
  const nextDueDate = findDueDate(rule, [
    ...remainingCredits,
    {flight: {date: today}, uncappedAmount: amount, cappedAmount: 0},
  ]);
  return {amount, nextDueDate: nextDueDate === dueDate ? null : nextDueDate};
}
