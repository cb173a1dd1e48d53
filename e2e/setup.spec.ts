import {getButton, getVisibleText, openTab} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {chooseHours, getFlightRows} from './support/flightActions';
import {getTextField, submitProfileStep} from './support/setupActions';

test('goes from a fresh install in airplane mode to a saved 1.5 NVG flight', async ({
  openDevice,
}) => {
  const page = await openDevice({deviceState: {isAirplaneMode: true}});

  await submitProfileStep(page);
  await getTextField(page, 'Airframe name').fill('UH-60M');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Confirm 5 minimums').click();
  await getButton(page, 'New Flight').last().click();
  await chooseHours(page, 'NVG', '1.5');
  await getButton(page, 'Save flight').click();

  await expect(getFlightRows(page)).toHaveAccessibleName(
    '8 Jan 2027, UH-60M, NVG 1.5, total 1.5 hours',
  );
  await openTab(page, 'Dashboard');
  await expect(getVisibleText(page, 'UH-60M')).toBeVisible();
  await expect(getButton(page, /^NVG, Current/)).toBeVisible();
});

test('steps back through setup and asks before discarding it', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await submitProfileStep(page);

  await getButton(page, 'Back').click();
  await expect(getTextField(page, 'Initials')).toHaveValue('JRT');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Use offline')).toBeVisible();
});

test('opens sign-in after a purchase', async ({openDevice}) => {
  const page = await openDevice({deviceState: {isUnlocked: false}});

  await getButton(page, 'Sign in / create account').click();
  await getButton(page, 'Buy Bladetime').click();
  await getButton(page, 'Sign in / create account').click();

  await expect(getTextField(page, 'E-mail')).toBeVisible();
});
