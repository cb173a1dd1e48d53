import {
  computeCareerDuration,
  getTotalTenths,
  groupByKey,
  type Airframe,
} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';

export interface AirframeSummary {
  airframe: Airframe;
  flightCount: number;
  ruleCount: number;
  /** Includes the airframe's opening total. */
  careerTenths: number;
}

export function useAirframeSummaries(): AirframeSummary[] {
  const airframes = useLogbook(state => state.airframes);
  const flights = useLogbook(state => state.flights);
  const rules = useLogbook(state => state.rules);
  const openingTotals = useLogbook(state => state.openingTotals);
  return useMemo(() => {
    const flightsByAirframe = groupByKey(flights, flight => flight.airframeId);
    return airframes.map(airframe => {
      const airframeFlights = flightsByAirframe.get(airframe.id) ?? [];
      const careerDuration = computeCareerDuration(
        airframeFlights,
        openingTotals.filter(total => total.airframeId === airframe.id),
      );
      return {
        airframe,
        flightCount: airframeFlights.length,
        ruleCount: rules.filter(rule => rule.airframeId === airframe.id).length,
        careerTenths: getTotalTenths(careerDuration),
      };
    });
  }, [airframes, flights, openingTotals, rules]);
}
