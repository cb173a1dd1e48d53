import type {LoginRequest} from '@bladetime/core';
import type {Page} from '@playwright/test';
import {buildProfile} from '../../dev/testing/builders';
import {
  registerDevice,
  signInDevice,
  submitCredentials,
} from '../support/accountActions';
import {
  clickButtons,
  fillFields,
  getButton,
  getVisibleText,
  openTab,
  waitForToastHidden,
  resumeApp,
  setDeviceState,
} from '../support/deviceActions';
import {test, type OpenDevice} from '../support/fixtures';
import {
  createUnit,
  getSharingSwitch,
  submitJoinCode,
  toggleSharing,
} from '../support/unitActions';
import {captureScreen} from './captureScreen';

const PULL_URL = /\/sync\/pull/;
const NEW_PASSWORD = 'another-password';

/** Changes the password from the new device `page`, which signs every other device out. */
async function revokeSessions(page: Page, credentials: LoginRequest) {
  await signInDevice(page, credentials);
  await openTab(page, 'Settings');
  await clickButtons(page, /^Account: /, 'Change password');
  await fillFields(page, {
    'Current password': credentials.password,
    'New password': NEW_PASSWORD,
  });
  const response = page.waitForResponse('**/account/password');
  await clickButtons(page, 'Change password');
  await response;
}

/** Returns the owner on Manage unit, and a promoted member with the board open. */
async function openCommanderDevices(openDevice: OpenDevice) {
  const owner = await openDevice({
    seed: {profile: buildProfile({initials: 'MKD', rank: 'CPT'})},
  });
  await registerDevice(owner);
  await clickButtons(owner, 'Unit');
  const joinCode = await createUnit(owner, 'A Company');

  const commander = await openDevice({
    seed: {profile: buildProfile({role: 'commander'})},
  });
  const credentials = await registerDevice(commander);
  await clickButtons(commander, 'Unit');
  await commander.getByRole('radio', {name: 'Join'}).click();
  await submitJoinCode(commander, joinCode);
  await toggleSharing(commander);

  await clickButtons(owner, 'Export and manage', 'Manage unit');
  await clickButtons(owner, /^CW3 JRT/, 'Make commander', 'Promote');
  await getVisibleText(owner, 'Commander · Sharing').waitFor();
  await resumeApp(commander);
  await clickButtons(commander, 'Back', 'Open unit board');
  await getVisibleText(commander, '1 of 2 sharing').waitFor();
  return {owner, commander, credentials};
}

test('commander demoted', async ({openDevice}) => {
  const {owner, commander} = await openCommanderDevices(openDevice);
  await clickButtons(commander, /^CW3 JRT/);
  await waitForToastHidden(commander);
  await captureScreen(commander, 'unit-board-no-minimums');
  await clickButtons(commander, 'Export and manage', 'Manage unit');
  await getVisibleText(commander, '2 members').waitFor();
  await captureScreen(commander, 'unit-manage-not-owner');
  await clickButtons(commander, 'Back');

  await clickButtons(owner, /^CW3 JRT/, 'Make member', 'Demote');
  await getVisibleText(owner, 'Member · Sharing').waitFor();
  await resumeApp(commander);
  await getVisibleText(commander, 'For commanders only').waitFor();
  await captureScreen(commander, 'unit-no-access-demoted');
  await clickButtons(commander, 'Back');
  await captureScreen(commander, 'unit-dashboard-member');
});

test('commander removed', async ({openDevice}) => {
  const {owner, commander} = await openCommanderDevices(openDevice);
  await clickButtons(owner, /^CW3 JRT/, 'Remove from unit');
  await getButton(owner, 'Remove').waitFor();
  await waitForToastHidden(owner);
  await captureScreen(owner, 'unit-manage-remove');
  await clickButtons(owner, 'Remove');
  await getVisibleText(owner, '1 member').waitFor();
  await resumeApp(commander);
  await getVisibleText(commander, /^You are no longer in/).waitFor();
  await waitForToastHidden(commander);
  await captureScreen(commander, 'unit-no-access-removed');
  await clickButtons(commander, 'Join or create a unit');
  await getButton(commander, 'Create unit').waitFor();
});

test('commander leaves', async ({openDevice}) => {
  const {commander} = await openCommanderDevices(openDevice);
  await clickButtons(commander, 'Export and manage', /^My status/);
  await clickButtons(commander, 'Leave unit', 'Leave', 'Back');
  await getVisibleText(commander, /^Join one with its code/).waitFor();
  await waitForToastHidden(commander);
  await captureScreen(commander, 'unit-no-access-left');
});

test('session ended', async ({openDevice}) => {
  const {commander, credentials} = await openCommanderDevices(openDevice);
  await revokeSessions(await openDevice(), credentials);
  await resumeApp(commander);
  await getVisibleText(commander, 'You are signed out').waitFor();
  await waitForToastHidden(commander);
  await captureScreen(commander, 'unit-no-access-signed-out');

  await commander.route(PULL_URL, route => route.abort());
  await clickButtons(commander, 'Sign in');
  await submitCredentials(
    commander,
    {...credentials, password: NEW_PASSWORD},
    'Sign in',
  );
  await getVisibleText(commander, 'Your unit could not be loaded').waitFor();
  await waitForToastHidden(commander);
  await captureScreen(commander, 'unit-no-access-load-error');
  await clickButtons(commander, 'Back');
  await captureScreen(commander, 'unit-dashboard-load-error');
  await commander.unroute(PULL_URL);
  await clickButtons(commander, 'Try again');
  await getButton(commander, 'Open unit board').waitFor();
});

test('session ended with a pending sharing change', async ({openDevice}) => {
  const {commander, credentials} = await openCommanderDevices(openDevice);
  await clickButtons(commander, 'Export and manage', /^My status/);
  await setDeviceState(commander, {isAirplaneMode: true});
  await getSharingSwitch(commander).click();
  await getVisibleText(commander, /^Your status leaves the board/).waitFor();
  await waitForToastHidden(commander);
  await captureScreen(commander, 'unit-stop-pending');
  await clickButtons(commander, 'Back');

  await revokeSessions(await openDevice(), credentials);
  await setDeviceState(commander, {isAirplaneMode: false});
  await getButton(commander, 'Sign in').waitFor();
  await captureScreen(commander, 'unit-no-access-stop-pending');
});
