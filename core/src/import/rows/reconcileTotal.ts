import {
  getInstrumentTenths,
  getTotalTenths,
  type DurationTenths,
} from '../../records';
import {RowError} from './RowError';

interface StatedTotal {
  /** null when the row states no total. */
  totalTenths: number | null;
  hasDayColumn: boolean;
  /** How far sums can differ because the row's cells were rounded one by one. */
  toleranceTenths: number;
}

/** Returns the tenths to add to day so that the row reaches its total. Throws a `RowError` on a mismatch. */
export function computeMissingDayTenths(
  duration: DurationTenths,
  {totalTenths, hasDayColumn, toleranceTenths}: StatedTotal,
): number {
  if (totalTenths === null) {
    return 0;
  }
  const tenths = getTotalTenths(duration);
  const missingTenths = totalTenths - tenths;
  if (!hasDayColumn && missingTenths > 0) {
    return missingTenths;
  }
  if (Math.abs(missingTenths) <= toleranceTenths) {
    return 0;
  }
  if (
    Math.abs(missingTenths - getInstrumentTenths(duration)) <= toleranceTenths
  ) {
    return missingTenths;
  }
  throw new RowError({code: 'totalMismatch', tenths, totalTenths});
}

/** Returns the hood time that only rounding put over the total, as 0:45 hood and 0:45 actual do in 1:30. */
export function computeExcessHoodTenths(
  duration: DurationTenths,
  toleranceTenths: number,
): number {
  const excessTenths = getInstrumentTenths(duration) - getTotalTenths(duration);
  return excessTenths > 0 &&
    excessTenths <= Math.min(toleranceTenths, duration.hood)
    ? excessTenths
    : 0;
}
