import type {CalendarDate} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';

/** Counts the flights that an opening total as of `asOfDate` replaces in the career total. */
export function useCoveredFlightCount(
  airframeId: string,
  asOfDate: CalendarDate,
): number {
  const flights = useLogbook(state => state.flights);
  return useMemo(
    () =>
      flights.filter(
        flight => flight.airframeId === airframeId && flight.date <= asOfDate,
      ).length,
    [flights, airframeId, asOfDate],
  );
}
