import {
  filterFlights,
  groupFlightsByMonth,
  searchFlights,
  type FlightFilter,
} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useEffect, useMemo, useState} from 'react';

const NO_FILTER: FlightFilter = {};
const SEARCH_DEBOUNCE_MS = 150;

/** Each new `routeFilter` object replaces the filter and clears the search. */
export function useFlightList(routeFilter = NO_FILTER) {
  const flights = useLogbook(state => state.flights);
  const [filter, setFilter] = useState(routeFilter);
  const [query, setQuery] = useState('');
  const [appliedQuery, setAppliedQuery] = useState('');

  function resetCriteria(nextFilter: FlightFilter) {
    // Each save passes a new empty filter, which must not group the list a second time.
    setFilter(Object.keys(nextFilter).length > 0 ? nextFilter : NO_FILTER);
    setQuery('');
    setAppliedQuery('');
  }

  const [appliedRouteFilter, setAppliedRouteFilter] = useState(routeFilter);
  if (routeFilter !== appliedRouteFilter) {
    setAppliedRouteFilter(routeFilter);
    resetCriteria(routeFilter);
  }

  // Not useDeferredValue: FlashList changes its layouts while rendering, so a row that is measured
  // during an interrupted render throws.
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setAppliedQuery(query),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [query]);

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
