import {getPeriod, shiftPeriod} from './period';

describe('getPeriod', () => {
  it.each([
    ['2026-08-01', '2026-08-01', '2027-01-31'],
    ['2027-01-31', '2026-08-01', '2027-01-31'],
    ['2027-02-01', '2027-02-01', '2027-07-31'],
  ])('puts %s in the semiannual period %s to %s', (date, start, end) => {
    expect(getPeriod(date, 8)).toEqual({start, end});
  });

  it('ends an annual period on a leap day', () => {
    expect(getPeriod('2027-10-31', 3, 'annual')).toEqual({
      start: '2027-03-01',
      end: '2028-02-29',
    });
  });
});

describe('shiftPeriod', () => {
  it('returns the previous period for offset -1', () => {
    expect(shiftPeriod({start: '2026-08-01', end: '2027-01-31'}, -1)).toEqual({
      start: '2026-02-01',
      end: '2026-07-31',
    });
  });
});
