import {buildDeadline} from '../../../dev/testing/builders';
import {getNextDueDate, listSuggestedDeadlines} from './deadlines';

const CONTEXT = {today: '2027-01-08', periodStartMonth: 8};

describe('listSuggestedDeadlines', () => {
  it('derives each id from the kind', () => {
    expect(listSuggestedDeadlines([], CONTEXT).map(({id}) => id)).toEqual([
      'suggested:flightPhysical',
      'suggested:standardizationEvaluation',
      'suggested:instrumentEvaluation',
      'suggested:nvgEvaluation',
    ]);
  });

  it.each([
    ['2027-07-31', '2027-01-08', 8],
    ['2027-07-31', '2027-07-31', 8],
    ['2028-07-31', '2027-08-01', 8],
    ['2027-12-31', '2027-01-08', 1],
    ['2028-02-29', '2027-03-01', 3],
  ])(
    'suggests %s on %s when periodStartMonth is %i',
    (expected, today, periodStartMonth) => {
      const [{dueDate}] = listSuggestedDeadlines([], {today, periodStartMonth});
      expect(dueDate).toBe(expected);
    },
  );

  it('omits a suggestion that was saved under another name', () => {
    const saved = buildDeadline({id: 'suggested:flightPhysical', name: 'FDME'});
    expect(
      listSuggestedDeadlines([saved], CONTEXT).map(({name}) => name),
    ).toEqual([
      'APART standardization evaluation',
      'APART instrument evaluation',
      'NVG evaluation',
    ]);
  });
});

describe('getNextDueDate', () => {
  it.each([
    ['keeps a mid-month day', '2027-03-15', 12, '2028-03-15'],
    ['keeps a month-end in a longer month', '2027-04-30', 6, '2027-10-31'],
    ['keeps a month-end in a leap year', '2027-02-28', 12, '2028-02-29'],
    ['clamps to a shorter month', '2027-08-30', 6, '2028-02-29'],
    ['returns null without repeatMonths', '2027-03-15', null, null],
  ])('%s', (_description, dueDate, repeatMonths, expected) => {
    expect(getNextDueDate({dueDate, repeatMonths})).toBe(expected);
  });
});
