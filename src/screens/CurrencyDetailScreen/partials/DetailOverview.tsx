import {Column} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {Callout} from '@components/molecules/Callout';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatNextStep, formatRuleScope} from '../guidanceMappers';
import {formatRangeBounds} from '../mappers';
import {MissedPeriodCard} from './MissedPeriodCard';
import {OrphanedOverrideCallout} from './OrphanedOverrideCallout';
import {PeriodList} from './PeriodList';
import {StatusCard} from './StatusCard';

/** The header of the list of counted flights. */
export function DetailOverview({detail}: {detail: CurrencyDetail}) {
  const {t} = useTranslation();
  const {rule, item, range, periodHistory, today} = detail;
  const [, previousResult] = periodHistory;
  const nextStep = formatNextStep(detail);
  return (
    <Column gap="cardGap" style={styles.overview}>
      <StatusCard detail={detail} />
      {nextStep !== null && (
        <Callout
          tone={item.status === 'green' ? 'info' : item.status}
          icon={faLightbulb}
          message={nextStep}
        />
      )}
      {detail.orphanedOverrides.map(override => (
        <OrphanedOverrideCallout
          key={override.periodStart}
          rule={rule}
          override={override}
        />
      ))}
      {item.missedAmount > 0 && previousResult && (
        <MissedPeriodCard rule={rule} result={previousResult} />
      )}
      {rule.kind !== 'currency' && (
        <PeriodList rule={rule} results={periodHistory} today={today} />
      )}
      <Column gap="xs">
        <SectionHeader
          title={t('currency.flights.title')}
          detail={t('common.dateRange.range', formatRangeBounds(range, today))}
        />
        <Text variant="caption" isSecondary style={styles.scope}>
          {formatRuleScope(detail)}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: {paddingBottom: spacing.cardGap},
  scope: {paddingHorizontal: spacing.xs},
});
