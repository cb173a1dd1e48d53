import {useRuntime} from '@hooks/useRuntime';
import type {SyncStoreState} from '@sync/syncStore';
import {useStore} from 'zustand';

/** `selectValue` must return a stable reference. */
export function useSyncStore<Value>(
  selectValue: (state: SyncStoreState) => Value,
): Value {
  return useStore(useRuntime().syncStore, selectValue);
}

export function useIsSignedIn(): boolean {
  return useSyncStore(state => state.sessionStatus === 'signedIn');
}
