import {
  detectColumnMapping,
  remapColumn,
  validateColumnMapping,
} from './columnMapping';
import {detectFileFormat} from './fileFormats';

const detectMapping = header =>
  detectColumnMapping(header.split(','), detectFileFormat(header.split(',')));

it.each([
  ['ACFT,DATE FLOWN,DUTY,CONDITION,TIME FLOWN', 'flightRecords'],
  ['FLT_DATE,ACFT_MDS,DS_ID,FS_ID,HRS', 'flightRecords'],
  ['DATE,MODEL,DS,FS,HR,S', 'form2408'],
  ['Date,Aircraft,Day,Night', 'otherLogbook'],
])('preselects %s as %s', (header, sourceType) => {
  expect(detectFileFormat(header.split(',')).sourceType).toBe(sourceType);
});

it('ignores a running total beside the hours', () => {
  expect(detectMapping('TOTAL,CONDITION,HRS')).toEqual([
    null,
    'condition',
    'total',
  ]);
});

it('maps numbered groups', () => {
  expect(detectMapping('FS,HR,FS2,HR2')).toEqual([
    'condition',
    'total',
    'condition',
    'total',
  ]);
});

it('prefers category columns to a condition column', () => {
  expect(detectMapping('Conditions,Day,NG')).toEqual([null, 'day', 'nvg']);
});

it('moves a field to the remapped column', () => {
  expect(remapColumn(['date', 'nvg', null], 2, 'nvg')).toEqual([
    'date',
    null,
    'nvg',
  ]);
});

it('repeats hours once there are several condition columns', () => {
  expect(
    remapColumn(['condition', 'total', 'condition', null], 3, 'total'),
  ).toEqual(['condition', 'total', 'condition', 'total']);
});

it.each([
  [['date', 'total'], null],
  [['date', 'nvg'], null],
  [[null, 'total'], 'dateUnmapped'],
  [['date', 'condition'], 'hoursUnmapped'],
  [['date', 'condition', 'total', 'nvg'], 'conditionWithCategories'],
  [['date', 'condition', 'total', 'simulator'], null],
  [['date', 'condition', 'total', 'condition'], 'unpairedHours'],
])('validates %j as %s', (mapping, code) => {
  expect(validateColumnMapping(mapping)).toBe(code);
});
