import {
  flightSchema,
  getFlightDateLimits,
  getInstrumentTenths,
  getTotalTenths,
  MAX_TAG_COUNT,
  normalizeTags,
  tagSchema,
  validateFlight,
  type CalendarDate,
  type Draft,
  type DurationTenths,
  type Flight,
} from '@bladetime/core';
import {t} from '@i18n/i18n';
import type {Control} from 'react-hook-form';
import {z} from 'zod';

const {shape} = flightSchema;

const formFieldsSchema = z.object({
  date: shape.date,
  airframeId: shape.airframeId,
  tail: shape.tail.unwrap(),
  mission: shape.mission,
  dutyPosition: shape.dutyPosition,
  // `validateFlight` checks each category's range.
  durationTenths: z.custom<DurationTenths>(),
  simulatorCondition: shape.simulatorCondition,
  tags: z.array(tagSchema),
  remarks: shape.remarks,
  /** Typed but not yet added. It is saved as a tag. */
  pendingTag: tagSchema.or(z.literal('')),
  /** The hood and actual time that the total is known to include. */
  includedInstrumentTenths: z.int(),
});

export type FlightFormValues = z.infer<typeof formFieldsSchema>;
export type FlightFormControl = Control<FlightFormValues>;

function collectTags({tags, pendingTag}: FlightFormValues): string[] {
  return normalizeTags([...tags, pendingTag]);
}

/** An error of the total is reported at `durationTenths.root`. */
export function createFlightFormSchema(today: CalendarDate) {
  const dateLimits = getFlightDateLimits(today);
  return formFieldsSchema.superRefine((values, context) => {
    for (const {code, field} of validateFlight(values, dateLimits)) {
      const durationPath = [
        'durationTenths',
        field === 'total' ? 'root' : field,
      ];
      context.addIssue({
        code: 'custom',
        path: field === 'date' ? [field] : durationPath,
        message: t(`flights.errors.${code}`),
      });
    }
    if (collectTags(values).length > MAX_TAG_COUNT) {
      context.addIssue({
        code: 'custom',
        path: ['tags'],
        message: t('flights.errors.tooManyTags', {max: MAX_TAG_COUNT}),
      });
    }
  });
}

export function toFormValues(flight: Draft<Flight>): FlightFormValues {
  return {
    date: flight.date,
    airframeId: flight.airframeId,
    tail: flight.tail ?? '',
    mission: flight.mission,
    dutyPosition: flight.dutyPosition,
    durationTenths: flight.durationTenths,
    simulatorCondition: flight.simulatorCondition,
    tags: flight.tags,
    remarks: flight.remarks,
    pendingTag: '',
    includedInstrumentTenths: getInstrumentTenths(flight.durationTenths),
  };
}

/** Keeps the id, `editIds`, source and import fields of the version that was opened. */
export function applyFormValues(
  openedFlight: Draft<Flight>,
  values: FlightFormValues,
): Draft<Flight> {
  const {date, airframeId, durationTenths} = values;
  return {
    ...openedFlight,
    date,
    airframeId,
    tail: values.tail.trim() || null,
    mission: values.mission.trim(),
    dutyPosition: values.dutyPosition.trim(),
    durationTenths,
    simulatorCondition:
      durationTenths.simulator > 0 ? values.simulatorCondition : null,
    tags: collectTags(values),
    remarks: values.remarks.trim(),
  };
}

/** Returns the hood and actual time that "Add to Day" offers; 0 once the total includes it. */
export function getAddableInstrumentTenths(
  duration: DurationTenths,
  includedInstrumentTenths: number,
): number {
  const includedTenths = Math.min(
    includedInstrumentTenths,
    getTotalTenths(duration),
  );
  return Math.max(getInstrumentTenths(duration) - includedTenths, 0);
}
