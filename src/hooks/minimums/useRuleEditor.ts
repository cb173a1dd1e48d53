import type {MeasurementUnit, RuleDraft} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {zodResolver} from '@hookform/resolvers/zod';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useSheetDiscardGuard} from '@hooks/useSheetDiscardGuard';
import {useToday} from '@hooks/useToday';
import {t} from '@i18n/i18n';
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

export interface RuleEditorOptions {
  rule: RuleDraft;
  /** The editor stays open with its values when this rejects. */
  onSave(rule: RuleDraft): Promise<void> | void;
  onClose(): void;
}

export function useRuleEditor({rule, onSave, onClose}: RuleEditorOptions) {
  const today = useToday();
  const showToast = useShowToast();
  const {control, formState, getValues, setValue, handleSubmit} = useForm({
    mode: 'onChange',
    defaultValues: toRuleFormValues(rule),
    resolver: zodResolver(
      z
        .custom<RuleFormValues>()
        .transform(values => toRuleDraft(values, rule, today))
        .pipe(ruleDraftSchema),
    ),
  });
  const discardGuard = useSheetDiscardGuard(formState.isDirty, onClose);

  const save = useAsyncAction(
    handleSubmit(
      async draft => {
        await onSave(draft);
        onClose();
      },
      // The invalid field can be scrolled out of view.
      () => showToast(t('minimums.editor.invalid'), 'error'),
    ),
  );

  /** Also replaces `requiredAmount`, or 48.0 hours would become 480 flights. */
  function changeUnit(unit: MeasurementUnit) {
    if (unit === getValues('measurementUnit')) {
      return;
    }
    const amount =
      unit === rule.measurementUnit
        ? rule.requiredAmount
        : DEFAULT_AMOUNTS[unit];
    setValue('measurementUnit', unit, {shouldDirty: true});
    setValue('requiredAmount', amount, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return {control, save, changeUnit, discardGuard};
}
