import {
  buildAirframe,
  buildDeadline,
  buildFlight,
  buildOpeningTotal,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../../../dev/testing/builders';
import {mapConflictRows} from './mappers';

function listDifferences(type, record, serverRecord) {
  return mapConflictRows(
    {type, stored: {syncState: 'conflict', record, serverRecord}},
    new Map(),
  )
    .filter(row => row.isDifferent)
    .map(row => [row.label, row.localValue, row.serverValue]);
}

const periodOverrides = [
  {periodStart: '2026-08-01', requiredAmount: 240, note: 'Deployed'},
];

it.each([
  [
    'profile',
    buildProfile,
    {periodStartMonth: 2},
    ['Period starts', 'August', 'February'],
  ],
  ['airframe', buildAirframe, {name: 'UH 60M'}, ['Name', 'UH-60M', 'UH 60M']],
  [
    'flight',
    buildFlight,
    {tags: ['Hoist', 'MEDEVAC']},
    ['Tags', 'None', 'Hoist, MEDEVAC'],
  ],
  [
    'minimumRule',
    buildRule,
    {windowDays: 45},
    ['Within', '60 days', '45 days'],
  ],
  [
    'minimumRule',
    buildPeriodRule,
    {periodOverrides},
    ['Adjusted periods', 'None', 'From 1 Aug 2026: 24.0 h\nDeployed'],
  ],
  ['deadline', buildDeadline, {isPrivate: true}, ['Private', 'No', 'Yes']],
  [
    'openingTotal',
    buildOpeningTotal,
    {durationTenths: {day: 9000}},
    ['Day', '1,000.0', '900.0'],
  ],
])(
  'marks only the changed field of a %s',
  (type, buildRecord, changes, expected) => {
    expect(listDifferences(type, buildRecord(), buildRecord(changes))).toEqual([
      expected,
    ]);
  },
);

it('shows an edit against a delete as a status row', () => {
  expect(
    listDifferences('flight', buildFlight(), buildFlight({deleted: true})),
  ).toEqual([['Status', 'Kept', 'Deleted']]);
});
