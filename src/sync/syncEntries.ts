import {RECORD_TYPES, type RecordType} from '@bladetime/core';
import type {StoredEntry, StoredRecord} from '@db/storedRecord';
import type {LogbookState, StoredRecords} from '@store/logbookState';

export interface ConflictEntry {
  type: RecordType;
  stored: Extract<StoredRecord, {syncState: 'conflict'}>;
}

interface UnsyncedEntries {
  /** In the order of `RECORD_TYPES`, so that the profile and rules are pushed before the flights. */
  pending: StoredEntry[];
  conflicts: ConflictEntry[];
  rejected: StoredEntry[];
}

const entriesCache = new WeakMap<StoredRecords, UnsyncedEntries>();

function collectUnsyncedEntries(storedRecords: StoredRecords): UnsyncedEntries {
  const entries: UnsyncedEntries = {pending: [], conflicts: [], rejected: []};
  for (const type of RECORD_TYPES) {
    for (const stored of storedRecords[type]) {
      if (stored.syncState === 'conflict') {
        entries.conflicts.push({type, stored});
      } else if (stored.syncState === 'rejected') {
        entries.rejected.push({type, stored});
      } else if (stored.syncState !== 'synced') {
        entries.pending.push({type, stored});
      }
    }
  }
  return entries;
}

/** Returns the same object until a record changes, so it can serve as a store selector. */
export function selectUnsyncedEntries({
  storedRecords,
}: LogbookState): UnsyncedEntries {
  const entries =
    entriesCache.get(storedRecords) ?? collectUnsyncedEntries(storedRecords);
  entriesCache.set(storedRecords, entries);
  return entries;
}

/** Counts what the next sync sends. Turning sharing off while offline is one change. */
export function selectPendingCount(state: LogbookState): number {
  return (
    selectUnsyncedEntries(state).pending.length +
    (state.isStopSharingPending ? 1 : 0)
  );
}

/** Counts the changes that exist on this device only. */
export function selectUnsyncedCount(state: LogbookState): number {
  const {conflicts, rejected} = selectUnsyncedEntries(state);
  return selectPendingCount(state) + conflicts.length + rejected.length;
}

/** Returns this device's version of every record, tombstones included, with `syncState`. */
export function resetSyncStates(
  storedRecords: StoredRecords,
  syncState: 'local' | 'pending',
): StoredEntry[] {
  return RECORD_TYPES.flatMap(type =>
    storedRecords[type].map(({record}) => ({
      type,
      stored: {record, syncState},
    })),
  );
}
