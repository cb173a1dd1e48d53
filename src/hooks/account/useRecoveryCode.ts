import {useSyncStore} from '@hooks/sync/useSyncStore';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {useRuntime} from '@hooks/useRuntime';
import {t} from '@i18n/i18n';

export function useRecoveryCode() {
  const {services, session} = useRuntime();
  const code = useSyncStore(state => state.recoveryCode);
  const shareCode = useAsyncAction(
    () =>
      services.shareSheet.shareText(
        t('account.recoveryCode.shareText', {code}),
      ),
    () => t('account.recoveryCode.shareFailed'),
  );
  const dismissCode = useAsyncAction(() => session.setRecoveryCode(null));
  return {code, shareCode, dismissCode};
}
