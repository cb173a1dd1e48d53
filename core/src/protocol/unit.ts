import {z} from 'zod';
import {currencyStatusSchema, statusColorSchema} from '../currency';
import {
  airframeNameSchema,
  createTextSchema,
  initialsSchema,
  itemNameSchema,
  measurementUnitSchema,
  MAX_WINDOW_DAYS,
  rankSchema,
  timestampSchema,
} from '../records';
import {cursorSchema} from './cursor';

export const MAX_UNIT_NAME_LENGTH = 40;
export const JOIN_CODE_LENGTH = 6;
export const MAX_SNAPSHOT_ITEM_COUNT = 500;

const unitRoleSchema = z.enum(['member', 'commander']);

/** How a member appears on the roster. */
const rosterIdentityFields = {
  initials: initialsSchema.optional(),
  rank: rankSchema.optional(),
};

export const unitParamsSchema = z.object({unitId: z.string()});
export const memberParamsSchema = unitParamsSchema.extend({userId: z.string()});

export const createUnitRequestSchema = z.object({
  name: createTextSchema(MAX_UNIT_NAME_LENGTH).trim().min(1),
  ...rosterIdentityFields,
});
export const joinUnitRequestSchema = z.object({
  code: createTextSchema(20).trim().toUpperCase().min(1),
  ...rosterIdentityFields,
});
export const updateMembershipRequestSchema = z.object({
  shareStatus: z.boolean(),
});
export const updateMemberRequestSchema = z.object({role: unitRoleSchema});
export const transferOwnershipRequestSchema = z.object({userId: z.guid()});

export const joinedUnitSchema = z.object({id: z.string(), name: z.string()});
export const createdUnitSchema = joinedUnitSchema.extend({
  joinCode: z.string(),
});
export const joinCodeResponseSchema = z.object({joinCode: z.string()});

export const membershipSchema = z.object({
  /** `joinCode` is null unless the caller is a commander. */
  unit: joinedUnitSchema.extend({joinCode: z.string().nullable()}),
  role: unitRoleSchema,
  isOwner: z.boolean(),
  shareStatus: z.boolean(),
});

const rosterMemberSchema = z.object({
  userId: z.string(),
  initials: initialsSchema,
  rank: rankSchema,
  role: unitRoleSchema,
  isOwner: z.boolean(),
  shareStatus: z.boolean(),
  joinedAt: timestampSchema,
});
export const rosterSchema = z.object({members: z.array(rosterMemberSchema)});

/** Strict, as is the snapshot: an unknown field could carry flight data to a commander. */
export const snapshotItemSchema = z.strictObject({
  ...currencyStatusSchema.omit({ruleId: true, airframeId: true}).shape,
  name: itemNameSchema,
  /** null for a deadline. */
  airframeName: airframeNameSchema.nullable(),
  kind: z.enum(['currency', 'semiannual', 'annual', 'deadline']),
  measurementUnit: measurementUnitSchema,
  /** null unless `kind` is `currency`. */
  windowDays: z.int().min(1).max(MAX_WINDOW_DAYS).nullable(),
});

const statusSnapshotSchema = z.strictObject({
  initials: initialsSchema,
  rank: rankSchema,
  items: z.array(snapshotItemSchema).max(MAX_SNAPSHOT_ITEM_COUNT),
  /** null when there are no items. */
  worst: statusColorSchema.nullable(),
  computedAt: timestampSchema,
});

export const snapshotRequestSchema = statusSnapshotSchema.extend({
  cursor: cursorSchema,
});

const boardSnapshotSchema = statusSnapshotSchema.extend({
  userId: z.string(),
  /** From the server's clock; `computedAt` is from the member's. */
  receivedAt: timestampSchema,
});

export const boardSchema = z.object({
  memberCount: z.int().min(0),
  snapshots: z.array(boardSnapshotSchema),
});

export type UnitRole = z.infer<typeof unitRoleSchema>;
export type CreateUnitRequest = z.infer<typeof createUnitRequestSchema>;
export type JoinUnitRequest = z.infer<typeof joinUnitRequestSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type RosterMember = z.infer<typeof rosterMemberSchema>;
export type SnapshotItem = z.infer<typeof snapshotItemSchema>;
export type StatusSnapshot = z.infer<typeof statusSnapshotSchema>;
export type SnapshotRequest = z.infer<typeof snapshotRequestSchema>;
export type BoardSnapshot = z.infer<typeof boardSnapshotSchema>;
export type Board = z.infer<typeof boardSchema>;
