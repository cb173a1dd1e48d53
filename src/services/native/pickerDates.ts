import {toLocalDate} from '@bladetime/core';
import type {DatePickerProps} from '@services/types';

/** The native pickers use the device's time zone, so each date is passed as local noon. */
export function toPickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate'>) {
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };
}
