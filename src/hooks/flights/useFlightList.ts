import {
  filterFlights,
  groupFlightsByMonth,
  searchFlights,
  type FlightFilter,
} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useDeferredValue, useMemo, useState} from 'react';

const NO_FILTER: FlightFilter = {};

/** Each new `routeFilter` object replaces the filter and clears the search. */
export function useFlightList(routeFilter = NO_FILTER) {
  const flights = useLogbook(state => state.flights);
  const [filter, setFilter] = useState(routeFilter);
  const [query, setQuery] = useState('');

  function resetCriteria(nextFilter: FlightFilter) {
    setFilter(nextFilter);
    setQuery('');
  }

  const [appliedRouteFilter, setAppliedRouteFilter] = useState(routeFilter);
  if (routeFilter !== appliedRouteFilter) {
    setAppliedRouteFilter(routeFilter);
    resetCriteria(routeFilter);
  }

  // A keystroke is drawn before its search runs. Clearing is not deferred, so that a saved flight
  // is in the list when the list scrolls to it.
  const deferredQuery = useDeferredValue(query);
  const appliedQuery = query === '' ? '' : deferredQuery;

  const filteredFlights = useMemo(
    () => filterFlights(flights, filter),
    [flights, filter],
  );
  const months = useMemo(
    () => groupFlightsByMonth(searchFlights(filteredFlights, appliedQuery)),
    [filteredFlights, appliedQuery],
  );

  return {
    hasFlights: flights.length > 0,
    months,
    filter,
    query,
    setFilter,
    setQuery,
    clearCriteria: () => resetCriteria(NO_FILTER),
  };
}
