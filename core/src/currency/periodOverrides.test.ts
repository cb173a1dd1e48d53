import {buildPeriodRule} from '../../../dev/testing/builders';
import {computePeriodHistory, computeProratedAmount} from './periodOverrides';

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
