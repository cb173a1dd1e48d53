import fc from 'fast-check';
import {
  buildFlight,
  buildPeriodRule,
  buildRule,
} from '../../../dev/testing/builders';
import {
  computeReferenceStatus,
  shiftDate,
} from '../../../dev/testing/currencyReference';
import {getPeriod, shiftPeriod} from '../calendar';
import {CONDITIONS, RULE_CATEGORIES, TIME_CATEGORIES} from '../records';
import {computeCurrencyStatus} from './computeCurrencyStatus';
import {computeNextStep} from './nextStep';
import {getStatusOnDate} from './status';

const SEED = 20270108;

const createIntegerArbitrary = (min, max) => fc.integer({min, max});
/** Most filters must match, or nearly every generated rule would be red. */
const createWeightedArbitrary = (commonValue, ...rareValues) =>
  fc.oneof(
    {arbitrary: fc.constant(commonValue), weight: 3},
    fc.constantFrom(...rareValues),
  );

const contextArbitrary = fc.record({
  today: createIntegerArbitrary(0, 730).map(dayCount =>
    shiftDate('2027-01-01', dayCount),
  ),
  periodStartMonth: createIntegerArbitrary(1, 12),
});

const ruleFieldArbitraries = {
  category: fc.constantFrom(...RULE_CATEGORIES),
  measurementUnit: createWeightedArbitrary('hours', 'events'),
  requiredAmount: fc.oneof(
    createIntegerArbitrary(1, 3),
    createIntegerArbitrary(1, 40),
  ),
  minEventTenths: createIntegerArbitrary(1, 15),
  tag: createWeightedArbitrary(null, 'hoist'),
  dutyPositions: createWeightedArbitrary([], ['PC'], ['pc', 'IP']),
  similarAirframeIds: fc.subarray(['UH60L']),
  simulatorCreditTenths: fc.constantFrom(0, 3, 12, 100),
};

function createFlightListArbitrary(today, maxDaysAgo) {
  const flightArbitrary = fc.record({
    date: createIntegerArbitrary(-3, maxDaysAgo).map(daysAgo =>
      shiftDate(today, -daysAgo),
    ),
    airframeId: createWeightedArbitrary('UH60M', 'UH60L', 'UH72A'),
    dutyPosition: createWeightedArbitrary('PC', 'ip', 'PI', ''),
    tags: fc.subarray(['Hoist', 'Gunnery']),
    durationTenths: fc.record(
      Object.fromEntries(
        TIME_CATEGORIES.map(category => [
          category,
          createIntegerArbitrary(0, 10),
        ]),
      ),
    ),
    simulatorCondition: fc.constantFrom(null, ...CONDITIONS),
    deleted: createWeightedArbitrary(false, true),
  });
  return fc.array(flightArbitrary.map(buildFlight), {
    maxLength: 20,
    size: 'max',
  });
}

const rollingCaseArbitrary = contextArbitrary.chain(context =>
  fc.record({
    context: fc.constant(context),
    flights: createFlightListArbitrary(context.today, 150),
    rule: fc
      .record({
        ...ruleFieldArbitraries,
        windowDays: createIntegerArbitrary(1, 90),
        amberDays: createIntegerArbitrary(0, 40),
      })
      .map(buildRule),
  }),
);

function createPeriodRuleArbitrary({today, periodStartMonth}, kind) {
  const currentPeriod = getPeriod(today, periodStartMonth, kind);
  const overrideArbitrary = fc.record({
    periodStart: createIntegerArbitrary(-2, 0).map(
      offset => shiftPeriod(currentPeriod, offset, kind).start,
    ),
    requiredAmount: fc.constantFrom(0, 2, 20, 60),
    note: fc.constant(''),
  });
  return fc
    .record({
      ...ruleFieldArbitraries,
      kind: fc.constant(kind),
      effectiveDate: createIntegerArbitrary(0, 400).map(daysAgo =>
        shiftDate(today, -daysAgo),
      ),
      periodOverrides: fc.uniqueArray(overrideArbitrary, {
        selector: override => override.periodStart,
        maxLength: 2,
      }),
    })
    .map(buildPeriodRule);
}

const periodCaseArbitrary = fc
  .tuple(contextArbitrary, fc.constantFrom('semiannual', 'annual'))
  .chain(([context, kind]) =>
    fc.record({
      context: fc.constant(context),
      flights: createFlightListArbitrary(context.today, 500),
      rule: createPeriodRuleArbitrary(context, kind),
    }),
  );

function assertProperty(arbitrary, numRuns, assertCase) {
  fc.assert(fc.property(arbitrary, assertCase), {seed: SEED, numRuns});
}

describe.each([
  {name: 'rolling', arbitrary: rollingCaseArbitrary, laterDayCount: 95},
  {name: 'period', arbitrary: periodCaseArbitrary, laterDayCount: 740},
])('$name rules', ({arbitrary, laterDayCount}) => {
  it('equal the day-by-day reference', () => {
    const statuses = new Set();

    assertProperty(arbitrary, 1000, ({rule, flights, context}) => {
      const result = computeCurrencyStatus(rule, flights, context);
      statuses.add(result.status);
      expect(result).toMatchObject(
        computeReferenceStatus(rule, flights, context),
      );
    });

    expect(statuses).toEqual(new Set(['green', 'amber', 'red']));
  });

  it('agree with getStatusOnDate on every later day', () => {
    assertProperty(arbitrary, 100, ({rule, flights, context}) => {
      const pastFlights = flights.filter(({date}) => date <= context.today);
      const result = computeCurrencyStatus(rule, pastFlights, context);
      const dates = Array.from({length: laterDayCount}, (_, dayCount) =>
        shiftDate(context.today, dayCount),
      );

      expect(dates.map(date => getStatusOnDate(result, date))).toEqual(
        dates.map(
          today =>
            computeCurrencyStatus(rule, pastFlights, {...context, today})
              .status,
        ),
      );
    });
  });
});

it('reaches the nextDueDate of computeNextStep when its amount is flown today', () => {
  assertProperty(rollingCaseArbitrary, 300, ({rule, flights, context}) => {
    const nvgRule = {...rule, category: 'nvg', measurementUnit: 'hours'};
    const {amount, nextDueDate} = computeNextStep(
      nvgRule,
      flights,
      context.today,
    );
    const flight = buildFlight({
      date: context.today,
      tags: ['Hoist'],
      durationTenths: {nvg: amount},
    });

    expect(
      computeReferenceStatus(nvgRule, [...flights, flight], context).dueDate,
    ).toBe(nextDueDate ?? shiftDate(context.today, rule.windowDays));
  });
});
