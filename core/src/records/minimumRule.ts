import {z} from 'zod';
import {calendarDateSchema} from '../calendar';
import {CONDITIONS} from './duration';
import {MAX_DUTY_POSITION_LENGTH} from './flight';
import {createTextSchema, recordFields, recordIdSchema} from './recordFields';
import {tagSchema} from './tags';
import {MAX_FLIGHT_TENTHS} from './validateFlight';

export const MAX_ITEM_NAME_LENGTH = 40;
export const MAX_REQUIRED_AMOUNT = 9999;
export const MAX_WINDOW_DAYS = 3650;
export const MAX_OVERRIDE_NOTE_LENGTH = 200;

export const RULE_CATEGORIES = [
  'total',
  ...CONDITIONS,
  'instrument',
  'simulator',
] as const;
export type RuleCategory = (typeof RULE_CATEGORIES)[number];

/** The name of a rule or a deadline. */
export const itemNameSchema = createTextSchema(MAX_ITEM_NAME_LENGTH).min(1);

export const measurementUnitSchema = z.enum(['hours', 'events']);
export type MeasurementUnit = z.infer<typeof measurementUnitSchema>;

export const periodOverrideSchema = z.object({
  periodStart: calendarDateSchema,
  /** 0 waives the period. */
  requiredAmount: z.int().min(0).max(MAX_REQUIRED_AMOUNT),
  note: createTextSchema(MAX_OVERRIDE_NOTE_LENGTH),
});

const ruleFields = {
  ...recordFields,
  airframeId: recordIdSchema,
  name: itemNameSchema,
  category: z.enum(RULE_CATEGORIES),
  measurementUnit: measurementUnitSchema,
  /** Tenths for hours, a count for events. */
  requiredAmount: z.int().min(1).max(MAX_REQUIRED_AMOUNT),
  minEventTenths: z.int().min(1).max(MAX_FLIGHT_TENTHS),
  tag: tagSchema.nullable(),
  dutyPositions: z.array(createTextSchema(MAX_DUTY_POSITION_LENGTH)).max(50),
  similarAirframeIds: z.array(recordIdSchema).max(50),
  simulatorCreditTenths: z.int().min(0).max(MAX_REQUIRED_AMOUNT),
};

export const rollingRuleSchema = z.object({
  ...ruleFields,
  kind: z.literal('currency'),
  windowDays: z.int().min(1).max(MAX_WINDOW_DAYS),
  amberDays: z.int().min(0).max(MAX_WINDOW_DAYS),
});

export const periodRuleSchema = z.object({
  ...ruleFields,
  kind: z.enum(['semiannual', 'annual']),
  effectiveDate: calendarDateSchema,
  periodOverrides: z.array(periodOverrideSchema).max(200),
});

export const minimumRuleSchema = z.discriminatedUnion('kind', [
  rollingRuleSchema,
  periodRuleSchema,
]);

export type PeriodOverride = z.infer<typeof periodOverrideSchema>;
export type RollingRule = z.infer<typeof rollingRuleSchema>;
export type PeriodRule = z.infer<typeof periodRuleSchema>;
export type MinimumRule = z.infer<typeof minimumRuleSchema>;

/** Two devices that confirm the same starter rule for an airframe create one record. */
export function deriveStarterRuleId(
  airframeId: string,
  starterKey: string,
): string {
  return `${airframeId}:${starterKey}`;
}
