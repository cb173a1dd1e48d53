import {
  addCalendarDays,
  addCalendarMonths,
  deriveStarterRuleId,
  getMonthRange,
  type CalendarDate,
  type Flight,
  type MinimumRule,
} from '@bladetime/core';
import {
  buildAirframe,
  buildDeadline,
  buildFlight,
  buildOpeningTotal,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../testing/builders';
import type {LogbookSeed} from '../testing/createTestLogbook';
import {generateFlights} from './generateFlights';

type FlightValues = Parameters<typeof buildFlight>[0];

/** Days ago and values. They leave UH-60M NVG due in 20 days and UH-72A NVG lapsed. */
const RECENT_FLIGHTS: [number, FlightValues][] = [
  [
    1,
    {
      durationTenths: {day: 23, hood: 8},
      tail: '20431',
      tags: ['Hoist', 'MEDEVAC'],
    },
  ],
  [
    3,
    {
      durationTenths: {day: 19, nightUnaided: 12},
      tail: '20458',
      mission: 'Service',
    },
  ],
  [4, {durationTenths: {simulator: 20}, dutyPosition: 'PI'}],
  [
    21,
    {
      durationTenths: {day: 26},
      airframeId: 'UH72A',
      tail: '72214',
      mission: 'Service',
    },
  ],
  [
    24,
    {
      durationTenths: {day: 36, actualInstrument: 5},
      tail: '20612',
      tags: ['Air assault', 'Sling load'],
    },
  ],
  [31, {durationTenths: {day: 17}, tail: '20431', dutyPosition: 'IP'}],
  [36, {durationTenths: {day: 30, hood: 18}, tail: '20777'}],
  [40, {durationTenths: {day: 8, nvg: 10}, tail: '20458'}],
  [
    52,
    {durationTenths: {day: 6, nvg: 12}, tail: '20612', tags: ['Air assault']},
  ],
  [
    63,
    {
      durationTenths: {nightUnaided: 4, nvg: 38},
      tail: '20431',
      tags: ['Gunnery'],
    },
  ],
  [66, {durationTenths: {nvg: 34}, tail: '20431', tags: ['Gunnery']}],
  [70, {durationTenths: {day: 5, nvg: 15}, airframeId: 'UH72A', tail: '72214'}],
];

const HISTORY_END_DAYS_AGO = 130;
const SHIFTED_FLIGHT_COUNT = 6;
const SHIFT_STEP_DAYS = 9;

/**
 * Shifts the newest `flights` toward `RECENT_FLIGHTS`, so that every month of the period has hours.
 * None crosses the start of the period or of a 60-day window, so no status changes.
 */
function shiftNewestFlights(flights: readonly Flight[]): Flight[] {
  return flights.map((flight, index) => {
    const shiftDays = (SHIFTED_FLIGHT_COUNT - index) * SHIFT_STEP_DAYS;
    return shiftDays > 0
      ? {...flight, date: addCalendarDays(flight.date, shiftDays)}
      : flight;
  });
}

function buildSampleRules(effectiveDate: CalendarDate): MinimumRule[] {
  const getIds = (airframeId: string, starterKey: string) => ({
    airframeId,
    id: deriveStarterRuleId(airframeId, starterKey),
  });
  return [
    ...['UH60M', 'UH72A'].flatMap(airframeId => [
      buildRule({
        ...getIds(airframeId, 'aircraft'),
        name: 'Aircraft',
        category: 'total',
        measurementUnit: 'events',
        requiredAmount: 1,
      }),
      buildRule(getIds(airframeId, 'nvg')),
    ]),
    buildPeriodRule({...getIds('UH60M', 'semiannualHours'), effectiveDate}),
    buildPeriodRule({
      ...getIds('UH60M', 'semiannualNight'),
      effectiveDate,
      name: 'Semiannual NVG',
      category: 'nvg',
      requiredAmount: 90,
    }),
    buildPeriodRule({
      ...getIds('UH60M', 'instrument'),
      effectiveDate,
      name: 'Instrument',
      category: 'instrument',
      requiredAmount: 30,
    }),
  ];
}

/** Returns a two-airframe logbook in the last month of its semiannual period on `today`. */
export function buildSampleLogbook(today: CalendarDate, flightCount = 300) {
  const periodStart = getMonthRange(addCalendarMonths(today, -5)).start;
  const recentFlights = RECENT_FLIGHTS.map(([daysAgo, values]) =>
    buildFlight({...values, date: addCalendarDays(today, -daysAgo)}),
  );
  const olderFlights = generateFlights({
    flightCount: flightCount - recentFlights.length,
    endDate: addCalendarDays(today, -HISTORY_END_DAYS_AGO),
  });
  return {
    profile: buildProfile({periodStartMonth: Number(periodStart.slice(5, 7))}),
    airframes: [
      buildAirframe({name: 'UH-60M'}),
      buildAirframe({name: 'UH-72A'}),
    ],
    rules: buildSampleRules(periodStart),
    flights: [...recentFlights, ...shiftNewestFlights(olderFlights)],
  } satisfies LogbookSeed;
}

/** Returns the sample logbook with two deadlines and an opening total, for the browser preview. */
export function buildPreviewLogbook(today: CalendarDate): LogbookSeed {
  const sample = buildSampleLogbook(today);
  const oldestFlightDate = sample.flights.map(({date}) => date).sort()[0];
  const getMonthEnd = (monthOffset: number) =>
    getMonthRange(addCalendarMonths(today, monthOffset)).end;
  return {
    ...sample,
    deadlines: [
      buildDeadline({
        id: 'suggested:flightPhysical',
        dueDate: getMonthEnd(2),
        isPrivate: true,
      }),
      buildDeadline({
        id: 'suggested:nvgEvaluation',
        name: 'NVG evaluation',
        dueDate: getMonthEnd(4),
      }),
    ],
    openingTotals: [
      buildOpeningTotal({
        asOfDate: addCalendarDays(oldestFlightDate ?? today, -1),
        durationTenths: {day: 9124, nightUnaided: 846, nvg: 4213, combat: 3880},
      }),
    ],
  };
}
