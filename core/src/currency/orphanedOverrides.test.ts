import {buildPeriodRule} from '../../../dev/testing/builders';
import {computeCurrencyStatus} from './computeCurrencyStatus';
import {
  findOrphanedOverrides,
  hasNewlyOrphanedOverride,
} from './orphanedOverrides';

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

describe('hasNewlyOrphanedOverride', () => {
  const rule = buildOverriddenRule({'2026-08-01': 0});

  it.each([
    {name: 'loses its period', oldMonth: 8, newMonth: 10, expected: true},
    {name: 'keeps its period', oldMonth: 8, newMonth: 2, expected: false},
    {name: 'is already orphaned', oldMonth: 9, newMonth: 10, expected: false},
    {name: 'regains its period', oldMonth: 10, newMonth: 8, expected: false},
  ])(
    'returns $expected when the override $name',
    ({oldMonth, newMonth, expected}) => {
      expect(hasNewlyOrphanedOverride(rule, oldMonth, newMonth)).toBe(expected);
    },
  );

  it('returns true for an annual override when periodStartMonth moves by 6', () => {
    expect(hasNewlyOrphanedOverride({...rule, kind: 'annual'}, 8, 2)).toBe(
      true,
    );
  });
});
