import {
  periodRuleSchema,
  type CalendarDate,
  type PeriodOverride,
} from '@bladetime/core';
import type {Logbook} from './Logbook';

export type OverrideValues = Omit<PeriodOverride, 'periodStart'>;

/** Replaces the override of the period that starts on `periodStart`; null `values` removes it. */
export function savePeriodOverride(
  logbook: Logbook,
  ruleId: string,
  periodStart: CalendarDate,
  values: OverrideValues | null,
): Promise<void> {
  return logbook.saveEdit(({rules}) => {
    const rule = rules.find(({id}) => id === ruleId);
    if (!rule || rule.kind === 'currency') {
      throw new Error(
        `ruleId must identify a live period rule, received ${ruleId}`,
      );
    }
    const periodOverrides = rule.periodOverrides
      .filter(override => override.periodStart !== periodStart)
      .concat(values ? {...values, periodStart} : []);
    const record = periodRuleSchema.parse({...rule, periodOverrides});
    return {drafts: [{type: 'minimumRule', record}]};
  });
}
