import {buildOpeningTotal} from '../../../dev/testing/builders';
import {createDuration, getTotalTenths} from '../records';
import {
  createOpeningTotalEntrySchema,
  toOpeningTotalEntry,
} from './openingTotalEntry';

const FORM_COLUMNS = {day: 8004, nvg: 3000, hood: 700, actualInstrument: 300};

function parseEntry(duration, overrides) {
  return createOpeningTotalEntrySchema('2027-01-08').safeParse({
    asOfDate: '2027-01-08',
    durationTenths: createDuration(duration),
    isInstrumentAddedToDay: true,
    ...overrides,
  });
}

it.each([
  [12_004, true],
  [11_004, false],
])(
  'totals %i tenths when isInstrumentAddedToDay is %s',
  (expected, isInstrumentAddedToDay) => {
    const {data} = parseEntry(FORM_COLUMNS, {isInstrumentAddedToDay});
    expect(getTotalTenths(data.durationTenths)).toBe(expected);
  },
);

it('reopens a total with the day hours that were entered', () => {
  const openingTotal = buildOpeningTotal(parseEntry(FORM_COLUMNS).data);
  expect(toOpeningTotalEntry(openingTotal).durationTenths.day).toBe(8004);
});

it('reopens a total without isInstrumentAddedToDay as stored', () => {
  const openingTotal = buildOpeningTotal({durationTenths: FORM_COLUMNS});
  expect(toOpeningTotalEntry(openingTotal)).toMatchObject({
    durationTenths: {day: 8004},
    isInstrumentAddedToDay: false,
  });
});

it('accepts simulator time alone', () => {
  expect(parseEntry({simulator: 1200}).success).toBe(true);
});

it.each([
  ['a future date', {day: 10}, {asOfDate: '2027-01-09'}, 'asOfDate'],
  ['no time', {}, {}, 'day'],
  ['combat over the total', {day: 10, combat: 11}, {}, 'combat'],
  [
    'an overlay of hood over the total',
    {day: 10, hood: 11},
    {isInstrumentAddedToDay: false},
    'hood',
  ],
  ['day over the limit once hood is added', {day: 500_000, hood: 1}, {}, 'day'],
])('rejects %s', (_description, duration, overrides, expectedField) => {
  const {error} = parseEntry(duration, overrides);
  expect(error.issues.map(({path}) => path.at(-1))).toEqual([expectedField]);
});
