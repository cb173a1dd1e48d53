import {
  addCalendarDays,
  addCalendarMonths,
  calendarDateSchema,
  countDaysBetween,
} from './calendarDate';

describe('addCalendarDays', () => {
  it('crosses a year boundary', () => {
    expect(addCalendarDays('2027-01-08', -60)).toBe('2026-11-09');
  });

  it('counts a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('addCalendarMonths', () => {
  it('clamps to the last day of a shorter month', () => {
    expect(addCalendarMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('countDaysBetween', () => {
  it('returns a negative count when end is earlier', () => {
    expect(countDaysBetween('2027-01-08', '2026-12-29')).toBe(-10);
  });
});

describe('calendarDateSchema', () => {
  it('rejects a day that the month does not have', () => {
    expect(calendarDateSchema.safeParse('2027-02-29').success).toBe(false);
  });
});
