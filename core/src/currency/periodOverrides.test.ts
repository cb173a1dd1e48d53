import {buildPeriodRule} from '../../../dev/testing/builders';
import {
  computePeriodHistory,
  computeProratedAmount,
  inferAvailableMonthCount,
} from './periodOverrides';

describe('computeProratedAmount', () => {
  it('gives a sixth of a semiannual minimum for each month', () => {
    expect(computeProratedAmount(buildPeriodRule(), 4)).toBe(320);
  });

  it('gives a twelfth of an annual minimum for each month', () => {
    expect(computeProratedAmount(buildPeriodRule({kind: 'annual'}), 4)).toBe(
      160,
    );
  });

  it('rounds up', () => {
    expect(
      computeProratedAmount(buildPeriodRule({requiredAmount: 500}), 1),
    ).toBe(84);
  });
});

describe('inferAvailableMonthCount', () => {
  it.each([
    {name: 'a proration', amount: 320, expected: 4},
    {name: 'a waiver', amount: 0, expected: 0},
    {name: 'the unadjusted minimum', amount: 480, expected: 6},
    {name: 'an amount that is no proration', amount: 300, expected: 6},
    {name: 'a raised minimum', amount: 560, expected: 6},
  ])('returns $expected for $name', ({amount, expected}) => {
    expect(inferAvailableMonthCount(buildPeriodRule(), amount)).toBe(expected);
  });

  it('inverts a proration that was rounded up', () => {
    expect(
      inferAvailableMonthCount(buildPeriodRule({requiredAmount: 500}), 84),
    ).toBe(1);
  });

  it('counts in twelfths for an annual rule', () => {
    expect(
      inferAvailableMonthCount(buildPeriodRule({kind: 'annual'}), 320),
    ).toBe(8);
  });
});

describe('computePeriodHistory', () => {
  it('lists the periods since effectiveDate, newest first', () => {
    const history = computePeriodHistory(buildPeriodRule(), [], {
      today: '2027-09-01',
      periodStartMonth: 8,
    });

    expect(history.map(({period}) => period.start)).toEqual([
      '2027-08-01',
      '2027-02-01',
      '2026-08-01',
    ]);
  });
});
