import {getPeriod, PERIOD_MONTH_COUNTS, shiftPeriod} from '../calendar';
import type {PeriodRule} from '../records';
import {computePeriodResult, type PeriodResult} from './periodStatus';
import type {CurrencyContext, CurrencyFlight} from './types';

const MAX_PERIOD_COUNT = 20;

/** Returns the current period and the earlier ones since `effectiveDate`, newest first. */
export function computePeriodHistory(
  rule: PeriodRule,
  flights: readonly CurrencyFlight[],
  {today, periodStartMonth}: CurrencyContext,
): PeriodResult[] {
  const results: PeriodResult[] = [];
  let period = getPeriod(today, periodStartMonth, rule.kind);
  do {
    results.push(computePeriodResult(rule, flights, period, today));
    period = shiftPeriod(period, -1, rule.kind);
  } while (
    period.end >= rule.effectiveDate &&
    results.length < MAX_PERIOD_COUNT
  );
  return results;
}

/** Returns one share of the requirement for each available month, rounded up. */
export function computeProratedAmount(
  {kind, requiredAmount}: PeriodRule,
  availableMonthCount: number,
): number {
  return Math.ceil(
    (requiredAmount * availableMonthCount) / PERIOD_MONTH_COUNTS[kind],
  );
}

/** Returns the available month count that prorates to `amount`, or that of the whole period. */
export function inferAvailableMonthCount(
  rule: PeriodRule,
  amount: number,
): number {
  const periodMonthCount = PERIOD_MONTH_COUNTS[rule.kind];
  const monthCount = Math.floor(
    (amount * periodMonthCount) / rule.requiredAmount,
  );
  return computeProratedAmount(rule, monthCount) === amount
    ? Math.min(monthCount, periodMonthCount)
    : periodMonthCount;
}
