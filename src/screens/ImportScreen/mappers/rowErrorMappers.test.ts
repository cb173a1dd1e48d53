import {previewLines} from '../../../../dev/testing/importFile';
import {describeRowError} from './rowErrorMappers';

it.each([
  ['31 FEB 26,UH-60M,1.0,,,,total loss', '“31 FEB 26” is not a date.'],
  [',UH-60M,1.0', 'This row has no date.'],
  ['2027-01-09,UH-60M,1.0', '9 Jan 2027 is in the future.'],
  ['1997-01-07,UH-60M,1.0', '7 Jan 1997 is more than 30 years ago.'],
  [
    '4/25/26,UH-60M,1.0\n26/4/26,UH-60M,1.0',
    '“26/4/26” has its day and month in a different order from the rest of the file.',
  ],
  ['2026-04-07,,1.0', 'This row has no airframe.'],
  ['2026-04-07,UH-60M,26.0', 'Day is 26.0. The most is 24.0.'],
  ['2026-04-07,UH-60M,-1', '“-1” under Day is not a number of hours.'],
  ['2026-04-07,UH-60M,0', 'This row has no hours.'],
  [
    '2026-04-07,UH-60M,2.0,,,3.5',
    'Day, night, NVG and NVS add up to 2.0, but the total is 3.5.',
  ],
  [
    '2026-04-07,UH-60M,1.0,1.5',
    'Hood and actual instrument add up to 1.5, more than the total of 1.0. Include them in Day or Total.',
  ],
  [
    '2026-04-07,UH-60M,,1.5',
    'Hood and actual instrument add up to 1.5, more than the total of 0.0. Include them in Day or Total.',
  ],
  ['2026-04-07,UH-60M,1.0,,1.5', 'Combat is 1.5, more than the total of 1.0.'],
  [
    `2026-04-07,${'X'.repeat(21)},1.0`,
    'The airframe has 21 characters. The most is 20.',
  ],
  [
    '2026-04-07,UH-60M,1,5,,,,Hoist',
    'This row has more values than the header has columns. Put quotes around any value with a comma.',
  ],
  [
    '2026-04-07,UH-60M,1.0,,,,"Hoist',
    'A quotation mark in this row is not closed, or is out of place.',
  ],
  [
    'Date,Aircraft,NVG\n2026-04-07,UH-60M,1.0',
    'This row is under a header with different columns. Import that table as its own file.',
  ],
])('describes the error in %j', (row, message) => {
  const {errors} = previewLines([
    'Date,Aircraft,Day,Hood,Combat,Total,Mission',
    row,
  ]);

  expect(errors.map(describeRowError)).toEqual([message]);
});
