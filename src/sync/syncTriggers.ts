import type {Services, Unsubscribe} from '@services/types';
import type {Logbook} from '@store/Logbook';
import type {SyncEngine} from './SyncEngine';
import {selectPendingCount} from './syncEntries';
import {canSync, type SyncStore} from './syncStore';

const SYNC_INTERVAL_MS = 5 * 60_000;
const SAVE_DEBOUNCE_MS = 1000;

interface TriggerDependencies {
  services: Pick<Services, 'clock' | 'connectivity' | 'lifecycle'>;
  logbook: Logbook;
  syncStore: SyncStore;
  syncEngine: SyncEngine;
}

/**
 * Syncs at sign-in, on reconnect, on foreground, every 5 minutes and soon after a save.
 * No timer runs while the app is in the background, offline or signed out.
 */
export function startSyncTriggers({
  services: {clock, connectivity, lifecycle},
  logbook,
  syncStore,
  syncEngine,
}: TriggerDependencies): Unsubscribe {
  let isForeground = true;
  let cancelIntervalTimer = () => {};
  let cancelSaveTimer = () => {};

  const isActive = () => isForeground && canSync(syncStore.getState());

  function cancelTimers() {
    cancelIntervalTimer();
    cancelSaveTimer();
  }

  function restartSchedule() {
    cancelTimers();
    if (isActive()) {
      cancelIntervalTimer = clock.startTimer(restartSchedule, SYNC_INTERVAL_MS);
      void syncEngine.requestSync();
    }
  }

  function restartSaveTimer() {
    cancelSaveTimer();
    if (isActive() && selectPendingCount(logbook.getState()) > 0) {
      cancelSaveTimer = clock.startTimer(restartSchedule, SAVE_DEBOUNCE_MS);
    }
  }

  const subscriptions = [
    syncStore.subscribe((state, previousState) => {
      if (canSync(state) !== canSync(previousState)) {
        restartSchedule();
      }
    }),
    logbook.store.subscribe((state, previousState) => {
      if (state.storedRecords !== previousState.storedRecords) {
        restartSaveTimer();
      }
    }),
    lifecycle.subscribe(isNowForeground => {
      isForeground = isNowForeground;
      restartSchedule();
    }),
    connectivity.subscribe(isOnline => syncStore.setState({isOnline})),
  ];

  return () => {
    cancelTimers();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
