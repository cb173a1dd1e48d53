import {
  computePeriodPace,
  countDaysBetween,
  formatDate,
  getLastCurrentDate,
  getShortfall,
  getStatusOnDate,
  type CalendarDate,
  type PeriodPace,
  type PeriodProgress,
  type SnapshotItem,
  type StatusColor,
} from '@bladetime/core';
import type {IconDefinition} from '@components/atoms/Icon';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {t} from '@i18n/i18n';
import {formatCompactDate} from './dateMappers';
import {
  formatAmount,
  formatAmountValue,
  formatProgress,
  formatShortfall,
} from './ruleMappers';
import {joinTextParts} from './textMappers';

/** A readiness item, or a snapshot item, which has no `missedAmount`. */
export type DisplayItem = SnapshotItem & {missedAmount?: number};

interface ItemStatusView {
  status: StatusColor;
  /** "20 days", "Met", "Lapsed" */
  badgeLabel: string;
  /** Replaces the default icon of `status`. */
  badgeIcon?: IconDefinition;
  /** "Due 28 Jan 2027", "39.6 of 48.0 h · ends 31 Jan" */
  description: string;
  /** Present while a period in progress is short. */
  progress?: {fraction: number; markerFraction: number; note: string};
}

type ItemTexts = Omit<ItemStatusView, 'status' | 'badgeIcon'>;

/** Returns the icon for an amount still to fly, where the default for green, a check mark, would read as met. */
export function getUnmetIcon(status: StatusColor): IconDefinition | undefined {
  return status === 'green' ? faHourglassHalf : undefined;
}

/** Returns "UH-60M NVG", or only the name of a deadline. */
export function formatItemName({airframeName, name}: SnapshotItem): string {
  return airframeName === null ? name : `${airframeName} ${name}`;
}

/** Returns "Was due 29 Dec · 1.0 h short". */
export function formatLapse(item: SnapshotItem, dueDateText: string): string {
  return joinTextParts([
    t('currency.item.wasDue', {date: dueDateText}),
    formatShortfall(item, item.measurementUnit),
  ]);
}

function formatDaysRemaining(
  dueDate: CalendarDate,
  date: CalendarDate,
): string {
  return t('currency.badge.days', {count: countDaysBetween(date, dueDate)});
}

function mapDueDateTexts(item: DisplayItem, date: CalendarDate): ItemTexts {
  const dueDate = getLastCurrentDate(item);
  if (dueDate === null) {
    return {
      badgeLabel: t('currency.badge.neverMet'),
      description: t('currency.item.neverMet'),
    };
  }
  return dueDate < date
    ? {
        badgeLabel: t('common.status.red'),
        description: t('currency.item.wasDue', {date: formatDate(dueDate)}),
      }
    : {
        badgeLabel: formatDaysRemaining(dueDate, date),
        description: t('currency.item.due', {date: formatDate(dueDate)}),
      };
}

function mapMissedTexts({
  missedAmount,
  measurementUnit,
}: DisplayItem): ItemTexts {
  return {
    badgeLabel: t('currency.badge.missed'),
    description: missedAmount
      ? t('currency.item.missedBy', {
          amount:
            measurementUnit === 'hours'
              ? formatAmountValue(missedAmount, measurementUnit)
              : formatAmount(missedAmount, measurementUnit),
        })
      : t('currency.item.missed'),
  };
}

/** Returns "2.5 h a week to go", or the whole shortfall when a weekly rate says nothing more. */
function formatRemainingAmount(item: DisplayItem, pace: PeriodPace): string {
  const shortfall = getShortfall(item);
  return item.measurementUnit === 'hours' && pace.weeklyAmount < shortfall
    ? t('currency.pace.weekly', {
        amount: formatAmount(pace.weeklyAmount, 'hours'),
      })
    : t('currency.pace.remaining', {
        amount: formatAmount(shortfall, item.measurementUnit),
      });
}

function mapPeriodTexts(
  item: DisplayItem & PeriodProgress,
  date: CalendarDate,
): ItemTexts {
  const endText = t('currency.item.ends', {
    date: formatCompactDate(item.dueDate, date),
  });
  if (item.requiredAmount === 0) {
    return {
      badgeLabel: t('currency.badge.waived'),
      description: joinTextParts([t('currency.item.waived'), endText]),
    };
  }
  const progressText = formatProgress(item, item.measurementUnit);
  const description = joinTextParts([progressText, endText]);
  if (getShortfall(item) === 0) {
    return {badgeLabel: t('currency.badge.met'), description};
  }

  const pace = computePeriodPace(item, date);
  const paceText = t(
    pace.isOnPace ? 'currency.pace.on' : 'currency.pace.behind',
  );
  const buildProgress = (notePrefix?: string) => ({
    fraction: item.completedAmount / item.requiredAmount,
    markerFraction: pace.elapsedFraction,
    note: joinTextParts([notePrefix, formatRemainingAmount(item, pace)]),
  });
  switch (item.status) {
    case 'green':
      return {badgeLabel: paceText, description, progress: buildProgress()};
    case 'amber':
      return {
        badgeLabel: formatDaysRemaining(item.dueDate, date),
        description,
        progress: buildProgress(paceText),
      };
    case 'red':
      return {...mapMissedTexts(item), progress: buildProgress(progressText)};
  }
}

function mapItemTexts(item: DisplayItem, date: CalendarDate): ItemTexts {
  const {kind, dueDate} = item;
  if (kind === 'currency' || kind === 'deadline' || dueDate === null) {
    return mapDueDateTexts(item, date);
  }
  if (date <= dueDate) {
    return mapPeriodTexts({...item, kind, dueDate}, date);
  }
  // The item's amounts belong to a period that has ended by `date`, so only its dates apply.
  return item.status === 'red'
    ? mapMissedTexts({...item, missedAmount: undefined})
    : mapDueDateTexts(item, date);
}

/** Describes `item` on `date`: the day it was computed, or a later one if nothing more is flown. */
export function mapItemStatus(
  item: DisplayItem,
  date: CalendarDate,
): ItemStatusView {
  const status = getStatusOnDate(item, date);
  const texts = mapItemTexts({...item, status}, date);
  return {status, badgeIcon: texts.progress && getUnmetIcon(status), ...texts};
}
