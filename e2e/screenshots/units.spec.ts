import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {buildBoard, buildBoardSnapshot} from '../../dev/testing/buildBoard';
import {
  buildAirframe,
  buildDeadline,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {TEST_LOGINS} from '../../dev/testLogins';
import {registerDevice, signInDevice} from '../support/accountActions';
import {
  clickButtons,
  getButton,
  getVisibleText,
  waitForToastHidden,
  restartApp,
  resumeApp,
  setDeviceState,
} from '../support/deviceActions';
import {test, TODAY} from '../support/fixtures';
import {
  createUnit,
  submitJoinCode,
  toggleSharing,
} from '../support/unitActions';
import {captureScreen, captureScreenAt} from './captureScreen';

const BOARD_URL = '**/units/*/board';
const ROSTER_URL = '**/units/*/members';

test('sample board', async ({openDevice}) => {
  const page = await openDevice();
  await page.route(BOARD_URL, route => route.abort());
  await signInDevice(page, TEST_LOGINS.commander);
  await clickButtons(page, 'Open unit board');
  await getButton(page, 'Try again').waitFor();
  await waitForToastHidden(page);
  await captureScreen(page, 'unit-board-error');
  await page.unroute(BOARD_URL);
  await clickButtons(page, 'Try again');
  await getVisibleText(page, '20 of 24 sharing').waitFor();
  await captureScreen(page, 'unit-board');
  await clickButtons(page, /^CW3 JRT/);
  await captureScreen(page, 'unit-board-expanded');
  await clickButtons(page, /^CW3 JRT/, 'Status on: Today', '29 Jan 2027');
  await page.getByRole('checkbox', {name: /Due soon/}).click();
  await captureScreen(page, 'unit-board-forecast');
  await clickButtons(page, 'Back to today', 'Item: All items');
  await page.getByRole('radio', {name: 'Flight physical'}).click();
  await setDeviceState(page, {isAirplaneMode: true});
  await captureScreen(page, 'unit-board-offline-no-results');
  await setDeviceState(page, {isAirplaneMode: false});
  await clickButtons(page, 'Clear filters', 'Item: All items');
  await page.getByRole('radio', {name: 'Aircraft'}).click();
  await captureScreen(page, 'unit-board-hidden-lapses');
  await captureScreenAt(
    getVisibleText(page, /are not counted/),
    'unit-board-omissions',
  );
  await clickButtons(page, 'Export and manage');
  await captureScreen(page, 'unit-board-actions');
  await clickButtons(page, 'Manage unit');
  await getVisibleText(page, '24 members').waitFor();
  await captureScreen(page, 'unit-manage');
  await clickButtons(page, /^WO1 AK/);
  await captureScreen(page, 'unit-manage-member');
  await clickButtons(page, 'Hand over unit');
  await getButton(page, 'Hand over').waitFor();
  await captureScreen(page, 'unit-manage-hand-over');
  await clickButtons(page, 'Cancel', 'Back', 'Back');
  await captureScreen(page, 'unit-dashboard');
});

test('board over the storage limit', async ({openDevice}) => {
  const page = await openDevice();
  await signInDevice(page, TEST_LOGINS.commander);
  await clickButtons(page, 'Open unit board');
  await getVisibleText(page, '20 of 24 sharing').waitFor();
  const snapshot = buildBoardSnapshot('JRT', buildSampleLogbook(TODAY));
  const snapshots = Array.from({length: 500}, (_, index) => ({
    ...snapshot,
    userId: String(index),
  }));
  await page.route(BOARD_URL, route =>
    route.fulfill({json: buildBoard(...snapshots)}),
  );
  await resumeApp(page);
  await getVisibleText(page, /^There is no room/).waitFor();
  await captureScreen(page, 'unit-board-not-stored');
  await setDeviceState(page, {isAirplaneMode: true});
  await restartApp(page);
  await clickButtons(page, 'Open unit board');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'unit-board-not-stored-offline');
});

test('membership with long names', async ({openDevice}) => {
  const airframe = buildAirframe({name: 'HH-60M MEDEVAC BLK 2'});
  const owner = await openDevice({
    seed: {
      profile: buildProfile({initials: 'WMWM', rank: 'CW5 (Ret.)'}),
      airframes: [airframe],
      rules: [
        buildRule({airframeId: airframe.id, name: 'Overwater hoist under NVG'}),
      ],
      deadlines: [buildDeadline()],
    },
  });
  await registerDevice(owner);
  await clickButtons(owner, 'Unit');
  await owner.getByRole('radio', {name: 'Create'}).click();
  await captureScreen(owner, 'unit-create');
  const joinCode = await createUnit(
    owner,
    'C Company, General Support Aviation Bn 2',
  );
  await captureScreen(owner, 'unit-board-empty');
  await clickButtons(owner, 'Back');
  await toggleSharing(owner);
  await captureScreen(owner, 'unit-owner');
  await clickButtons(owner, 'Leave unit');
  await captureScreen(owner, 'unit-owner-leave');
  await clickButtons(owner, 'Cancel');
  await clickButtons(owner, 'Open unit board', /^CW5/);
  await captureScreen(owner, 'unit-board-long-text');

  const aviator = await openDevice({seed: buildSampleLogbook(TODAY)});
  await registerDevice(aviator);
  await clickButtons(aviator, 'Unit');
  await submitJoinCode(aviator, '000000');
  await getVisibleText(aviator, 'Code not found').waitFor();
  await captureScreen(aviator, 'unit-join-error');
  await submitJoinCode(aviator, joinCode);
  await getVisibleText(aviator, 'You joined the unit').waitFor();
  await waitForToastHidden(aviator);
  await captureScreen(aviator, 'unit-member');
  await captureScreenAt(
    aviator.getByRole('group', {name: /^Semiannual hours/}).first(),
    'unit-member-preview',
  );
  await clickButtons(aviator, 'Leave unit');
  await captureScreen(aviator, 'unit-leave');
  await clickButtons(aviator, 'Cancel');

  await clickButtons(owner, 'Export and manage', 'Manage unit', 'Disband unit');
  await captureScreen(owner, 'unit-manage-disband');
  await clickButtons(owner, 'Disband');
  await getButton(owner, 'Unit').waitFor();
  await resumeApp(aviator);
  await getVisibleText(aviator, /^You are no longer in/).waitFor();
  await captureScreen(aviator, 'unit-membership-ended');
});

test('signed out and loading', async ({openDevice}) => {
  const page = await openDevice({
    seed: {profile: buildProfile({role: 'commander'})},
  });
  await getButton(page, 'Sign in to start').waitFor();
  await captureScreen(page, 'unit-dashboard-signed-out');
  await clickButtons(page, 'Unit');
  await captureScreen(page, 'unit-signed-out');
  await clickButtons(page, 'Back');
  await registerDevice(page);
  await captureScreen(page, 'unit-dashboard-no-unit');
  await page.route(BOARD_URL, () => undefined);
  await clickButtons(page, 'Unit', 'Create unit');
  await getVisibleText(page, 'Enter a name for the unit.').waitFor();
  await captureScreen(page, 'unit-create-invalid');
  await page.getByRole('textbox').fill('A Company');
  await clickButtons(page, 'Create unit');
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen(page, 'unit-board-loading');
  await page.route(ROSTER_URL, () => undefined);
  await clickButtons(page, 'Back', 'Manage unit');
  await captureScreen(page, 'unit-manage-loading');
});

test('failed requests', async ({openDevice}) => {
  const page = await openDevice();
  await signInDevice(page, TEST_LOGINS.commander);
  await clickButtons(page, 'Open unit board');
  await getVisibleText(page, '20 of 24 sharing').waitFor();
  await page.route(BOARD_URL, route => route.abort());
  await resumeApp(page);
  await getButton(page, 'Try again').waitFor();
  await waitForToastHidden(page);
  await captureScreen(page, 'unit-board-outdated');

  await page.route(ROSTER_URL, route => route.abort());
  await clickButtons(page, 'Export and manage', 'Manage unit');
  await getVisibleText(page, 'The members could not be loaded').waitFor();
  await captureScreen(page, 'unit-manage-error');
  await page.unroute(ROSTER_URL);
  await clickButtons(page, 'Try again');
  await getVisibleText(page, '24 members').waitFor();

  await setDeviceState(page, {isAirplaneMode: true});
  await clickButtons(page, 'Replace code');
  await captureScreen(page, 'unit-manage-change-error', async () => {
    await clickButtons(page, 'Replace');
    await page.getByRole('alert').waitFor();
  });
});
