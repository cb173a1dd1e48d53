import {
  getMonthNumber,
  getPeriod,
  shiftPeriod,
  type CalendarDate,
  type DateRange,
} from '../calendar';
import type {Draft, PeriodOverride, PeriodRule} from '../records';
import {listFlightCredits, sumCredits} from './flightCredit';
import {findOrphanedOverrides} from './orphanedOverrides';
import {
  deriveStatusDates,
  getShortfall,
  type RuleEvaluation,
  type StatusAmounts,
} from './status';
import type {CurrencyContext, CurrencyFlight} from './types';

/** The last 45 days of a period, the due date included. */
const PERIOD_AMBER_DAYS = 44;

export interface PeriodResult extends StatusAmounts {
  period: DateRange;
  override: PeriodOverride | null;
}

/** An orphaned override can raise the periods that it overlaps, and never lowers them. */
function getDefaultRequirement(
  rule: Draft<PeriodRule>,
  {start, end}: DateRange,
): number {
  const orphanedAmounts = findOrphanedOverrides(rule, getMonthNumber(start))
    .filter(({period}) => period.start <= end && period.end >= start)
    .map(({requiredAmount}) => requiredAmount);
  return Math.max(rule.requiredAmount, ...orphanedAmounts);
}

/** Returns what was flown in `period`, through `today`, against that period's requirement. */
export function computePeriodResult(
  rule: Draft<PeriodRule>,
  flights: readonly CurrencyFlight[],
  period: DateRange,
  today: CalendarDate,
): PeriodResult {
  const override =
    rule.periodOverrides.find(
      ({periodStart}) => periodStart === period.start,
    ) ?? null;
  const credits = listFlightCredits(rule, flights, {
    start: period.start,
    end: period.end < today ? period.end : today,
  });
  return {
    period,
    override,
    completedAmount: sumCredits(rule, credits),
    requiredAmount:
      override?.requiredAmount ?? getDefaultRequirement(rule, period),
  };
}

/** Returns the previous period's shortfall; 0 when that period ended before `effectiveDate`. */
export function computeMissedAmount(
  rule: Draft<PeriodRule>,
  flights: readonly CurrencyFlight[],
  {today, periodStartMonth}: CurrencyContext,
): number {
  const period = shiftPeriod(
    getPeriod(today, periodStartMonth, rule.kind),
    -1,
    rule.kind,
  );
  return period.end < rule.effectiveDate
    ? 0
    : getShortfall(computePeriodResult(rule, flights, period, today));
}

export function evaluatePeriodRule(
  rule: Draft<PeriodRule>,
  flights: readonly CurrencyFlight[],
  context: CurrencyContext,
): RuleEvaluation {
  const period = getPeriod(context.today, context.periodStartMonth, rule.kind);
  const {completedAmount, requiredAmount} = computePeriodResult(
    rule,
    flights,
    period,
    context.today,
  );
  const progress = {dueDate: period.end, completedAmount, requiredAmount};

  if (completedAmount >= requiredAmount) {
    const nextPeriod = shiftPeriod(period, 1, rule.kind);
    return {
      ...progress,
      ...deriveStatusDates(nextPeriod.end, PERIOD_AMBER_DAYS),
    };
  }
  if (computeMissedAmount(rule, flights, context) > 0) {
    return {...progress, amberStartDate: null, redStartDate: period.start};
  }
  return {...progress, ...deriveStatusDates(period.end, PERIOD_AMBER_DAYS)};
}
