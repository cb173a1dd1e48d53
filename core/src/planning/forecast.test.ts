import {
  buildDeadline,
  buildNvgFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {buildReadinessItems} from '../../../dev/testing/buildReadinessItems';
import {computeForecast, listRemainingRequirements} from './forecast';

const TODAY = '2027-01-08';
const flights = [buildNvgFlight('2026-11-29', 10)];

function listEntries(seed, resumeDate = TODAY) {
  const forecast = computeForecast(
    buildReadinessItems(seed),
    TODAY,
    resumeDate,
  );
  return forecast.entries.map(({dueDate, status}) => [dueDate, status]);
}

function listRequirements(seed) {
  return listRemainingRequirements(buildReadinessItems(seed), seed, TODAY).map(
    ({amount, dueDate}) => [amount, dueDate],
  );
}

describe('computeForecast', () => {
  it.each([
    ['amber', '2027-01-28'],
    ['red', '2027-01-29'],
  ])('returns %s when resumeDate is %s', (expected, resumeDate) => {
    expect(listEntries({rules: [buildRule()], flights}, resumeDate)).toEqual([
      ['2027-01-28', expected],
    ]);
  });

  it('orders by due date, not by color', () => {
    const deadlines = [
      buildDeadline({dueDate: '2027-03-31', amberDays: 90}),
      buildDeadline({dueDate: '2027-02-15', amberDays: 0}),
    ];
    expect(listEntries({deadlines})).toEqual([
      ['2027-02-15', 'green'],
      ['2027-03-31', 'amber'],
    ]);
  });

  it('ends six months after today', () => {
    const deadlines = ['2027-07-08', '2027-07-09'].map(dueDate =>
      buildDeadline({dueDate}),
    );
    expect(listEntries({deadlines})).toEqual([['2027-07-08', 'green']]);
  });

  it('lapses a met period after the next period when resumeDate is beyond six months', () => {
    const rules = [buildPeriodRule({requiredAmount: 10})];
    expect(listEntries({rules, flights}, '2027-08-01')).toEqual([
      ['2027-07-31', 'red'],
    ]);
  });

  it('separates the items that are already red', () => {
    const items = buildReadinessItems({
      rules: [buildRule()],
      deadlines: [buildDeadline({dueDate: '2027-01-07'})],
    });
    expect(computeForecast(items, TODAY, TODAY)).toMatchObject({
      redItems: [{name: 'Flight physical'}, {name: 'NVG'}],
      entries: [],
    });
  });
});

describe('listRemainingRequirements', () => {
  it('returns the amount and date of each rule, earliest first', () => {
    const rules = [buildPeriodRule(), buildRule()];
    expect(listRequirements({rules, flights})).toEqual([
      [10, '2027-01-28'],
      [470, '2027-01-31'],
    ]);
  });

  it('returns no dueDate for a lapsed rolling rule', () => {
    const rules = [buildRule({windowDays: 30})];
    expect(listRequirements({rules, flights})).toEqual([[10, null]]);
  });

  it('omits a met period and a deadline', () => {
    const rules = [buildPeriodRule({requiredAmount: 10})];
    const deadlines = [buildDeadline()];
    expect(listRequirements({rules, flights, deadlines})).toEqual([]);
  });
});
