import {z} from 'zod';
import {createTextSchema, recordFields, timestampSchema} from './recordFields';

/** A logbook has one profile, so every device saves it under the same id. */
export const PROFILE_ID = 'profile';
export const MAX_INITIALS_LENGTH = 4;
export const MAX_RANK_LENGTH = 10;

export const initialsSchema = createTextSchema(MAX_INITIALS_LENGTH);
export const rankSchema = createTextSchema(MAX_RANK_LENGTH).nullable();

export const profileSchema = z.object({
  ...recordFields,
  initials: initialsSchema,
  rank: rankSchema,
  periodStartMonth: z.int().min(1).max(12),
  /** Selects the first screens only. Access to a unit board comes from the membership. */
  role: z.enum(['aviator', 'commander']),
  createdAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;

/** Returns `CW3 JRT`, or whichever part is set. */
export function formatDisplayName({
  rank,
  initials,
}: Pick<Profile, 'rank' | 'initials'>): string {
  return [rank, initials].filter(Boolean).join(' ');
}
