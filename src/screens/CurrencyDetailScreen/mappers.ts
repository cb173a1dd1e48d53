import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  getAirframeName,
  getShortfall,
  type CalendarDate,
  type Flight,
  type FlightCredit,
  type MeasurementUnit,
  type PeriodResult,
  type ReadinessItem,
  type StatusColor,
} from '@bladetime/core';
import type {Stat} from '@components/molecules/StatRow';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {t} from '@i18n/i18n';
import {
  formatAmount,
  formatProgress,
  formatShortfall,
} from '@screens/shared/ruleMappers';
import {
  formatCompactDate,
  formatLapse,
  joinTextParts,
  mapItemStatus,
} from '@screens/shared/statusMappers';

interface Headline {
  title: string;
  subtitle: string;
}

export interface TimelineView {
  segments: {status: StatusColor; dayCount: number}[];
  /** The position of today, from 0 to 1. */
  todayFraction: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

function mapRollingHeadline(
  item: ReadinessItem,
  dueDate: CalendarDate,
  today: CalendarDate,
): Headline {
  const date = formatDate(dueDate, 'fullWithWeekday');
  const dayCount = countDaysBetween(today, dueDate);
  if (item.status !== 'red') {
    return {
      title: t('currency.detail.daysLeft', {count: dayCount}),
      subtitle: t('currency.detail.currentThrough', {date}),
    };
  }
  return {
    title: t('currency.detail.daysOverdue', {count: -dayCount}),
    subtitle: formatLapse(item, date),
  };
}

function formatPeriodTitle(item: ReadinessItem): string {
  if (item.requiredAmount === 0) {
    return t('currency.detail.waived');
  }
  const shortfall = getShortfall(item);
  return shortfall === 0
    ? t('currency.detail.met')
    : t('currency.pace.remaining', {
        amount: formatAmount(shortfall, item.measurementUnit),
      });
}

export function mapHeadline({item, today}: CurrencyDetail): Headline {
  const {dueDate} = item;
  if (dueDate === null) {
    return {
      title: t('currency.item.neverMet'),
      subtitle: formatShortfall(item, item.measurementUnit),
    };
  }
  if (item.kind === 'currency') {
    return mapRollingHeadline(item, dueDate, today);
  }
  return {
    title: formatPeriodTitle(item),
    subtitle:
      item.status === 'red'
        ? mapItemStatus(item, today).description
        : joinTextParts([
            t('currency.detail.daysLeft', {
              count: countDaysBetween(today, dueDate),
            }),
            t('currency.item.ends', {
              date: formatDate(dueDate, 'fullWithWeekday'),
            }),
          ]),
  };
}

export function mapStats({
  item,
  lastFlightDate,
  today,
}: CurrencyDetail): Stat[] {
  const mapAmount = (label: string, amount: number): Stat =>
    item.measurementUnit === 'hours'
      ? {label, tenths: amount}
      : {label, text: String(amount)};
  return [
    mapAmount(
      t(
        item.kind === 'currency'
          ? 'currency.detail.inWindow'
          : 'currency.detail.flown',
      ),
      item.completedAmount,
    ),
    mapAmount(t('currency.detail.required'), item.requiredAmount),
    {
      label: t('currency.detail.lastFlight'),
      text: lastFlightDate
        ? formatCompactDate(lastFlightDate, today)
        : t('currency.detail.none'),
    },
  ];
}

/** Spans the window that ends on the due date, extended to today after a lapse. */
export function mapTimeline({
  item,
  today,
}: CurrencyDetail): TimelineView | null {
  const {dueDate, amberStartDate, windowDays} = item;
  if (dueDate === null || amberStartDate === null || windowDays === null) {
    return null;
  }
  const startDate = addCalendarDays(dueDate, -windowDays);
  const currentDays = windowDays + 1;
  const amberDays = Math.min(
    countDaysBetween(amberStartDate, dueDate) + 1,
    currentDays,
  );
  const redDays = Math.max(countDaysBetween(dueDate, today), 0);
  const segments: TimelineView['segments'] = [
    {status: 'green', dayCount: currentDays - amberDays},
    {status: 'amber', dayCount: amberDays},
    {status: 'red', dayCount: redDays},
  ];
  return {
    segments: segments.filter(({dayCount}) => dayCount > 0),
    todayFraction: countDaysBetween(startDate, today) / (windowDays + redDays),
    startDate,
    endDate: redDays > 0 ? today : dueDate,
  };
}

export function formatPeriodResult(
  result: PeriodResult,
  measurementUnit: MeasurementUnit,
  today: CalendarDate,
): string {
  const {period, override} = result;
  const hasEndedShort = period.end < today && getShortfall(result) > 0;
  return joinTextParts([
    result.requiredAmount === 0
      ? t('currency.period.noMinimum')
      : formatProgress(result, measurementUnit),
    hasEndedShort ? formatShortfall(result, measurementUnit) : null,
    override && (override.note || t('currency.period.adjusted')),
  ]);
}

export function mapCreditRow(
  {flight, uncappedAmount, cappedAmount}: FlightCredit<Flight>,
  {rule, airframeNames, today}: CurrencyDetail,
) {
  const amount = uncappedAmount + cappedAmount;
  return {
    title: joinTextParts([
      getAirframeName(airframeNames, flight.airframeId),
      flight.mission,
    ]),
    subtitle:
      rule.kind === 'currency'
        ? t('currency.flights.countsThrough', {
            date: formatCompactDate(
              addCalendarDays(flight.date, rule.windowDays),
              today,
            ),
          })
        : joinTextParts([flight.dutyPosition, flight.tail]),
    amount,
    amountCaption:
      rule.measurementUnit === 'events'
        ? t('currency.flights.event')
        : joinTextParts([
            uncappedAmount > 0
              ? t(`common.categoryShort.${rule.category}`)
              : null,
            cappedAmount > 0 ? t('common.categoryShort.simulator') : null,
          ]),
  };
}
