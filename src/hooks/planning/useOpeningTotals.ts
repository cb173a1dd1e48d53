import {
  computeCareerDuration,
  createDefaultOpeningTotal,
  getTotalTenths,
  sumDurations,
  type OpeningTotalDraft,
} from '@bladetime/core';
import {useCurrencyContext} from '@hooks/currency/useCurrencyContext';
import {useAirframeOptions} from '@hooks/useAirframeOptions';
import {useLogbook} from '@hooks/useLogbook';
import {useMemo} from 'react';

export interface AirframeTotal {
  airframeName: string;
  /** An empty draft while `isSaved` is false. */
  openingTotal: OpeningTotalDraft;
  isSaved: boolean;
}

export function useOpeningTotals() {
  const flights = useLogbook(state => state.flights);
  const openingTotals = useLogbook(state => state.openingTotals);
  const context = useCurrencyContext();

  const careerTenths = useMemo(
    () => getTotalTenths(computeCareerDuration(flights, openingTotals)),
    [flights, openingTotals],
  );
  // A deleted airframe keeps its opening total, which must stay editable.
  const airframeOptions = useAirframeOptions(
    openingTotals.map(({airframeId}) => airframeId),
  );
  const airframeTotals = airframeOptions.map(
    ({value: id, label}): AirframeTotal => {
      const savedTotal = openingTotals.find(
        ({airframeId}) => airframeId === id,
      );
      return {
        airframeName: label,
        openingTotal: savedTotal ?? createDefaultOpeningTotal(id, context),
        isSaved: savedTotal !== undefined,
      };
    },
  );

  return {
    airframeTotals,
    careerTenths,
    openingTenths: getTotalTenths(sumDurations(openingTotals)),
  };
}
