import {computeCurrencyStatus, type RuleDraft} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useToday} from '@hooks/useToday';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {ruleDraftSchema, toRuleDraft} from './ruleFormValues';
import type {RuleControl} from './useRuleEditor';

/**
 * Returns the rule that the form describes and the status that it would have, or null while a
 * value is invalid. `result` is null during setup, before a profile exists.
 */
export function useRulePreview(control: RuleControl, openedRule: RuleDraft) {
  const today = useToday();
  const flights = useLogbook(state => state.flights);
  const periodStartMonth = useLogbook(state => state.profile?.periodStartMonth);
  // The name does not affect the status, so typing it recomputes nothing.
  const values = useWatch({
    control,
    compute: formValues => ({...formValues, name: formValues.category}),
  });

  return useMemo(() => {
    const rule = toRuleDraft(values, openedRule, today);
    if (!ruleDraftSchema.safeParse(rule).success) {
      return null;
    }
    const result = periodStartMonth
      ? computeCurrencyStatus(rule, flights, {today, periodStartMonth})
      : null;
    return {rule, result};
  }, [values, openedRule, today, flights, periodStartMonth]);
}
