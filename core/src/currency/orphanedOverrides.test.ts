import {buildPeriodRule} from '../../../dev/testing/builders';
import {computeCurrencyStatus} from './computeCurrencyStatus';
import {findOrphanedOverrides} from './orphanedOverrides';

const buildOverriddenRule = amountsByPeriodStart =>
  buildPeriodRule({
    periodOverrides: Object.entries<number>(amountsByPeriodStart).map(
      ([periodStart, requiredAmount]) => ({
        periodStart,
        requiredAmount,
        note: '',
      }),
    ),
  });

it('orphans no semiannual override when periodStartMonth moves by 6', () => {
  expect(
    findOrphanedOverrides(buildOverriddenRule({'2026-08-01': 0}), 2),
  ).toEqual([]);
});

describe('after periodStartMonth changes from 8 to 10', () => {
  it.each([
    {
      name: 'ignores an orphaned waiver',
      amounts: {'2026-08-01': 0},
      expected: 480,
    },
    {
      name: 'keeps a raised minimum in an overlapping period',
      amounts: {'2026-08-01': 600},
      expected: 600,
    },
    {
      name: 'ignores a raised minimum that ended before the period',
      amounts: {'2026-02-01': 600},
      expected: 480,
    },
    {
      name: "prefers the period's own override",
      amounts: {'2026-08-01': 600, '2026-10-01': 400},
      expected: 400,
    },
  ])('$name', ({amounts, expected}) => {
    const result = computeCurrencyStatus(buildOverriddenRule(amounts), [], {
      today: '2027-01-08',
      periodStartMonth: 10,
    });

    expect(result.requiredAmount).toBe(expected);
  });
});
