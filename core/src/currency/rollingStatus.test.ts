import {
  buildFlight,
  buildNvgFlight,
  buildRule,
} from '../../../dev/testing/builders';
import {addCalendarDays} from '../calendar';
import {computeCurrencyStatus} from './computeCurrencyStatus';

const CONTEXT = {today: '2027-01-08', periodStartMonth: 8};

const getDateDaysAgo = dayCount => addCalendarDays(CONTEXT.today, -dayCount);

const SIMULATOR_FLIGHT = buildFlight({
  date: '2027-01-07',
  durationTenths: {simulator: 20},
  simulatorCondition: 'nvg',
});

describe('NVG 1.0 h in 60 days, amber at 30', () => {
  it.each([
    [70, 'red', '2026-12-29'],
    [61, 'red', '2027-01-07'],
    [60, 'amber', '2027-01-08'],
    [40, 'amber', '2027-01-28'],
    [30, 'amber', '2027-02-07'],
    [29, 'green', '2027-02-08'],
  ])(
    'with 1.0 flown %i days ago returns %s, due %s',
    (daysAgo, status, dueDate) => {
      const flights = [buildNvgFlight(getDateDaysAgo(daysAgo), 10)];

      expect(
        computeCurrencyStatus(buildRule(), flights, CONTEXT),
      ).toMatchObject({status, dueDate});
    },
  );

  it.each([
    {
      name: 'returns red with no dueDate when there are no flights',
      flights: [],
      expected: {status: 'red', dueDate: null, redStartDate: null},
    },
    {
      name: 'takes dueDate from the oldest flight that the sum needs',
      flights: [
        buildNvgFlight(getDateDaysAgo(5), 5),
        buildNvgFlight(getDateDaysAgo(50), 5),
      ],
      expected: {status: 'amber', dueDate: '2027-01-18'},
    },
    {
      name: 'does not sum flights that never share a window',
      flights: [
        buildNvgFlight(getDateDaysAgo(5), 5),
        buildNvgFlight(getDateDaysAgo(100), 5),
      ],
      expected: {status: 'red', dueDate: null},
    },
    {
      name: 'returns the past dueDate of the last window that was met',
      flights: [
        buildNvgFlight(getDateDaysAgo(5), 5),
        buildNvgFlight(getDateDaysAgo(100), 5),
        buildNvgFlight(getDateDaysAgo(110), 5),
      ],
      expected: {status: 'red', dueDate: '2026-11-19', completedAmount: 5},
    },
    {
      name: 'sums 0.7, 0.2 and 0.1 to exactly 1.0',
      flights: [7, 2, 1].map(tenths =>
        buildNvgFlight(getDateDaysAgo(0), tenths),
      ),
      expected: {status: 'green', dueDate: '2027-03-09'},
    },
    {
      name: 'ignores a flight in another airframe',
      flights: [buildNvgFlight(getDateDaysAgo(1), 20, {airframeId: 'UH72A'})],
      expected: {status: 'red', dueDate: null},
    },
    {
      name: 'ignores simulator time without simulator credit',
      flights: [SIMULATOR_FLIGHT],
      expected: {status: 'red', dueDate: null},
    },
    {
      name: 'counts simulator time up to simulatorCreditTenths',
      ruleValues: {simulatorCreditTenths: 5},
      flights: [SIMULATOR_FLIGHT, buildNvgFlight(getDateDaysAgo(50), 5)],
      expected: {status: 'amber', dueDate: '2027-01-18'},
    },
    {
      name: 'does not sum flights that are each below minEventTenths',
      ruleValues: {
        measurementUnit: 'events',
        requiredAmount: 1,
        minEventTenths: 10,
      },
      flights: [
        buildNvgFlight(getDateDaysAgo(5), 5),
        buildNvgFlight(getDateDaysAgo(6), 5),
      ],
      expected: {status: 'red', dueDate: null},
    },
    {
      name: 'ignores a deleted flight',
      flights: [buildNvgFlight(getDateDaysAgo(1), 10, {deleted: true})],
      expected: {status: 'red', dueDate: null},
    },
    {
      name: 'ignores a flight dated after today',
      flights: [buildNvgFlight(getDateDaysAgo(-1), 10)],
      expected: {status: 'red', dueDate: null},
    },
  ])('$name', ({ruleValues, flights, expected}) => {
    expect(
      computeCurrencyStatus(buildRule(ruleValues), flights, CONTEXT),
    ).toMatchObject(expected);
  });
});
