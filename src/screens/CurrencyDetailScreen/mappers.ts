import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  getAirframeName,
  getShortfall,
  type CalendarDate,
  type DateRange,
  type Flight,
  type FlightCredit,
  type MeasurementUnit,
  type PeriodResult,
  type ReadinessItem,
} from '@bladetime/core';
import type {Stat} from '@components/molecules/StatRow';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';
import {t} from '@i18n/i18n';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {
  formatAmount,
  formatProgress,
  formatRequirement,
  formatShortfall,
} from '@screens/shared/ruleMappers';
import {formatLapse, mapItemStatus} from '@screens/shared/statusMappers';
import {joinTextParts} from '@screens/shared/textMappers';

const MAX_SINGLE_LINE_TITLE_LENGTH = 17;

interface Headline {
  title: string;
  subtitle: string;
}

/** The airframe becomes the subtitle when both names do not fit on one line. */
export function mapHeaderTitle({name, airframeName}: ReadinessItem) {
  const title = joinTextParts([name, airframeName]);
  return title.length > MAX_SINGLE_LINE_TITLE_LENGTH
    ? {title: name, subtitle: airframeName ?? undefined}
    : {title};
}

/** Returns the rule's requirement, or says that an override replaces it in this period. */
export function formatOverline({rule, item}: CurrencyDetail): string {
  return item.requiredAmount === rule.requiredAmount
    ? formatRequirement(rule)
    : t('currency.detail.usualAmount', {
        amount: formatAmount(rule.requiredAmount, rule.measurementUnit),
      });
}

/** Formats both bounds without a year, or both with one when either needs it. */
export function formatRangeBounds(
  {start, end}: DateRange,
  today: CalendarDate,
) {
  const needsYear = [start, end].some(
    date => formatCompactDate(date, today) === formatDate(date),
  );
  const style = needsYear ? 'full' : 'dayMonth';
  return {start: formatDate(start, style), end: formatDate(end, style)};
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

function mapPeriodHeadline(
  item: ReadinessItem,
  dueDate: CalendarDate,
  today: CalendarDate,
): Headline {
  const date = formatDate(dueDate, 'fullWithWeekday');
  const shortfall = getShortfall(item);
  if (shortfall === 0) {
    return {
      title:
        item.requiredAmount === 0
          ? t('currency.detail.waived')
          : t('currency.detail.met'),
      subtitle: t('currency.detail.periodEnds', {date}),
    };
  }
  return {
    title: t('currency.pace.remaining', {
      amount: formatAmount(shortfall, item.measurementUnit),
    }),
    subtitle:
      item.status === 'red'
        ? mapItemStatus(item, today).description
        : joinTextParts([
            t('currency.detail.daysLeft', {
              count: countDaysBetween(today, dueDate),
            }),
            t('currency.item.ends', {date}),
          ]),
  };
}

export function mapHeadline({item, today}: CurrencyDetail): Headline {
  const {dueDate} = item;
  if (dueDate === null) {
    return {
      title: t('currency.item.neverMet'),
      subtitle: formatShortfall(item, item.measurementUnit),
    };
  }
  return item.kind === 'currency'
    ? mapRollingHeadline(item, dueDate, today)
    : mapPeriodHeadline(item, dueDate, today);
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
    amount: uncappedAmount + cappedAmount,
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
