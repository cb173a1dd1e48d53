import type {
  Airframe,
  Deadline,
  Flight,
  LogbookRecord,
  MinimumRule,
  OpeningTotal,
  Profile,
  RecordType,
} from '@bladetime/core';
import type {Documents} from '@db/documents';
import type {StoredEntry} from '@db/storedRecord';
import type {KeyValueStorage} from '@services/types';
import {Logbook} from '@store/Logbook';
import {createManualClock} from '../services/manualClock';
import {createMemoryStorage} from '../services/memoryStorage';

export interface LogbookSeed {
  profile?: Profile;
  airframes?: Airframe[];
  flights?: Flight[];
  rules?: MinimumRule[];
  deadlines?: Deadline[];
  openingTotals?: OpeningTotal[];
  documents?: Partial<Documents>;
  /** Defaults to `local`. */
  syncState?: 'local' | 'pending' | 'synced';
}

/** Stores the records of `seed` unchanged in a loaded `logbook`. */
export function seedLogbook(
  logbook: Logbook,
  seed: LogbookSeed,
): Promise<void> {
  const {syncState = 'local'} = seed;
  const toEntries = (
    type: RecordType,
    records: LogbookRecord[] = [],
  ): StoredEntry[] =>
    records.map(record => ({type, stored: {record, syncState}}));

  return logbook.commitTransaction(() => ({
    entries: [
      ...toEntries('profile', seed.profile && [seed.profile]),
      ...toEntries('airframe', seed.airframes),
      ...toEntries('flight', seed.flights),
      ...toEntries('minimumRule', seed.rules),
      ...toEntries('deadline', seed.deadlines),
      ...toEntries('openingTotal', seed.openingTotals),
    ],
    documents: seed.documents,
  }));
}

export async function loadLogbook(
  storage: KeyValueStorage,
  clock = createManualClock(),
): Promise<Logbook> {
  const logbook = new Logbook({storage, clock});
  await logbook.load();
  return logbook;
}

export async function seedStorage(
  storage: KeyValueStorage,
  seed: LogbookSeed,
): Promise<void> {
  await seedLogbook(await loadLogbook(storage), seed);
}

export async function createTestLogbook(seed: LogbookSeed = {}) {
  const storage = createMemoryStorage();
  const clock = createManualClock();
  const logbook = await loadLogbook(storage, clock);
  await seedLogbook(logbook, seed);
  return {logbook, storage, clock};
}
