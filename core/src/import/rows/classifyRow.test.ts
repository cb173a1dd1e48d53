import {previewLines} from '../../../../dev/testing/importFile';

const previewRow = row => previewLines(['Date,Aircraft,Day,Remarks', row]);

it.each([
  'April total,UH-60M,9.0,',
  'Apr 2026,,9.0,Total',
  '2026-04-30,Subtotal,9.0,',
])('ignores the subtotal %j', row => {
  expect(previewRow(row).ignoredRowCount).toBe(1);
});

it.each([
  ['7 Apr', 'dateInvalid'],
  ['', 'dateMissing'],
])('rejects a flight dated %j whose remarks contain "total"', (date, code) => {
  expect(previewRow(`${date},UH-60M,1.0,3 total lifts`).errors).toMatchObject([
    {code},
  ]);
});
