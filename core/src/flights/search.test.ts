import {buildFlight} from '../../../dev/testing/builders';
import {searchFlights} from './search';

const flights = [
  buildFlight({id: 'hoist', tail: '20431', tags: ['Hoist', 'Air assault']}),
  buildFlight({id: 'service', airframeId: 'UH72A', mission: 'Service'}),
];

it.each([
  ['an airframe without its hyphen', 'uh60m', ['hoist']],
  ['part of an airframe', 'UH-72', ['service']],
  ['a mission without case', 'SERV', ['service']],
  ['a tag of two words', 'air assault', ['hoist']],
  ['a tail', '431', ['hoist']],
  ['words in different fields', 'hoist training', ['hoist']],
  ['nothing unless every word is present', 'hoist service', []],
  ['every flight for a blank query', '  ', ['hoist', 'service']],
])('matches %s', (_description, query, expectedIds) => {
  expect(searchFlights(flights, query).map(({id}) => id)).toEqual(expectedIds);
});
