import {
  formatDate,
  getAirframeName,
  type Draft,
  type Flight,
} from '@bladetime/core';
import {Dialog} from '@components/organisms/Dialog';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useFlightDeletion} from '@hooks/flights/useFlightDeletion';
import {useLogbook} from '@hooks/useLogbook';
import {useTranslation} from 'react-i18next';
import {listDurationLabels} from './durationMappers';

interface DeleteFlightDialogProps {
  /** null hides the dialog. */
  flight: Draft<Flight> | null;
  /** Called before the write. */
  onConfirm?(): void;
  onDeleted(): void;
  onCancel(): void;
  onHidden?(): void;
}

export function DeleteFlightDialog({
  flight,
  onConfirm,
  onDeleted,
  ...dialogProps
}: DeleteFlightDialogProps) {
  const {t} = useTranslation();
  const airframeNames = useLogbook(state => state.airframeNames);
  const deletion = useFlightDeletion(onDeleted);
  const message = flight
    ? t('flights.deletion.message', {
        airframe: getAirframeName(airframeNames, flight.airframeId),
        date: formatDate(flight.date),
        hours: listDurationLabels(flight.durationTenths).join(', '),
      })
    : '';
  function confirmDeletion() {
    if (flight) {
      onConfirm?.();
      void deletion.run(flight);
    }
  }

  return (
    <Dialog
      isVisible={flight !== null}
      tone="red"
      icon={faTrash}
      title={t('flights.deletion.title')}
      message={message}
      actions={[
        {
          label: t('flights.deletion.confirm'),
          isBusy: deletion.isBusy,
          onPress: confirmDeletion,
        },
      ]}
      {...dialogProps}
    />
  );
}
