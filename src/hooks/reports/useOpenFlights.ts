import type {FlightFilter, ReportFilter} from '@bladetime/core';
import {useStackNavigation} from '@navigation/navigationHooks';

/** Returns a function that opens the flights matching both `reportFilter` and `criteria`. */
export function useOpenFlights(
  reportFilter: ReportFilter,
): (criteria: FlightFilter) => void {
  const navigation = useStackNavigation();
  return criteria =>
    navigation.popTo('Tabs', {
      screen: 'Flights',
      params: {filter: {...reportFilter, ...criteria}},
    });
}
