import {
  addCalendarDays,
  type CalendarDate,
  type DurationTenths,
  type Flight,
} from '@bladetime/core';
import {buildFlight} from '../testing/builders';
import {createRandom, type Random} from './random';

const MAX_SPAN_DAYS = 29 * 365;
const DAYS_BETWEEN_FLIGHTS = 4;

const TAILS = ['20431', '20458', '20612', '20777', '21003'];
const MISSIONS = [
  'Training',
  'Training',
  'Training',
  'Service',
  'Maintenance test',
];
const DUTY_POSITIONS = ['PC', 'PC', 'PC', 'PI', 'IP'];
const TAG_SETS = [
  [],
  [],
  [],
  ['Hoist', 'MEDEVAC'],
  ['Air assault'],
  ['Sling load'],
  ['Gunnery'],
];
const REMARKS = [
  '',
  '',
  '',
  'Multiship, chalk two.',
  'Dust landings and roll-ons.',
  'Two ILS approaches and a hold.',
];

function generateDuration(random: Random): Partial<DurationTenths> {
  const tenths = random.getInteger(10, 36);
  const partialTenths = random.getInteger(3, 9);
  return random.pickItem([
    {day: tenths},
    {day: tenths},
    {day: tenths, hood: partialTenths},
    {day: tenths, actualInstrument: partialTenths},
    {day: partialTenths, nvg: tenths},
    {nightUnaided: partialTenths, nvg: tenths},
    {simulator: tenths},
  ]);
}

interface FlightGenerationOptions {
  flightCount: number;
  endDate: CalendarDate;
  seed?: number;
}

/** Returns UH-60M and UH-72A flights, newest first, spread over at most 29 years up to `endDate`. */
export function generateFlights({
  flightCount,
  endDate,
  seed = 1,
}: FlightGenerationOptions): Flight[] {
  const random = createRandom(seed);
  const spanDays = Math.min(flightCount * DAYS_BETWEEN_FLIGHTS, MAX_SPAN_DAYS);
  return Array.from({length: flightCount}, (_, index) =>
    buildFlight({
      date: addCalendarDays(
        endDate,
        -Math.floor((index * spanDays) / flightCount),
      ),
      airframeId: random.getBoolean(0.85) ? 'UH60M' : 'UH72A',
      tail: random.pickItem(TAILS),
      mission: random.pickItem(MISSIONS),
      dutyPosition: random.pickItem(DUTY_POSITIONS),
      durationTenths: generateDuration(random),
      tags: random.pickItem(TAG_SETS),
      remarks: random.pickItem(REMARKS),
    }),
  );
}
