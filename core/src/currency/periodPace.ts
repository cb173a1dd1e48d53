import {daysInWeek} from 'date-fns/constants';
import {countDaysBetween, type CalendarDate, type DateRange} from '../calendar';
import {getShortfall, type StatusAmounts} from './status';

export interface PeriodPace {
  /** The share of the period's days that precede the date, from 0 to 1. */
  elapsedFraction: number;
  isOnPace: boolean;
  /** The amount a week that meets the minimum, rounded up and at most the shortfall. */
  weeklyAmount: number;
}

/** Compares `amounts` with flying evenly through `period`, which must contain `date`. */
export function computePeriodPace(
  amounts: StatusAmounts,
  period: DateRange,
  date: CalendarDate,
): PeriodPace {
  const elapsedDays = countDaysBetween(period.start, date);
  const remainingDays = countDaysBetween(date, period.end) + 1;
  const elapsedFraction = elapsedDays / (elapsedDays + remainingDays);
  return {
    elapsedFraction,
    isOnPace:
      amounts.completedAmount >=
      Math.floor(amounts.requiredAmount * elapsedFraction),
    weeklyAmount: Math.ceil(
      (getShortfall(amounts) * daysInWeek) /
        Math.max(remainingDays, daysInWeek),
    ),
  };
}
