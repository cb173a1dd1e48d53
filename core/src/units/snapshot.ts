import {
  countDaysBetween,
  getTimestampDate,
  type CalendarDate,
} from '../calendar';
import {getWorstStatus, type ReadinessItem} from '../currency';
import {
  MAX_SNAPSHOT_ITEM_COUNT,
  type SnapshotItem,
  type StatusSnapshot,
} from '../protocol';
import type {Profile} from '../records';

const MAX_FRESH_AGE_DAYS = 7;

// An allow-list, so that a field added to `ReadinessItem` never reaches a unit by default.
function toSnapshotItem(item: ReadinessItem): SnapshotItem {
  return {
    name: item.name,
    airframeName: item.airframeName,
    kind: item.kind,
    measurementUnit: item.measurementUnit,
    windowDays: item.windowDays,
    requiredAmount: item.requiredAmount,
    completedAmount: item.completedAmount,
    status: item.status,
    dueDate: item.dueDate,
    amberStartDate: item.amberStartDate,
    redStartDate: item.redStartDate,
  };
}

/** Returns everything that a unit receives. `readinessItems` must be ordered most urgent first. */
export function buildSnapshotContent(
  {initials, rank}: Pick<Profile, 'initials' | 'rank'>,
  readinessItems: readonly ReadinessItem[],
): Omit<StatusSnapshot, 'computedAt'> {
  const items = readinessItems
    .filter(item => !item.isPrivate)
    .slice(0, MAX_SNAPSHOT_ITEM_COUNT)
    .map(toSnapshotItem);
  return {
    initials,
    rank,
    items,
    worst: getWorstStatus(items.map(item => item.status)),
  };
}

/** Returns 0 for an ISO 8601 `timestamp` after `today`, which a clock difference can produce. */
export function getAgeDays(timestamp: string, today: CalendarDate): number {
  const date = getTimestampDate(timestamp);
  return Math.max(countDaysBetween(date, today), 0);
}

export function isSnapshotStale(
  {receivedAt}: {receivedAt: string},
  today: CalendarDate,
): boolean {
  return getAgeDays(receivedAt, today) > MAX_FRESH_AGE_DAYS;
}
