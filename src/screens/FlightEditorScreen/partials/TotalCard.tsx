import {formatHours, getTotalTenths} from '@bladetime/core';
import {Divider} from '@components/atoms/Divider';
import {FieldError} from '@components/atoms/FieldError';
import {Hours} from '@components/atoms/Hours';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {SummaryCard} from '@components/molecules/SummaryCard';
import type {FlightFormControl} from '@hooks/flights/flightForm';
import {spacing} from '@theme/tokens';
import {memo} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AirframeField} from './AirframeField';
import {DateField} from './DateField';

const MIN_TOTAL_WIDTH = 80;

interface TotalCardProps {
  control: FlightFormControl;
  hasDateShortcut: boolean;
}

export const TotalCard = memo(function TotalCardView({
  control,
  hasDateShortcut,
}: TotalCardProps) {
  const {errors} = useFormState({control});
  return (
    <SummaryCard hasWatermark={false}>
      <Row
        align="flex-start"
        justify="flex-end"
        isWrapping
        style={styles.header}>
        <LiveTotal control={control} />
        <DateField control={control} hasShortcut={hasDateShortcut} />
      </Row>
      <FieldError message={errors.date?.message} />
      <FieldError message={errors.durationTenths?.root?.message} />
      <Divider />
      <AirframeField control={control} />
    </SummaryCard>
  );
});

function LiveTotal({control}: {control: FlightFormControl}) {
  const {t} = useTranslation();
  const minWidth = MIN_TOTAL_WIDTH * useWindowDimensions().fontScale;
  const duration = useWatch({control, name: 'durationTenths'});
  return (
    <Column
      accessible
      aria-live="polite"
      isFlexible
      style={[styles.total, {minWidth}]}>
      <Text variant="overline" color="accent">
        {t('common.category.total')}
      </Text>
      <Row align="baseline" isWrapping style={styles.figure}>
        <Hours tenths={getTotalTenths(duration)} variant="hero" />
        <Text variant="caption" isSecondary>
          {t('flights.editor.hours')}
        </Text>
        {duration.simulator > 0 && (
          <Text variant="caption" isSecondary>
            {t('flights.editor.simulatorHours', {
              hours: formatHours(duration.simulator),
            })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets use the card's padding and gap.
  header: {marginVertical: -spacing.sm},
  total: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  figure: {columnGap: spacing.xs},
});
