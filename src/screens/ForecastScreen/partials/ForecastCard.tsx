import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  type Forecast,
} from '@bladetime/core';
import {Column, Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {RadioChips} from '@components/molecules/RadioChips';
import {StatusHeadline} from '@components/molecules/StatusHeadline';
import {SummaryCard} from '@components/molecules/SummaryCard';
import {DateChip} from '@screens/shared/DateChip';
import {useTranslation} from 'react-i18next';
import {formatForecastHeadline, formatForecastSummary} from '../mappers';
import {ForecastChart} from './ForecastChart';

const ABSENCE_DAY_COUNTS = [14, 30, 60];
const MAX_ABSENCE_MONTHS = 36;

interface ForecastCardProps {
  forecast: Forecast;
  onDateChange(resumeDate: CalendarDate): void;
}

export function ForecastCard({forecast, onDateChange}: ForecastCardProps) {
  const {t} = useTranslation();
  const {today, resumeDate} = forecast;
  return (
    <SummaryCard hasWatermark={false}>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Text variant="overline" color="accent">
            {t('planning.forecast.question')}
          </Text>
          <DateChip
            title={t('planning.forecast.question')}
            value={resumeDate}
            minimumDate={today}
            maximumDate={addCalendarMonths(today, MAX_ABSENCE_MONTHS)}
            onChange={onDateChange}
          />
        </Row>
        <Column accessible aria-live="polite" gap="xs">
          <StatusHeadline
            title={formatForecastHeadline(forecast)}
            subtitle={formatForecastSummary(forecast)}
          />
        </Column>
      </Column>
      <ForecastChart forecast={forecast} />
      <RadioChips
        label={t('planning.forecast.absence')}
        options={ABSENCE_DAY_COUNTS.map(dayCount => ({
          value: addCalendarDays(today, dayCount),
          label: t('planning.forecast.absenceDays', {dayCount}),
        }))}
        value={resumeDate}
        onChange={onDateChange}
      />
    </SummaryCard>
  );
}
