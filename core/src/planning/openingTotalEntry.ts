import type {z} from 'zod';
import {addCalendarDays, getPeriod, type CalendarDate} from '../calendar';
import type {CurrencyContext} from '../currency';
import {
  createDuration,
  getFlightDateLimits,
  getInstrumentTenths,
  openingTotalSchema,
  validateFlight,
  type Draft,
  type FlightErrorCode,
  type OpeningTotal,
} from '../records';

export type OpeningTotalDraft = Draft<OpeningTotal>;

const entrySchema = openingTotalSchema
  .pick({asOfDate: true, durationTenths: true, isInstrumentAddedToDay: true})
  .required();

/** An opening total as the aviator copies it, before instrument time is added to `day`. */
export type OpeningTotalEntry = z.infer<typeof entrySchema>;

/** The flight rules that also hold for a sum of flights. */
const APPLICABLE_ERROR_CODES: readonly FlightErrorCode[] = [
  'dateInFuture',
  'durationMissing',
  'instrumentExceedsTotal',
  'combatExceedsTotal',
];

/** Returns an empty total as of the last annual closeout, the day before the training year began. */
export function createDefaultOpeningTotal(
  airframeId: string,
  {today, periodStartMonth}: CurrencyContext,
): OpeningTotalDraft {
  const {start} = getPeriod(today, periodStartMonth, 'annual');
  return {
    id: airframeId,
    airframeId,
    asOfDate: addCalendarDays(start, -1),
    durationTenths: createDuration(),
    isInstrumentAddedToDay: true,
  };
}

/** Converts `entry` to stored values, in which hood and actual instrument overlay the total. */
export function toStoredValues(entry: OpeningTotalEntry): OpeningTotalEntry {
  const {durationTenths, isInstrumentAddedToDay} = entry;
  if (!isInstrumentAddedToDay) {
    return entry;
  }
  const day = durationTenths.day + getInstrumentTenths(durationTenths);
  return {...entry, durationTenths: {...durationTenths, day}};
}

/** The inverse of `toStoredValues`. */
export function toOpeningTotalEntry({
  asOfDate,
  durationTenths,
  isInstrumentAddedToDay = false,
}: OpeningTotalDraft): OpeningTotalEntry {
  const addedTenths = isInstrumentAddedToDay
    ? getInstrumentTenths(durationTenths)
    : 0;
  return {
    asOfDate,
    durationTenths: {...durationTenths, day: durationTenths.day - addedTenths},
    isInstrumentAddedToDay,
  };
}

/** Parses an entry made on `today` into stored values. A missing duration is reported on `day`. */
export function createOpeningTotalEntrySchema(today: CalendarDate) {
  const storedValuesSchema = entrySchema.superRefine((values, context) => {
    const flightSum = {...values, date: values.asOfDate};
    const errors = validateFlight(flightSum, getFlightDateLimits(today)).filter(
      ({code}) => APPLICABLE_ERROR_CODES.includes(code),
    );
    for (const {field, message} of errors) {
      const category = field === 'total' ? 'day' : field;
      const path =
        field === 'date' ? ['asOfDate'] : ['durationTenths', category];
      context.addIssue({code: 'custom', path, message});
    }
  });
  return entrySchema.transform(toStoredValues).pipe(storedValuesSchema);
}
