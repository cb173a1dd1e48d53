import {
  BASE_CONDITIONS,
  formatDate,
  formatHours,
  getTotalTenths,
  type BaseCondition,
  type Condition,
  type DurationTenths,
  type Interval,
  type MinimumOutcome,
  type PeriodMinimum,
  type ReportTotals,
  type SummaryReport,
} from '@bladetime/core';
import type {ChartSegment} from '@components/organisms/chartSegment';
import type {Bar} from '@components/organisms/StackedBarChart';
import {formatInterval} from '@export/report/reportText';
import {t} from '@i18n/i18n';
import {joinTextParts} from '@screens/shared/textMappers';
import type {ColorName, Tone} from '@theme/colors';

/** A longer chart, or one whose filter shows no dates, names the year under each month. */
const MAX_MONTH_COUNT_WITHOUT_YEAR = 6;

export const CONDITION_COLORS: Record<BaseCondition, ColorName> = {
  day: 'chartDay',
  nightUnaided: 'chartNightUnaided',
  nvg: 'chartNvg',
  nvs: 'chartNvs',
};

const OUTCOME_TONES: Record<MinimumOutcome, Tone> = {
  met: 'green',
  waived: 'neutral',
  inProgress: 'info',
  missed: 'red',
  notInEffect: 'neutral',
};

/** Returns "NVG: 13.2 hours", for screen readers. */
export function formatHoursLabel(label: string, tenths: number): string {
  return t('reports.hoursLabel', {label, hours: formatHours(tenths)});
}

export function mapConditionSegments(duration: DurationTenths): ChartSegment[] {
  return BASE_CONDITIONS.map(condition => ({
    value: duration[condition],
    color: CONDITION_COLORS[condition],
  }));
}

export function mapIntervalBar(
  interval: Interval,
  {filter, timeline: {unit, intervals}}: SummaryReport,
): Omit<Bar, 'onPress'> {
  const {dateRange, durationTenths} = interval;
  const label = formatInterval(interval, unit);
  const totalTenths = getTotalTenths(durationTenths);
  const omitsYear =
    unit === 'month' &&
    filter.dateRange !== undefined &&
    intervals.length <= MAX_MONTH_COUNT_WITHOUT_YEAR;
  return {
    accessibilityLabel: describeConditions(
      label,
      totalTenths,
      BASE_CONDITIONS,
      durationTenths,
    ),
    valueLabel: formatHours(totalTenths),
    axisLabel: omitsYear
      ? formatDate(dateRange.start, 'shortMonth')
      : label.replace(' ', '\n'),
    segments: mapConditionSegments(durationTenths),
  };
}

/** Returns "12 flights · 2.0 simulator". */
export function describeTotals({
  flightCount,
  durationTenths: {simulator},
}: ReportTotals): string {
  return joinTextParts([
    t('reports.flightCount', {count: flightCount}),
    simulator > 0
      ? t('reports.simulatorHours', {hours: formatHours(simulator)})
      : null,
  ]);
}

/** A minimum in progress takes the Dashboard's amber or red, and is green only once it is met. */
export function getMinimumTone({outcome, currentItem}: PeriodMinimum): Tone {
  return currentItem && currentItem.status !== 'green'
    ? currentItem.status
    : OUTCOME_TONES[outcome];
}

/** Returns "PC: 12.0 hours, Day: 10.0 hours, NVG: 2.0 hours", for screen readers. */
export function describeConditions(
  label: string,
  totalTenths: number,
  conditions: readonly Condition[],
  conditionTenths: Record<Condition, number>,
): string {
  return [
    formatHoursLabel(label, totalTenths),
    ...conditions
      .filter(condition => conditionTenths[condition] > 0)
      .map(condition =>
        formatHoursLabel(
          t(`common.category.${condition}`),
          conditionTenths[condition],
        ),
      ),
  ].join(', ');
}
