import {
  decideMerge,
  hasEqualContent,
  type LogbookRecord,
  type RecordChange,
} from '../records';
import {visitInBatches, type Task} from '../task';

type RestoreEffect =
  | 'added'
  | 'updated'
  | 'deleted'
  /** A tombstone that is written, of a record that is not live on this device. */
  | 'tombstoneWritten'
  /** A tombstone that is not written, because this device has one too. */
  | 'tombstoneKept'
  | 'unchanged'
  /** This device edited or deleted the record after the backup. */
  | 'newerLocally'
  /** Each version has an edit that the other lacks. */
  | 'conflict';

export type RestorePlan = Partial<Record<RestoreEffect, RecordChange[]>>;

function getWriteEffect(
  incoming: LogbookRecord,
  stored: LogbookRecord | undefined,
): RestoreEffect {
  if (stored && !stored.deleted) {
    return incoming.deleted ? 'deleted' : 'updated';
  }
  return incoming.deleted ? 'tombstoneWritten' : 'added';
}

function getRestoreEffect(
  incoming: LogbookRecord,
  stored: LogbookRecord | undefined,
): RestoreEffect {
  const decision = decideMerge(incoming, stored);
  if (decision === 'writeIncoming' || !stored) {
    return getWriteEffect(incoming, stored);
  }
  if (incoming.deleted && stored.deleted) {
    return 'tombstoneKept';
  }
  if (decision === 'conflict') {
    return 'conflict';
  }
  return hasEqualContent(incoming, stored) ? 'unchanged' : 'newerLocally';
}

/** Groups a backup's `records` by what restoring each one does. */
export function* planRestore(
  records: readonly RecordChange[],
  getStoredRecord: (change: RecordChange) => LogbookRecord | undefined,
): Task<RestorePlan> {
  const plan: RestorePlan = {};
  yield* visitInBatches(records, change => {
    const effect = getRestoreEffect(change.record, getStoredRecord(change));
    plan[effect] ??= [];
    plan[effect].push(change);
  });
  return plan;
}

/** Returns the records that are absent from this device or newer than its versions. */
export function listRestoreWrites({
  added = [],
  updated = [],
  deleted = [],
  tombstoneWritten = [],
}: RestorePlan): RecordChange[] {
  return [...added, ...updated, ...deleted, ...tombstoneWritten];
}
