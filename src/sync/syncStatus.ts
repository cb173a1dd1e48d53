import {hasErrorCode} from '@api/ApiError';
import type {SyncStoreState} from './syncStore';

export type SyncStatus =
  | 'localOnly'
  | 'expired'
  | 'needsAttention'
  | 'syncing'
  | 'pending'
  | 'offline'
  | 'failed'
  | 'synced';

interface ChangeCounts {
  pendingCount: number;
  /** Conflicts and rejected records. */
  blockedCount: number;
}

export function getSyncStatus(
  {sessionStatus, isSyncing, isOnline, syncError}: SyncStoreState,
  {pendingCount, blockedCount}: ChangeCounts,
): SyncStatus {
  if (sessionStatus !== 'signedIn') {
    return sessionStatus === 'expired' ? 'expired' : 'localOnly';
  }
  if (blockedCount > 0) {
    return 'needsAttention';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (pendingCount > 0) {
    return 'pending';
  }
  if (
    !isOnline ||
    hasErrorCode(syncError, 'unreachable') ||
    hasErrorCode(syncError, 'timeout')
  ) {
    return 'offline';
  }
  return syncError === null ? 'synced' : 'failed';
}
