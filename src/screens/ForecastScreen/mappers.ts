import {
  addCalendarMonths,
  countDaysBetween,
  formatDate,
  getMonthRange,
  getWorstStatus,
  groupByKey,
  type CalendarDate,
  type Forecast,
  type ForecastEntry,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {formatItemName} from '@screens/shared/statusMappers';
import {joinTextParts} from '@screens/shared/textMappers';
import type {Tone} from '@theme/colors';

const MAX_MONTH_LABEL_COUNT = 6;
/** A month label that starts beyond this fraction of the chart would overflow it. */
const MAX_LABEL_FRACTION = 0.88;

/** Each `fraction` is a position from 0 (today) to 1 (the forecast's end). */
interface ForecastChartView {
  resumeFraction: number;
  markers: {date: CalendarDate; fraction: number; tone: Tone}[];
  months: {label: string; fraction: number}[];
}

export function formatForecastHeadline({entries, redItems}: Forecast): string {
  const count = entries.filter(({status}) => status === 'red').length;
  return redItems.length > 0
    ? t('planning.forecast.moreLapses', {count})
    : t('planning.forecast.lapses', {count});
}

export function formatForecastSummary(forecast: Forecast): string {
  const {today, endDate, redItems} = forecast;
  const [firstEntry] = forecast.entries;
  const hasRedItems = redItems.length > 0;
  return joinTextParts([
    hasRedItems
      ? t('planning.forecast.alreadyRed', {count: redItems.length})
      : null,
    firstEntry
      ? t('currency.readiness.dueItem', {
          name: formatItemName(firstEntry.item),
          date: formatCompactDate(firstEntry.dueDate, today),
        })
      : t(
          `planning.forecast.${hasRedItems ? 'nothingElseDue' : 'nothingDue'}`,
          {date: formatDate(endDate)},
        ),
  ]);
}

/** Returns "UH-60M · in 20 days". */
export function formatEntryDescription(
  {item, dueDate}: ForecastEntry,
  today: CalendarDate,
): string {
  return joinTextParts([
    item.airframeName ?? t('planning.deadlineDetail.title'),
    dueDate === item.dueDate
      ? t('planning.forecast.dueIn', {count: countDaysBetween(today, dueDate)})
      : t('planning.forecast.nextPeriod'),
  ]);
}

function listLabelledMonths({today, endDate}: Forecast): CalendarDate[] {
  const monthStarts: CalendarDate[] = [];
  let monthStart = addCalendarMonths(getMonthRange(today).start, 1);
  while (monthStart <= endDate) {
    monthStarts.push(monthStart);
    monthStart = addCalendarMonths(monthStart, 1);
  }
  const stride = Math.ceil(monthStarts.length / MAX_MONTH_LABEL_COUNT);
  return monthStarts.filter((_, index) => index % stride === 0);
}

export function mapForecastChart(forecast: Forecast): ForecastChartView {
  const {today, endDate, resumeDate, entries} = forecast;
  const getFraction = (date: CalendarDate) =>
    countDaysBetween(today, date) / countDaysBetween(today, endDate);
  return {
    resumeFraction: getFraction(resumeDate),
    markers: [...groupByKey(entries, ({dueDate}) => dueDate)].map(
      ([date, dateEntries]) => ({
        date,
        fraction: getFraction(date),
        tone:
          getWorstStatus(dateEntries.map(({status}) => status)) ?? 'neutral',
      }),
    ),
    months: listLabelledMonths(forecast)
      .map(date => ({
        label: formatDate(date, 'shortMonth'),
        fraction: getFraction(date),
      }))
      .filter(({fraction}) => fraction <= MAX_LABEL_FRACTION),
  };
}
