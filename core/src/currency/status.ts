import {z} from 'zod';
import {calendarDateSchema, type CalendarDate} from '../calendar';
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
export type StatusDates = Pick<
  CurrencyStatus,
  'amberStartDate' | 'redStartDate'
>;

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
