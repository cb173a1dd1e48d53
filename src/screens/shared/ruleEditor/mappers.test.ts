import {computeCurrencyStatus} from '@bladetime/core';
import {
  buildNvgFlight,
  buildPeriodRule,
  buildRule,
} from '../../../../dev/testing/builders';
import {describeOutcome} from './mappers';

const today = '2027-01-08';

it.each([
  ['You are current through 8 Mar.', buildRule(), '2027-01-07'],
  ['Due soon: you are current through 28 Jan.', buildRule(), '2026-11-29'],
  ['Lapsed: it was due 29 Dec.', buildRule(), '2026-10-30'],
  [
    'Not current: you have 1.0 of 2.0 h.',
    buildRule({requiredAmount: 20}),
    today,
  ],
  ['Met for this period.', buildPeriodRule({requiredAmount: 10}), today],
  [
    'Due soon: you have 1.0 of 48.0 h, and the period ends 31 Jan.',
    buildPeriodRule(),
    today,
  ],
  [
    'Missed last period, and you have 1.0 of 48.0 h in this one.',
    buildPeriodRule({effectiveDate: '2026-03-01'}),
    today,
  ],
])('describeOutcome returns "%s"', (expectedText, rule, date) => {
  const flights = [buildNvgFlight(date, 10)];
  const result = computeCurrencyStatus(rule, flights, {
    today,
    periodStartMonth: 8,
  });

  expect(describeOutcome(rule, result, today)).toBe(expectedText);
});
