import fc from 'fast-check';
import Papa from 'papaparse';
import {buildFlight} from '../../../../dev/testing/builders';
import {previewLines} from '../../../../dev/testing/importFile';
import {addCalendarDays} from '../../calendar';
import {
  CONDITIONS,
  normalizeTags,
  TIME_CATEGORIES,
  validateFlight,
} from '../../records';
import {buildFlightCsvRows} from './flightCsv';
import {formatCsv} from './formatCsv';

const buildRows = flights =>
  buildFlightCsvRows(flights, new Map(), {includesRemarks: true});

const createTextArbitrary = maxLength =>
  fc.oneof(
    fc.string({unit: fc.constantFrom(...'=+-@\'",;|\t\n 0aTü'), maxLength}),
    fc.constantFrom(
      '',
      '=1+1',
      "'=1+1",
      '-5 °C',
      '0903001',
      '<b>',
      'Total',
      'Date',
      'C',
      '🚁',
    ),
  );

const flightArbitrary = fc
  .record({
    date: fc
      .nat(10_000)
      .map(dayCount => addCalendarDays('2027-01-08', -dayCount)),
    airframeId: fc.constantFrom('UH60M', 'C172', '2B60M', 'AH64E(BS)', '=A1'),
    tail: createTextArbitrary(20).map(tail => tail || null),
    mission: createTextArbitrary(60),
    dutyPosition: createTextArbitrary(20),
    durationTenths: fc.record(
      Object.fromEntries(
        TIME_CATEGORIES.map(category => [
          category,
          fc.constantFrom(0, 0, 1, 15, 60),
        ]),
      ),
    ),
    simulatorCondition: fc.constantFrom(null, ...CONDITIONS),
    tags: fc.array(createTextArbitrary(40)).map(normalizeTags),
    remarks: createTextArbitrary(500),
  })
  .filter(flight => validateFlight(flight).length === 0)
  .filter(
    flight => flight.durationTenths.simulator > 0 || !flight.simulatorCondition,
  );

it('returns every entered field after export and import', () => {
  fc.assert(
    fc.property(fc.array(flightArbitrary, {minLength: 1}), flights => {
      expect(previewLines([formatCsv(buildRows(flights))]).flights).toEqual(
        flights,
      );
    }),
    {seed: 2408, numRuns: 200},
  );
});

it('keeps aircraft time beside equal simulator time', () => {
  const flight = buildFlight({durationTenths: {day: 15, simulator: 15}});

  const {flights} = previewLines([formatCsv(buildRows([flight]))]);

  expect(flights[0].durationTenths).toMatchObject({day: 15, simulator: 15});
});

it('imports the table between a summary and a total row', () => {
  const text = formatCsv([
    ['Flight summary'],
    ['Date', '8 Jan 2027'],
    ['Airframe', 'Day', 'NVG', 'Total'],
    ...Array(300).fill(['UH-60M', '1.0', '0.0', '1.0']),
    ...buildRows([buildFlight()]),
    ['Total', '', '', '', '', '1.0'],
  ]);

  expect(previewLines([text])).toMatchObject({
    flights: [{date: '2027-01-07'}],
    errors: [],
    ignoredRowCount: 1,
  });
});

it('omits remarks on request', () => {
  const rows = buildFlightCsvRows(
    [buildFlight({remarks: 'Private', tags: ['Hoist']})],
    new Map(),
    {includesRemarks: false},
  );

  expect(rows.map(row => row.at(-1))).toEqual(['Tags', 'Hoist']);
});

it.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1+1\nsecond line'])(
  'prefixes %j with an apostrophe',
  cell => {
    expect(
      Papa.parse(formatCsv([[cell, '']]), {delimiter: ','}).data[0][0],
    ).toBe(`'${cell}`);
  },
);

it('starts with a byte-order mark', () => {
  expect(formatCsv([['ü', '<b>']])).toBe('\ufeffü,<b>\r\n');
});
