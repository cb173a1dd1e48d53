import type {
  Airframe,
  AirframeNames,
  Deadline,
  Flight,
  LogbookRecord,
  MinimumRule,
  OpeningTotal,
  Profile,
  RecordType,
} from '@bladetime/core';
import {DEFAULT_DOCUMENTS, type Documents} from '@db/documents';
import type {StoredRecord, StoredRecordOf} from '@db/storedRecord';

export type StoredRecords = {
  [Type in RecordType]: readonly StoredRecordOf<Type>[];
};

/** The records that are not deleted. Each value keeps its identity until its record type changes. */
export interface LiveRecords {
  profile: Profile | null;
  airframes: readonly Airframe[];
  airframeNames: AirframeNames;
  /** Newest first. */
  flights: readonly Flight[];
  rules: readonly MinimumRule[];
  deadlines: readonly Deadline[];
  openingTotals: readonly OpeningTotal[];
}

export interface LogbookState extends LiveRecords, Documents {
  status: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  /** Every record with its sync state, tombstones included. */
  storedRecords: StoredRecords;
}

export const INITIAL_STATE: LogbookState = {
  status: 'loading',
  storedRecords: {
    profile: [],
    airframe: [],
    minimumRule: [],
    deadline: [],
    openingTotal: [],
    flight: [],
  },
  profile: null,
  airframes: [],
  airframeNames: new Map(),
  flights: [],
  rules: [],
  deadlines: [],
  openingTotals: [],
  ...DEFAULT_DOCUMENTS,
};

/** Returns the sync state of a record version that this device creates. */
export function selectInitialSyncState({
  account,
}: LogbookState): 'pending' | 'local' {
  return account ? 'pending' : 'local';
}

function listLiveRecords<SavedRecord extends LogbookRecord>(
  storedRecords: readonly StoredRecord<SavedRecord>[],
): SavedRecord[] {
  return storedRecords
    .map(stored => stored.record)
    .filter(record => !record.deleted);
}

/** A push changes only sync states. Keeping `flights` then spares every screen a recomputation. */
function deriveFlights(
  storedRecords: StoredRecords,
  {flights: previousFlights}: LiveRecords,
): Pick<LiveRecords, 'flights'> {
  const flights = listLiveRecords(storedRecords.flight);
  const isUnchanged =
    flights.length === previousFlights.length &&
    flights.every((flight, index) => flight === previousFlights[index]);
  return {flights: isUnchanged ? previousFlights : flights};
}

/** Returns the values of `LiveRecords` that derive from records of `type`. */
export function deriveLiveRecords(
  type: RecordType,
  storedRecords: StoredRecords,
  previousRecords: LiveRecords,
): Partial<LiveRecords> {
  switch (type) {
    case 'profile':
      return {profile: listLiveRecords(storedRecords.profile)[0] ?? null};
    case 'airframe':
      return {
        airframes: listLiveRecords(storedRecords.airframe),
        airframeNames: new Map(
          storedRecords.airframe.map(({record}) => [record.id, record.name]),
        ),
      };
    case 'flight':
      return deriveFlights(storedRecords, previousRecords);
    case 'minimumRule':
      return {rules: listLiveRecords(storedRecords.minimumRule)};
    case 'deadline':
      return {deadlines: listLiveRecords(storedRecords.deadline)};
    case 'openingTotal':
      return {openingTotals: listLiveRecords(storedRecords.openingTotal)};
  }
}
