import type {Draft, Flight} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {zodResolver} from '@hookform/resolvers/zod';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {useToday} from '@hooks/useToday';
import {t} from '@i18n/i18n';
import {useStackNavigation} from '@navigation/navigationHooks';
import type {FlightListParams} from '@navigation/types';
import {saveFlight} from '@store/flightActions';
import {useMemo} from 'react';
import {useForm, type FieldErrors} from 'react-hook-form';
import type {FlightEntry} from './flightEntry';
import {
  applyFormValues,
  createFlightFormSchema,
  toFormValues,
  type FlightFormValues,
} from './flightForm';

interface FlightEditorOptions {
  entry: FlightEntry;
  onInvalid(errors: FieldErrors<FlightFormValues>): void;
  onAddAnother(savedFlight: Draft<Flight>): void;
}

export function useFlightEditor({
  entry,
  onInvalid,
  onAddAnother,
}: FlightEditorOptions) {
  const {logbook} = useRuntime();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const today = useToday();
  const lastFlight = useLogbook(state => state.flights[0]);
  const isLastAirframeLive = useLogbook(state =>
    state.airframes.some(({id}) => id === lastFlight?.airframeId),
  );

  const resolver = useMemo(
    () => zodResolver(createFlightFormSchema(today)),
    [today],
  );
  const form = useForm<FlightFormValues>({
    defaultValues: toFormValues(entry.openedFlight),
    resolver,
    // `onInvalid` scrolls to the first error, which may not be in a text field.
    shouldFocusError: false,
  });
  const {isDirty} = form.formState;
  const discardGuard = useDiscardGuard(isDirty);

  // Both buttons share one action, so that neither starts while the other is saving.
  const submitAction = useAsyncAction(
    (onSaved: (flight: Draft<Flight>) => void) =>
      form.handleSubmit(async values => {
        const flight = applyFormValues(entry.openedFlight, values);
        await saveFlight(logbook, flight);
        onSaved(flight);
      }, onInvalid)(),
  );

  function openFlightList(savedFlight: Draft<Flight>) {
    const params: FlightListParams = {
      filter: {},
      savedFlightId: savedFlight.id,
    };
    showToast(t('flights.editor.saved'));
    discardGuard.allowLeaving();
    navigation.popTo('Tabs', {screen: 'Flights', params});
  }

  function addAnother(savedFlight: Draft<Flight>) {
    showToast(t('flights.editor.savedAddAnother'));
    onAddAnother(savedFlight);
  }

  function repeatLastFlight() {
    if (lastFlight) {
      const {date, remarks, pendingTag} = form.getValues();
      form.reset(
        {...toFormValues(lastFlight), date, remarks, pendingTag},
        {keepDefaultValues: true},
      );
    }
  }

  return {
    control: form.control,
    discardDialogProps: discardGuard.dialogProps,
    isSaving: submitAction.isBusy,
    canRepeatLastFlight: isLastAirframeLive,
    // The second tap of a double tap reaches the blank follow-up entry.
    canAddAnother: entry.kind !== 'followUp' || isDirty,
    repeatLastFlight,
    saveAndClose: () => submitAction.run(openFlightList),
    saveAndAddAnother: () => submitAction.run(addAnother),
    closeEditor: () => navigation.goBack(),
    closeAfterDeletion() {
      discardGuard.allowLeaving();
      navigation.goBack();
    },
  };
}
