import {RECORD_TYPES, type Backup, type RecordChange} from '@bladetime/core';
import type {Logbook} from './Logbook';

/** Omits sync states, the account, the cursor, the unit and preferences: they belong to this device. */
export function createBackup(logbook: Logbook): Backup {
  const {storedRecords, importJobs} = logbook.getState();
  return {
    createdAt: logbook.clock.getNow().toISOString(),
    records: RECORD_TYPES.flatMap(type =>
      storedRecords[type].map(({record}) => ({type, record}) as RecordChange),
    ),
    importJobs,
  };
}
