import type {MeasurementUnit, RuleDraft} from '@bladetime/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useSheetForm, type SheetFormOptions} from '@hooks/useSheetForm';
import {useToday} from '@hooks/useToday';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';
import {
  ruleDraftSchema,
  toRuleDraft,
  toRuleFormValues,
  type RuleFormValues,
} from './ruleFormValues';

const DEFAULT_AMOUNTS: Record<MeasurementUnit, number> = {hours: 10, events: 1};

export type RuleControl = Control<RuleFormValues, unknown, RuleDraft>;

export interface RuleEditorOptions extends SheetFormOptions<RuleDraft> {
  rule: RuleDraft;
}

export function useRuleEditor({rule, ...sheetOptions}: RuleEditorOptions) {
  const today = useToday();
  const form = useForm({
    mode: 'onChange',
    defaultValues: toRuleFormValues(rule),
    resolver: zodResolver(
      z
        .custom<RuleFormValues>()
        .transform(values => toRuleDraft(values, rule, today))
        .pipe(ruleDraftSchema),
    ),
  });
  const sheetForm = useSheetForm(form, sheetOptions);

  /** Also replaces `requiredAmount`, or 48.0 hours would become 480 flights. */
  function changeUnit(unit: MeasurementUnit) {
    if (unit === form.getValues('measurementUnit')) {
      return;
    }
    const amount =
      unit === rule.measurementUnit
        ? rule.requiredAmount
        : DEFAULT_AMOUNTS[unit];
    form.setValue('measurementUnit', unit, {shouldDirty: true});
    form.setValue('requiredAmount', amount, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {...sheetForm, changeUnit};
}
