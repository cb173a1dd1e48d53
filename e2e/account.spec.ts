import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../dev/testing/builders';
import {
  buildCredentials,
  expectSyncStatus,
  openSignIn,
  registerDevice,
  saveRecoveryCode,
  signInDevice,
  submitCredentials,
} from './support/accountActions';
import {
  clickButtons,
  getButton,
  getField,
  getVisibleText,
  openTab,
  restartApp,
  saveSharedFile,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {getFlightRows} from './support/flightActions';

const buildSeed = (mission = 'Training') => ({
  profile: buildProfile(),
  airframes: [buildAirframe()],
  flights: [buildFlight({mission})],
});

test('resets a password on a new device, which signs the old one out', async ({
  openDevice,
}) => {
  const oldDevice = await openDevice({seed: buildSeed()});
  const {email, recoveryCode} = await registerDevice(oldDevice);
  const newDevice = await openDevice();

  await openSignIn(newDevice);
  await getButton(newDevice, 'Forgot password?').click();
  await getField(newDevice, 'E-mail').fill(email);
  await getField(newDevice, 'Recovery code').fill(recoveryCode);
  await getField(newDevice, 'New password').fill('another-password');
  await getButton(newDevice, 'Reset password').click();

  // The account's profile replaces the sign-in routes while the new code is on screen.
  await expect(newDevice.getByText('Synced', {exact: true})).toBeAttached();
  expect(await saveRecoveryCode(newDevice)).not.toBe(recoveryCode);
  await restartApp(oldDevice);
  await expectSyncStatus(oldDevice, 'Signed out');
  await signInDevice(oldDevice, {email, password: 'another-password'});
});

test('exports, erases and switches to another account without uploading', async ({
  openDevice,
}) => {
  const otherCredentials = await registerDevice(
    await openDevice({seed: buildSeed('Other mission')}),
  );
  const page = await openDevice({seed: buildSeed('Own mission')});
  await registerDevice(page);
  await openTab(page, 'Settings');
  await clickButtons(page, /^Account: /, /^Sign out/);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expectSyncStatus(page, 'On this phone only');

  await openSignIn(page);
  await submitCredentials(page, otherCredentials, 'Sign in');
  await getButton(page, 'Export a backup first').click();
  expect(String((await saveSharedFile(page)).content)).toContain('Own mission');
  await getButton(page, 'Erase and switch').click();

  await expectSyncStatus(page, 'Synced');
  await openTab(page, 'Flights');
  await expect(getFlightRows(page)).toHaveAccessibleName(/Other mission/);
});

test('continues to setup after creating an account on a new device', async ({
  openDevice,
}) => {
  const page = await openDevice();

  await openSignIn(page);
  await submitCredentials(page, buildCredentials(), 'Create account');
  await saveRecoveryCode(page);
  await getButton(page, 'Set up my logbook').click();

  await expect(getVisibleText(page, /^1 of \d$/)).toBeVisible();
});

test('deletes all data with the account', async ({openDevice}) => {
  const page = await openDevice({seed: buildSeed()});
  const credentials = await registerDevice(page);

  await openTab(page, 'Settings');
  await clickButtons(page, 'Delete all data', 'Delete my account too');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Password').fill(credentials.password);
  await clickButtons(page, 'Delete account', 'Delete for good');

  await expect(getButton(page, 'Use offline')).toBeVisible();
  await openSignIn(page);
  await submitCredentials(page, credentials, 'Sign in');
  await expect(
    getVisibleText(page, 'That e-mail and password do not match.'),
  ).toBeInViewport();
});

test('changes the password only when the current one is correct', async ({
  openDevice,
}) => {
  const page = await openDevice({seed: buildSeed()});
  const {email, password} = await registerDevice(page);
  await openTab(page, 'Settings');
  await clickButtons(page, /^Account: /, 'Change password');

  await getField(page, 'Current password').fill('wrong-password');
  await getField(page, 'New password').fill('another-password');
  await getButton(page, 'Change password').click();
  await expect(
    getVisibleText(page, 'That is not your current password.'),
  ).toBeVisible();
  await getField(page, 'Current password').fill(password);
  await getButton(page, 'Change password').click();

  await expectSyncStatus(page, 'Synced');
  await signInDevice(await openDevice(), {email, password: 'another-password'});
});

test('issues a new recovery code and shows it again after a restart', async ({
  openDevice,
}) => {
  const page = await openDevice({seed: buildSeed()});
  const {password, recoveryCode} = await registerDevice(page);
  await openTab(page, 'Settings');
  await clickButtons(page, /^Account: /, 'New recovery code');

  await getField(page, 'Password').fill(password);
  await getButton(page, 'Get a new code').dblclick();
  await expect(getButton(page, 'I have saved it')).toBeVisible();
  await restartApp(page);

  expect(await saveRecoveryCode(page)).not.toBe(recoveryCode);
  await expectSyncStatus(page, 'Synced');
});
