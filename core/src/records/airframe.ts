import {z} from 'zod';
import {createTextSchema, recordFields, timestampSchema} from './recordFields';

export const MAX_AIRFRAME_NAME_LENGTH = 20;

// Whitespace, the ASCII hyphen and the Unicode dashes that smart punctuation substitutes.
const NAME_SEPARATORS = /[\s\-\u2010-\u2015]/g;
const HELICOPTER_DESIGNATION = /^([ACEHMOTUV]H)(\d{1,3}[A-Z]?)$/;

/**
 * Returns the normalized name, which is the airframe's id: `uh60m` and `UH-60M` are both `UH60M`.
 * Two devices that add the same airframe therefore create one record.
 */
export function deriveAirframeId(name: string): string {
  return name.toUpperCase().replace(NAME_SEPARATORS, '');
}

/** Returns the display name: upper case, with the hyphen of a helicopter designation. */
export function formatAirframeName(name: string): string {
  const airframeId = deriveAirframeId(name);
  return HELICOPTER_DESIGNATION.test(airframeId)
    ? airframeId.replace(HELICOPTER_DESIGNATION, '$1-$2')
    : name.trim().replace(/\s+/g, ' ').toUpperCase();
}

/** Returns true for every AH-64 model. */
export function isAh64(airframeId: string): boolean {
  return airframeId.startsWith('AH64');
}

export const airframeNameSchema = createTextSchema(
  MAX_AIRFRAME_NAME_LENGTH,
).refine(
  name => deriveAirframeId(name) !== '',
  'name must contain a character other than a space or hyphen',
);

export const airframeSchema = z.object({
  ...recordFields,
  name: airframeNameSchema,
  createdAt: timestampSchema,
});

export type Airframe = z.infer<typeof airframeSchema>;

/** Display names by airframe id, deleted airframes included. */
export type AirframeNames = ReadonlyMap<string, string>;

/** Falls back to the id, because a pull can deliver a flight before its airframe. */
export function getAirframeName(
  airframeNames: AirframeNames,
  airframeId: string,
): string {
  return airframeNames.get(airframeId) ?? formatAirframeName(airframeId);
}
