import {formatHours} from '@bladetime/core';
import type {NumberFormat} from '@components/molecules/NumberInput';
import {Stepper} from '@components/molecules/Stepper';
import type {RuleFormValues} from '@hooks/minimums/ruleFormValues';
import type {RuleControl} from '@hooks/minimums/useRuleEditor';
import type {ReactNode} from 'react';
import {useController, type FieldPathByValue} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

interface RuleStepperProps {
  control: RuleControl;
  name: FieldPathByValue<RuleFormValues, number>;
  label: string;
  format: NumberFormat;
  min: number;
  max: number;
  step?: number;
  children?: ReactNode;
}

export function RuleStepper({
  control,
  name,
  ...stepperProps
}: RuleStepperProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const formatLimit = stepperProps.format === 'hours' ? formatHours : String;
  const error = fieldState.invalid
    ? t('minimums.editor.rangeError', {
        min: formatLimit(stepperProps.min),
        max: formatLimit(stepperProps.max),
      })
    : null;
  return (
    <Stepper
      value={field.value}
      error={error}
      onChange={field.onChange}
      {...stepperProps}
    />
  );
}
