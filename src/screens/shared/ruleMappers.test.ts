import {buildPeriodRule, buildRule} from '../../../dev/testing/builders';
import {describeRule, formatRequirement} from './ruleMappers';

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

it.each([
  ['1.0 h NVG in 60 days.', buildRule()],
  ['48.0 h each semiannual period.', buildPeriodRule()],
  [
    '1 flight each annual period.',
    buildPeriodRule({
      kind: 'annual',
      measurementUnit: 'events',
      requiredAmount: 1,
    }),
  ],
  [
    '2 NVG flights of at least 1.5 h tagged Hoist as PC or IP in 60 days.',
    buildRule({
      measurementUnit: 'events',
      requiredAmount: 2,
      minEventTenths: 15,
      tag: 'Hoist',
      dutyPositions: ['PC', 'IP'],
    }),
  ],
  [
    '48.0 h each semiannual period. Flights in the UH-60L count too. Up to 6.0 h may be in a simulator.',
    buildPeriodRule({similarAirframeIds: ['UH60L'], simulatorCreditTenths: 60}),
  ],
])('describeRule returns "%s"', (expectedText, rule) => {
  expect(describeRule(rule, new Map())).toBe(expectedText);
});
