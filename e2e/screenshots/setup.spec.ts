import {
  getButton,
  getField,
  getRadio,
  setDeviceState,
} from '../support/deviceActions';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('welcome and setup', async ({openDevice}) => {
  const page = await openDevice();
  await expect(getButton(page, 'Use offline')).toBeVisible();
  await captureScreen(page, 'setup-welcome');

  await getButton(page, 'Use offline').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'setup-profile-errors');
  await getField(page, 'Initials').fill('JRT');
  await getField(page, 'Rank (optional)').fill('CW3');
  await getRadio(page, 'August').click();
  await captureScreen(page, 'setup-profile');

  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', {name: 'UH-60M'}).click();
  await page.getByRole('checkbox', {name: 'UH-72A'}).click();
  await captureScreen(page, 'setup-airframes');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'setup-minimums');
  await page.getByRole('switch', {name: 'NVG in one flight'}).click();
  await getButton(page, /^Edit NVG/).click();
  await captureScreen(page, 'setup-edit-minimum');
});

test('commander setup', async ({openDevice}) => {
  const page = await openDevice();
  await getButton(page, 'Use offline').click();
  await getField(page, 'Initials').fill('MDS');
  await getRadio(page, 'Commander').click();
  await getRadio(page, 'March').click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Skip for now')).toBeVisible();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'setup-airframes-error');

  await getField(page, 'Airframe name').fill('MH-47G BLOCK II SOAR');
  await getButton(page, 'Continue').click();
  await getRadio(page, 'FAC 3').click();
  await page.getByRole('switch', {name: 'Simulator'}).click();
  await captureScreen(page, 'setup-minimums-none');
});

test('unlock', async ({openDevice}) => {
  const page = await openDevice({
    deviceState: {isUnlocked: false, storeResponse: 'declined'},
  });
  await getButton(page, 'Sign in / create account').click();
  await captureScreen(page, 'unlock-offer');
  await getButton(page, 'Restore purchase').click();
  await captureScreen(page, 'unlock-nothing-to-restore');
  await setDeviceState(page, {storeResponse: 'failure'});
  await getButton(page, 'Buy Bladetime').click();
  await captureScreen(page, 'unlock-failed');
});
