import {createBackup, restoreBackup} from '@store/backupActions';
import {saveDeadline} from '@store/deadlineActions';
import {saveFlight} from '@store/flightActions';
import {updatePreferences} from '@store/preferenceActions';
import {millisecondsInDay} from 'date-fns/constants';
import {
  buildAirframe,
  buildDeadline,
  buildFlight,
  buildNvgFlight,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {
  createRegisteredDevice,
  flushPromises,
  launchRuntime,
  signInDevice,
} from '../../dev/testing/createSyncDevice';
import {createTestDevice} from '../../dev/testing/createTestDevice';
import {
  createTestLogbook,
  seedStorage,
} from '../../dev/testing/createTestLogbook';
import {createTestNetwork} from '../../dev/testing/createTestNetwork';
import {RESCHEDULE_DELAY_MS} from './reminderScheduler';

const NVG_DATES = ['2027-01-21', '2027-01-28'];
const DEADLINE_DATES = ['2027-03-24', '2027-03-31'];
const deadline = buildDeadline({dueDate: '2027-03-31', amberDays: 0});
const nvgFlight = buildNvgFlight('2027-01-08', 10);

async function readScheduledDates({clock, deviceStore}) {
  clock.advanceTime(RESCHEDULE_DELAY_MS);
  await flushPromises();
  return deviceStore.getState().scheduledNotifications.map(({id}) => id);
}

async function launchDevice() {
  const device = createTestDevice({
    deviceState: {hasNotificationPermission: true},
  });
  await seedStorage(device.storage, {
    profile: buildProfile(),
    airframes: [buildAirframe()],
    rules: [buildRule()],
    flights: [buildNvgFlight('2026-11-29', 10)],
    documents: {preferences: {appearance: 'system', areRemindersEnabled: true}},
  });
  const runningDevice = await launchRuntime(device);
  await readScheduledDates(runningDevice);
  const {notifications} = device.services;
  return {
    ...runningDevice,
    replaceSchedule: jest.spyOn(notifications, 'replaceSchedule'),
  };
}

function resumeApp({deviceStore}, changes) {
  deviceStore.setState({isForeground: false});
  deviceStore.setState({isForeground: true, ...changes});
}

it('schedules at launch', async () => {
  expect(await readScheduledDates(await launchDevice())).toEqual(NVG_DATES);
});

it('cancels the reminders that a saved flight makes obsolete', async () => {
  const device = await launchDevice();
  await saveFlight(device.logbook, nvgFlight);
  expect(await readScheduledDates(device)).toEqual([
    '2027-02-07',
    '2027-03-02',
    '2027-03-09',
  ]);
});

it('makes no native call during a save', async () => {
  const device = await launchDevice();
  await saveFlight(device.logbook, nvgFlight);
  await flushPromises();
  expect(device.replaceSchedule).not.toHaveBeenCalled();
});

it('skips the delay when the app enters the background', async () => {
  const device = await launchDevice();
  await saveFlight(device.logbook, nvgFlight);
  device.deviceStore.setState({isForeground: false});
  await flushPromises();
  expect(device.replaceSchedule).toHaveBeenCalledTimes(1);
});

it('does not replace an unchanged schedule', async () => {
  const device = await launchDevice();
  await saveFlight(device.logbook, buildFlight());
  await readScheduledDates(device);
  expect(device.replaceSchedule).not.toHaveBeenCalled();
});

it('starts no replacement while another is pending', async () => {
  const device = await launchDevice();
  device.replaceSchedule.mockReturnValueOnce(new Promise(() => {}));
  await saveFlight(device.logbook, nvgFlight);
  await readScheduledDates(device);
  await saveDeadline(device.logbook, deadline);
  await readScheduledDates(device);
  expect(device.replaceSchedule).toHaveBeenCalledTimes(1);
});

it('retries a failed replacement on foreground', async () => {
  const device = await launchDevice();
  device.replaceSchedule.mockRejectedValueOnce(new Error('Scheduling failed'));
  await saveDeadline(device.logbook, deadline);
  await readScheduledDates(device);
  resumeApp(device);
  expect(await readScheduledDates(device)).toEqual([
    ...NVG_DATES,
    ...DEADLINE_DATES,
  ]);
});

it.each([
  [
    'a pull',
    async device => {
      createTestNetwork();
      await createRegisteredDevice({deadlines: [deadline]});
      await signInDevice(device);
    },
  ],
  [
    'a restore',
    async ({logbook}) => {
      const source = await createTestLogbook({deadlines: [deadline]});
      await restoreBackup(logbook, createBackup(source.logbook));
    },
  ],
])(
  'schedules a deadline that arrives in %s',
  async (_description, addDeadline) => {
    const device = await launchDevice();
    await addDeadline(device);
    expect(await readScheduledDates(device)).toEqual([
      ...NVG_DATES,
      ...DEADLINE_DATES,
    ]);
  },
);

it.each([
  ['the logbook is erased', ({logbook}) => logbook.eraseAll()],
  [
    'reminders are disabled',
    ({logbook}) => updatePreferences(logbook, {areRemindersEnabled: false}),
  ],
  [
    'permission is revoked',
    device => resumeApp(device, {hasNotificationPermission: false}),
  ],
])('cancels every reminder when %s', async (_description, applyChange) => {
  const device = await launchDevice();
  await applyChange(device);
  expect(await readScheduledDates(device)).toEqual([]);
});

it('reschedules at midnight', async () => {
  const device = await launchDevice();
  device.clock.advanceTime(14 * millisecondsInDay);
  expect(await readScheduledDates(device)).toEqual(['2027-01-28']);
});

it('keeps the schedule while the logbook is unreadable', async () => {
  const device = await launchDevice();
  device.storage.values.set('records/minimumRule', '{');
  await device.logbook.load();
  resumeApp(device);
  expect(await readScheduledDates(device)).toEqual(NVG_DATES);
});
