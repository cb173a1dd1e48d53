import {daysInWeek} from 'date-fns/constants';
import {
  addCalendarMonths,
  countDaysBetween,
  getMonthRange,
  PERIOD_MONTH_COUNTS,
  type CalendarDate,
  type PeriodKind,
} from '../calendar';
import {getShortfall, type StatusAmounts} from './status';

export interface PeriodPace {
  /** The share of the period's days that precede the date, from 0 to 1. */
  elapsedFraction: number;
  isOnPace: boolean;
  /** The amount a week that meets the minimum, rounded up and at most the shortfall. */
  weeklyAmount: number;
}

export interface PeriodProgress extends StatusAmounts {
  kind: PeriodKind;
  /** The period's last day. */
  dueDate: CalendarDate;
}

/** Compares `progress` with flying evenly through its period, which must contain `date`. */
export function computePeriodPace(
  progress: PeriodProgress,
  date: CalendarDate,
): PeriodPace {
  const monthCount = PERIOD_MONTH_COUNTS[progress.kind];
  const period = getMonthRange(
    addCalendarMonths(progress.dueDate, 1 - monthCount),
    monthCount,
  );
  const elapsedDays = countDaysBetween(period.start, date);
  const remainingDays = countDaysBetween(date, period.end) + 1;
  const elapsedFraction = elapsedDays / (elapsedDays + remainingDays);
  return {
    elapsedFraction,
    isOnPace:
      progress.completedAmount >=
      Math.floor(progress.requiredAmount * elapsedFraction),
    weeklyAmount: Math.ceil(
      (getShortfall(progress) * daysInWeek) /
        Math.max(remainingDays, daysInWeek),
    ),
  };
}
