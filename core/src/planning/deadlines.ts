import {
  addCalendarMonths,
  getMonthRange,
  getPeriod,
  type CalendarDate,
} from '../calendar';
import type {CurrencyContext} from '../currency';
import type {Deadline, Draft} from '../records';

export type DeadlineDraft = Draft<Deadline>;

export const DEFAULT_REPEAT_MONTHS = 12;
const CUSTOM_AMBER_DAYS = 30;
/** A physical or an APART evaluation is taken in the three months that end on its due date. */
const SUGGESTED_AMBER_DAYS = 90;

// Names are record content, not translations: every device must store the same text.
const SUGGESTED_NAMES_BY_KIND = {
  flightPhysical: 'Flight physical',
  standardizationEvaluation: 'APART standardization evaluation',
  instrumentEvaluation: 'APART instrument evaluation',
  nvgEvaluation: 'NVG evaluation',
};

/** Returns an unnamed yearly deadline, due at the next end of the month before `periodStartMonth`. */
export function createDefaultDeadline(
  id: string,
  {today, periodStartMonth}: CurrencyContext,
): DeadlineDraft {
  return {
    id,
    name: '',
    dueDate: getPeriod(today, periodStartMonth, 'annual').end,
    amberDays: CUSTOM_AMBER_DAYS,
    repeatMonths: DEFAULT_REPEAT_MONTHS,
    isPrivate: false,
  };
}

/**
 * Returns the standard deadlines that are not among the live `deadlines`. Each id derives from its
 * kind, so two devices that confirm the same suggestion create one record.
 */
export function listSuggestedDeadlines(
  deadlines: readonly Deadline[],
  context: CurrencyContext,
): DeadlineDraft[] {
  return Object.entries(SUGGESTED_NAMES_BY_KIND)
    .map(([kind, name]) => ({
      ...createDefaultDeadline(`suggested:${kind}`, context),
      name,
      amberDays: SUGGESTED_AMBER_DAYS,
    }))
    .filter(suggestion => !deadlines.some(({id}) => id === suggestion.id));
}

/** Returns null for a deadline that does not repeat. A month-end `dueDate` stays a month-end. */
export function getNextDueDate({
  dueDate,
  repeatMonths,
}: Pick<Deadline, 'dueDate' | 'repeatMonths'>): CalendarDate | null {
  if (repeatMonths === null) {
    return null;
  }
  const nextDate = addCalendarMonths(dueDate, repeatMonths);
  const isMonthEnd = dueDate === getMonthRange(dueDate).end;
  return isMonthEnd ? getMonthRange(nextDate).end : nextDate;
}
