import {toCalendarDate, type CalendarDate} from '@bladetime/core';
import type {Services, Unsubscribe} from '@services/types';
import {endOfDay} from 'date-fns/endOfDay';
import {createStore, type StoreApi} from 'zustand/vanilla';

export type TodayStore = StoreApi<{today: CalendarDate}>;

export function createTodayStore({clock}: Pick<Services, 'clock'>): TodayStore {
  return createStore(() => ({today: toCalendarDate(clock.getNow())}));
}

/** Updates `todayStore` at local midnight and on every return to the foreground. */
export function trackToday(
  todayStore: TodayStore,
  {clock, lifecycle}: Pick<Services, 'clock' | 'lifecycle'>,
): Unsubscribe {
  let cancelTimer = () => {};

  function updateToday() {
    const now = clock.getNow();
    const today = toCalendarDate(now);
    if (today !== todayStore.getState().today) {
      todayStore.setState({today});
    }
    cancelTimer();
    cancelTimer = clock.startTimer(
      updateToday,
      endOfDay(now).getTime() - now.getTime() + 1,
    );
  }

  updateToday();
  const unsubscribe = lifecycle.subscribe(isForeground =>
    isForeground ? updateToday() : cancelTimer(),
  );
  return () => {
    cancelTimer();
    unsubscribe();
  };
}
