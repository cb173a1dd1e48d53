import {z} from 'zod';
import {
  addCalendarDays,
  calendarDateSchema,
  type CalendarDate,
} from '../calendar';
import {recordIdSchema} from '../records';

/** In order of increasing severity. */
export const STATUS_COLORS = ['green', 'amber', 'red'] as const;
export const statusColorSchema = z.enum(STATUS_COLORS);
export type StatusColor = z.infer<typeof statusColorSchema>;

export const currencyStatusSchema = z.object({
  ruleId: recordIdSchema,
  airframeId: recordIdSchema,
  status: statusColorSchema,
  /** The last current day, past or future. null: never met. */
  dueDate: calendarDateSchema.nullable(),
  amberStartDate: calendarDateSchema.nullable(),
  /** null: never met, so red on every date. */
  redStartDate: calendarDateSchema.nullable(),
  /** In the rule's `measurementUnit`, as is `requiredAmount`. */
  completedAmount: z.int().min(0),
  requiredAmount: z.int().min(0),
});

export type CurrencyStatus = z.infer<typeof currencyStatusSchema>;
type StatusDates = Pick<CurrencyStatus, 'amberStartDate' | 'redStartDate'>;
export type StatusAmounts = Pick<
  CurrencyStatus,
  'completedAmount' | 'requiredAmount'
>;
export type RuleEvaluation = StatusDates &
  StatusAmounts &
  Pick<CurrencyStatus, 'dueDate'>;

/** Returns the color on `date`, today or later, if nothing more is flown. */
export function getStatusOnDate(
  {amberStartDate, redStartDate}: StatusDates,
  date: CalendarDate,
): StatusColor {
  if (redStartDate === null || date >= redStartDate) {
    return 'red';
  }
  return amberStartDate !== null && date >= amberStartDate ? 'amber' : 'green';
}

/** Returns null for an empty list: no data is never green. */
export function getWorstStatus(
  statuses: readonly StatusColor[],
): StatusColor | null {
  return (
    (['red', 'amber', 'green'] as const).find(status =>
      statuses.includes(status),
    ) ?? null
  );
}

/** Returns the amount still to fly; 0 when the requirement is met. */
export function getShortfall({
  completedAmount,
  requiredAmount,
}: StatusAmounts): number {
  return Math.max(requiredAmount - completedAmount, 0);
}

/** Returns the status dates of an item that is current through `dueDate`. */
export function deriveStatusDates(
  dueDate: CalendarDate,
  amberDays: number,
): StatusDates {
  return {
    amberStartDate: addCalendarDays(dueDate, -amberDays),
    redStartDate: addCalendarDays(dueDate, 1),
  };
}

/** Returns the last day before red. For a met period this is the end of the next one, not `dueDate`. */
export function getLastCurrentDate({
  redStartDate,
}: StatusDates): CalendarDate | null {
  return redStartDate === null ? null : addCalendarDays(redStartDate, -1);
}
