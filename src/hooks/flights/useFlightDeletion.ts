import type {Draft, Flight} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {deleteFlight} from '@store/flightActions';

export function useFlightDeletion(onDeleted: () => void) {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  return useAsyncAction(async (flight: Draft<Flight>) => {
    await deleteFlight(logbook, flight);
    showToast(t('flights.deletion.done'));
    onDeleted();
  });
}
