import type {Draft, MinimumRule} from '../records';
import {evaluatePeriodRule} from './periodStatus';
import {evaluateRollingRule} from './rollingStatus';
import {getStatusOnDate, type CurrencyStatus} from './status';
import type {CurrencyContext, CurrencyFlight} from './types';

/** `flights` can be in any order. Deleted flights and flights after `context.today` are ignored. */
export function computeCurrencyStatus(
  rule: Draft<MinimumRule>,
  flights: readonly CurrencyFlight[],
  context: CurrencyContext,
): CurrencyStatus {
  const evaluation =
    rule.kind === 'currency'
      ? evaluateRollingRule(rule, flights, context.today)
      : evaluatePeriodRule(rule, flights, context);
  return {
    ruleId: rule.id,
    airframeId: rule.airframeId,
    status: getStatusOnDate(evaluation, context.today),
    ...evaluation,
  };
}
