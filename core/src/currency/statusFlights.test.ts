import fc from 'fast-check';
import {
  buildFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {addCalendarDays} from '../calendar';
import type {Flight} from '../records';
import {computeCurrencyStatus} from './computeCurrencyStatus';
import {computeFlightEffects} from './flightEffects';
import {selectStatusFlights} from './statusFlights';

const context = {today: '2027-01-08', periodStartMonth: 8};
const rules = [
  buildRule({requiredAmount: 20}),
  buildPeriodRule({requiredAmount: 40, effectiveDate: '2025-01-01'}),
  buildPeriodRule({
    kind: 'annual',
    requiredAmount: 80,
    effectiveDate: '2025-01-01',
  }),
];
const flightArbitrary = fc
  .tuple(fc.oneof(fc.nat(90), fc.nat(900)), fc.integer({min: 1, max: 25}))
  .map(([daysAgo, nvg]) =>
    buildFlight({
      date: addCalendarDays(context.today, -daysAgo),
      durationTenths: {nvg},
    }),
  );

it('keeps the last qualifying flight of a lapsed rule and drops older flights', () => {
  const flights = ['2024-03-01', '2023-03-01'].map(date =>
    buildFlight({date, durationTenths: {nvg: 10}}),
  );

  expect(selectStatusFlights(flights, [buildRule()], context)).toMatchObject([
    {date: '2024-03-01'},
  ]);
});

it('gives the same statuses as the whole logbook, in any order', () => {
  // These put `laterFlights` beyond the flights that are searched first.
  const dayFlights = Array.from({length: 100}, () =>
    buildFlight({durationTenths: {day: 10}}),
  );
  const listStatuses = flights =>
    rules.map(rule => computeCurrencyStatus(rule, flights, context));

  fc.assert(
    fc.property(
      fc.array(flightArbitrary),
      fc.array(flightArbitrary),
      (leadingFlights, laterFlights) => {
        const flights = [...leadingFlights, ...dayFlights, ...laterFlights];

        expect(
          listStatuses(selectStatusFlights(flights, rules, context)),
        ).toEqual(listStatuses(flights));
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

it('gives the same effects as the whole logbook', () => {
  const listEffects = (flight: Flight, flights: Flight[]) =>
    computeFlightEffects({flight, flights, rules}, context).map(
      ({kind, after}) => [
        kind,
        after.status,
        after.completedAmount,
        after.status === 'red' ? null : after.dueDate,
      ],
    );

  fc.assert(
    fc.property(
      fc.array(flightArbitrary),
      flightArbitrary,
      fc.nat(9),
      (flights, values, editedIndex) => {
        const flight = {...values, id: flights[editedIndex]?.id ?? values.id};

        expect(
          listEffects(flight, selectStatusFlights(flights, rules, context)),
        ).toEqual(listEffects(flight, flights));
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
