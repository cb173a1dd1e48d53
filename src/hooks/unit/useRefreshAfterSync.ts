import type {AccountDocument} from '@db/documents/account';
import {useSyncStore} from '@hooks/sync/useSyncStore';
import {useLogbook} from '@hooks/useLogbook';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

/** Calls `refreshData` at mount and after each sync. A covered screen waits until it is visible. */
export function useRefreshAfterSync(refreshData: () => Promise<void>): void {
  const isFocused = useIsFocused();
  const isSyncing = useSyncStore(state => state.isSyncing);
  // Each pull stores a new account document.
  const account = useLogbook(state => state.account);
  const refreshedAccountRef = useRef<AccountDocument | null>(null);
  const startRefresh = useEffectEvent(refreshData);

  useEffect(() => {
    if (isFocused && !isSyncing && refreshedAccountRef.current !== account) {
      refreshedAccountRef.current = account;
      void startRefresh();
    }
  }, [isFocused, isSyncing, account]);
}
