import {t} from '@i18n/i18n';
import type {Notifications, ScheduledNotification} from '@services/types';
import {createOperationQueue} from '@store/operationQueue';
import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {observeNotificationPresses} from './notificationPresses';

const CHANNEL_ID = 'reminders';

async function hasPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function requestPermission(): Promise<boolean> {
  await notifee.requestPermission({badge: false, carPlay: false});
  return hasPermission();
}

function openSystemSettings(): Promise<void> {
  // openNotificationSettings does nothing on iOS.
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

/** Presses are deduplicated by id, so each delivery needs its own. */
function getNativeId({id, triggerAt}: ScheduledNotification): string {
  return `${id}-${triggerAt.getTime()}`;
}

/** Overwrites a scheduled notification that has the same native id. */
async function scheduleNotification(
  notification: ScheduledNotification,
): Promise<void> {
  const {triggerAt, title, body, payload} = notification;
  const timestamp = triggerAt.getTime();
  // The library throws for a timestamp that is not in the future.
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id: getNativeId(notification),
      title,
      body,
      data: {payload},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default', launchActivity: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Before Android 12, a distant inexact alarm can be days late. From Android 12 the library
      // falls back to one, at most an hour late, because the app lacks SCHEDULE_EXACT_ALARM.
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function replaceSchedule(
  notifications: ScheduledNotification[],
): Promise<void> {
  // Cancelling all of them first would leave none after a failure or a suspension of the app.
  const nextIds = new Set(notifications.map(getNativeId));
  const scheduledIds = await notifee.getTriggerNotificationIds();
  for (const id of scheduledIds) {
    if (!nextIds.has(id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('planning.reminders.title'),
    sound: 'default',
  });
  for (const notification of notifications) {
    await scheduleNotification(notification);
  }
}

export function createNotifications(): Notifications {
  // Overlapping replacements would leave notifications of the older schedule.
  const enqueueOperation = createOperationQueue();
  return {
    hasPermission,
    requestPermission,
    openSystemSettings,
    replaceSchedule: notifications =>
      enqueueOperation(() => replaceSchedule(notifications)),
    subscribeToPress: observeNotificationPresses(),
  };
}
