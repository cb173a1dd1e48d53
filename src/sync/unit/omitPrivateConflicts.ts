import type {ReadinessItem} from '@bladetime/core';
import type {StoredRecords} from '@store/logbookState';

/** Omits each deadline that another device made private while this one holds a conflicting version. */
export function omitPrivateConflicts(
  items: readonly ReadinessItem[],
  storedDeadlines: StoredRecords['deadline'],
): ReadinessItem[] {
  const privateIds = storedDeadlines
    .filter(
      stored =>
        stored.syncState === 'conflict' && stored.serverRecord.isPrivate,
    )
    .map(stored => stored.record.id);
  return items.filter(item => !privateIds.includes(item.id));
}
