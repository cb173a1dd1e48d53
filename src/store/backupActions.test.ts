import {
  completeTask,
  formatBackup,
  parseBackup,
  RECORD_TYPES,
} from '@bladetime/core';
import fc from 'fast-check';
import version1 from '../../core/src/backup/fixtures/version1.json';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../dev/testing/builders';
import {createTestLogbook} from '../../dev/testing/createTestLogbook';
import {
  deadlineArbitrary,
  flightArbitrary,
  openingTotalArbitrary,
  ruleArbitrary,
} from '../../dev/testing/recordArbitraries';
import {createBackup, restoreBackup} from './backupActions';

const ACCOUNT = {
  userId: 'user-1',
  email: 'aviator@example.com',
  serverUrl: 'https://sync.example.com',
  cursor: 42,
  lastSyncedAt: null,
};
const ORIGINAL = buildFlight({editIds: ['a'], mission: 'Original'});
const LOCAL_EDIT = {...ORIGINAL, editIds: ['a', 'b'], mission: 'Local'};
const BACKUP_EDIT = {...ORIGINAL, editIds: ['a', 'c'], mission: 'Backup'};

function buildBackup(...flights) {
  return {
    createdAt: version1.createdAt,
    records: flights.map(record => ({type: 'flight', record})),
    importJobs: [],
  };
}

function listRecordsById(logbook) {
  const {storedRecords} = logbook.getState();
  return RECORD_TYPES.map(
    type => new Map(storedRecords[type].map(({record}) => [record.id, record])),
  );
}

it('returns every field of every record after backup and restore', async () => {
  const createListArbitrary = arbitrary =>
    fc.uniqueArray(arbitrary, {selector: record => record.id});
  const seedArbitrary = fc.record({
    profile: fc.constant(buildProfile()),
    airframes: fc.constant([buildAirframe({deleted: true})]),
    flights: createListArbitrary(flightArbitrary),
    rules: createListArbitrary(ruleArbitrary),
    deadlines: createListArbitrary(deadlineArbitrary),
    openingTotals: createListArbitrary(openingTotalArbitrary),
  });

  await fc.assert(
    fc.asyncProperty(seedArbitrary, async seed => {
      const {logbook: source} = await createTestLogbook(seed);
      const {logbook: target} = await createTestLogbook();
      const bytes = Buffer.from(formatBackup(createBackup(source)));

      await restoreBackup(target, completeTask(parseBackup(bytes)));
      await target.load();

      expect(listRecordsById(target)).toEqual(listRecordsById(source));
    }),
    {seed: 759, numRuns: 50},
  );
});

it('writes the version 1 file again after restoring it', async () => {
  const {logbook} = await createTestLogbook();

  await restoreBackup(logbook, version1);

  expect(JSON.parse(formatBackup(createBackup(logbook)))).toEqual({
    ...version1,
    createdAt: expect.any(String),
  });
});

it('omits the account and sync states from a backup', async () => {
  const {logbook} = await createTestLogbook({
    flights: [ORIGINAL],
    documents: {account: ACCOUNT},
  });

  expect(formatBackup(createBackup(logbook))).not.toMatch(
    /example\.com|user-1|cursor|syncState/,
  );
});

it('adds nothing when a backup is restored twice', async () => {
  const {logbook} = await createTestLogbook();

  await restoreBackup(logbook, version1);
  await restoreBackup(logbook, version1);

  expect(logbook.getState().flights).toHaveLength(2);
  expect(logbook.getState().importJobs).toHaveLength(1);
});

it.each([
  ['keeps a newer local edit', LOCAL_EDIT, ORIGINAL, 'newerLocally', ['Local']],
  [
    'keeps a newer local delete',
    {...LOCAL_EDIT, deleted: true},
    ORIGINAL,
    'newerLocally',
    [],
  ],
  [
    'applies a newer edit in another month',
    ORIGINAL,
    {...BACKUP_EDIT, date: '2026-03-01'},
    'updated',
    ['Backup'],
  ],
  [
    'applies a newer delete',
    ORIGINAL,
    {...BACKUP_EDIT, deleted: true},
    'deleted',
    [],
  ],
  [
    'keeps the local version of a conflict',
    LOCAL_EDIT,
    BACKUP_EDIT,
    'conflict',
    ['Local'],
  ],
])('%s', async (_description, localFlight, backupFlight, effect, missions) => {
  const {logbook} = await createTestLogbook({flights: [localFlight]});

  const plan = await restoreBackup(logbook, buildBackup(backupFlight));

  expect(Object.keys(plan)).toEqual([effect]);
  expect(logbook.getState().flights.map(flight => flight.mission)).toEqual(
    missions,
  );
});

it('saves the backup version on top of both edit histories with overwritesConflicts', async () => {
  const {logbook} = await createTestLogbook({flights: [LOCAL_EDIT]});

  await restoreBackup(logbook, buildBackup(BACKUP_EDIT), {
    overwritesConflicts: true,
  });

  expect(logbook.getState().flights).toMatchObject([
    {mission: 'Backup', editIds: ['a', 'b', 'c', expect.any(String)]},
  ]);
});

it.each([
  ['local', null],
  ['pending', ACCOUNT],
])('marks restored records as %s', async (expected, account) => {
  const {logbook} = await createTestLogbook({documents: {account}});

  await restoreBackup(logbook, buildBackup(ORIGINAL));

  expect(logbook.getStoredRecord('flight', ORIGINAL.id).syncState).toBe(
    expected,
  );
});

it('omits an import job that was undone after the backup', async () => {
  const {record} = version1.records.find(change => change.record.importJobId);
  const {logbook} = await createTestLogbook({
    flights: [{...record, editIds: [...record.editIds, 'b'], deleted: true}],
  });

  await restoreBackup(logbook, version1);

  expect(logbook.getState().importJobs).toEqual([]);
});

it('stores the records and the import history in one write', async () => {
  const {logbook, storage} = await createTestLogbook();
  const setMany = jest.spyOn(storage, 'setMany');

  await restoreBackup(logbook, version1);

  expect(setMany).toHaveBeenCalledTimes(1);
});
