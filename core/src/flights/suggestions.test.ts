import {buildFlight, buildRule} from '../../../dev/testing/builders';
import {suggestFlightValues} from './suggestions';

it('suggests the distinct tails of the airframe, newest first', () => {
  const flights = [
    buildFlight({tail: '20458'}),
    buildFlight({tail: '72214', airframeId: 'UH72A'}),
    buildFlight({tail: null}),
    buildFlight({tail: '20431'}),
    buildFlight({tail: '20458'}),
  ];

  expect(suggestFlightValues('UH60M', flights, []).tails).toEqual([
    '20458',
    '20431',
  ]);
});

it('appends a recent mission that is not standard', () => {
  const flights = ['training', '', 'Border support'].map(mission =>
    buildFlight({mission}),
  );

  expect(suggestFlightValues('UH60M', flights, []).missions).toEqual([
    'Training',
    'Service',
    'Combat',
    'Imminent danger',
    'Maintenance test',
    'Border support',
  ]);
});

it('suggests seat tags for the AH-64 only', () => {
  expect(suggestFlightValues('AH64E', [], []).tags.slice(0, 2)).toEqual([
    'Front seat',
    'Back seat',
  ]);
  expect(suggestFlightValues('UH60M', [], []).tags).not.toContain('Front seat');
});

it('suggests the tag of a rule before recent tags', () => {
  const {tags} = suggestFlightValues(
    'UH60M',
    [buildFlight({tags: ['Mountain']})],
    [buildRule({tag: 'Deck landing'})],
  );

  expect(tags.slice(0, 2)).toEqual(['Deck landing', 'Mountain']);
});
