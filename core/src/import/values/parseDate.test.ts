import {detectDateOrder} from './detectDateOrder';
import {parseDate} from './parseDate';

describe('parseDate', () => {
  it.each([
    '2026-04-07',
    '2026/4/7',
    '20260407',
    '07 Apr 26',
    '7-Apr-26',
    '07APR2026',
    '7 April 2026',
    'Apr 7, 2026',
    'Tuesday, April 7, 2026',
    '4/7/26',
    '4/7/2026 0:00',
    '4/7/2026 7:30:00 PM',
    '07 Apr 26 1930Z',
    '2026-04-07T23:30:00.000-10:00',
    '46119',
    '46119.8125',
  ])('reads %s as 2026-04-07', text => {
    expect(parseDate(text)?.monthFirst).toBe('2026-04-07');
  });

  it('reads 98 as 1998', () => {
    expect(parseDate('7 Apr 98')?.monthFirst).toBe('1998-04-07');
  });

  it('accepts 29 February in a leap year', () => {
    expect(parseDate('29 Feb 24')?.monthFirst).toBe('2024-02-29');
  });

  it.each(['29 Feb 26', '2026-13-01', '00 Apr 26', '7 Abc 26'])(
    'has no date for %s',
    text => {
      expect(parseDate(text)).toEqual({monthFirst: null, dayFirst: null});
    },
  );

  it.each(['', 'Apr 2026', '7-Apr', '2026', '1.5', 'Total'])(
    'returns null for "%s"',
    text => {
      expect(parseDate(text)).toBeNull();
    },
  );
});

describe('detectDateOrder', () => {
  it.each([
    [['4/7/26', '4/25/26'], 'monthFirst', undefined],
    [['4/7/26', '25/4/26'], 'dayFirst', undefined],
    [['04.07.2026', '04.25.2026'], 'monthFirst', undefined],
    [['4/4/26', '2026-04-07'], 'monthFirst', undefined],
    [['4/7/26'], 'monthFirst', '4/7/26'],
    [['07.04.2026'], 'dayFirst', '07.04.2026'],
    [['4/7/26', '25/4/26', '26/4/26', '4/27/26'], 'dayFirst', '4/7/26'],
  ])(
    'reads %j as %s with ambiguous date %s',
    (texts, expectedOrder, expectedText) => {
      const {dateOrder, ambiguousDate} = detectDateOrder(
        new Map(texts.map(text => [text, parseDate(text)])),
      );

      expect([dateOrder, ambiguousDate?.text]).toEqual([
        expectedOrder,
        expectedText,
      ]);
    },
  );
});
