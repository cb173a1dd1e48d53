import {
  computeFlightEffects,
  type Flight,
  type MinimumRule,
} from '@bladetime/core';
import {
  buildNvgFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {toEffectMessages} from './effectMappers';

const today = '2027-01-08';

function listMessages(
  flight: Flight,
  flights: Flight[],
  rules: MinimumRule[] = [buildRule()],
) {
  const effects = computeFlightEffects(
    {flight, flights, rules},
    {today, periodStartMonth: 8},
  );
  return toEffectMessages(effects, {
    today,
    airframeId: flight.airframeId,
    airframeNames: new Map(),
  });
}

it('combines rules with the same due date and lists period progress last', () => {
  const rules = [
    buildPeriodRule(),
    buildRule({name: 'Aircraft', category: 'total'}),
    buildRule(),
  ];

  expect(
    listMessages(
      buildNvgFlight(today, 15),
      [buildNvgFlight('2026-12-01', 10)],
      rules,
    ),
  ).toEqual([
    {tone: 'green', text: 'Keeps Aircraft and NVG current through 9 Mar'},
    {tone: 'info', text: 'Brings Semiannual hours to 2.5 of 48.0 h'},
  ]);
});

it('mentions an evaluation when the flight ends a lapse', () => {
  expect(
    listMessages(buildNvgFlight(today, 15), [buildNvgFlight('2026-10-30', 10)]),
  ).toEqual([
    {
      tone: 'amber',
      text: 'Ends the lapse in NVG, next due 9 Mar. Regaining currency may need an evaluation.',
    },
  ]);
});

it('lists a rule that stays red before one that turns green', () => {
  const rules = [
    buildRule({name: 'Aircraft', category: 'total', requiredAmount: 1}),
    buildRule(),
  ];

  expect(listMessages(buildNvgFlight(today, 4), [], rules)[0]).toEqual({
    tone: 'red',
    text: 'Still leaves NVG 0.6 h short',
  });
});

it('names the airframe that loses currency when a flight moves to another', () => {
  const flight = buildNvgFlight(today, 15);

  expect(listMessages({...flight, airframeId: 'UH72A'}, [flight])).toEqual([
    {tone: 'red', text: 'Leaves UH-60M NVG 1.0 h short'},
  ]);
});
