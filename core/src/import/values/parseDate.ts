import {millisecondsInDay} from 'date-fns/constants';
import type {CalendarDate} from '../../calendar';

export type DateOrder = 'monthFirst' | 'dayFirst';

/** The date in each order; null where that order gives a day that does not exist. */
export type ParsedDate = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** Two-digit years from this one on are in the 1900s. */
const CENTURY_PIVOT = 70;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

const WEEKDAY = /(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+)?/;
const TIME =
  /(?:[t,\s]+\d\d?[:.]?\d\d(?::?\d\d(?:\.\d+)?)?\s?(?:[ap]\.?m\.?)?\s?[a-z]{0,4}(?:[+-]\d\d:?(?:\d\d)?)?)?/;

function createDatePattern(date: RegExp): RegExp {
  return new RegExp(`^${WEEKDAY.source}${date.source}${TIME.source}$`, 'i');
}

const YEAR_FIRST = createDatePattern(
  /(\d{4})[-/.\s](\d\d?|[a-z]{3,9})[-/.\s](\d\d?)/,
);
const COMPACT = createDatePattern(/(\d{4})(\d\d)(\d\d)/);
const YEAR_LAST = createDatePattern(
  /(\d\d?)[-/.]\s?(\d\d?)[-/.]\s?(\d{4}|\d\d)/,
);
const DAY_AND_MONTH_NAME = createDatePattern(
  /(\d\d?)(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,9})[-/.,'\s]*(\d{4}|\d\d)/,
);
const MONTH_NAME_AND_DAY = createDatePattern(
  /([a-z]{3,9})[-/.\s]*(\d\d?)(?:st|nd|rd|th)?[-/,'\s]+(\d{4}|\d\d)/,
);
const EXCEL_SERIAL = /^(\d{5})(?:[.,]\d+)?$/;

/** Returns 0 when `text` is neither a number nor the start of a month's name. */
function parseMonth(text: string): number {
  return (
    Number(text) ||
    MONTH_NAMES.findIndex(name => name.startsWith(text.toLowerCase())) + 1
  );
}

function buildDate(
  yearText = '',
  monthText = '',
  dayText = '',
): CalendarDate | null {
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const month = parseMonth(monthText);
  const day = Number(dayText);
  const isValid =
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    Date.UTC(Number(year), month - 1, day) < Date.UTC(Number(year), month, 1);
  return isValid
    ? `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`
    : null;
}

function toUnambiguousDate(date: CalendarDate | null): ParsedDate {
  return {monthFirst: date, dayFirst: date};
}

/** Returns null when trimmed `text` does not have the form of a date. A time of day is ignored. */
export function parseDate(text: string): ParsedDate | null {
  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) {
    return toUnambiguousDate(buildDate(match[1], match[2], match[3]));
  }
  match = YEAR_LAST.exec(text);
  if (match) {
    return {
      monthFirst: buildDate(match[3], match[1], match[2]),
      dayFirst: buildDate(match[3], match[2], match[1]),
    };
  }
  match = DAY_AND_MONTH_NAME.exec(text);
  if (match) {
    return toUnambiguousDate(buildDate(match[3], match[2], match[1]));
  }
  match = MONTH_NAME_AND_DAY.exec(text);
  if (match) {
    return toUnambiguousDate(buildDate(match[3], match[1], match[2]));
  }
  match = EXCEL_SERIAL.exec(text);
  if (match) {
    const instant = new Date(
      EXCEL_EPOCH_MS + Number(match[1]) * millisecondsInDay,
    );
    return toUnambiguousDate(instant.toISOString().slice(0, 10));
  }
  return null;
}
