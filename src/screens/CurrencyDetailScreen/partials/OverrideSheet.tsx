import {
  computeProratedAmount,
  MAX_OVERRIDE_NOTE_LENGTH,
  MAX_REQUIRED_AMOUNT,
  type PeriodResult,
  type PeriodRule,
} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {DividedList} from '@components/molecules/ListCard';
import {Stepper} from '@components/molecules/Stepper';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {Sheet} from '@components/organisms/Sheet';
import {usePeriodOverrideForm} from '@hooks/currency/usePeriodOverrideForm';
import {useSheetDiscardGuard} from '@hooks/useSheetDiscardGuard';
import {ControlledTextField} from '@screens/shared/ControlledTextField';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {formatAmount} from '@screens/shared/ruleMappers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

interface OverrideSheetProps {
  rule: PeriodRule;
  result: PeriodResult;
  /** Called once the sheet has closed and can be unmounted. */
  onHidden(): void;
}

/** Edits one period's minimum, by proration or directly. It opens when it mounts. */
export function OverrideSheet({rule, result, onHidden}: OverrideSheetProps) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const form = usePeriodOverrideForm(rule, result, closeSheet);
  const discardGuard = useSheetDiscardGuard(form.isDirty, closeSheet);
  const {periodMonthCount, monthCount, requiredAmount} = form;
  const {measurementUnit} = rule;

  return (
    <Sheet
      isVisible={isVisible}
      title={t('currency.override.title')}
      subtitle={formatDateRange(result.period)}
      footer={
        <Button
          label={t('common.save')}
          isBusy={form.isBusy}
          onPress={form.saveOverride}
        />
      }
      onClose={discardGuard.requestClose}
      onHidden={onHidden}>
      <DividedList>
        <Stepper
          label={t('currency.override.monthCount')}
          format="integer"
          max={periodMonthCount}
          value={monthCount.field.value}
          error={
            monthCount.fieldState.error &&
            t('currency.override.tooLarge', {max: periodMonthCount})
          }
          onChange={form.changeMonthCount}>
          {!monthCount.fieldState.error && (
            <Text variant="caption" isSecondary>
              {t('currency.override.proration', {
                monthCount: monthCount.field.value,
                periodMonthCount,
                standard: formatAmount(rule.requiredAmount, measurementUnit),
                prorated: formatAmount(
                  computeProratedAmount(rule, monthCount.field.value),
                  measurementUnit,
                ),
              })}
            </Text>
          )}
        </Stepper>
        <Stepper
          label={t(`currency.override.amount.${measurementUnit}`)}
          format={measurementUnit === 'hours' ? 'hours' : 'integer'}
          max={MAX_REQUIRED_AMOUNT}
          value={requiredAmount.field.value}
          error={
            requiredAmount.fieldState.error &&
            t('currency.override.tooLarge', {
              max: formatAmount(MAX_REQUIRED_AMOUNT, measurementUnit),
            })
          }
          onChange={requiredAmount.field.onChange}>
          <Text variant="caption" isSecondary>
            {t('currency.override.amountHint')}
          </Text>
        </Stepper>
      </DividedList>
      <ControlledTextField
        control={form.control}
        name="note"
        label={t('currency.override.note')}
        placeholder={t('currency.override.notePlaceholder')}
        maxLength={MAX_OVERRIDE_NOTE_LENGTH}
        autoCapitalize="sentences"
        invalidMessage={t('currency.override.invalidNote')}
      />
      {result.override && (
        <Button
          variant="dangerLink"
          label={t('currency.override.remove')}
          isDisabled={form.isBusy}
          onPress={form.removeOverride}
        />
      )}
      <DiscardDialog {...discardGuard.dialogProps} />
    </Sheet>
  );
}
