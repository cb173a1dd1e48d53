import type {Draft, Flight} from '@bladetime/core';
import {useRuntime} from '@hooks/useRuntime';
import {useToday} from '@hooks/useToday';
import {useRouteParams} from '@navigation/navigationHooks';
import {useState} from 'react';
import {createFlightEntry, createFollowUpEntry} from './flightEntry';

/** Reads the logbook once, so that a sync cannot change the flight that is being edited. */
export function useFlightEntry() {
  const {logbook} = useRuntime();
  const today = useToday();
  const params = useRouteParams<'FlightEditor'>();
  const [entry, setEntry] = useState(() =>
    createFlightEntry(logbook.getState(), today, params),
  );
  return {
    entry,
    startFollowUp: (savedFlight: Draft<Flight>) =>
      setEntry(createFollowUpEntry(savedFlight)),
  };
}
