import {RESCHEDULE_DELAY_MS} from '@reminders/reminderScheduler';
import {act, screen} from '@testing-library/react-native';
import {buildDeadline, buildProfile} from '../../../dev/testing/builders';
import {createTestDevice} from '../../../dev/testing/createTestDevice';
import {seedStorage} from '../../../dev/testing/createTestLogbook';
import {
  flushUpdates,
  launchApp,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  openSetting,
  openTab,
  pressButtons,
  pressControl,
} from '../../../dev/testing/screenActions';
import storageValues from '../../db/fixtures/version1Storage.json';

const BLOCKED_MESSAGE = /no reminder can reach you/;
const SEED = {
  profile: buildProfile(),
  deadlines: [buildDeadline({id: 'physical'})],
};

async function enableReminders(deviceState = {}) {
  const device = await renderApp(SEED, {deviceState});
  await openSetting('Reminders');
  await pressControl('switch', /Remind me/);
  return device;
}

async function setDeviceState({deviceStore}, changes) {
  await act(async () => deviceStore.setState(changes));
  await flushUpdates();
}

it('lists the coming reminders once they are enabled', async () => {
  await enableReminders();
  expect(screen.getByText('Coming up')).toBeOnTheScreen();
  expect(screen.getByText('90 days before 31 Jul 2027')).toBeOnTheScreen();
});

it('is off for a store with no reminder preference', async () => {
  const device = createTestDevice();
  await device.storage.setMany(storageValues);
  await launchApp(device);
  await openSetting('Reminders');
  expect(screen.getByRole('switch', {checked: false})).toBeOnTheScreen();
});

describe('permission', () => {
  it('stays off with a warning after it is denied', async () => {
    await enableReminders({grantsNotificationPermission: false});
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  it('turns on after it is granted in the system settings', async () => {
    await enableReminders({grantsNotificationPermission: false});
    await pressButtons('Open phone settings');
    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();
  });

  it('warns on the Dashboard after a revocation', async () => {
    const device = await enableReminders();
    await pressButtons('Back');
    await openTab('Dashboard');
    await setDeviceState(device, {isForeground: false});
    await setDeviceState(device, {
      isForeground: true,
      hasNotificationPermission: false,
    });
    expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a scheduling failure', () => {
  const FAILURE_MESSAGE = /could not set your reminders/;

  async function waitForReschedule({clock}) {
    await act(async () => clock.advanceTime(RESCHEDULE_DELAY_MS));
    await flushUpdates();
  }

  async function enableWithFailure() {
    const device = await enableReminders();
    jest
      .spyOn(device.services.notifications, 'replaceSchedule')
      .mockRejectedValueOnce(new Error('Scheduling failed'));
    await waitForReschedule(device);
    return device;
  }

  it('labels the listed reminders as not set', async () => {
    await enableWithFailure();
    expect(screen.getByRole('heading', {name: 'Not set'})).toBeOnTheScreen();
  });

  it('shows a warning on the Dashboard', async () => {
    await enableWithFailure();
    await pressButtons('Back');
    await openTab('Dashboard');
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('is resolved by a successful retry', async () => {
    const device = await enableWithFailure();
    await pressButtons('Try again');
    await waitForReschedule(device);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(device.deviceStore.getState().scheduledNotifications).toHaveLength(
      3,
    );
  });
});

describe('a notification press', () => {
  it('opens its deadline on a cold start', async () => {
    const device = createTestDevice();
    await seedStorage(device.storage, SEED);
    device.services.notifications.subscribeToPress = listener => {
      void Promise.resolve('deadline/physical').then(listener);
      return () => {};
    };
    await launchApp(device);
    expect(screen.getByText('204 days left')).toBeOnTheScreen();
  });

  it('opens the Forecast for several items', async () => {
    const device = await renderApp(SEED);
    await setDeviceState(device, {pressedNotification: {payload: 'merged'}});
    expect(screen.getByText('Nothing lapses')).toBeOnTheScreen();
  });

  it('opens the Forecast with a message for a deleted item', async () => {
    const device = await renderApp({profile: buildProfile()});
    await setDeviceState(device, {
      pressedNotification: {payload: 'deadline/physical'},
    });
    expect(screen.getByText('Nothing to forecast yet')).toBeOnTheScreen();
    expect(screen.getByText(/no longer tracked/)).toBeOnTheScreen();
  });
});
