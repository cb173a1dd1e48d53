import type {CalendarDate, HourTotals, ReadinessItem} from '@bladetime/core';
import {Button} from '@components/atoms/Button';
import {Chip} from '@components/atoms/Chip';
import {Divider} from '@components/atoms/Divider';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {StatRow} from '@components/molecules/StatRow';
import {StatusHeadline} from '@components/molecules/StatusHeadline';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useStackNavigation} from '@navigation/navigationHooks';
import {spacing} from '@theme/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatReadinessHeadline, formatReadinessSummary} from '../mappers';

interface ReadinessCardProps {
  items: readonly ReadinessItem[];
  totals: HourTotals;
  today: CalendarDate;
  needsFirstFlight: boolean;
}

export function ReadinessCard({
  items,
  totals,
  today,
  needsFirstFlight,
}: ReadinessCardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <SummaryCard>
      <Row justify="space-between" isWrapping style={styles.header}>
        <Text variant="overline" color="accent">
          {t('currency.readiness.title')}
        </Text>
        <Chip
          icon={faCalendarDays}
          label={t('planning.forecast.title')}
          onPress={() => navigation.navigate('Forecast')}
        />
      </Row>
      <Column accessible gap="xs">
        <StatusHeadline
          title={
            needsFirstFlight
              ? t('currency.readiness.noFlights')
              : formatReadinessHeadline(items)
          }
          subtitle={
            needsFirstFlight
              ? t('currency.readiness.firstFlightSummary')
              : formatReadinessSummary(items, today)
          }
        />
      </Column>
      {needsFirstFlight && (
        <Button
          label={t('currency.readiness.logRecentFlight')}
          icon={faPlus}
          onPress={() => navigation.navigate('FlightEditor')}
        />
      )}
      <Divider />
      <StatRow
        stats={[
          {
            label: t('common.dateRange.thisPeriod'),
            tenths: totals.periodTenths,
          },
          {
            label: t('common.dateRange.last30Days'),
            tenths: totals.last30DaysTenths,
          },
          {label: t('currency.readiness.career'), tenths: totals.careerTenths},
        ]}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding of the chip's touch target.
  header: {marginTop: -spacing.sm, marginBottom: -spacing.md},
});
