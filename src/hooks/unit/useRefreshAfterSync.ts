import {useRuntime} from '@hooks/useRuntime';
import {useEffect, useEffectEvent} from 'react';

/**
 * Calls `refreshData` at mount and after each sync, successful or not. It also runs while the
 * screen is covered, so that the stored board drops a member who has stopped sharing.
 */
export function useRefreshAfterSync(refreshData: () => Promise<void>): void {
  const {syncStore} = useRuntime();
  const startRefresh = useEffectEvent(refreshData);

  useEffect(() => {
    if (!syncStore.getState().isSyncing) {
      void startRefresh();
    }
    return syncStore.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing) {
        void startRefresh();
      }
    });
  }, [syncStore]);
}
