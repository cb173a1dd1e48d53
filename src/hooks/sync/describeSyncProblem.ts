import {describeRequestError} from '@hooks/describeRequestError';
import {t} from '@i18n/i18n';
import type {SyncStoreState} from '@sync/syncStore';

/** Returns why a signed-in device is not syncing, or null when nothing prevents it. */
export function describeSyncProblem({
  sessionStatus,
  isOnline,
  isSyncing,
  syncError,
}: SyncStoreState): string | null {
  if (sessionStatus !== 'signedIn' || isSyncing) {
    return null;
  }
  if (!isOnline) {
    return t('account.sync.noSignal');
  }
  return syncError === null ? null : describeRequestError(syncError);
}
