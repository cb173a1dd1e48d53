import {listRemovableCriteria} from './mappers';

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
