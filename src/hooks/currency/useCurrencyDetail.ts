import {
  computeNextStep,
  computePeriodHistory,
  computeRuleItem,
  findCountedFlights,
  findOrphanedOverrides,
  type AirframeNames,
  type CalendarDate,
  type CountedFlights,
  type MinimumRule,
  type NextStep,
  type OrphanedOverride,
  type PeriodResult,
  type ReadinessItem,
} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';
import {useCurrencyContext} from './useCurrencyContext';

export interface CurrencyDetail extends CountedFlights {
  rule: MinimumRule;
  item: ReadinessItem;
  today: CalendarDate;
  airframeNames: AirframeNames;
  /** null for a period rule. */
  nextStep: NextStep | null;
  /** Newest first; empty for a rolling rule. */
  periodHistory: PeriodResult[];
  orphanedOverrides: OrphanedOverride[];
}

/** Returns null when the rule is deleted, which can happen while its screen is open. */
export function useCurrencyDetail(ruleId: string): CurrencyDetail | null {
  const rule = useLogbook(state => state.rules.find(({id}) => id === ruleId));
  const flights = useLogbook(state => state.flights);
  const airframeNames = useLogbook(state => state.airframeNames);
  const context = useCurrencyContext();

  return useMemo(() => {
    if (!rule) {
      return null;
    }
    const {today} = context;
    const isRolling = rule.kind === 'currency';
    return {
      ...findCountedFlights(rule, flights, context),
      rule,
      item: computeRuleItem(rule, {flights, airframeNames}, context),
      today,
      airframeNames,
      nextStep: isRolling ? computeNextStep(rule, flights, today) : null,
      periodHistory: isRolling
        ? []
        : computePeriodHistory(rule, flights, context),
      orphanedOverrides: findOrphanedOverrides(rule, context.periodStartMonth),
    };
  }, [rule, flights, airframeNames, context]);
}
