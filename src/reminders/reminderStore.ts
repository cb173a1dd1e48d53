import {createStore, type StoreApi} from 'zustand/vanilla';

/** Why reminders that are enabled cannot be delivered. */
export type ReminderError = 'permissionDenied' | 'schedulingFailed';

interface ReminderState {
  error: ReminderError | null;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(): ReminderStore {
  return createStore<ReminderState>(() => ({error: null}));
}
