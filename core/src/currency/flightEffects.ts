import type {MinimumRule} from '../records';
import {computeCurrencyStatus} from './computeCurrencyStatus';
import {getFlightCredit} from './flightCredit';
import {getShortfall, getStatusOnDate, type CurrencyStatus} from './status';
import type {CurrencyContext, CurrencyFlight} from './types';

type FlightEffectKind =
  /** A rolling rule stays current through the later `after.dueDate`. */
  | 'extended'
  /** A rolling rule that was never met is current through `after.dueDate`. */
  | 'established'
  /** A rolling rule is current again after a lapse, which may need an evaluation. */
  | 'lapseEnded'
  /** A period minimum is reached. */
  | 'met'
  /** The shortfall of a period or a red rolling rule decreases, but not to 0. */
  | 'advanced'
  /** The shortfall increases, or a rolling rule is due earlier. */
  | 'reduced';

export interface FlightEffect {
  rule: MinimumRule;
  kind: FlightEffectKind;
  before: CurrencyStatus;
  after: CurrencyStatus;
}

interface FlightEffectInput {
  /** Replaces the element of `flights` with the same id, if there is one. */
  flight: CurrencyFlight;
  flights: readonly CurrencyFlight[];
  rules: readonly MinimumRule[];
}

function classifyEffect(
  {rule, before, after}: Omit<FlightEffect, 'kind'>,
  savedFlights: readonly CurrencyFlight[],
  context: CurrencyContext,
): FlightEffectKind | null {
  const shortfallBefore = getShortfall(before);
  const shortfallAfter = getShortfall(after);
  if (shortfallAfter > shortfallBefore) {
    return 'reduced';
  }
  if (shortfallAfter > 0) {
    return shortfallAfter < shortfallBefore ? 'advanced' : null;
  }
  if (rule.kind !== 'currency') {
    return shortfallBefore > 0 ? 'met' : null;
  }
  if (before.dueDate === null) {
    return 'established';
  }
  if (after.dueDate === null || after.dueDate < before.dueDate) {
    return 'reduced';
  }
  if (after.dueDate === before.dueDate) {
    return null;
  }
  if (before.status !== 'red') {
    return 'extended';
  }
  // No lapse occurred if the flights through the old due date, one logged late, cover today.
  const resultOnDueDate = computeCurrencyStatus(rule, savedFlights, {
    ...context,
    today: before.dueDate,
  });
  return getStatusOnDate(resultOnDueDate, context.today) === 'red'
    ? 'lapseEnded'
    : 'extended';
}

/** Returns what saving `flight` would do to each rule that it changes, in the order of `rules`. */
export function computeFlightEffects(
  {flight, flights, rules}: FlightEffectInput,
  context: CurrencyContext,
): FlightEffect[] {
  const storedFlight = flights.find(({id}) => id === flight.id);
  const savedFlights = flights
    .filter(candidate => candidate !== storedFlight)
    .concat(flight);

  return rules
    .filter(
      rule =>
        getFlightCredit(rule, flight) ||
        (storedFlight && getFlightCredit(rule, storedFlight)),
    )
    .flatMap(rule => {
      const change = {
        rule,
        before: computeCurrencyStatus(rule, flights, context),
        after: computeCurrencyStatus(rule, savedFlights, context),
      };
      const kind = classifyEffect(change, savedFlights, context);
      return kind ? [{...change, kind}] : [];
    });
}
