import {buildFlight, buildPeriodRule} from '../../../dev/testing/builders';
import {computeCurrencyStatus} from './computeCurrencyStatus';
import {computeMissedAmount} from './periodStatus';

const buildDayFlight = (date, day) =>
  buildFlight({date, durationTenths: {day}});
const buildOverrides = (periodStart, requiredAmount) => ({
  periodOverrides: [{periodStart, requiredAmount, note: ''}],
});

const SEPTEMBER_FLIGHTS = [buildDayFlight('2026-09-10', 100)];
const SHORT_FLIGHTS = [
  buildDayFlight('2026-08-01', 240),
  buildDayFlight('2027-01-31', 239),
];
const MET_FLIGHTS = [...SHORT_FLIGHTS, buildDayFlight('2026-10-01', 1)];

function computeStatusAndDates(flights, today, ruleValues = {}) {
  const result = computeCurrencyStatus(buildPeriodRule(ruleValues), flights, {
    today,
    periodStartMonth: 8,
  });
  return [result.status, result.amberStartDate, result.redStartDate];
}

describe('48.0 h each period, periods from August', () => {
  it.each([
    {
      name: 'returns green while short before the last 45 days',
      flights: SEPTEMBER_FLIGHTS,
      today: '2026-12-17',
      expected: ['green', '2026-12-18', '2027-02-01'],
    },
    {
      name: 'returns amber on the first of the last 45 days',
      flights: SEPTEMBER_FLIGHTS,
      today: '2026-12-18',
      expected: ['amber', '2026-12-18', '2027-02-01'],
    },
    {
      name: 'returns amber on the last day when 0.1 short',
      flights: SHORT_FLIGHTS,
      today: '2027-01-31',
      expected: ['amber', '2026-12-18', '2027-02-01'],
    },
    {
      name: 'moves the status dates to the next period once met',
      flights: MET_FLIGHTS,
      today: '2027-01-31',
      expected: ['green', '2027-06-17', '2027-08-01'],
    },
    {
      name: 'returns red after a period that ended short',
      flights: SHORT_FLIGHTS,
      today: '2027-02-01',
      expected: ['red', null, '2027-02-01'],
    },
    {
      name: 'returns green when the previous period meets its override',
      ruleValues: buildOverrides('2026-08-01', 400),
      flights: SHORT_FLIGHTS,
      today: '2027-02-01',
      expected: ['green', '2027-06-17', '2027-08-01'],
    },
    {
      name: 'ignores a period that ended before effectiveDate',
      flights: [],
      today: '2026-08-20',
      expected: ['green', '2026-12-18', '2027-02-01'],
    },
    {
      name: 'stays red when the previous period is short of its override',
      ruleValues: buildOverrides('2026-08-01', 400),
      flights: SEPTEMBER_FLIGHTS,
      today: '2027-02-01',
      expected: ['red', null, '2027-02-01'],
    },
    {
      name: 'carries over a period that ended on effectiveDate',
      ruleValues: {effectiveDate: '2027-01-31'},
      flights: [],
      today: '2027-02-01',
      expected: ['red', null, '2027-02-01'],
    },
    {
      name: 'ends the carry-over once the current period is met',
      flights: [
        buildDayFlight('2027-02-02', 240),
        buildDayFlight('2027-02-03', 240),
      ],
      today: '2027-02-03',
      expected: ['green', '2027-12-18', '2028-02-01'],
    },
    {
      name: 'does not extend a waiver to the next period',
      ruleValues: buildOverrides('2026-08-01', 0),
      flights: [],
      today: '2027-01-08',
      expected: ['green', '2027-06-17', '2027-08-01'],
    },
    {
      name: 'keeps an annual period open past six months',
      ruleValues: {kind: 'annual'},
      flights: SHORT_FLIGHTS,
      today: '2027-02-01',
      expected: ['green', '2027-06-17', '2027-08-01'],
    },
  ])('$name', ({ruleValues, flights, today, expected}) => {
    expect(computeStatusAndDates(flights, today, ruleValues)).toEqual(expected);
  });

  it('returns the shortfall of the previous period as the missed amount', () => {
    const context = {today: '2027-02-01', periodStartMonth: 8};

    expect(computeMissedAmount(buildPeriodRule(), SHORT_FLIGHTS, context)).toBe(
      1,
    );
  });
});
