import {useShowToast} from '@components/organisms/Toast';
import {useAsyncAction, type AsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';

export function useDeleteAllData(): AsyncAction {
  const {session} = useRuntime();
  const showToast = useShowToast();
  return useAsyncAction(
    async () => {
      await session.deleteAllData();
      showToast(t('account.deleteAllData.success'));
    },
    () => t('account.deleteAllData.failed'),
  );
}
