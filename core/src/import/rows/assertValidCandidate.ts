import type {DateRange} from '../../calendar';
import {
  getInstrumentTenths,
  getTotalTenths,
  MAX_AIRFRAME_NAME_LENGTH,
  MAX_DUTY_POSITION_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TAIL_LENGTH,
  validateFlight,
  type FlightError,
} from '../../records';
import type {ImportCandidate, ImportedFlight} from './importCandidate';
import {RowError, type LimitedTextField, type RowErrorReason} from './RowError';

const MAX_LENGTHS: Record<LimitedTextField, number> = {
  airframe: MAX_AIRFRAME_NAME_LENGTH,
  tail: MAX_TAIL_LENGTH,
  dutyPosition: MAX_DUTY_POSITION_LENGTH,
  tag: MAX_TAG_LENGTH,
};

function toRowErrorReason(
  {code, field}: FlightError,
  {date, durationTenths}: ImportedFlight,
): RowErrorReason {
  const totalTenths = getTotalTenths(durationTenths);
  const instrumentTenths = getInstrumentTenths(durationTenths);
  switch (code) {
    case 'dateInFuture':
    case 'dateTooOld':
      return {code, date};
    case 'durationMissing':
      return instrumentTenths > 0
        ? {
            code: 'instrumentExceedsTotal',
            tenths: instrumentTenths,
            totalTenths,
          }
        : {code};
    case 'durationOutOfRange':
    case 'totalOutOfRange':
      return field === 'total' || field === 'date'
        ? {code: 'durationOutOfRange', category: 'total', tenths: totalTenths}
        : {
            code: 'durationOutOfRange',
            category: field,
            tenths: durationTenths[field],
          };
    case 'instrumentExceedsTotal':
      return {code, tenths: instrumentTenths, totalTenths};
    case 'combatExceedsTotal':
      return {code, tenths: durationTenths.combat, totalTenths};
  }
}

function assertTextLength(field: LimitedTextField, {length}: string): void {
  const maxLength = MAX_LENGTHS[field];
  if (length > maxLength) {
    throw new RowError({code: 'textTooLong', field, length, maxLength});
  }
}

/** Throws a `RowError` for a flight that `flightSchema` would reject, at a fraction of its cost. */
export function assertValidCandidate(
  {flight, airframeName}: ImportCandidate,
  dateLimits: DateRange,
): void {
  const flightError = validateFlight(flight, dateLimits)[0];
  if (flightError) {
    throw new RowError(toRowErrorReason(flightError, flight));
  }
  assertTextLength('airframe', airframeName);
  assertTextLength('tail', flight.tail ?? '');
  assertTextLength('dutyPosition', flight.dutyPosition);
  flight.tags.forEach(tag => assertTextLength('tag', tag));
  if (flight.tags.length > MAX_TAG_COUNT) {
    throw new RowError({code: 'tooManyTags', tagCount: flight.tags.length});
  }
}
