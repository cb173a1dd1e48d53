import {t} from '@i18n/i18n';
import {useController} from 'react-hook-form';
import type {FlightFormControl} from './flightForm';

/** Returns the `TextField` props that bind it to the form's field `name`. */
export function useFlightTextField(
  control: FlightFormControl,
  name: 'dutyPosition' | 'mission' | 'tail' | 'pendingTag' | 'remarks',
) {
  const {field, fieldState} = useController({control, name});
  return {
    value: field.value,
    // `maxLength` enforces the length, so only an unstorable character fails validation.
    error: fieldState.error && t('flights.errors.invalidText'),
    autoComplete: 'off' as const,
    onChangeText: (text: string) => field.onChange(text),
  };
}
