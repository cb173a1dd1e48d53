import {
  buildAirframe,
  buildNvgFlight,
  buildProfile,
  buildRule,
} from '../dev/testing/builders';
import {
  clickButtons,
  getButton,
  getField,
  getVisibleText,
  openSetting,
  openTab,
  restartApp,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {getFlightRows} from './support/flightActions';

const seed = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  rules: [buildRule({id: 'UH60M:nvg'})],
  flights: [buildNvgFlight('2026-12-29', 10)],
};

test('shows an edited minimum on the Dashboard', async ({openDevice}) => {
  const page = await openDevice({seed});
  await openSetting(page, 'Minimums');

  await getButton(page, /^NVG, Current/).click();
  await getField(page, 'Window in days').fill('5');
  await clickButtons(page, 'Save minimum', 'Back');
  await openTab(page, 'Dashboard');

  await expect(getButton(page, /^NVG, Lapsed/)).toBeVisible();
});

test('keeps currency under a renamed airframe after a restart', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openSetting(page, 'Airframes');

  await getButton(page, /^UH-60M/).click();
  await getField(page, 'Name').fill('hh60m');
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

  await clickButtons(page, /^UH-60M/, 'Delete', 'Delete airframe', 'Back');
  await openTab(page, 'Flights');
  await expect(getFlightRows(page)).toHaveAccessibleName(/UH-60M/);

  await openSetting(page, 'Airframes');
  await getButton(page, 'Add airframe').click();
  await page.getByRole('checkbox', {name: 'UH-60M'}).click();
  await clickButtons(page, 'Continue', 'Confirm 5 minimums');
  await expect(getVisibleText(page, '1 flight · 5 minimums')).toBeVisible();
});
