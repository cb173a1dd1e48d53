import {
  buildDeadline,
  buildFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {buildReadinessItems} from '../../../dev/testing/buildReadinessItems';
import {runInTimeZone} from '../../../dev/testing/runInTimeZone';
import {addCalendarDays} from '../calendar';
import {computeReminderSchedule} from './reminderSchedule';

const deadline = buildDeadline({dueDate: '2027-03-31', amberDays: 30});

function computeSchedule(seed, now = '2027-01-08T09:41:00') {
  const items = buildReadinessItems(seed, now.slice(0, 10));
  return computeReminderSchedule(items, new Date(now));
}

function listDates(seed, now) {
  return computeSchedule(seed, now).map(({date}) => date);
}

it('reminds on amberStartDate, 7 days before the due date and on the due date', () => {
  expect(listDates({deadlines: [deadline]})).toEqual([
    '2027-03-01',
    '2027-03-24',
    '2027-03-31',
  ]);
});

it.each([
  ['07:59', ['2027-03-31']],
  ['08:00', []],
])('at %s on the due date returns %j', (time, expected) => {
  const now = `2027-03-31T${time}:00`;
  expect(listDates({deadlines: [deadline]}, now)).toEqual(expected);
});

it('lists an item once when it turns amber 7 days before the due date', () => {
  const [reminder] = computeSchedule({
    deadlines: [{...deadline, amberDays: 7}],
  });
  expect(reminder.dueItems).toHaveLength(1);
});

it('merges the items of one day, earliest due date first', () => {
  const deadlines = [deadline, buildDeadline({dueDate: '2027-03-24'})];
  expect(
    computeSchedule({deadlines}).filter(({date}) => date === '2027-03-24'),
  ).toMatchObject([
    {dueItems: [{dueDate: '2027-03-24'}, {dueDate: '2027-03-31'}]},
  ]);
});

it('reminds of a met period only for the next period', () => {
  const rules = [buildPeriodRule({requiredAmount: 10})];
  expect(listDates({rules, flights: [buildFlight()]})).toEqual([
    '2027-06-17',
    '2027-07-24',
    '2027-07-31',
  ]);
});

it('reminds of the current period after a missed period', () => {
  const rules = [buildPeriodRule({effectiveDate: '2026-01-01'})];
  expect(listDates({rules})).toEqual(['2027-01-24', '2027-01-31']);
});

it('has no reminder for an item that is lapsed or was never met', () => {
  const deadlines = [buildDeadline({dueDate: '2027-01-07'})];
  expect(listDates({rules: [buildRule()], deadlines})).toEqual([]);
});

it('keeps the earliest 50 reminders', () => {
  const deadlines = Array.from({length: 80}, (_, index) =>
    buildDeadline({dueDate: addCalendarDays('2027-01-09', index)}),
  );
  const dates = listDates({deadlines});
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    50,
    '2027-01-09',
    '2027-02-27',
  ]);
});

describe('across a DST change', () => {
  const CHILD_SCRIPT = `
    const {computeReminderSchedule} = require('./reminderSchedule');
    const schedule = computeReminderSchedule(JSON.parse(process.argv[1]), new Date('2027-01-08T09:41:00'));
    console.log(JSON.stringify(schedule.map(({triggerAt}) => triggerAt)));
  `;

  it.each([
    {
      timeZone: 'America/Chicago',
      transitionDates: ['2027-03-14', '2027-11-07'],
      expected: [
        '2027-03-07T14:00:00.000Z',
        '2027-03-14T13:00:00.000Z',
        '2027-10-31T13:00:00.000Z',
        '2027-11-07T14:00:00.000Z',
      ],
    },
    {
      timeZone: 'America/Santiago',
      transitionDates: ['2027-09-05'],
      expected: ['2027-08-29T12:00:00.000Z', '2027-09-05T11:00:00.000Z'],
    },
  ])('stays at 08:00 in $timeZone', ({timeZone, transitionDates, expected}) => {
    const deadlines = transitionDates.map(dueDate =>
      buildDeadline({dueDate, amberDays: 0}),
    );
    const triggerTimes = runInTimeZone(timeZone, {
      source: CHILD_SCRIPT,
      directory: __dirname,
      input: buildReadinessItems({deadlines}),
    });
    expect(triggerTimes).toEqual(expected);
  });
});
