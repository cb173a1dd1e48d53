import {computeHourTotals, groupItemsByAirframe} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';
import {useCurrencyContext} from './useCurrencyContext';
import {useReadinessItems} from './useReadinessItems';

export function useDashboard() {
  const airframes = useLogbook(state => state.airframes);
  const airframeNames = useLogbook(state => state.airframeNames);
  const flights = useLogbook(state => state.flights);
  const openingTotals = useLogbook(state => state.openingTotals);
  const context = useCurrencyContext();
  const items = useReadinessItems();
  const {today} = context;

  const groups = useMemo(
    () =>
      groupItemsByAirframe({items, airframes, airframeNames, flights}, today),
    [items, airframes, airframeNames, flights, today],
  );
  const totals = useMemo(
    () => computeHourTotals(flights, openingTotals, context),
    [flights, openingTotals, context],
  );

  return {
    today,
    items,
    totals,
    activeGroups: groups.filter(group => !group.isInactive),
    inactiveGroups: groups.filter(group => group.isInactive),
    hasAirframes: groups.length > 0,
    needsFirstFlight:
      flights.length === 0 && items.some(({dueDate}) => dueDate === null),
  };
}
