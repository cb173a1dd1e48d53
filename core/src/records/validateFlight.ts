import {
  addCalendarMonths,
  type CalendarDate,
  type DateRange,
} from '../calendar';
import {
  getInstrumentTenths,
  getTotalTenths,
  TIME_CATEGORIES,
  type DurationTenths,
  type TimeCategory,
} from './duration';

export const MAX_FLIGHT_TENTHS = 240;
export const MAX_FLIGHT_AGE_YEARS = 30;

export type FlightErrorCode =
  | 'dateInFuture'
  | 'dateTooOld'
  | 'durationOutOfRange'
  | 'durationMissing'
  | 'totalOutOfRange'
  | 'instrumentExceedsTotal'
  | 'combatExceedsTotal';

export interface FlightError {
  code: FlightErrorCode;
  field: 'date' | 'total' | TimeCategory;
  /** For logs and API responses. Screens translate `code` instead. */
  message: string;
}

/** Returns the dates that the editor and the importer accept on `today`. */
export function getFlightDateLimits(today: CalendarDate): DateRange {
  return {
    start: addCalendarMonths(today, -12 * MAX_FLIGHT_AGE_YEARS),
    end: today,
  };
}

/**
 * Checks the rules across a flight's fields and returns every violation.
 * Sync and restore omit `dateLimits`, because a device's clock may be wrong.
 */
export function validateFlight(
  flight: {date: CalendarDate; durationTenths: DurationTenths},
  dateLimits?: DateRange,
): FlightError[] {
  const {date, durationTenths} = flight;
  const totalTenths = getTotalTenths(durationTenths);
  const instrumentTenths = getInstrumentTenths(durationTenths);
  const errors: FlightError[] = [];

  if (dateLimits && date > dateLimits.end) {
    errors.push({
      code: 'dateInFuture',
      field: 'date',
      message: `date must be ${dateLimits.end} or earlier, received ${date}`,
    });
  }
  if (dateLimits && date < dateLimits.start) {
    errors.push({
      code: 'dateTooOld',
      field: 'date',
      message: `date must be ${dateLimits.start} or later, received ${date}`,
    });
  }
  for (const category of TIME_CATEGORIES) {
    const tenths = durationTenths[category];
    if (!Number.isInteger(tenths) || tenths < 0 || tenths > MAX_FLIGHT_TENTHS) {
      errors.push({
        code: 'durationOutOfRange',
        field: category,
        message: `${category} must be an integer from 0 to ${MAX_FLIGHT_TENTHS} tenths, received ${tenths}`,
      });
    }
  }
  if (totalTenths === 0 && durationTenths.simulator === 0) {
    errors.push({
      code: 'durationMissing',
      field: 'total',
      message: 'total or simulator must be greater than 0',
    });
  }
  if (totalTenths > MAX_FLIGHT_TENTHS) {
    errors.push({
      code: 'totalOutOfRange',
      field: 'total',
      message: `total must be at most ${MAX_FLIGHT_TENTHS} tenths, received ${totalTenths}`,
    });
  }
  if (instrumentTenths > totalTenths) {
    errors.push({
      code: 'instrumentExceedsTotal',
      field: durationTenths.actualInstrument > 0 ? 'actualInstrument' : 'hood',
      message: `hood + actualInstrument must be at most the total of ${totalTenths} tenths, received ${instrumentTenths}`,
    });
  }
  if (durationTenths.combat > totalTenths) {
    errors.push({
      code: 'combatExceedsTotal',
      field: 'combat',
      message: `combat must be at most the total of ${totalTenths} tenths, received ${durationTenths.combat}`,
    });
  }
  return errors;
}
