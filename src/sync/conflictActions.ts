import {
  mergeEditIds,
  type DraftChange,
  type LogbookRecord,
} from '@bladetime/core';
import type {Logbook} from '@store/Logbook';
import type {ConflictEntry} from './syncEntries';

export type ConflictSide = 'local' | 'server';

/** By the devices' clocks, so it only preselects a choice. */
export function getNewerSide({stored}: ConflictEntry): ConflictSide {
  return Date.parse(stored.record.updatedAt) >
    Date.parse(stored.serverRecord.updatedAt)
    ? 'local'
    : 'server';
}

export function getConflictVersion(
  {stored}: ConflictEntry,
  side: ConflictSide,
): LogbookRecord {
  return side === 'local' ? stored.record : stored.serverRecord;
}

function buildChosenDraft(
  conflict: ConflictEntry,
  side: ConflictSide,
): DraftChange {
  const {type, stored} = conflict;
  const editIds = mergeEditIds(stored.record, stored.serverRecord);
  return {
    type,
    record: {...getConflictVersion(conflict, side), editIds},
  } as DraftChange;
}

/**
 * Saves the version on `side` of each conflict, with the edit ids of both versions.
 * A conflict that changed after it was shown is left for the user to see again.
 */
export function resolveConflicts(
  logbook: Logbook,
  conflicts: readonly ConflictEntry[],
  side: ConflictSide,
): Promise<void> {
  return logbook.saveEdit(() => ({
    drafts: conflicts
      .filter(
        ({type, stored}) =>
          logbook.getStoredRecord(type, stored.record.id) === stored,
      )
      .map(conflict => buildChosenDraft(conflict, side)),
  }));
}
