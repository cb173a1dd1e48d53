import {
  MAX_FLIGHT_TENTHS,
  MAX_REQUIRED_AMOUNT,
  MAX_WINDOW_DAYS,
  measurementUnitSchema,
  type MeasurementUnit,
} from '@bladetime/core';
import {DividedList} from '@components/molecules/ListCard';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {RuleControl} from '@hooks/minimums/useRuleEditor';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RuleStepper} from './RuleStepper';

interface AmountFieldsProps {
  control: RuleControl;
  onUnitChange(unit: MeasurementUnit): void;
}

export function AmountFields({control, onUnitChange}: AmountFieldsProps) {
  const {t} = useTranslation();
  const [kind, unit] = useWatch({control, name: ['kind', 'measurementUnit']});
  return (
    <>
      <SegmentedControl
        label={t('minimums.editor.unit')}
        options={measurementUnitSchema.options.map(value => ({
          value,
          label: t(`minimums.editor.units.${value}`),
        }))}
        value={unit}
        onChange={onUnitChange}
      />
      <DividedList>
        <RuleStepper
          control={control}
          name="requiredAmount"
          label={t(`minimums.editor.requiredAmount.${unit}`)}
          format={unit === 'hours' ? 'hours' : 'integer'}
          min={1}
          max={MAX_REQUIRED_AMOUNT}
        />
        {unit === 'events' && (
          <RuleStepper
            control={control}
            name="minEventTenths"
            label={t('minimums.editor.minEventTenths')}
            format="hours"
            min={1}
            max={MAX_FLIGHT_TENTHS}
          />
        )}
        {kind === 'currency' && (
          <RuleStepper
            control={control}
            name="windowDays"
            label={t('minimums.editor.windowDays')}
            format="integer"
            min={1}
            max={MAX_WINDOW_DAYS}
          />
        )}
        {kind === 'currency' && (
          <RuleStepper
            control={control}
            name="amberDays"
            label={t('minimums.editor.amberDays')}
            format="integer"
            min={0}
            max={MAX_WINDOW_DAYS}
          />
        )}
      </DividedList>
    </>
  );
}
