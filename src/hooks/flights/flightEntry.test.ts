import {buildAirframe, buildFlight} from '../../../dev/testing/builders';
import {createFlightEntry} from './flightEntry';

const today = '2027-01-08';
const airframes = [buildAirframe(), buildAirframe({name: 'UH-72A'})];

it("starts with the last flight's airframe, duty and mission", () => {
  const flights = [
    buildFlight({
      airframeId: 'UH72A',
      dutyPosition: 'IP',
      mission: 'Service',
      tags: ['Hoist'],
    }),
  ];

  expect(
    createFlightEntry({airframes, flights}, today)?.openedFlight,
  ).toMatchObject({
    date: '2027-01-08',
    airframeId: 'UH72A',
    dutyPosition: 'IP',
    mission: 'Service',
    tags: [],
  });
});

it("uses the first live airframe when the last flight's is deleted", () => {
  const flights = [buildFlight({airframeId: 'CH47F'})];

  expect(
    createFlightEntry({airframes, flights}, today)?.openedFlight.airframeId,
  ).toBe('UH60M');
});

it('preselects the airframe, category and tag of the route', () => {
  const entry = createFlightEntry(
    {airframes, flights: [buildFlight()]},
    today,
    {
      airframeId: 'UH72A',
      category: 'instrument',
      tag: 'Hoist',
    },
  );

  expect(entry).toMatchObject({
    initialCategory: 'hood',
    openedFlight: {airframeId: 'UH72A', tags: ['Hoist']},
  });
});

it('returns null for a flightId that is not live', () => {
  expect(
    createFlightEntry({airframes, flights: []}, today, {flightId: 'deleted'}),
  ).toBeNull();
});
