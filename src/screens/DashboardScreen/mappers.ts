import {
  countDaysBetween,
  formatDate,
  getTotalTenths,
  listDueItems,
  type AirframeGroup,
  type CalendarDate,
  type ReadinessItem,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import {formatCompactDate} from '@screens/shared/dateMappers';
import {formatItemName, formatLapse} from '@screens/shared/statusMappers';
import {joinTextParts} from '@screens/shared/textMappers';

const MAX_NAMED_ITEM_COUNT = 2;
const MAX_RELATIVE_DAYS = 90;

function hasRuleItem(items: readonly ReadinessItem[]): boolean {
  return items.some(({kind}) => kind !== 'deadline');
}

export function formatReadinessHeadline(
  items: readonly ReadinessItem[],
): string {
  const redItems = items.filter(({status}) => status === 'red');
  const amberCount = items.filter(({status}) => status === 'amber').length;
  const redKey = redItems.some(({dueDate}) => dueDate === null)
    ? 'currency.readiness.notCurrentCount'
    : 'currency.readiness.lapsedCount';
  const counts = [
    redItems.length > 0 && t(redKey, {count: redItems.length}),
    amberCount > 0 && t('currency.readiness.dueSoonCount', {count: amberCount}),
  ];
  return (
    counts.filter(Boolean).join(', ') ||
    t(`currency.readiness.${hasRuleItem(items) ? 'allCurrent' : 'noItems'}`)
  );
}

function describeRedItem(item: ReadinessItem): string {
  const name = formatItemName(item);
  if (item.dueDate === null) {
    return t('currency.readiness.neverMetItem', {name});
  }
  return item.missedAmount > 0
    ? t('currency.readiness.missedItem', {name})
    : t('currency.readiness.lapsedItem', {name});
}

function describeNextDueItem(
  items: readonly ReadinessItem[],
  today: CalendarDate,
): string | undefined {
  // Amber thresholds differ, so a green item can be due before an amber one.
  const [next] = listDueItems(items, today);
  return (
    next &&
    t('currency.readiness.dueItem', {
      name: formatItemName(next.item),
      date: formatCompactDate(next.dueDate, today),
    })
  );
}

/** Names what has lapsed and what is due next. */
export function formatReadinessSummary(
  items: readonly ReadinessItem[],
  today: CalendarDate,
): string {
  if (items.length === 0) {
    return t('currency.readiness.noItemsSummary');
  }
  const redItems = items.filter(({status}) => status === 'red');
  const unnamedCount = redItems.length - MAX_NAMED_ITEM_COUNT;
  return joinTextParts([
    ...redItems.slice(0, MAX_NAMED_ITEM_COUNT).map(describeRedItem),
    unnamedCount > 0
      ? t('currency.readiness.moreItems', {count: unnamedCount})
      : null,
    describeNextDueItem(items, today),
  ]);
}

export function formatLastFlight(
  {lastFlight}: AirframeGroup,
  today: CalendarDate,
): string {
  if (!lastFlight) {
    return t('currency.airframe.neverFlown');
  }
  const dayCount = countDaysBetween(lastFlight.date, today);
  const date =
    dayCount > MAX_RELATIVE_DAYS
      ? formatDate(lastFlight.date)
      : t('currency.airframe.daysAgo', {count: dayCount});
  return getTotalTenths(lastFlight.durationTenths) > 0
    ? t('currency.airframe.flown', {date})
    : t('currency.airframe.simulator', {date});
}

/** Returns undefined where the row's default description applies. */
export function formatItemDescription(
  item: ReadinessItem,
  {lastFlight}: AirframeGroup,
  today: CalendarDate,
): string | undefined {
  if (item.dueDate === null) {
    return lastFlight ? undefined : t('currency.item.noFlights');
  }
  return item.kind === 'currency' && item.status === 'red'
    ? formatLapse(item, formatCompactDate(item.dueDate, today))
    : undefined;
}
