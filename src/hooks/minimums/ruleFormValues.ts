import {
  DEFAULT_ROLLING_WINDOW,
  periodRuleSchema,
  rollingRuleSchema,
  type CalendarDate,
  type RuleDraft,
} from '@bladetime/core';
import {z} from 'zod';

const VERSION_FIELDS = {editIds: true, updatedAt: true, deleted: true} as const;

export const ruleDraftSchema: z.ZodType<RuleDraft, RuleDraft> =
  z.discriminatedUnion('kind', [
    rollingRuleSchema.partial(VERSION_FIELDS),
    periodRuleSchema.partial(VERSION_FIELDS),
  ]);

export type RuleFormValues = ReturnType<typeof toRuleFormValues>;

/** Returns the fields of every kind, so that switching kinds and back loses no value. */
export function toRuleFormValues(rule: RuleDraft) {
  const {windowDays, amberDays} =
    rule.kind === 'currency' ? rule : DEFAULT_ROLLING_WINDOW;
  return {
    name: rule.name,
    kind: rule.kind,
    category: rule.category,
    tag: rule.tag ?? '',
    measurementUnit: rule.measurementUnit,
    requiredAmount: rule.requiredAmount,
    minEventTenths: rule.minEventTenths,
    windowDays,
    amberDays,
    dutyPositions: rule.dutyPositions,
    similarAirframeIds: rule.similarAirframeIds,
    simulatorCreditTenths: rule.simulatorCreditTenths,
  };
}

/** Applies `values` to `openedRule`. A field that the form hides gets its neutral value. */
export function toRuleDraft(
  {kind, windowDays, amberDays, ...values}: RuleFormValues,
  openedRule: RuleDraft,
  today: CalendarDate,
): RuleDraft {
  const fields = {
    ...values,
    id: openedRule.id,
    editIds: openedRule.editIds,
    airframeId: openedRule.airframeId,
    name: values.name.trim(),
    tag: values.tag.trim() || null,
    minEventTenths:
      values.measurementUnit === 'events' ? values.minEventTenths : 1,
    simulatorCreditTenths:
      values.category === 'simulator' ? 0 : values.simulatorCreditTenths,
  };
  if (kind === 'currency') {
    return {...fields, kind, windowDays, amberDays};
  }
  if (openedRule.kind === 'currency') {
    return {...fields, kind, effectiveDate: today, periodOverrides: []};
  }
  // An override's dates and amount have no meaning in another kind or unit.
  const keepsOverrides =
    openedRule.kind === kind &&
    openedRule.measurementUnit === values.measurementUnit;
  return {
    ...fields,
    kind,
    effectiveDate: openedRule.effectiveDate,
    periodOverrides: keepsOverrides ? openedRule.periodOverrides : [],
  };
}
