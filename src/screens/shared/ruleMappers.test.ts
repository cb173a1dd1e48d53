import {buildPeriodRule, buildRule} from '../../../dev/testing/builders';
import {formatRequirement} from './ruleMappers';

it.each([
  ['1.0 h in 60 days', buildRule()],
  ['1.0 h in 1 day', buildRule({windowDays: 1})],
  [
    '1 flight in 60 days',
    buildRule({measurementUnit: 'events', requiredAmount: 1}),
  ],
  ['48.0 h each period', buildPeriodRule()],
  [
    '2 flights each year',
    buildPeriodRule({
      kind: 'annual',
      measurementUnit: 'events',
      requiredAmount: 2,
    }),
  ],
])('formats the requirement "%s"', (expected, rule) => {
  expect(formatRequirement(rule)).toBe(expected);
});
