import {buildFlight, buildOpeningTotal} from '../../../dev/testing/builders';
import {computeCareerDuration} from './openingTotal';

const openingTotals = [
  buildOpeningTotal({asOfDate: '2025-07-31', durationTenths: {day: 1000}}),
];

describe('computeCareerDuration', () => {
  it('adds a flight dated after asOfDate', () => {
    const flights = [
      buildFlight({date: '2025-08-01', durationTenths: {day: 15}}),
    ];

    expect(computeCareerDuration(flights, openingTotals).day).toBe(1015);
  });

  it('excludes a flight dated on asOfDate', () => {
    const flights = [
      buildFlight({date: '2025-07-31', durationTenths: {day: 15}}),
    ];

    expect(computeCareerDuration(flights, openingTotals).day).toBe(1000);
  });

  it('adds every flight of an airframe that has no opening total', () => {
    const flights = [
      buildFlight({
        date: '2020-01-01',
        airframeId: 'UH72A',
        durationTenths: {day: 15},
      }),
    ];

    expect(computeCareerDuration(flights, openingTotals).day).toBe(1015);
  });
});
