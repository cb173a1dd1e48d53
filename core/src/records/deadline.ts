import {z} from 'zod';
import {calendarDateSchema} from '../calendar';
import {itemNameSchema} from './minimumRule';
import {recordFields} from './recordFields';

export const MAX_DEADLINE_AMBER_DAYS = 365;
export const MAX_REPEAT_MONTHS = 120;

export const deadlineSchema = z.object({
  ...recordFields,
  name: itemNameSchema,
  /** The last day on which the item is current. */
  dueDate: calendarDateSchema,
  amberDays: z.int().min(0).max(MAX_DEADLINE_AMBER_DAYS),
  /** null: the deadline does not repeat. */
  repeatMonths: z.int().min(1).max(MAX_REPEAT_MONTHS).nullable(),
  /** A private deadline is omitted from the unit snapshot. */
  isPrivate: z.boolean(),
});

export type Deadline = z.infer<typeof deadlineSchema>;
