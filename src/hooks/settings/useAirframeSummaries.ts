import {groupByKey, type Airframe} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';

export interface AirframeSummary {
  airframe: Airframe;
  flightCount: number;
  ruleCount: number;
}

export function useAirframeSummaries(): AirframeSummary[] {
  const airframes = useLogbook(state => state.airframes);
  const flights = useLogbook(state => state.flights);
  const rules = useLogbook(state => state.rules);
  return useMemo(() => {
    const flightsByAirframe = groupByKey(flights, flight => flight.airframeId);
    return airframes.map(airframe => ({
      airframe,
      flightCount: flightsByAirframe.get(airframe.id)?.length ?? 0,
      ruleCount: rules.filter(rule => rule.airframeId === airframe.id).length,
    }));
  }, [airframes, flights, rules]);
}
