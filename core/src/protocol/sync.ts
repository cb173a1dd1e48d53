import {z} from 'zod';
import {flightSchema, recordChangeSchema} from '../records';
import {cursorSchema} from './cursor';
import {membershipSchema} from './unit';

export const MAX_SYNC_BATCH_SIZE = 1000;
export const MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024;

/** Each change is validated separately, so that an invalid record blocks no other. */
export const pushRequestSchema = z.object({
  changes: z
    .array(z.object({type: z.string(), record: z.unknown().optional()}))
    .max(MAX_SYNC_BATCH_SIZE),
});

const resultFields = {type: z.string(), id: z.string()};
const serverRecordSchema = z.record(z.string(), z.unknown());

const pushResultSchema = z.discriminatedUnion('outcome', [
  z.object({
    ...resultFields,
    outcome: z.literal('accepted'),
    /** Present when nothing was written: the server's copy supersedes the pushed record. */
    record: serverRecordSchema.optional(),
  }),
  z.object({
    ...resultFields,
    outcome: z.literal('conflict'),
    record: serverRecordSchema,
  }),
  z.object({
    ...resultFields,
    outcome: z.literal('rejected'),
    message: z.string(),
  }),
]);

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema),
  /**
   * The user's cursor before and after this push. A device whose cursor equals `previousCursor`
   * has every earlier write, so it can advance to `cursor` without pulling its own records back.
   */
  previousCursor: cursorSchema,
  cursor: cursorSchema,
});

export const pageQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_SYNC_BATCH_SIZE)
    .default(MAX_SYNC_BATCH_SIZE),
});

export const pullResponseSchema = z.object({
  changes: z.array(recordChangeSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /** Included so that an idle sync detects a removal or a role change in its one request. */
  membership: membershipSchema.nullable(),
});

export const flightQuerySchema = pageQuerySchema.extend({
  userId: z.string().optional(),
});

export const flightPageSchema = z.object({
  flights: z.array(flightSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
export type FlightPage = z.infer<typeof flightPageSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
