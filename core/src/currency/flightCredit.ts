import {isDateInRange, type DateRange} from '../calendar';
import {
  getCategoryTenths,
  getDutyPositionKey,
  hasTag,
  type Draft,
  type MinimumRule,
  type RuleCategory,
} from '../records';
import type {CurrencyFlight} from './types';

/** Sorts before every flight date, for a range with no lower bound. */
export const EARLIEST_DATE = '0000-01-01';

/** Both amounts are in the rule's `measurementUnit`. */
interface CreditAmounts {
  uncappedAmount: number;
  /** Simulator time, whose sum over a window or period is limited to `simulatorCreditTenths`. */
  cappedAmount: number;
}

/** What one flight contributes to one rule. */
export interface FlightCredit<
  CreditedFlight = CurrencyFlight,
> extends CreditAmounts {
  flight: CreditedFlight;
}

function matchesRuleFilters(
  rule: Draft<MinimumRule>,
  flight: CurrencyFlight,
): boolean {
  return (
    (flight.airframeId === rule.airframeId ||
      rule.similarAirframeIds.includes(flight.airframeId)) &&
    (rule.tag === null || hasTag(flight.tags, rule.tag)) &&
    (rule.dutyPositions.length === 0 ||
      rule.dutyPositions
        .map(getDutyPositionKey)
        .includes(getDutyPositionKey(flight.dutyPosition)))
  );
}

/** Returns true when the flight's simulator time can substitute for aircraft time in `category`. */
function isSimulatorSubstitute(
  {simulatorCondition}: CurrencyFlight,
  category: RuleCategory,
): boolean {
  switch (category) {
    case 'total':
      return true;
    case 'instrument':
      return (
        simulatorCondition === 'hood' ||
        simulatorCondition === 'actualInstrument'
      );
    default:
      return simulatorCondition === category;
  }
}

/** Returns null when `flight` contributes nothing to `rule`. The flight's date is not checked. */
export function getFlightCredit<CreditedFlight extends CurrencyFlight>(
  rule: Draft<MinimumRule>,
  flight: CreditedFlight,
): FlightCredit<CreditedFlight> | null {
  if (flight.deleted || !matchesRuleFilters(rule, flight)) {
    return null;
  }
  const uncappedAmount = getCategoryTenths(
    flight.durationTenths,
    rule.category,
  );
  const cappedAmount = isSimulatorSubstitute(flight, rule.category)
    ? Math.min(flight.durationTenths.simulator, rule.simulatorCreditTenths)
    : 0;
  const countedTenths = uncappedAmount + cappedAmount;
  if (rule.measurementUnit === 'events') {
    return countedTenths >= rule.minEventTenths
      ? {flight, uncappedAmount: 1, cappedAmount: 0}
      : null;
  }
  return countedTenths > 0 ? {flight, uncappedAmount, cappedAmount} : null;
}

/** Returns the credit of each flight in `range` that counts toward `rule`, in input order. */
export function listFlightCredits<CreditedFlight extends CurrencyFlight>(
  rule: Draft<MinimumRule>,
  flights: readonly CreditedFlight[],
  range: DateRange,
): FlightCredit<CreditedFlight>[] {
  return flights
    .filter(({date}) => isDateInRange(date, range))
    .map(flight => getFlightCredit(rule, flight))
    .filter(credit => credit !== null);
}

/** Returns the amount that `credits` count for within one window or period. */
export function sumCredits(
  rule: Draft<MinimumRule>,
  credits: readonly CreditAmounts[],
): number {
  let uncappedSum = 0;
  let cappedSum = 0;
  for (const credit of credits) {
    uncappedSum += credit.uncappedAmount;
    cappedSum += credit.cappedAmount;
  }
  return uncappedSum + Math.min(cappedSum, rule.simulatorCreditTenths);
}
