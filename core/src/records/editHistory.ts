import isDeepEqual from 'fast-deep-equal';
import type {LogbookRecord} from './recordChange';

interface Version {
  editIds: readonly string[];
}

/** Fields that differ when two devices independently create the same record. */
const BLANK_METADATA = {
  editIds: null,
  createdAt: null,
  updatedAt: null,
  importJobId: null,
  effectiveDate: null,
};

/** Returns true when `version` is `ancestor` or was saved on top of it. */
export function includesAllEdits(version: Version, ancestor: Version): boolean {
  const editIds = new Set(version.editIds);
  return ancestor.editIds.every(editId => editIds.has(editId));
}

export function mergeEditIds(left: Version, right: Version): string[] {
  return [...new Set([...left.editIds, ...right.editIds])];
}

export function hasEqualContent(
  left: LogbookRecord,
  right: LogbookRecord,
): boolean {
  return isDeepEqual(
    {...left, ...BLANK_METADATA},
    {...right, ...BLANK_METADATA},
  );
}

type MergeDecision = 'keepStored' | 'writeIncoming' | 'conflict';

/** Decides between two versions of one record by edit history, never by device clocks. */
export function decideMerge(
  incoming: LogbookRecord,
  stored: LogbookRecord | undefined,
): MergeDecision {
  if (stored === undefined) {
    return 'writeIncoming';
  }
  if (includesAllEdits(stored, incoming)) {
    return 'keepStored';
  }
  if (includesAllEdits(incoming, stored)) {
    return 'writeIncoming';
  }
  return hasEqualContent(incoming, stored) ? 'keepStored' : 'conflict';
}
