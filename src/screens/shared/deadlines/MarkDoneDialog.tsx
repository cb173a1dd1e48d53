import {formatDate, getNextDueDate, type Deadline} from '@bladetime/core';
import {Callout} from '@components/molecules/Callout';
import {Dialog} from '@components/organisms/Dialog';
import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {useDeadlineCompletion} from '@hooks/planning/useDeadlineCompletion';
import {useToday} from '@hooks/useToday';
import {useTranslation} from 'react-i18next';

interface MarkDoneDialogProps {
  isVisible: boolean;
  /** The version that was on screen when the dialog opened. */
  deadline: Deadline;
  onClose(): void;
  onHidden?(): void;
}

export function MarkDoneDialog({
  deadline,
  onClose,
  ...dialogProps
}: MarkDoneDialogProps) {
  const {t} = useTranslation();
  const today = useToday();
  const completion = useDeadlineCompletion(deadline, onClose);
  const nextDueDate = getNextDueDate(deadline);
  const nextDate = nextDueDate && formatDate(nextDueDate);
  const message = nextDate
    ? t('planning.markDone.advanceMessage', {
        date: formatDate(deadline.dueDate),
        nextDate,
      })
    : t('planning.markDone.finishMessage');
  const label = nextDate
    ? t('planning.markDone.advance', {date: nextDate})
    : t('planning.markDone.finish');

  return (
    <Dialog
      icon={faCalendarCheck}
      title={t('planning.markDone.title', {name: deadline.name})}
      message={message}
      actions={[{label, isBusy: completion.isBusy, onPress: completion.run}]}
      onCancel={onClose}
      {...dialogProps}>
      {nextDueDate !== null && nextDueDate < today && (
        <Callout tone="amber" message={t('planning.markDone.stillLapsed')} />
      )}
    </Dialog>
  );
}
