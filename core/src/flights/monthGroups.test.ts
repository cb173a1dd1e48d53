import {buildFlight} from '../../../dev/testing/builders';
import {groupFlightsByMonth} from './monthGroups';

it('separates the same month of different years', () => {
  const months = groupFlightsByMonth([
    buildFlight({date: '2027-01-07'}),
    buildFlight({date: '2026-01-07'}),
  ]);

  expect(months.map(month => month.startDate)).toEqual([
    '2027-01-01',
    '2026-01-01',
  ]);
});
