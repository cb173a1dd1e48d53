import {buildFlight} from '../../../dev/testing/builders';
import {formatMonthSubtotal, listRemovableCriteria} from './mappers';

it('labels the category, blank duty position and tag of a filter', () => {
  const criteria = listRemovableCriteria({
    airframeId: 'UH60M',
    category: 'nvg',
    dutyPosition: '',
    tag: 'Hoist',
  });

  expect(criteria).toEqual([
    {key: 'category', label: 'NVG'},
    {key: 'dutyPosition', label: 'No duty position'},
    {key: 'tag', label: 'Hoist'},
  ]);
});

it('excludes overlays and simulator time from the hours of a month', () => {
  const flights = [
    buildFlight({durationTenths: {day: 23, hood: 8, combat: 23}}),
    buildFlight({durationTenths: {nvg: 15, simulator: 20}}),
  ];

  expect(formatMonthSubtotal({startDate: '2027-01-01', flights})).toBe(
    '2 entries · 3.8 h · 2.0 sim',
  );
});
