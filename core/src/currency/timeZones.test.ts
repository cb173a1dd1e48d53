import {
  buildNvgFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {runInTimeZone} from '../../../dev/testing/runInTimeZone';

const CHILD_SCRIPT = `
  const {countDaysBetween, toCalendarDate} = require('../calendar');
  const {computeCurrencyStatus} = require('./computeCurrencyStatus');
  const results = JSON.parse(process.argv[1]).map(({rule, flights, now}) => {
    const today = toCalendarDate(new Date(now));
    const {status, dueDate} = computeCurrencyStatus(rule, flights, {today, periodStartMonth: 9});
    return [status, dueDate, countDaysBetween(today, dueDate)];
  });
  const utcOffsets = ['2028-01-15', '2028-07-15'].map(date => -new Date(date).getTimezoneOffset() / 60);
  console.log(JSON.stringify({results, utcOffsets}));
`;

const buildNvgInput = date => ({
  rule: buildRule(),
  flights: [buildNvgFlight(date, 10)],
});
const PERIOD_INPUT = {
  rule: buildPeriodRule({effectiveDate: '2027-09-01'}),
  flights: [],
};

/** `now` is local time. `expected` is the status, the due date and the days until it. */
const CASES = [
  {
    name: 'stays current until midnight, across a leap day and the March DST change',
    ...buildNvgInput('2028-02-10'),
    now: '2028-04-10T23:59:59',
    expected: ['amber', '2028-04-10', 0],
  },
  {
    name: 'lapses at local midnight',
    ...buildNvgInput('2028-02-10'),
    now: '2028-04-11T00:00:00',
    expected: ['red', '2028-04-10', -1],
  },
  {
    name: 'counts whole days across the November DST change',
    ...buildNvgInput('2027-11-01'),
    now: '2027-11-06T23:30:00',
    expected: ['green', '2027-12-31', 55],
  },
  {
    name: 'counts a flight on a day whose midnight DST skips in Santiago',
    ...buildNvgInput('2027-09-05'),
    now: '2027-09-05T01:00:00',
    expected: ['green', '2027-11-04', 60],
  },
  {
    name: 'ends a period on the leap day',
    ...PERIOD_INPUT,
    now: '2028-02-29T23:59:59',
    expected: ['amber', '2028-02-29', 0],
  },
  {
    name: 'starts the next period at local midnight',
    ...PERIOD_INPUT,
    now: '2028-03-01T00:00:00',
    expected: ['red', '2028-08-31', 183],
  },
];

describe.each([
  ['Pacific/Honolulu', [-10, -10]],
  ['Pacific/Kiritimati', [14, 14]],
  ['America/Chicago', [-6, -5]],
  ['America/Santiago', [-3, -4]],
])('in %s', (timeZone, expectedUtcOffsets) => {
  let output;

  beforeAll(() => {
    output = runInTimeZone(timeZone, {
      source: CHILD_SCRIPT,
      directory: __dirname,
      input: CASES,
    });
  });

  it('has the January and July UTC offsets of that zone', () => {
    expect(output.utcOffsets).toEqual(expectedUtcOffsets);
  });

  it.each(CASES)('$name', testCase => {
    expect(output.results[CASES.indexOf(testCase)]).toEqual(testCase.expected);
  });
});
