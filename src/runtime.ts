import type {Services, Unsubscribe} from '@services/types';
import {Logbook} from '@store/Logbook';
import {createTodayStore, trackToday, type TodayStore} from '@store/todayStore';

/** The app's long-lived objects. They need no React, so tests and benchmarks use them directly. */
export interface Runtime {
  services: Services;
  logbook: Logbook;
  todayStore: TodayStore;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    logbook: new Logbook(services),
    todayStore: createTodayStore(services),
  };
}

/** Loads the logbook and starts the timers and subscriptions. Returns a function that stops them. */
export function startRuntime({
  services,
  logbook,
  todayStore,
}: Runtime): Unsubscribe {
  void logbook.load();
  return trackToday(todayStore, services);
}
