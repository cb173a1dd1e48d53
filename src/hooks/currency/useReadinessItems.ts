import {computeReadinessItems, type ReadinessItem} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';
import {useCurrencyContext} from './useCurrencyContext';

/** Returns today's status of every rule and deadline, most urgent first. */
export function useReadinessItems(): readonly ReadinessItem[] {
  const rules = useLogbook(state => state.rules);
  const deadlines = useLogbook(state => state.deadlines);
  const flights = useLogbook(state => state.flights);
  const airframeNames = useLogbook(state => state.airframeNames);
  const context = useCurrencyContext();
  return useMemo(
    () =>
      computeReadinessItems(
        {rules, deadlines, flights, airframeNames},
        context,
      ),
    [rules, deadlines, flights, airframeNames, context],
  );
}
