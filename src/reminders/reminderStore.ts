import {createStore} from 'zustand/vanilla';

/** Why reminders that are enabled cannot be delivered. */
export type ReminderError = 'permissionDenied' | 'schedulingFailed';

export const reminderStore = createStore<{error: ReminderError | null}>(() => ({
  error: null,
}));
