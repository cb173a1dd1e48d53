import {z} from 'zod';
import {airframeSchema} from './airframe';
import {deadlineSchema} from './deadline';
import {flightSchema} from './flight';
import {minimumRuleSchema} from './minimumRule';
import {openingTotalSchema} from './openingTotal';
import {profileSchema} from './profile';
import type {Draft} from './recordFields';

const recordChangeUnion = z.discriminatedUnion('type', [
  z.object({type: z.literal('profile'), record: profileSchema}),
  z.object({type: z.literal('airframe'), record: airframeSchema}),
  z.object({type: z.literal('minimumRule'), record: minimumRuleSchema}),
  z.object({type: z.literal('deadline'), record: deadlineSchema}),
  z.object({type: z.literal('openingTotal'), record: openingTotalSchema}),
  z.object({type: z.literal('flight'), record: flightSchema}),
]);

/**
 * A record tagged with its type, as sync and backup transfer it. Both validate thousands at a time,
 * so the schema is compiled; `lazy` keeps the compilation out of the app's launch.
 */
export const recordChangeSchema = z.lazy(() => z.compile(recordChangeUnion));

export type RecordChange = z.infer<typeof recordChangeSchema>;
export type RecordType = RecordChange['type'];
export type LogbookRecord = RecordChange['record'];
export type RecordByType = {
  [Change in RecordChange as Change['type']]: Change['record'];
};

export const RECORD_TYPES: readonly RecordType[] =
  recordChangeUnion.options.map(option => option.shape.type.value);

/** An unsaved record tagged with its type. */
export type DraftChange = {
  [Type in RecordType]: {type: Type; record: Draft<RecordByType[Type]>};
}[RecordType];

/** `record` must be of `type`; storage keeps the two apart, so the compiler cannot check it. */
export function toRecordChange(
  type: RecordType,
  record: LogbookRecord,
): RecordChange {
  return {type, record} as RecordChange;
}

/** Ids are unique within a type only. */
export function getRecordKey(type: RecordType, id: string): string {
  return `${type}/${id}`;
}
