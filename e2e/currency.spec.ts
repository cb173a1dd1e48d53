import {
  buildAirframe,
  buildFlight,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../dev/testing/builders';
import {
  clickButtons,
  getButton,
  getField,
  getVisibleText,
  openTab,
  restartApp,
  resumeAppAt,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';

function buildSeed(nvgFlightDate, rule = buildRule()) {
  return {
    profile: buildProfile(),
    airframes: [buildAirframe()],
    rules: [rule],
    flights: [buildFlight({date: nvgFlightDate, durationTenths: {nvg: 10}})],
  };
}

test('shows red for an NVG flight 70 days ago', async ({openDevice}) => {
  const page = await openDevice({seed: buildSeed('2026-10-30')});

  const badge = getButton(page, /^NVG, Lapsed/).getByText('Lapsed');

  await expect(badge).toHaveCSS('color', 'rgb(179, 33, 31)');
});

test('shows amber, due in 20 days, for an NVG flight 40 days ago', async ({
  openDevice,
}) => {
  const page = await openDevice({seed: buildSeed('2026-11-29')});

  const badge = getButton(page, /^NVG, Due soon/).getByText('20 days');

  await expect(badge).toHaveCSS('color', 'rgb(133, 80, 0)');
});

test('shows a lapse at midnight while the Dashboard is open', async ({
  openDevice,
}) => {
  const page = await openDevice({seed: buildSeed('2026-11-09')});
  await expect(getButton(page, /^NVG, Due soon, Last day/)).toBeVisible();

  await resumeAppAt(page, '2027-01-08T23:59:55');

  await expect(getButton(page, /^NVG, Lapsed/)).toBeVisible();
});

test('reads the date again on a return to the foreground', async ({
  openDevice,
}) => {
  const page = await openDevice({seed: buildSeed('2027-01-07')});
  await expect(getVisibleText(page, 'All current')).toBeVisible();

  await resumeAppAt(page, '2027-03-09T08:00:00');

  await expect(getVisibleText(page, '1 lapsed')).toBeVisible();
});

test('extends the due date with a flight logged from Currency detail', async ({
  openDevice,
}) => {
  const page = await openDevice({seed: buildSeed('2026-11-29')});

  await clickButtons(page, /^NVG, Due soon/, 'Log an NVG flight');
  await getField(page, 'NVG').fill('1.5');
  await getButton(page, 'Save flight').click();
  await openTab(page, 'Dashboard');

  await expect(
    getButton(page, 'NVG, Current, 60 days, Due 9 Mar 2027'),
  ).toBeVisible();
});

test('stores a prorated minimum without an earlier discarded edit', async ({
  openDevice,
}) => {
  const page = await openDevice({
    seed: buildSeed('2026-11-29', buildPeriodRule()),
  });
  const periodRow = getButton(page, /^Aug 2026 to Jan 2027/);
  await getButton(page, /^Semiannual hours/).click();
  await periodRow.click();
  await clickButtons(page, 'Decrease Months available', 'Close', 'Discard');

  await periodRow.click();
  await clickButtons(page, 'Decrease Months available', 'Save');
  await expect(getVisibleText(page, '39.0 h to go')).toBeVisible();
  await restartApp(page);

  await expect(
    getVisibleText(page, '1.0 of 40.0 h · ends 31 Jan'),
  ).toBeVisible();
});
