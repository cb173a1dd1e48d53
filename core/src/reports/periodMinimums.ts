import {getPeriod, type CalendarDate} from '../calendar';
import {
  computePeriodResult,
  computeRuleItem,
  getShortfall,
  type CurrencyContext,
  type PeriodResult,
  type ReadinessItem,
} from '../currency';
import type {AirframeNames, Flight, PeriodRule} from '../records';

export type MinimumOutcome =
  | 'met'
  | 'waived'
  | 'inProgress'
  | 'missed'
  /** The period ended short before the rule's `effectiveDate`. */
  | 'notInEffect';

/** For an annual rule, `period` is the 12 months that contain the reported period. */
export interface PeriodMinimum extends PeriodResult {
  rule: PeriodRule;
  outcome: MinimumOutcome;
  /** Today's status. null once the reported period has ended. */
  currentItem: ReadinessItem | null;
}

interface MinimumContext extends CurrencyContext {
  /** The last day of the reported period, or `today` while that period is open. */
  asOfDate: CalendarDate;
}

function getOutcome(
  rule: PeriodRule,
  result: PeriodResult,
  {today, asOfDate}: MinimumContext,
): MinimumOutcome {
  if (result.requiredAmount === 0) {
    return 'waived';
  }
  if (getShortfall(result) === 0) {
    return 'met';
  }
  if (result.period.end < rule.effectiveDate) {
    return 'notInEffect';
  }
  const hasEnded = asOfDate === result.period.end && asOfDate < today;
  return hasEnded ? 'missed' : 'inProgress';
}

export function computePeriodMinimum(
  rule: PeriodRule,
  records: {flights: readonly Flight[]; airframeNames: AirframeNames},
  context: MinimumContext,
): PeriodMinimum {
  const {today, asOfDate, periodStartMonth} = context;
  const period = getPeriod(asOfDate, periodStartMonth, rule.kind);
  const result = computePeriodResult(rule, records.flights, period, asOfDate);
  return {
    ...result,
    rule,
    outcome: getOutcome(rule, result, context),
    currentItem:
      asOfDate === today ? computeRuleItem(rule, records, context) : null,
  };
}
