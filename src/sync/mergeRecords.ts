import {
  decideMerge,
  includesAllEdits,
  type LogbookRecord,
  type RecordChange,
} from '@bladetime/core';
import type {StoredRecord} from '@db/storedRecord';

/** Keeps both versions for the user to choose from, unless there is nothing to choose. */
export function mergeDivergedRecord(
  localRecord: LogbookRecord,
  {type, record: serverRecord}: RecordChange,
): StoredRecord {
  // The account's profile wins at a logbook's first sign-in. The two then share no edit, which
  // stays true however often that first sync is interrupted.
  const isUnrelatedProfile =
    type === 'profile' &&
    !localRecord.editIds.some(editId => serverRecord.editIds.includes(editId));
  const areBothDeleted = localRecord.deleted && serverRecord.deleted;
  return isUnrelatedProfile || areBothDeleted
    ? {record: serverRecord, syncState: 'synced'}
    : {record: localRecord, syncState: 'conflict', serverRecord};
}

/** Returns what to store for a pulled `change`, or null to leave `stored` as it is. */
export function mergePulledRecord(
  stored: StoredRecord | undefined,
  change: RecordChange,
): StoredRecord | null {
  const serverRecord = change.record;
  if (!stored) {
    return {record: serverRecord, syncState: 'synced'};
  }
  // The cursor can pass this change: pushing the pending record returns the server's version.
  if (stored.syncState === 'pending' || stored.syncState === 'local') {
    return null;
  }
  const knownRecord =
    stored.syncState === 'conflict' ? stored.serverRecord : stored.record;
  const isKnownVersion = includesAllEdits(knownRecord, serverRecord);
  // The decision that the server would make if this device pushed its version.
  switch (decideMerge(stored.record, serverRecord)) {
    case 'keepStored':
      return isKnownVersion
        ? null
        : {record: serverRecord, syncState: 'synced'};
    case 'writeIncoming':
      return stored.syncState === 'rejected'
        ? null
        : {record: stored.record, syncState: 'pending'};
    case 'conflict':
      return isKnownVersion ? null : mergeDivergedRecord(stored.record, change);
  }
}
