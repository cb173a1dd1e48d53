import type {
  ScheduledNotification,
  Services,
  Unsubscribe,
} from '@services/types';
import type {Logbook} from '@store/Logbook';
import {createOperationQueue} from '@store/operationQueue';
import type {TodayStore} from '@store/todayStore';
import {buildNotifications} from './reminderNotifications';
import type {ReminderStore} from './reminderStore';

/** Defers rescheduling past a save's screen transition, and debounces the pages of a pull. */
export const RESCHEDULE_DELAY_MS = 500;

const SCHEDULE_INPUT_KEYS = [
  'status',
  'preferences',
  'profile',
  'rules',
  'deadlines',
  'flights',
] as const;

interface SchedulerDependencies {
  services: Pick<Services, 'clock' | 'lifecycle' | 'notifications'>;
  logbook: Logbook;
  todayStore: TodayStore;
  reminderStore: ReminderStore;
}

/** Keeps the system's scheduled notifications equal to the logbook's reminder schedule. */
export function startReminderScheduler({
  services: {clock, lifecycle, notifications},
  logbook,
  todayStore,
  reminderStore,
}: SchedulerDependencies): Unsubscribe {
  const enqueueOperation = createOperationQueue();
  /** null while the system's schedule is unknown: at launch, and after a failed replacement. */
  let appliedScheduleJson: string | null = null;
  let cancelTimer = () => {};

  async function applySchedule(schedule: ScheduledNotification[]) {
    const scheduleJson = JSON.stringify(schedule);
    if (scheduleJson !== appliedScheduleJson) {
      appliedScheduleJson = null;
      await notifications.replaceSchedule(schedule);
      appliedScheduleJson = scheduleJson;
    }
  }

  async function updateSchedule() {
    const state = logbook.getState();
    // An unloaded or unreadable logbook has no records, and would cancel valid reminders.
    if (state.status !== 'ready') {
      return;
    }
    const isEnabled = state.preferences.areRemindersEnabled;
    const isDenied = isEnabled && !(await notifications.hasPermission());
    await applySchedule(
      isEnabled && !isDenied ? buildNotifications(state, clock.getNow()) : [],
    );
    reminderStore.setState({error: isDenied ? 'permissionDenied' : null});
  }

  function rescheduleNow() {
    cancelTimer();
    enqueueOperation(updateSchedule).catch(() =>
      reminderStore.setState({error: 'schedulingFailed'}),
    );
  }

  function rescheduleAfterDelay() {
    cancelTimer();
    cancelTimer = clock.startTimer(rescheduleNow, RESCHEDULE_DELAY_MS);
  }

  const subscriptions = [
    logbook.store.subscribe((state, previousState) => {
      if (SCHEDULE_INPUT_KEYS.some(key => state[key] !== previousState[key])) {
        rescheduleAfterDelay();
      }
    }),
    todayStore.subscribe(rescheduleAfterDelay),
    // A suspended app runs no timer, and can resume with another time zone or permission.
    lifecycle.subscribe(rescheduleNow),
  ];
  rescheduleAfterDelay();
  return () => {
    cancelTimer();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
