import {
  buildAirframe,
  buildFlight,
  buildNvgFlight,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../dev/testing/builders';
import {
  clickButtons,
  fillFields,
  getButton,
  getDeviceState,
  getVisibleText,
  openSetting,
  openTab,
  restartApp,
  setDeviceState,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';

/** NVG is due on 28 Jan 2027. */
const SEED = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  rules: [buildRule()],
  flights: [buildNvgFlight('2026-11-29', 10)],
};
const OFFLINE_DEVICE = {seed: SEED, deviceState: {isAirplaneMode: true}};

async function expectNotificationBodies(page, expectedBodies) {
  await expect
    .poll(async () =>
      (await getDeviceState(page)).scheduledNotifications.map(({body}) => body),
    )
    .toEqual(expectedBodies);
}

test('counts a suggested deadline in readiness until it is marked done', async ({
  openDevice,
}) => {
  const page = await openDevice({
    ...OFFLINE_DEVICE,
    seed: {...SEED, profile: buildProfile({periodStartMonth: 3})},
  });
  await clickButtons(page, /^Add deadlines/, 'Add Flight physical');
  await expect(getButton(page, 'Due date: 28 Feb 2027')).toBeVisible();
  await clickButtons(page, 'Save deadline', 'Back');
  await expect(getVisibleText(page, /^2\sdue\ssoon$/)).toBeVisible();

  await clickButtons(
    page,
    /^Flight physical, Due soon, 51 days/,
    'Mark done',
    'Move to 29 Feb 2028',
  );
  await expect(page.getByText('Done. Next due 29 Feb 2028')).toBeVisible();

  await restartApp(page);
  await expect(
    getButton(page, /^Flight physical, Current, .*Due 29 Feb 2028/),
  ).toBeVisible();
});

test('reschedules a reminder after a flight is logged from its notification', async ({
  openDevice,
}) => {
  const page = await openDevice(OFFLINE_DEVICE);
  await openSetting(page, 'Reminders');
  await page.getByRole('switch').click();
  await expectNotificationBodies(
    page,
    Array(2).fill('A currency item is due on 28 Jan 2027.'),
  );

  const {scheduledNotifications} = await getDeviceState(page);
  await setDeviceState(page, {pressedNotification: scheduledNotifications[0]});
  await getButton(page, 'Log an NVG flight').click();
  await fillFields(page, {NVG: '1.0'});
  await getButton(page, 'Save flight').click();

  await expectNotificationBodies(
    page,
    Array(3).fill('A currency item is due on 9 Mar 2027.'),
  );
});

test('forecasts the lapses and remaining hours for a period without flying', async ({
  openDevice,
}) => {
  const page = await openDevice({
    ...OFFLINE_DEVICE,
    seed: {...SEED, rules: [buildRule(), buildPeriodRule()]},
  });
  await getButton(page, 'Forecast').click();
  await expect(getVisibleText(page, '2 items will lapse')).toBeVisible();

  await clickButtons(
    page,
    /^If I don’t fly until/,
    'Previous month',
    '29 Jan 2027',
  );
  await expect(getVisibleText(page, '1 item will lapse')).toBeVisible();
  await expect(getButton(page, /^NVG, UH-60M.*Will lapse$/)).toBeVisible();

  await page.getByText('Still to fly').click();
  await expect(getButton(page, /^1\.0\sh NVG.*By 28\sJan$/)).toBeVisible();
  await expect(getButton(page, /^47\.0\sh.*By 31\sJan$/)).toBeVisible();
});

test('adds an opening total from a DA Form 759 to career hours only', async ({
  openDevice,
}) => {
  const coveredFlight = buildFlight({date: '2026-07-31'});
  const page = await openDevice({
    ...OFFLINE_DEVICE,
    seed: {...SEED, flights: [...SEED.flights, coveredFlight]},
  });
  await openSetting(page, 'Opening totals');
  await getButton(page, /^UH-60M/).click();
  await fillFields(page, {
    Day: '800.4',
    NVG: '300',
    Hood: '70',
    'Weather (actual)': '30',
  });
  await expect(getVisibleText(page, '1,200.4')).toBeVisible();
  await clickButtons(page, 'Save opening total', 'Back');

  await openTab(page, 'Dashboard');
  await expect(getVisibleText(page, '1,201.4')).toBeVisible();
  await expect(getButton(page, /^NVG, Due soon, 20 days/)).toBeVisible();
  await openTab(page, 'Reports');
  await getButton(page, /^Dates/).click();
  await page.getByText('All dates').click();
  await expect(getVisibleText(page, '1,201.4')).toBeVisible();
});
