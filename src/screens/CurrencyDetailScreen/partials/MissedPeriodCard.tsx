import type {MinimumRule, PeriodResult} from '@bladetime/core';
import {Card} from '@components/atoms/Card';
import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {useSavePeriodOverride} from '@hooks/currency/useSavePeriodOverride';
import {formatDateRange} from '@screens/shared/dateRangeMappers';
import {formatProgress} from '@screens/shared/ruleMappers';
import {useTranslation} from 'react-i18next';

interface MissedPeriodCardProps {
  rule: MinimumRule;
  result: PeriodResult;
}

/** Overrides a period that ended short in one tap. The button's label becomes the note. */
export function MissedPeriodCard({rule, result}: MissedPeriodCardProps) {
  const {t} = useTranslation();
  const saveAction = useSavePeriodOverride(rule.id, result.period.start);
  const overrides = [
    {note: t('currency.missed.waived'), requiredAmount: 0},
    {
      note: t('currency.missed.notLogged'),
      requiredAmount: result.completedAmount,
    },
  ];
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="subheading">
          {t('currency.missed.title')}
        </Text>
        <Text isSecondary>
          {t('currency.missed.message', {
            period: formatDateRange(result.period),
            progress: formatProgress(result, rule.measurementUnit),
          })}
        </Text>
      </Column>
      <ButtonRow
        buttons={overrides.map(override => ({
          label: override.note,
          variant: 'secondary',
          isDisabled: saveAction.isBusy,
          onPress: () => saveAction.run(override),
        }))}
      />
    </Card>
  );
}
