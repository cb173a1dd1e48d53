import {startReminderScheduler} from '@reminders/reminderScheduler';
import {
  createReminderStore,
  type ReminderStore,
} from '@reminders/reminderStore';
import type {Services, Unsubscribe} from '@services/types';
import {Logbook} from '@store/Logbook';
import {createTodayStore, trackToday, type TodayStore} from '@store/todayStore';
import {AccountSession} from '@sync/AccountSession';
import {SyncEngine} from '@sync/SyncEngine';
import {createSyncStore, type SyncStore} from '@sync/syncStore';
import {startSyncTriggers} from '@sync/syncTriggers';
import {BoardCache} from '@sync/unit/BoardCache';
import {startBoardExportCleanup} from '@sync/unit/boardExportCleanup';
import {UnitActions} from '@sync/unit/UnitActions';

/** The app's long-lived objects. They need no React, so tests and benchmarks use them directly. */
export interface Runtime {
  services: Services;
  logbook: Logbook;
  todayStore: TodayStore;
  syncStore: SyncStore;
  reminderStore: ReminderStore;
  session: AccountSession;
  syncEngine: SyncEngine;
  unitActions: UnitActions;
  boardCache: BoardCache;
}

export function createRuntime(services: Services): Runtime {
  const logbook = new Logbook(services);
  const syncStore = createSyncStore();
  const session = new AccountSession(services, logbook, syncStore);
  const syncEngine = new SyncEngine(session, logbook, syncStore);
  return {
    services,
    logbook,
    todayStore: createTodayStore(services),
    syncStore,
    reminderStore: createReminderStore(),
    session,
    syncEngine,
    unitActions: new UnitActions(session, logbook, syncEngine),
    boardCache: new BoardCache(session, logbook),
  };
}

/** Loads the logbook and starts the timers and subscriptions. Returns a function that stops them. */
export function startRuntime(runtime: Runtime): Unsubscribe {
  const {services, logbook, todayStore, session, boardCache} = runtime;
  const subscriptions = [
    trackToday(todayStore, services),
    startSyncTriggers(runtime),
    startReminderScheduler(runtime),
    boardCache.trackCommandedUnit(),
    startBoardExportCleanup(logbook, services.fileWriter),
    // A subscription, because the recovery screen can load the logbook again.
    logbook.store.subscribe(({status}, previousState) => {
      if (status === 'ready' && previousState.status !== 'ready') {
        void session.restoreSession();
      }
    }),
  ];
  void logbook.load();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
