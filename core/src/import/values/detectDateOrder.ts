import type {DateOrder, ParsedDate} from './parseDate';

export interface AmbiguousDate extends Record<DateOrder, string> {
  text: string;
}

interface DetectedDateOrder {
  dateOrder: DateOrder;
  /** A date that the order changes, unless the file's dates agree on one order. */
  ambiguousDate: AmbiguousDate | null;
}

/** Chooses the order in which more dates exist; on a tie, month first, or day first with dots. */
export function detectDateOrder(
  datesByText: ReadonlyMap<string, ParsedDate | null>,
): DetectedDateOrder {
  let monthFirstCount = 0;
  let dayFirstCount = 0;
  let ambiguousDate: AmbiguousDate | null = null;

  for (const [text, date] of datesByText) {
    if (!date || date.monthFirst === date.dayFirst) {
      continue;
    }
    const {monthFirst, dayFirst} = date;
    if (monthFirst && dayFirst) {
      ambiguousDate ??= {text, monthFirst, dayFirst};
    } else if (monthFirst) {
      monthFirstCount += 1;
    } else {
      dayFirstCount += 1;
    }
  }

  const isDayFirst =
    dayFirstCount === monthFirstCount
      ? /^\D*\d+\./.test(ambiguousDate?.text ?? '')
      : dayFirstCount > monthFirstCount;
  const isDecided = (monthFirstCount === 0) !== (dayFirstCount === 0);
  return {
    dateOrder: isDayFirst ? 'dayFirst' : 'monthFirst',
    ambiguousDate: isDecided ? null : ambiguousDate,
  };
}
