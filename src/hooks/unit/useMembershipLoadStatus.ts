import {useSyncSummary} from '@hooks/sync/useSyncSummary';
import type {LoadStatus} from './loadStatus';

/** Returns null once the first sync after a sign-in has reported the membership. */
export function useMembershipLoadStatus(): LoadStatus | null {
  const {lastSyncedAt, isSyncing, problem, syncNow} = useSyncSummary();
  return lastSyncedAt === null
    ? {isLoading: isSyncing, errorMessage: problem, retry: syncNow}
    : null;
}
