import {
  buildFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {computeSemiannualReport} from './computeReport';
import {listReportPeriods} from './reportPeriods';

const PERIOD = {start: '2026-08-01', end: '2027-01-31'};
const FLIGHTS = [
  buildFlight({date: '2027-02-01', durationTenths: {day: 240}}),
  buildFlight({date: '2026-12-01', durationTenths: {day: 200}}),
];

function computeReport(rule, today) {
  return computeSemiannualReport(
    {flights: FLIGHTS, rules: [rule], airframeNames: new Map()},
    PERIOD,
    {today, periodStartMonth: 8},
  );
}

function computeMinimum(ruleValues, today = '2027-02-01') {
  return computeReport(buildPeriodRule(ruleValues), today).minimums[0];
}

function buildOverrides(requiredAmount) {
  return [{periodStart: PERIOD.start, requiredAmount, note: 'Grounded'}];
}

it('reports a short minimum as inProgress on the last day of the period', () => {
  expect(computeMinimum({}, '2027-01-31').outcome).toBe('inProgress');
});

it('reports a short minimum as missed after the period, ignoring later flights', () => {
  expect(computeMinimum({})).toMatchObject({
    outcome: 'missed',
    completedAmount: 200,
    requiredAmount: 480,
  });
});

it.each([
  ['2027-01-31', 'missed'],
  ['2027-02-01', 'notInEffect'],
])(
  'with effectiveDate %s, reports a short period as %s',
  (effectiveDate, expected) => {
    expect(computeMinimum({effectiveDate}).outcome).toBe(expected);
  },
);

it('compares against the requiredAmount of an override and returns its note', () => {
  expect(computeMinimum({periodOverrides: buildOverrides(200)})).toMatchObject({
    outcome: 'met',
    requiredAmount: 200,
    override: {note: 'Grounded'},
  });
});

it('reports an override of 0 as waived', () => {
  expect(computeMinimum({periodOverrides: buildOverrides(0)}).outcome).toBe(
    'waived',
  );
});

it('reports an annual minimum as inProgress after its first six months', () => {
  expect(computeMinimum({kind: 'annual'})).toMatchObject({
    outcome: 'inProgress',
    completedAmount: 200,
    period: {start: '2026-08-01', end: '2027-07-31'},
  });
});

it('carries the red status of a missed previous period', () => {
  const minimum = computeMinimum({effectiveDate: '2026-01-01'}, '2026-12-02');

  expect(minimum.currentItem).toMatchObject({status: 'red', missedAmount: 480});
});

it.each([
  ['2027-01-31', 1],
  ['2027-02-01', 0],
])('on %s, lists %i rolling rules', (today, expected) => {
  expect(computeReport(buildRule(), today).currencyItems).toHaveLength(
    expected,
  );
});

it.each([
  ['2027-01-08', ['2026-08-01', '2026-02-01']],
  ['2026-02-01', ['2026-08-01', '2026-02-01']],
  ['2026-01-31', ['2026-08-01', '2026-02-01', '2025-08-01']],
])('lists the periods back to earliestDate %s', (earliestDate, expected) => {
  const periods = listReportPeriods(earliestDate, {
    today: '2027-01-08',
    periodStartMonth: 8,
  });

  expect(periods.map(period => period.start)).toEqual(expected);
});
