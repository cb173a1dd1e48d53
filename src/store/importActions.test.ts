import {flightSchema, getCandidateKey} from '@bladetime/core';
import {
  buildAirframe,
  buildFlight,
  buildRule,
} from '../../dev/testing/builders';
import {
  createTestLogbook,
  seedLogbook,
} from '../../dev/testing/createTestLogbook';
import {
  confirmFile,
  importFile,
  previewFile,
} from '../../dev/testing/importFile';
import {undoImport} from './importUndoActions';

/** Each of `rows` is `mission,day,nvg,simulator` on the date and airframe of `buildFlight`. */
const buildFile = (...rows) =>
  [
    'Date,Aircraft,Mission,Day,NVG,Sim',
    ...rows.map(row => `2027-01-07,UH-60M,${row}`),
  ].join('\n');

const createLogbook = async (...flights) =>
  (await createTestLogbook({flights})).logbook;

const listDayTenths = logbook =>
  logbook
    .getState()
    .flights.map(flight => flight.durationTenths.day)
    .sort();

const buildDecisions = ({preview}, resolution) => ({
  dayResolutions: new Map(preview.conflicts.map(({key}) => [key, resolution])),
});

function importWithResolution(logbook, row, resolution) {
  const file = previewFile(logbook, buildFile(row));
  return confirmFile(logbook, file, buildDecisions(file, resolution));
}

describe('duplicates', () => {
  it('imports equal rows of one file', async () => {
    const logbook = await createLogbook();

    await importFile(logbook, buildFile('Training,1.0', 'Training,1.0'));

    expect(listDayTenths(logbook)).toEqual([10, 10]);
  });

  it('skips one row for each stored flight', async () => {
    const logbook = await createLogbook(buildFlight());

    const {job} = await importFile(
      logbook,
      buildFile('training,1.0', 'training,1.0'),
    );

    expect(job).toMatchObject({
      rowsTotal: 2,
      rowsImported: 1,
      rowsDuplicate: 1,
    });
  });

  it('prefers the row with identical hours', async () => {
    const logbook = await createLogbook(buildFlight());

    await importFile(logbook, buildFile('Training,,1.0', 'Training,1.0'));

    expect(listDayTenths(logbook)).toEqual([0, 10]);
  });

  it('matches a row with the same hash and other categories', async () => {
    const {preview} = previewFile(
      await createLogbook(buildFlight()),
      buildFile('Training,,1.0'),
    );

    expect([...preview.duplicates.values()]).toEqual(['sameHash']);
  });

  it('matches simulator rows that sum to a stored session', async () => {
    const logbook = await createLogbook(
      buildFlight({durationTenths: {simulator: 20}}),
    );

    const {preview} = previewFile(
      logbook,
      buildFile('Training,,,0.5', 'Training,,,1.5'),
    );

    expect([...preview.duplicates.values()]).toEqual([
      'sameDaySum',
      'sameDaySum',
    ]);
  });

  it('recognizes an imported flight that was moved to another date', async () => {
    const logbook = await createLogbook();
    await importFile(logbook, buildFile('Training,1.0'));
    await seedLogbook(logbook, {
      flights: [{...logbook.getState().flights[0], date: '2026-12-01'}],
    });

    const {preview} = previewFile(logbook, buildFile('Training,1.0'));

    expect([...preview.duplicates.values()]).toEqual(['sameId']);
  });

  it('gives a forced duplicate of an imported flight a new id', async () => {
    const logbook = await createLogbook();
    await importFile(logbook, buildFile('Training,1.0'));
    const file = previewFile(logbook, buildFile('Training,1.0'));

    await confirmFile(logbook, file, {
      forcedCandidateKeys: new Set(
        file.preview.candidates.map(getCandidateKey),
      ),
    });

    expect(listDayTenths(logbook)).toEqual([10, 10]);
  });

  it.each([
    [undefined, [10]],
    ['keepStored', [10]],
    ['useFile', [20]],
    ['keepBoth', [10, 20]],
  ])(
    'resolves a day with different sums by %s',
    async (resolution, expected) => {
      const logbook = await createLogbook(buildFlight());

      await importWithResolution(logbook, 'Training,2.0', resolution);

      expect(listDayTenths(logbook)).toEqual(expected);
    },
  );

  it('skips a row whose flight arrived after the preview', async () => {
    const logbook = await createLogbook();
    const file = previewFile(logbook, buildFile('Training,1.0'));
    await seedLogbook(logbook, {flights: [buildFlight()]});

    await confirmFile(logbook, file);

    expect(listDayTenths(logbook)).toEqual([10]);
  });

  it('replaces no flight that arrived after the preview', async () => {
    const logbook = await createLogbook(buildFlight());
    const file = previewFile(logbook, buildFile('Training,2.0'));
    await seedLogbook(logbook, {
      flights: [buildFlight({durationTenths: {day: 30}})],
    });

    await confirmFile(logbook, file, buildDecisions(file, 'useFile'));

    expect(listDayTenths(logbook)).toEqual([10, 30]);
  });
});

describe('commitImport', () => {
  it('derives the same id on every device', async () => {
    const logbook = await createLogbook();

    await importFile(logbook, buildFile('Training,1.0'));

    expect(flightSchema.parse(logbook.getState().flights[0]).id).toBe(
      'a01bc8dd-b476-51ac-aeb2-b1cfe0451a2a',
    );
  });

  it('stores no name, personal identifier or location', async () => {
    const {logbook, storage} = await createTestLogbook();

    await importFile(
      logbook,
      'DATE,MODEL,NAME,PID,FROM,DS,FS,HR\n12 May 26,UH-60M,PILOT A,XY123,KXYZ,PC,D,1.0',
    );

    expect(logbook.getState().flights).toMatchObject([{source: 'import2408'}]);
    expect([...storage.values.values()].join()).not.toMatch(
      /PILOT|XY123|KXYZ/i,
    );
  });

  it('changes nothing when the write fails', async () => {
    const {logbook, storage} = await createTestLogbook();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(
      importFile(logbook, buildFile('Training,1.0')),
    ).rejects.toThrow('setMany failed');

    expect(logbook.getState()).toMatchObject({
      flights: [],
      airframes: [],
      importJobs: [],
    });
  });

  it('restores a tombstone with the id of a row', async () => {
    const logbook = await createLogbook();
    const {job} = await importFile(logbook, buildFile('Training,1.0'));
    await undoImport(logbook, job.id);

    await importFile(logbook, buildFile('Training,1.0'));

    expect(logbook.getState().storedRecords.flight).toMatchObject([
      {record: {deleted: false}},
    ]);
  });
});

describe('undoImport', () => {
  it('deletes the job, its flights and its new airframes', async () => {
    const {logbook} = await createTestLogbook({
      airframes: [buildAirframe({name: 'CH-47F'})],
    });
    const {job} = await importFile(logbook, buildFile('Training,1.0'));

    await undoImport(logbook, job.id);

    expect(logbook.getState()).toMatchObject({
      flights: [],
      airframes: [{name: 'CH-47F'}],
      importJobs: [],
    });
  });

  it('keeps a new airframe that has a rule', async () => {
    const logbook = await createLogbook();
    const {job} = await importFile(logbook, buildFile('Training,1.0'));
    await seedLogbook(logbook, {rules: [buildRule()]});

    await undoImport(logbook, job.id);

    expect(logbook.getState().airframes).toMatchObject([{name: 'UH-60M'}]);
  });

  it.each([
    ['newest', [1, 0], [[20], [10]]],
    ['oldest', [0, 1], [[30], [10]]],
  ])(
    'keeps one flight when successive replacements are undone %s first',
    async (_description, jobIndexes, expected) => {
      const logbook = await createLogbook(buildFlight());
      const results = [
        await importWithResolution(logbook, 'Training,2.0', 'useFile'),
        await importWithResolution(logbook, 'Training,3.0', 'useFile'),
      ];

      const dayTenthsByStep = [];
      for (const jobIndex of jobIndexes) {
        await undoImport(logbook, results[jobIndex].job.id);
        dayTenthsByStep.push(listDayTenths(logbook));
      }

      expect(dayTenthsByStep).toEqual(expected);
    },
  );
});
