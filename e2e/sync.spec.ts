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
import {
  chooseHours,
  getFlightRows,
  openNewFlight,
} from './support/flightActions';

const seed = {profile: buildProfile(), airframes: [buildAirframe()]};

async function saveNvgHours(page: Page, hours: string) {
  await chooseHours(page, 'NVG', hours);
  await getButton(page, /^Save (flight|changes)$/).click();
  await openTab(page, 'Dashboard');
}

test('syncs 3 offline flights on reconnect, and a second device shows them', async ({
  openDevice,
}) => {
  const firstPage = await openDevice({seed});
  const credentials = await registerDevice(firstPage);
  await setDeviceState(firstPage, {isAirplaneMode: true});
  await expectSyncStatus(firstPage, 'Offline');
  for (const hours of ['1.0', '1.5', '2.0']) {
    await openNewFlight(firstPage);
    await saveNvgHours(firstPage, hours);
  }
  await expectSyncStatus(firstPage, '3 changes pending');

  await setDeviceState(firstPage, {isAirplaneMode: false});

  await expectSyncStatus(firstPage, 'Synced');
  const secondPage = await openDevice();
  await signInDevice(secondPage, credentials);
  await openTab(secondPage, 'Flights');
  await expect(getFlightRows(secondPage)).toHaveCount(3);
});

test('prompts for a flight edited on two offline devices, and keeps the choice on both', async ({
  openDevice,
}) => {
  const firstPage = await openDevice({
    seed: {...seed, flights: [buildFlight({durationTenths: {nvg: 10}})]},
  });
  const secondPage = await openDevice();
  await signInDevice(secondPage, await registerDevice(firstPage));
  for (const [page, hours] of [
    [firstPage, '1.5'],
    [secondPage, '2.0'],
  ] as const) {
    await setDeviceState(page, {isAirplaneMode: true});
    await openTab(page, 'Flights');
    await getFlightRows(page).click();
    await saveNvgHours(page, hours);
    await expectSyncStatus(page, '1 change pending');
  }

  await setDeviceState(firstPage, {isAirplaneMode: false});
  await expectSyncStatus(firstPage, 'Synced');
  await setDeviceState(secondPage, {isAirplaneMode: false});

  await expect(
    secondPage.getByLabel('NVG. This device: 2.0. Other device: 1.5.'),
  ).toBeVisible();
  await getButton(secondPage, 'Keep this device’s').click();
  await expectSyncStatus(secondPage, 'Synced');
  await syncDevice(firstPage);
  for (const page of [firstPage, secondPage]) {
    await restartApp(page);
    await openTab(page, 'Flights');
    await expect(getFlightRows(page)).toHaveAccessibleName(/NVG\s2\.0/);
  }
});
