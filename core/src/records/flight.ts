import {z} from 'zod';
import {calendarDateSchema} from '../calendar';
import {compareStrings} from '../collections';
import {CONDITIONS, createDurationSchema} from './duration';
import {createTextSchema, recordFields, recordIdSchema} from './recordFields';
import {MAX_TAG_COUNT, tagSchema} from './tags';
import {MAX_FLIGHT_TENTHS, validateFlight} from './validateFlight';

export const MAX_TAIL_LENGTH = 20;
export const MAX_MISSION_LENGTH = 60;
export const MAX_DUTY_POSITION_LENGTH = 20;
export const MAX_REMARKS_LENGTH = 500;

export const DUTY_POSITIONS = [
  'PI',
  'PC',
  'IP',
  'SP',
  'IE',
  'UT',
  'MP',
  'ME',
  'XP',
  'CP',
] as const;
export const SEAT_TAGS = {front: 'Front seat', back: 'Back seat'} as const;

export const flightSchema = z
  .object({
    ...recordFields,
    id: z.guid(),
    date: calendarDateSchema,
    airframeId: recordIdSchema,
    tail: createTextSchema(MAX_TAIL_LENGTH).nullable(),
    mission: createTextSchema(MAX_MISSION_LENGTH),
    dutyPosition: createTextSchema(MAX_DUTY_POSITION_LENGTH),
    durationTenths: createDurationSchema(MAX_FLIGHT_TENTHS),
    simulatorCondition: z.enum(CONDITIONS).nullable(),
    tags: z.array(tagSchema).max(MAX_TAG_COUNT),
    remarks: createTextSchema(MAX_REMARKS_LENGTH),
    source: z.enum(['manual', 'importRecords', 'import2408']),
    /** The hash of the imported row. Later edits of the flight leave it unchanged. */
    importHash: createTextSchema(200).nullable(),
    importJobId: recordIdSchema.nullable(),
  })
  .superRefine((flight, context) => {
    for (const {message} of validateFlight(flight)) {
      context.addIssue({code: 'custom', path: ['durationTenths'], message});
    }
  });

export type Flight = z.infer<typeof flightSchema>;

/** Orders by date descending, then by `updatedAt` descending. */
export function compareFlightsNewestFirst(left: Flight, right: Flight): number {
  return (
    compareStrings(right.date, left.date) ||
    compareStrings(right.updatedAt, left.updatedAt)
  );
}

/** Returns the key by which duty positions are compared. */
export function getDutyPositionKey(dutyPosition: string): string {
  return dutyPosition.trim().toUpperCase();
}
