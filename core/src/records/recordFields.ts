import {z} from 'zod';

// PostgreSQL cannot store U+0000 or an unpaired surrogate in text or jsonb.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Text that a user entered, of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'Text must not contain U+0000 or an unpaired surrogate',
    );
}

export const recordIdSchema = createTextSchema(100).min(1);

export const timestampSchema = z.iso.datetime({offset: true});

/** The fields that every synced record has. */
export const recordFields = {
  id: recordIdSchema,
  /** One random id per save. Versions are ordered by these, never by `updatedAt`. */
  editIds: z.array(createTextSchema(36).min(1)).min(1),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

export type VersionField = 'editIds' | 'updatedAt' | 'deleted';

/** `Omit` applied to each member of a union. */
type DistributiveOmit<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/**
 * A record before it is saved. `editIds`, when present, identifies the version that was edited.
 * `deleted` defaults to false.
 */
export type Draft<SavedRecord> = DistributiveOmit<SavedRecord, VersionField> & {
  editIds?: string[];
  deleted?: boolean;
};
