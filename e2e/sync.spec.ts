import type {Page} from '@playwright/test';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../dev/testing/builders';
import {
  expectSyncStatus,
  registerDevice,
  signInDevice,
  syncDevice,
} from './support/accountActions';
import {
  getButton,
  openTab,
  restartApp,
  setDeviceState,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {chooseHours, getFlightRows} from './support/flightActions';

const seed = {profile: buildProfile(), airframes: [buildAirframe()]};

async function saveNvgHours(page: Page, hours: string) {
  await chooseHours(page, 'NVG', hours);
  await getButton(page, /^Save (flight|changes)$/).click();
  await openTab(page, 'Dashboard');
}

test('syncs 3 offline flights on reconnect, and a second device shows them', async ({
  openDevice,
}) => {
  const first = await openDevice({seed});
  const credentials = await registerDevice(first);
  await setDeviceState(first, {isAirplaneMode: true});
  await expectSyncStatus(first, 'Offline');
  for (const hours of ['1.0', '1.5', '2.0']) {
    await getButton(first, 'New Flight').last().click();
    await saveNvgHours(first, hours);
  }
  await expectSyncStatus(first, '3 changes pending');

  await setDeviceState(first, {isAirplaneMode: false});

  await expectSyncStatus(first, 'Synced');
  const second = await openDevice();
  await signInDevice(second, credentials);
  await openTab(second, 'Flights');
  await expect(getFlightRows(second)).toHaveCount(3);
});

test('prompts for a flight edited on two offline devices, and keeps the choice on both', async ({
  openDevice,
}) => {
  const first = await openDevice({
    seed: {...seed, flights: [buildFlight({durationTenths: {nvg: 10}})]},
  });
  const second = await openDevice();
  await signInDevice(second, await registerDevice(first));
  for (const [page, hours] of [
    [first, '1.5'],
    [second, '2.0'],
  ] as const) {
    await setDeviceState(page, {isAirplaneMode: true});
    await openTab(page, 'Flights');
    await getFlightRows(page).click();
    await saveNvgHours(page, hours);
    await expectSyncStatus(page, '1 change pending');
  }

  await setDeviceState(first, {isAirplaneMode: false});
  await expectSyncStatus(first, 'Synced');
  await setDeviceState(second, {isAirplaneMode: false});

  await expect(
    second.getByLabel('NVG. This device: 2.0. Other device: 1.5.'),
  ).toBeVisible();
  await getButton(second, 'Keep this device’s').click();
  await expectSyncStatus(second, 'Synced');
  await syncDevice(first);
  for (const page of [first, second]) {
    await restartApp(page);
    await openTab(page, 'Flights');
    await expect(getFlightRows(page)).toHaveAccessibleName(/NVG\s2\.0/);
  }
});
