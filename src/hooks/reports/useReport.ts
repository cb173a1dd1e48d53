import {
  computeSemiannualReport,
  computeSummaryReport,
  getPeriod,
  shiftPeriod,
  type DateRange,
  type Flight,
  type Report,
} from '@bladetime/core';
import {useCurrencyContext} from '@hooks/currency/useCurrencyContext';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';

export interface ReportSelection {
  kind: Report['kind'];
  /** The summary's dates. null is all dates. */
  dateRange: DateRange | null;
  /** The summary's airframe. null is all airframes. */
  airframeId: string | null;
  /** The semiannual period: 0 is the current one, −1 the previous one. */
  periodOffset: number;
}

/** The tab stays mounted, and a report that is not visible must not add to the cost of each save. */
function useFlightsWhileFocused(): readonly Flight[] {
  const {logbook} = useRuntime();
  const isFocused = useIsFocused();
  const [lastFlights, setLastFlights] = useState(logbook.getState().flights);
  const flights = useLogbook(state =>
    isFocused ? state.flights : lastFlights,
  );
  if (flights !== lastFlights) {
    setLastFlights(flights);
  }
  return flights;
}

/** Returns the selected report, which the screen, the PDF and the CSV all read. */
export function useReport() {
  const context = useCurrencyContext();
  const flights = useFlightsWhileFocused();
  const rules = useLogbook(state => state.rules);
  const openingTotals = useLogbook(state => state.openingTotals);
  const airframeNames = useLogbook(state => state.airframeNames);
  // Only the user's choices are state, so the default dates follow the current period.
  const [choices, setChoices] = useState<Partial<ReportSelection>>({});

  const currentPeriod = useMemo(
    () => getPeriod(context.today, context.periodStartMonth),
    [context],
  );
  const selection: ReportSelection = {
    kind: 'summary',
    dateRange: currentPeriod,
    airframeId: null,
    periodOffset: 0,
    ...choices,
  };
  const {kind, dateRange, airframeId, periodOffset} = selection;

  const report = useMemo(
    (): Report =>
      kind === 'summary'
        ? computeSummaryReport(
            {flights, openingTotals},
            {...(dateRange && {dateRange}), ...(airframeId && {airframeId})},
          )
        : computeSemiannualReport(
            {flights, rules, airframeNames},
            shiftPeriod(currentPeriod, periodOffset),
            context,
          ),
    [
      kind,
      dateRange,
      airframeId,
      periodOffset,
      currentPeriod,
      flights,
      openingTotals,
      rules,
      airframeNames,
      context,
    ],
  );

  const updateSelection = useCallback(
    (changes: Partial<ReportSelection>) =>
      setChoices(previous => ({...previous, ...changes})),
    [],
  );

  return {
    report,
    selection,
    updateSelection,
    isLogbookEmpty: flights.length === 0 && openingTotals.length === 0,
  };
}
