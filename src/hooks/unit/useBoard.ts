import {useRuntime} from '@hooks/useRuntime';
import {useStore} from 'zustand';
import {describeUnitError} from './describeUnitError';
import type {LoadStatus} from './loadStatus';
import {useRefreshAfterSync} from './useRefreshAfterSync';

/** Returns the latest board of the commanded unit, and refreshes it after each sync. */
export function useBoard() {
  const {boardCache} = useRuntime();
  const {board, isLoading, error} = useStore(boardCache.store);
  const refreshBoard = () => boardCache.refreshBoard();
  useRefreshAfterSync(refreshBoard);

  const loadStatus: LoadStatus = {
    isLoading,
    errorMessage: error === null ? null : describeUnitError(error),
    retry: refreshBoard,
  };
  return {board, loadStatus};
}

export function useIsBoardMemoryOnly(): boolean {
  return useStore(useRuntime().boardCache.store, state => state.isMemoryOnly);
}
