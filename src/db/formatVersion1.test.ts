import {completeTask, parseBackup} from '@bladetime/core';
import {createBackup, restoreBackup} from '@store/backupActions';
import {readFileSync} from 'node:fs';
import {createMemoryStorage} from '../../dev/services/memoryStorage';
import {
  createTestLogbook,
  loadLogbook,
} from '../../dev/testing/createTestLogbook';
import storageValues from './fixtures/version1Storage.json';

// Both fixtures hold the same logbook, with no deadline, opening total or reminder preference.
const backupBytes = readFileSync(`${__dirname}/fixtures/version1Backup.json`);
const {records, importJobs} = JSON.parse(backupBytes.toString());

it('loads every record and import job of a version 1 store', async () => {
  const logbook = await loadLogbook(createMemoryStorage(storageValues));
  expect(createBackup(logbook)).toMatchObject({records, importJobs});
});

it('loads the absent record types as empty', async () => {
  const logbook = await loadLogbook(createMemoryStorage(storageValues));
  expect(logbook.getState()).toMatchObject({
    status: 'ready',
    deadlines: [],
    openingTotals: [],
  });
});

it('keeps the stored preferences and defaults the absent ones', async () => {
  const logbook = await loadLogbook(createMemoryStorage(storageValues));
  expect(logbook.getState().preferences).toEqual({
    appearance: 'dark',
    areRemindersEnabled: false,
  });
});

it('restores every record and import job of a version 1 backup', async () => {
  const {logbook} = await createTestLogbook();
  await restoreBackup(
    logbook,
    completeTask(parseBackup(new Uint8Array(backupBytes))),
  );
  expect(createBackup(logbook)).toMatchObject({records, importJobs});
});
