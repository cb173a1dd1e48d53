import type {LogbookRecord, RecordByType, RecordType} from '@bladetime/core';

/** A record with its sync state, as storage holds it. */
export type StoredRecord<SavedRecord = LogbookRecord> = {
  record: SavedRecord;
} & (
  | {
      /** `local`: the logbook belongs to no account. `pending`: the server lacks this version. */
      syncState: 'local' | 'pending' | 'synced';
    }
  | {syncState: 'conflict'; serverRecord: SavedRecord}
  | {syncState: 'rejected'; rejectionMessage: string}
);

/** A stored record tagged with its type. */
export interface StoredEntry {
  type: RecordType;
  stored: StoredRecord;
}

export type StoredRecordOf<Type extends RecordType> = StoredRecord<
  RecordByType[Type]
>;
