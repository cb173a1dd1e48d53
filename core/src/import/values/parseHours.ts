interface ParsedHours {
  tenths: number;
  isRounded: boolean;
}

const BLANK_HOURS = /^(?:[-\u2010-\u2015]*|n\/?a)$/i;
const DECIMAL_HOURS =
  /^((?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]0?\d)?)\s*(?:h|hrs?|hours?)?$/i;
/** `1:30`, `1:30:00`, `1+30` and `1h30`. */
const CLOCK_HOURS = /^(\d*)(?:[:+]|\s?h\s?)([0-5]\d)(?::([0-5]\d))?$/i;
/** `1h 6m` and `48m`, which is how Numbers saves a duration. */
const HOURS_WITH_UNITS =
  /^(?:(\d+)\s?h(?:rs?)?\s?)?(\d+)\s?m(?:ins?)?(?:\s?(\d+)s)?$/i;

const MAX_HOURS_LENGTH = 30;
const SECONDS_PER_TENTH = 360;

// A spreadsheet writes 0.1 + 0.2 as 0.30000000000000004, which must not count as rounded.
const FLOAT_TOLERANCE = 1e-6;

function roundTenths(exactTenths: number): ParsedHours {
  const tenths = Math.round(exactTenths + FLOAT_TOLERANCE);
  return {tenths, isRounded: Math.abs(tenths - exactTenths) > FLOAT_TOLERANCE};
}

/** Parses a trimmed cell. A dash or `N/A` is blank. */
export function parseHours(text: string): ParsedHours | 'blank' | 'invalid' {
  if (text.length > MAX_HOURS_LENGTH) {
    return 'invalid';
  }
  const decimal = DECIMAL_HOURS.exec(text)?.[1];
  if (decimal) {
    return roundTenths(Number(decimal.replace(',', '.')) * 10);
  }
  const match = CLOCK_HOURS.exec(text) ?? HOURS_WITH_UNITS.exec(text);
  if (match) {
    const [, hours = 0, minutes, seconds = 0] = match;
    const totalSeconds =
      Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
    return roundTenths(totalSeconds / SECONDS_PER_TENTH);
  }
  return BLANK_HOURS.test(text) ? 'blank' : 'invalid';
}
