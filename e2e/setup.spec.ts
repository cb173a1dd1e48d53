import {
  clickButtons,
  getButton,
  getField,
  getVisibleText,
  openTab,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {
  chooseHours,
  getFlightRows,
  openNewFlight,
} from './support/flightActions';
import {submitProfileStep} from './support/setupActions';

test('saves a 1.5 NVG flight from a fresh install in airplane mode', async ({
  openDevice,
}) => {
  const page = await openDevice({deviceState: {isAirplaneMode: true}});

  await submitProfileStep(page);
  await getField(page, 'Airframe name').fill('UH-60M');
  await clickButtons(page, 'Continue', 'Confirm 5 minimums');
  await openNewFlight(page);
  await chooseHours(page, 'NVG', '1.5');
  await getButton(page, 'Save flight').click();

  await expect(getFlightRows(page)).toHaveAccessibleName(
    '8 Jan 2027, UH-60M, NVG 1.5, total 1.5 hours',
  );
  await openTab(page, 'Dashboard');
  await expect(getVisibleText(page, 'UH-60M')).toBeVisible();
  await expect(getButton(page, /^NVG, Current/)).toBeVisible();
});

test('keeps the setup input on Back until it is discarded', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await submitProfileStep(page);

  await getButton(page, 'Back').click();
  await expect(getField(page, 'Initials')).toHaveValue('JRT');
  await clickButtons(page, 'Back', 'Discard');

  await expect(getButton(page, 'Use offline')).toBeVisible();
});

test('opens sign-in after a purchase', async ({openDevice}) => {
  const page = await openDevice({deviceState: {isUnlocked: false}});

  await clickButtons(
    page,
    'Sign in / create account',
    'Buy Bladetime',
    'Sign in / create account',
  );

  await expect(getField(page, 'E-mail')).toBeVisible();
});
