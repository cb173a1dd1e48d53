import {
  buildAirframe,
  buildFlight,
  buildProfile,
  buildRule,
} from '../dev/testing/builders';
import {
  getButton,
  getVisibleText,
  openTab,
  restartApp,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {getFlightRows} from './support/flightActions';
import {getTextField, openSetting} from './support/setupActions';

const seed = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  rules: [buildRule({id: 'UH60M:nvg'})],
  flights: [buildFlight({date: '2026-12-29', durationTenths: {nvg: 10}})],
};

test('shows an edited minimum on the Dashboard', async ({openDevice}) => {
  const page = await openDevice({seed});
  await openSetting(page, 'Minimums');

  await getButton(page, /^NVG, Current/).click();
  await getTextField(page, 'Window in days').fill('5');
  await getButton(page, 'Save minimum').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Dashboard');

  await expect(getButton(page, /^NVG, Lapsed/)).toBeVisible();
});

test('keeps currency under a renamed airframe after a restart', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openSetting(page, 'Airframes');

  await getButton(page, /^UH-60M/).click();
  await getTextField(page, 'Name').fill('hh60m');
  await getButton(page, 'Rename').click();
  await expect(getButton(page, /^HH-60M/)).toBeVisible();
  await restartApp(page);

  await expect(getVisibleText(page, 'HH-60M')).toBeVisible();
  await expect(getButton(page, /^NVG, Current/)).toHaveCount(1);
});

test('keeps the flights of a deleted airframe and restores it by name', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openSetting(page, 'Airframes');

  await getButton(page, /^UH-60M/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete airframe').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Flights');
  await expect(getFlightRows(page)).toHaveAccessibleName(/UH-60M/);

  await openSetting(page, 'Airframes');
  await getButton(page, 'Add airframe').click();
  await page.getByRole('checkbox', {name: 'UH-60M'}).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Confirm 5 minimums').click();
  await expect(getVisibleText(page, '1 flight · 5 minimums')).toBeVisible();
});
