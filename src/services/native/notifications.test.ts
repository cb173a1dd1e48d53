import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {createNotifications} from './notifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const notifications = createNotifications();

function buildNotification(id, triggerAt = '2027-01-09T08:00:00Z') {
  return {
    id,
    triggerAt: new Date(triggerAt),
    title: 'Due soon',
    body: '1 item is due in 7 days.',
    payload: 'rule-1',
  };
}

function trackScheduledIds() {
  const scheduledIds = new Set();
  notifee.getTriggerNotificationIds.mockImplementation(async () => [
    ...scheduledIds,
  ]);
  notifee.cancelTriggerNotification.mockImplementation(async id =>
    scheduledIds.delete(id),
  );
  notifee.createTriggerNotification.mockImplementation(async ({id}) =>
    scheduledIds.add(id),
  );
  return scheduledIds;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2027-01-08T09:41:00Z'));
});

describe('replaceSchedule', () => {
  it('schedules an alarm that carries the payload', async () => {
    await notifications.replaceSchedule([buildNotification('first')]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Due soon',
        body: '1 item is due in 7 days.',
        data: {payload: 'rule-1'},
      }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: 1799481600000,
        alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
      },
    );
  });

  it('creates the Android channel that the notification names', async () => {
    await notifications.replaceSchedule([buildNotification('first')]);

    const [channel] = notifee.createChannel.mock.lastCall;
    const [{android}] = notifee.createTriggerNotification.mock.lastCall;
    expect([channel.id, android.channelId]).toEqual(['reminders', 'reminders']);
  });

  it('skips a notification whose triggerAt is not in the future', async () => {
    const scheduledIds = trackScheduledIds();

    await notifications.replaceSchedule([
      buildNotification('now', '2027-01-08T09:41:00Z'),
      buildNotification('future'),
    ]);

    expect([...scheduledIds]).toEqual(['future-1799481600000']);
  });

  it('keeps a notification of both schedules when scheduling fails', async () => {
    const scheduledIds = trackScheduledIds();
    const retained = buildNotification('retained');
    await notifications.replaceSchedule([
      buildNotification('obsolete'),
      retained,
    ]);
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('Disk full'),
    );

    await expect(
      notifications.replaceSchedule([buildNotification('added'), retained]),
    ).rejects.toThrow('Disk full');

    expect([...scheduledIds]).toEqual(['retained-1799481600000']);
  });

  it('keeps only the later of two overlapping schedules', async () => {
    const scheduledIds = trackScheduledIds();

    await Promise.all([
      notifications.replaceSchedule([buildNotification('first')]),
      notifications.replaceSchedule([buildNotification('second')]),
    ]);

    expect([...scheduledIds]).toEqual(['second-1799481600000']);
  });
});

describe('hasPermission', () => {
  it.each([
    [true, 'AUTHORIZED', false],
    [false, 'AUTHORIZED', true],
    [false, 'DENIED', false],
    [false, 'NOT_DETERMINED', false],
  ])(
    'returns %s for status %s when isChannelBlocked is %s',
    async (expected, status, isChannelBlocked) => {
      notifee.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AuthorizationStatus[status],
      });
      notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

      expect(await notifications.hasPermission()).toBe(expected);
    },
  );
});

describe('requestPermission', () => {
  it('returns true after the user grants permission', async () => {
    const settings = {authorizationStatus: AuthorizationStatus.NOT_DETERMINED};
    notifee.getNotificationSettings.mockResolvedValue(settings);
    notifee.isChannelBlocked.mockResolvedValue(false);
    notifee.requestPermission.mockImplementation(async () => {
      settings.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    });

    expect(await notifications.requestPermission()).toBe(true);
  });
});

describe('openSystemSettings', () => {
  it('opens the notification settings on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await notifications.openSystemSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the app settings on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifications.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
