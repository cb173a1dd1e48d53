import {suggestFlightValues, type FlightSuggestions} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';

export function useFlightSuggestions(airframeId: string): FlightSuggestions {
  const flights = useLogbook(state => state.flights);
  const rules = useLogbook(state => state.rules);
  return useMemo(
    () => suggestFlightValues(airframeId, flights, rules),
    [airframeId, flights, rules],
  );
}
