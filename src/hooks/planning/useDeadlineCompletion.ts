import {formatDate, getNextDueDate, type Deadline} from '@bladetime/core';
import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction, type AsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';
import {completeDeadline} from '@store/deadlineActions';

export function useDeadlineCompletion(
  deadline: Deadline,
  onComplete: () => void,
): AsyncAction {
  const {logbook} = useRuntime();
  const showToast = useShowToast();
  return useAsyncAction(async () => {
    await completeDeadline(logbook, deadline);
    const nextDueDate = getNextDueDate(deadline);
    showToast(
      nextDueDate === null
        ? t('planning.markDone.finished')
        : t('planning.markDone.advanced', {date: formatDate(nextDueDate)}),
    );
    onComplete();
  });
}
