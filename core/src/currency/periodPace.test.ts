import {computePeriodPace, type PeriodProgress} from './periodPace';

const PROGRESS: PeriodProgress = {
  kind: 'semiannual',
  dueDate: '2027-01-31',
  completedAmount: 240,
  requiredAmount: 480,
};

it.each([
  ['semiannual', '2027-01-31', '2026-08-01'],
  ['semiannual', '2027-02-28', '2026-09-01'],
  ['annual', '2028-02-29', '2027-03-01'],
] as const)(
  'starts the %s period with dueDate %s on %s',
  (kind, dueDate, startDate) => {
    const pace = computePeriodPace({...PROGRESS, kind, dueDate}, startDate);

    expect(pace.elapsedFraction).toBe(0);
  },
);

it.each([
  ['2026-11-01', true],
  ['2026-11-02', false],
])('with half the minimum flown on %s, isOnPace is %s', (date, expected) => {
  expect(computePeriodPace(PROGRESS, date).isOnPace).toBe(expected);
});
