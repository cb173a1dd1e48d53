import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {TEST_LOGINS} from '../../dev/testLogins';
import {
  buildCredentials,
  expectSyncStatus,
  openSignIn,
  registerDevice,
  saveRecoveryCode,
  submitCredentials,
} from '../support/accountActions';
import {
  clickButtons,
  getButton,
  getField,
  getVisibleText,
  openSetting,
  openTab,
  restartApp,
  setDeviceState,
  waitForToastHidden,
} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('sign-in screens', async ({openDevice}) => {
  const page = await openDevice();
  const credentials = buildCredentials();
  await openSignIn(page);
  await submitCredentials(page, credentials, 'Sign in');
  await expect(getVisibleText(page, /do not match/)).toBeVisible();
  await captureScreen(page, 'account-sign-in');

  await getButton(page, 'Forgot password?').click();
  await getButton(page, /^Server/).click();
  await getButton(page, 'Reset password').click();
  await captureScreen(page, 'account-forgot-password');
  await getButton(page, 'Back').click();

  await page.route(/\/sync\/pull/, route => route.abort(), {times: 1});
  await submitCredentials(page, credentials, 'Create account');
  await expect(getButton(page, 'I have saved it')).toBeVisible();
  await captureScreen(page, 'account-recovery-code');
  await saveRecoveryCode(page);
  await captureScreen(page, 'account-first-sync-failed');
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'Your account is ready')).toBeVisible();
  await captureScreen(page, 'account-first-sync-empty');
});

test('requests in progress', async ({openDevice}) => {
  const page = await openDevice();
  await page.route(/\/(auth\/register|sync\/pull)/, () => {});
  await openSignIn(page);
  await submitCredentials(page, buildCredentials(), 'Create account');
  await captureScreen(page, 'account-create-busy');

  await restartApp(page);
  await openSignIn(page);
  await submitCredentials(page, TEST_LOGINS.aviator, 'Sign in');
  await expect(getVisibleText(page, 'Getting your logbook')).toBeVisible();
  await waitForToastHidden(page);
  await captureScreen(page, 'account-first-sync-loading');
});

test('account screens', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY, 30)});
  const {email, password} = buildCredentials();
  await registerDevice(page, {
    email: `a.very.long.address.of.an.${email}`,
    password,
  });
  await openTab(page, 'Settings');
  await waitForToastHidden(page);
  await captureScreen(page, 'account-card');
  await getButton(page, 'Delete all data').click();
  await captureScreen(page, 'account-delete-all-data');
  await getButton(page, 'Delete my account too').click();
  await captureScreen(page, 'account-delete');
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete-confirm');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, /^Account: /).click();
  await captureScreen(page, 'account-overview');
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'account-change-password');
  await getButton(page, 'Back').click();
  await getButton(page, 'New recovery code').click();
  await captureScreen(page, 'account-new-recovery-code');
  await getButton(page, 'Back').click();

  await getButton(page, /^Sign out/).click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expectSyncStatus(page, 'On this phone only');
  await openSignIn(page);
  await submitCredentials(page, buildCredentials(), 'Create account');
  await captureScreen(page, 'account-switch');
  await getButton(page, 'Erase and switch').click();
  await saveRecoveryCode(page);
  await expect(getVisibleText(page, 'Your account is ready')).toBeVisible();
});

test('unsynced changes and an expired session', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY, 30)});
  await registerDevice(page);
  await setDeviceState(page, {isAirplaneMode: true});
  await openSetting(page, 'Profile');
  await getField(page, 'Rank (optional)').fill('CW4');
  await getButton(page, 'Save profile').click();
  await expectSyncStatus(page, '1 change pending');
  await waitForToastHidden(page);
  await captureScreen(page, 'account-card-pending');
  await getButton(page, 'Delete all data').click();
  await captureScreen(page, 'account-delete-all-data-unsynced');

  await clickButtons(page, 'Cancel', /^Account: /, /^Sign out/);
  await captureScreen(page, 'account-sign-out');
  await getButton(page, 'Cancel').click();

  await page.route(/\/sync\//, route =>
    route.continue({
      headers: {...route.request().headers(), authorization: ''},
    }),
  );
  await setDeviceState(page, {isAirplaneMode: false});
  await expect(getVisibleText(page, 'You are signed out')).toBeVisible();
  await waitForToastHidden(page);
  await captureScreen(page, 'account-signed-out');
});
