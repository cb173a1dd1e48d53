import {readFileSync} from 'node:fs';
import {createTestLogbook} from '../../../dev/testing/createTestLogbook';
import {importFile} from '../../../dev/testing/importFile';
import cases from './fixtures/expected.json';

const readFixture = name => readFileSync(`${__dirname}/fixtures/${name}`);

describe.each(cases)(
  '$file',
  ({file, existing, airframe, dates, ...expected}) => {
    async function importFixture() {
      const {logbook} = await createTestLogbook();
      if (existing) {
        await importFile(logbook, readFixture(existing));
      }
      return {
        logbook,
        ...(await importFile(logbook, readFixture(file), {airframe})),
      };
    }

    it('matches its entry in expected.json', async () => {
      const {job, plan, totals, rejectedRows} = await importFixture();

      expect({
        rowsImported: job.rowsImported,
        rowsDuplicate: job.rowsDuplicate,
        errorLines: rejectedRows.map(row => row.line),
        flightCount: plan.addedCandidates.length,
        durationTenths: totals.durationTenths,
        dates: dates && plan.addedCandidates.map(({flight}) => flight.date),
      }).toEqual({...expected, dates});
    });

    it('adds nothing when imported again', async () => {
      const {logbook} = await importFixture();
      const {flights} = logbook.getState();

      await importFile(logbook, readFixture(file), {airframe});

      expect(logbook.getState().flights).toBe(flights);
    });
  },
);
