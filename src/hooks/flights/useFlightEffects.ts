import {
  computeFlightEffects,
  getFlightDateLimits,
  selectStatusFlights,
  validateFlight,
  type Draft,
  type Flight,
  type FlightEffect,
} from '@bladetime/core';
import {useCurrencyContext} from '@hooks/currency/useCurrencyContext';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {applyFormValues, type FlightFormControl} from './flightForm';

/** Currency ignores these fields, so blanking them spares a recomputation on their keystrokes. */
const BLANK_TEXT = {tail: '', mission: '', remarks: ''};

/** Returns what saving the form would do to currency; null while its date or hours are invalid. */
export function useFlightEffects(
  control: FlightFormControl,
  openedFlight: Draft<Flight>,
): FlightEffect[] | null {
  const {logbook} = useRuntime();
  // Read once, or the save would change the effects to none while the editor closes.
  const [allFlights] = useState(() => logbook.getState().flights);
  const rules = useLogbook(state => state.rules);
  const context = useCurrencyContext();
  const flights = useMemo(
    () => selectStatusFlights(allFlights, rules, context),
    [allFlights, rules, context],
  );
  const flight = useWatch({
    control,
    compute: values =>
      applyFormValues(openedFlight, {...values, ...BLANK_TEXT}),
  });

  return validateFlight(flight, getFlightDateLimits(context.today)).length === 0
    ? computeFlightEffects({flight, flights, rules}, context)
    : null;
}
