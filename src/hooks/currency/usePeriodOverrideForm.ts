import {
  computeProratedAmount,
  inferAvailableMonthCount,
  PERIOD_MONTH_COUNTS,
  periodOverrideSchema,
  type PeriodResult,
  type PeriodRule,
} from '@bladetime/core';
import {zodResolver} from '@hookform/resolvers/zod';
import type {OverrideValues} from '@store/periodOverrideActions';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {useSavePeriodOverride} from './useSavePeriodOverride';

function createFormSchema(periodMonthCount: number) {
  return periodOverrideSchema
    .omit({periodStart: true})
    .extend({monthCount: z.int().min(0).max(periodMonthCount)});
}

export function usePeriodOverrideForm(
  rule: PeriodRule,
  result: PeriodResult,
  onSaved: () => void,
) {
  const periodMonthCount = PERIOD_MONTH_COUNTS[rule.kind];
  const saveAction = useSavePeriodOverride(rule.id, result.period.start);
  const {control, formState, handleSubmit} = useForm({
    mode: 'onChange',
    resolver: zodResolver(createFormSchema(periodMonthCount)),
    defaultValues: {
      monthCount: inferAvailableMonthCount(rule, result.requiredAmount),
      requiredAmount: result.requiredAmount,
      note: result.override?.note ?? '',
    },
  });
  const monthCount = useController({control, name: 'monthCount'});
  const requiredAmount = useController({control, name: 'requiredAmount'});

  function changeMonthCount(value: number) {
    monthCount.field.onChange(value);
    if (value <= periodMonthCount) {
      requiredAmount.field.onChange(computeProratedAmount(rule, value));
    }
  }

  async function saveValues(values: OverrideValues | null) {
    if (await saveAction.run(values)) {
      onSaved();
    }
  }

  return {
    periodMonthCount,
    monthCount,
    requiredAmount,
    control,
    isDirty: formState.isDirty,
    isBusy: saveAction.isBusy,
    changeMonthCount,
    saveOverride: handleSubmit(values =>
      saveValues({
        requiredAmount: values.requiredAmount,
        note: values.note.trim(),
      }),
    ),
    removeOverride: () => saveValues(null),
  };
}
