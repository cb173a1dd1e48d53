import {
  computeReminderSchedule,
  countDaysBetween,
  formatDate,
  getRecordKey,
  toCalendarDate,
  type ReadinessItem,
  type Reminder,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import type {ScheduledNotification} from '@services/types';
import type {LiveRecords} from '@store/logbookState';
import {selectReadinessItems} from '@store/readinessItems';

/** The payload of a notification for several items. One for a single item carries its record key. */
export const MERGED_PAYLOAD = 'merged';

function getItemPayload({kind, id}: ReadinessItem): string {
  return getRecordKey(kind === 'deadline' ? 'deadline' : 'minimumRule', id);
}

/** The text shows on the lock screen. It omits item names, which can contain an aircraft or a unit. */
export function toNotification({
  date,
  triggerAt,
  dueItems,
}: Reminder): ScheduledNotification {
  const [{item, dueDate}] = dueItems;
  const isMerged = dueItems.length > 1;
  return {
    id: date,
    triggerAt,
    title: t('planning.notification.title', {
      count: countDaysBetween(date, dueDate),
    }),
    body: t(`planning.notification.body.${isMerged ? 'merged' : item.kind}`, {
      itemCount: dueItems.length,
      date: formatDate(dueDate),
    }),
    payload: isMerged ? MERGED_PAYLOAD : getItemPayload(item),
  };
}

export function buildNotifications(
  records: LiveRecords,
  now: Date,
): ScheduledNotification[] {
  if (!records.profile) {
    return [];
  }
  const items = selectReadinessItems(records, {
    today: toCalendarDate(now),
    periodStartMonth: records.profile.periodStartMonth,
  });
  return computeReminderSchedule(items, now).map(toNotification);
}
