import {useLogbook} from '@hooks/useLogbook';
import {useRuntime} from '@hooks/useRuntime';
import {selectPendingCount, selectUnsyncedEntries} from '@sync/syncEntries';
import {getSyncStatus} from '@sync/syncStatus';
import {describeSyncProblem} from './describeSyncProblem';
import {useSyncStore} from './useSyncStore';

export function useSyncSummary() {
  const {syncEngine} = useRuntime();
  const syncState = useSyncStore(state => state);
  const {conflicts, rejected} = useLogbook(selectUnsyncedEntries);
  const pendingCount = useLogbook(selectPendingCount);
  const lastSyncedAt = useLogbook(state => state.account?.lastSyncedAt ?? null);

  return {
    status: getSyncStatus(syncState, {
      pendingCount,
      blockedCount: conflicts.length + rejected.length,
    }),
    isRestoring: syncState.sessionStatus === 'restoring',
    isSignedIn: syncState.sessionStatus === 'signedIn',
    isOnline: syncState.isOnline,
    isSyncing: syncState.isSyncing,
    problem: describeSyncProblem(syncState),
    lastSyncedAt,
    pendingCount,
    syncNow: () => syncEngine.requestSync(),
  };
}

export type SyncSummary = ReturnType<typeof useSyncSummary>;
