import {
  buildDeadline,
  buildFlight,
  buildNvgFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {buildReadinessItems} from '../../../dev/testing/buildReadinessItems';
import {snapshotItemSchema} from '../protocol';

it('orders lapsed, never-met, amber and green items', () => {
  const items = buildReadinessItems({
    rules: [
      buildRule({name: 'Green', category: 'day'}),
      buildPeriodRule({name: 'Amber later'}),
      buildRule({name: 'Never met', category: 'nvs'}),
      buildRule({name: 'Lapsed'}),
    ],
    deadlines: [buildDeadline({name: 'Amber sooner', dueDate: '2027-01-20'})],
    flights: [buildFlight(), buildNvgFlight('2026-10-30', 10)],
  });

  expect(items.map(({name}) => name)).toEqual([
    'Lapsed',
    'Never met',
    'Amber sooner',
    'Amber later',
    'Green',
  ]);
});

it.each([
  ['2027-01-07', 'red'],
  ['2027-01-08', 'amber'],
  ['2027-01-18', 'amber'],
  ['2027-01-19', 'green'],
])('colors a deadline due %s with 10 amber days %s', (dueDate, status) => {
  const deadlines = [buildDeadline({dueDate, amberDays: 10})];

  expect(buildReadinessItems({deadlines})).toMatchObject([{status}]);
});

it('gives each kind of item valid snapshot fields', () => {
  const items = buildReadinessItems({
    rules: [buildRule(), buildPeriodRule()],
    deadlines: [buildDeadline()],
  });

  expect(snapshotItemSchema.strip().array().parse(items)).toHaveLength(3);
});
