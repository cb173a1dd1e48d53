import fc from 'fast-check';
import {buildFlight} from '../../../../dev/testing/builders';
import {previewLines} from '../../../../dev/testing/importFile';
import {flightSchema} from '../../records';
import {completeTask} from '../../task';
import {ImportFileError} from './ImportFileError';
import {readImportTable} from './readImportTable';

const HEADER = 'Date,Aircraft,Day,NVG';
const ROW = '2026-04-07,UH-60M,1.5,0.5';
const FILE = [HEADER, ROW, ROW].join('\n');

const readTable = content =>
  completeTask(readImportTable(new Uint8Array(Buffer.from(content))));

it.each([
  [
    'semicolons and decimal commas',
    FILE.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['tabs', FILE.replaceAll(',', '\t')],
  ['a byte-order mark and quotes', `\ufeff${FILE.replace(/[^,\n]+/g, '"$&"')}`],
  ['mixed line endings', `${HEADER}\r${ROW}\r\n${ROW}\n`],
  ['padded cells', FILE.replaceAll(',', ' , ')],
  [
    'units in headers',
    FILE.replace(HEADER, 'DATE (yyyy-mm-dd),a/c,day_hrs,NVG (hours)'),
  ],
  ['titles', `My "logbook\nDate:,8 Jan 2027\n,,,\n${FILE}`],
  [
    'repeated headers and subtotals',
    [HEADER, ROW, 'April total,,1.5,', HEADER, ROW, ',Subtotal,3.0,'].join(
      '\n',
    ),
  ],
])('reads a file with %s', (_description, text) => {
  const flight = {
    date: '2026-04-07',
    airframeId: 'UH60M',
    durationTenths: {day: 15, nvg: 5},
  };

  expect(previewLines([text])).toMatchObject({
    flights: [flight, flight],
    errors: [],
  });
});

it('reads the line above the first flight as an unknown header', () => {
  expect(
    readTable('Flugbuch\nWann;Muster;Std\n07.04.2026;UH-60M;1,5').headers,
  ).toEqual(['Wann', 'Muster', 'Std']);
});

it('keeps the first row of a file with no header', () => {
  expect(readTable(`${ROW}\n${ROW}`)).toMatchObject({
    headers: ['', '', '', ''],
    rows: [{line: 1}, {line: 2}],
  });
});

it('accepts 50,000 rows', () => {
  expect(readTable(HEADER + `\n${ROW}`.repeat(50_000)).rows).toHaveLength(
    50_000,
  );
});

it.each([
  ['a workbook', 'notText', () => 'PK\x03\x04\x14\0'],
  ['a PDF', 'notText', () => '%PDF-1.4\n1 0 obj'],
  ['UTF-16', 'notText', () => Buffer.from(FILE, 'utf16le')],
  ['Latin-1', 'notText', () => Buffer.from(`${FILE}ü`, 'latin1')],
  ['an empty file', 'noRows', () => ''],
  ['a header alone', 'noRows', () => HEADER],
  ['50,001 rows', 'tooManyRows', () => HEADER + `\n${ROW}`.repeat(50_001)],
  ['more than 20 MB', 'tooLarge', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
])('rejects %s with %s', (_description, code, buildContent) => {
  expect(() => readTable(buildContent())).toThrow(
    expect.objectContaining({code}),
  );
});

it('rejects arbitrary text, or accounts for every row and yields only valid flights', () => {
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      '"',
      '1.5',
      '99',
      '0:45',
      'NG',
      'C',
      'Total',
      'Date',
      '2B60M',
      '__proto__',
      '0000-01-01',
      '31/12/9999',
    ),
    fc.string({unit: 'grapheme'}),
  );
  const line = fc
    .tuple(
      fc.constantFrom('', '4/7/26,', '4/7/26,UH-60M,1.5,'),
      fc.array(cell, {maxLength: 5}),
    )
    .map(([prefix, cells]) => prefix + cells.join());
  const header = fc.oneof(
    fc.constantFrom(
      'Date,Aircraft,Total,Tags,Mission,Hood,Sim,Remarks',
      'DATE,MODEL,HR,FS,MISSION ID,NAME,HR,FS',
    ),
    fc.string({unit: 'binary'}),
  );

  fc.assert(
    fc.property(header, fc.array(line), (headerLine, lines) => {
      const text = [headerLine, ...lines].join('\n');
      let table;
      try {
        table = readTable(text);
      } catch (error) {
        return error instanceof ImportFileError;
      }
      const {
        candidates,
        flights,
        errors,
        ignoredRowCount,
        otherPersonRowCount,
      } = previewLines([text], {airframe: 'UH-60M'});
      const validRowCount = new Set(candidates.map(candidate => candidate.line))
        .size;
      expect(
        validRowCount + errors.length + ignoredRowCount + otherPersonRowCount,
      ).toBe(table.rows.length);
      return flights.every(
        flight => flightSchema.safeParse(buildFlight(flight)).success,
      );
    }),
    {seed: 759, numRuns: 500},
  );
});
