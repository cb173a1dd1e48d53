import {buildFlight} from '../../../dev/testing/builders';
import {computeHourTotals, getLast30Days} from './hourTotals';

describe('getLast30Days', () => {
  it.each([
    ['2027-01-08', '2026-12-09'],
    ['2027-03-01', '2027-01-30'],
    ['2028-03-01', '2028-01-31'],
  ])('returns %s and the 30 days before it, from %s', (today, start) => {
    expect(getLast30Days(today)).toEqual({start, end: today});
  });
});

describe('computeHourTotals', () => {
  it.each([
    ['2026-12-08', 0],
    ['2026-12-09', 10],
    ['2027-01-08', 10],
    ['2027-01-09', 0],
  ])(
    'counts a 1.0 h flight on %s as %i last30DaysTenths',
    (date, expectedTenths) => {
      const totals = computeHourTotals([buildFlight({date})], [], {
        today: '2027-01-08',
        periodStartMonth: 8,
      });

      expect(totals.last30DaysTenths).toBe(expectedTenths);
    },
  );
});
