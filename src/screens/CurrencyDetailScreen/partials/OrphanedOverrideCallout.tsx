import type {MinimumRule, OrphanedOverride} from '@bladetime/core';
import {Callout} from '@components/molecules/Callout';
import {useSavePeriodOverride} from '@hooks/currency/useSavePeriodOverride';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {formatAmount} from '@screens/shared/ruleMappers';
import {useTranslation} from 'react-i18next';

interface OrphanedOverrideCalloutProps {
  rule: MinimumRule;
  override: OrphanedOverride;
}

export function OrphanedOverrideCallout({
  rule,
  override,
}: OrphanedOverrideCalloutProps) {
  const {t} = useTranslation();
  const saveAction = useSavePeriodOverride(rule.id, override.periodStart);
  const direction =
    override.requiredAmount > rule.requiredAmount ? 'raised' : 'lowered';
  return (
    <Callout
      message={t(`currency.override.orphaned.${direction}`, {
        period: formatDateRange(override.period),
        amount: formatAmount(override.requiredAmount, rule.measurementUnit),
      })}
      action={{
        label: t('currency.override.remove'),
        isBusy: saveAction.isBusy,
        onPress: () => saveAction.run(null),
      }}
    />
  );
}
