import {
  addCalendarDays,
  countDaysBetween,
  type DateRange,
  type StatusColor,
} from '@bladetime/core';
import type {CurrencyDetail} from '@hooks/currency/useCurrencyDetail';

export interface TimelineView {
  segments: {status: StatusColor; dayCount: number}[];
  /** The position of today, from 0 to 1. */
  todayFraction: number;
  range: DateRange;
}

/** Spans the window that ends on the due date, extended to today after a lapse. */
export function mapTimeline({
  item,
  today,
}: CurrencyDetail): TimelineView | null {
  const {dueDate, amberStartDate, windowDays} = item;
  if (dueDate === null || amberStartDate === null || windowDays === null) {
    return null;
  }
  const startDate = addCalendarDays(dueDate, -windowDays);
  const currentDays = windowDays + 1;
  const amberDays = Math.min(
    countDaysBetween(amberStartDate, dueDate) + 1,
    currentDays,
  );
  const redDays = Math.max(countDaysBetween(dueDate, today), 0);
  const segments: TimelineView['segments'] = [
    {status: 'green', dayCount: currentDays - amberDays},
    {status: 'amber', dayCount: amberDays},
    {status: 'red', dayCount: redDays},
  ];
  return {
    segments: segments.filter(({dayCount}) => dayCount > 0),
    todayFraction: countDaysBetween(startDate, today) / (windowDays + redDays),
    range: {start: startDate, end: redDays > 0 ? today : dueDate},
  };
}
