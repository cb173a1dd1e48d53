import type {StoredRecord} from '@db/storedRecord';
import {createStore, type StoreApi} from 'zustand/vanilla';

export type SyncProgress =
  | {phase: 'push'; recordCount: number; totalCount: number}
  | {phase: 'pull'; recordCount: number};

export interface SyncStoreState {
  /** `expired`: signed out by a 401. */
  sessionStatus: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  /** A newly issued code, until the user confirms that it is saved. */
  recoveryCode: string | null;
  isOnline: boolean;
  isSyncing: boolean;
  /** null unless the current run takes several requests in one direction. */
  progress: SyncProgress | null;
  /** What the latest run threw; null when it succeeded. */
  syncError: unknown;
  /** The conflicts that the user chose to decide later. One that changes is offered again. */
  postponedConflicts: ReadonlySet<StoredRecord>;
}

/** The state of the session and of sync that is not stored. */
export type SyncStore = StoreApi<SyncStoreState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncStoreState>(() => ({
    sessionStatus: 'restoring',
    recoveryCode: null,
    isOnline: false,
    isSyncing: false,
    progress: null,
    syncError: null,
    postponedConflicts: new Set(),
  }));
}

export function canSync({sessionStatus, isOnline}: SyncStoreState): boolean {
  return sessionStatus === 'signedIn' && isOnline;
}
