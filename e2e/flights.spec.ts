import type {Page} from '@playwright/test';
import {buildSampleLogbook} from '../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
  buildRule,
} from '../dev/testing/builders';
import {
  clickButtons,
  getButton,
  getRadio,
  getVisibleText,
  openTab,
  restartApp,
  setDeviceState,
} from './support/deviceActions';
import {expect, test, TODAY} from './support/fixtures';
import {
  chooseHours,
  getFlightRows,
  openNewFlight,
  swipeLeft,
} from './support/flightActions';

const seed = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  rules: [buildRule()],
};

async function startNvgFlight(page: Page) {
  await openNewFlight(page);
  await chooseHours(page, 'NVG', '1.5');
}

test('logs 1.5 NVG from the Dashboard in 4 taps and keeps it after a restart', async ({
  openDevice,
}) => {
  const page = await openDevice({seed, deviceState: {isAirplaneMode: true}});

  for (const target of [
    getButton(page, 'New Flight').last(),
    getButton(page, 'NVG quick values'),
    getRadio(page, '1.5'),
    getButton(page, 'Save flight'),
  ]) {
    await expect(target).toBeInViewport({ratio: 1});
    await target.click();
  }

  await expect(getFlightRows(page)).toHaveAccessibleName(
    '8 Jan 2027, UH-60M, NVG 1.5, total 1.5 hours',
  );
  await restartApp(page);
  await openTab(page, 'Flights');
  await expect(getVisibleText(page, '1 entry · 1.5 h')).toBeVisible();
});

test("rejects tomorrow's date with a visible inline error and saves nothing", async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await startNvgFlight(page);
  await clickButtons(page, 'Date: Today, 8 Jan', '9 Jan 2027');
  await page.getByLabel('Remarks').click();

  await getButton(page, 'Save flight').click();

  await expect(
    getVisibleText(page, 'The date cannot be in the future.'),
  ).toBeInViewport();
  await restartApp(page);
  await openTab(page, 'Flights');
  await expect(getVisibleText(page, 'No flights yet')).toBeVisible();
});

test('scrolls expanded quick values into view on a small phone', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await page.setViewportSize({width: 320, height: 568});
  await openNewFlight(page);

  await getButton(page, 'NVG quick values').click();

  await expect(getRadio(page, '1.5')).toBeInViewport({
    ratio: 1,
  });
});

test('scrolls to the hours row that has the first error', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await page.setViewportSize({width: 320, height: 568});
  await startNvgFlight(page);
  await getButton(page, 'Add Combat time').click();
  await getRadio(page, '2.0').click();
  await page.getByLabel('Remarks').click();

  await getButton(page, 'Save flight').click();

  await expect(
    getVisibleText(page, 'Combat cannot be more than the total.'),
  ).toBeInViewport();
});

test('links the empty list to New Flight and Import', async ({openDevice}) => {
  const page = await openDevice({seed: {profile: buildProfile()}});

  await openTab(page, 'Flights');

  await expect(getVisibleText(page, 'No flights yet')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
  await getButton(page, 'New Flight').first().click();
  await expect(getButton(page, 'Save flight')).toBeVisible();
});

test('stores one flight for a double tap on either save button', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await startNvgFlight(page);

  await getButton(page, 'Save and add another').dblclick({delay: 80});
  await expect(page.getByRole('alert')).toHaveText([
    'Flight saved. Enter the next one.',
  ]);
  await chooseHours(page, 'Day', '1.0');
  await getButton(page, 'Save flight').dblclick();

  await openTab(page, 'Flights');
  await expect(getVisibleText(page, '2 entries · 2.5 h')).toBeVisible();
});

test('keeps the editor and its values after a failed write', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await startNvgFlight(page);
  await setDeviceState(page, {isStorageFull: true});

  await getButton(page, 'Save flight').click();

  await expect(page.getByRole('alert')).toContainText(
    'That could not be saved',
  );
  await setDeviceState(page, {isStorageFull: false});
  await getButton(page, 'Save flight').click();
  await expect(getVisibleText(page, '1 entry · 1.5 h')).toBeVisible();
});

test('deletes a flight after a swipe and a confirmation', async ({
  openDevice,
}) => {
  const flights = [
    buildFlight({date: '2027-01-07'}),
    buildFlight({date: '2027-01-05'}),
  ];
  const page = await openDevice({seed: {...seed, flights}});
  await openTab(page, 'Flights');

  await swipeLeft(getFlightRows(page).first());
  await clickButtons(page, 'Delete', 'Delete flight');

  await expect(getFlightRows(page)).toHaveCount(1);
  await expect(getButton(page, 'Delete')).toBeHidden();
  await getFlightRows(page).click();
  await expect(getButton(page, 'Date: 5 Jan 2027')).toBeVisible();
});

test('filters the list by a preset and by a custom date range', async ({
  openDevice,
}) => {
  const flights = ['2027-01-07', '2027-01-02', '2026-07-31'].map(date =>
    buildFlight({date}),
  );
  const page = await openDevice({seed: {...seed, flights}});
  await openTab(page, 'Flights');

  await clickButtons(
    page,
    'Dates: All dates',
    'From: 1 Jan 2027',
    '5 Jan 2027',
    'Use these dates',
  );
  await expect(getFlightRows(page)).toHaveAccessibleName(/^7 Jan 2027/);

  await getButton(page, 'Dates: 5 Jan 2027 to 8 Jan 2027').click();
  await page.getByRole('radio', {name: /^Last period/}).click();
  await expect(getFlightRows(page)).toHaveAccessibleName(/^31 Jul 2026/);
});

test('shows a new flight in a list that was searched and scrolled', async ({
  openDevice,
}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(page, 'Flights');
  await page.getByLabel('Search flights').pressSequentially('uh60m');
  await getFlightRows(page).first().hover();
  await page.mouse.wheel(0, 4000);
  await expect(page.getByLabel('Search flights')).not.toBeInViewport();

  await startNvgFlight(page);
  await getButton(page, 'Save flight').click();

  await expect(getButton(page, /^8 Jan 2027, UH-60M/)).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByLabel('Search flights')).toHaveValue('');
});

test('scrolls the list to a backdated flight', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await startNvgFlight(page);
  await page.getByLabel('New tag').fill('Backdated');
  await clickButtons(page, 'Date: Today, 8 Jan', 'Previous year', '8 Jan 2026');

  await getButton(page, 'Save flight').click();

  await expect(getButton(page, /^8 Jan 2026.*Backdated$/)).toBeInViewport({
    ratio: 1,
  });
});
