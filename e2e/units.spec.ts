import {extractText} from 'unpdf';
import {
  buildAirframe,
  buildDeadline,
  buildFlight,
  buildProfile,
  buildRule,
} from '../dev/testing/builders';
import {TEST_LOGINS} from '../dev/testLogins';
import {
  expectSyncStatus,
  registerDevice,
  signInDevice,
} from './support/accountActions';
import {
  clickButtons,
  getButton,
  getDeviceState,
  getVisibleText,
  restartApp,
  resumeApp,
  saveSharedFile,
  setDeviceState,
} from './support/deviceActions';
import {expect, test, type OpenDevice} from './support/fixtures';
import {
  createUnit,
  getSharingSwitch,
  submitJoinCode,
  toggleSharing,
} from './support/unitActions';

const flight = buildFlight({
  date: '2026-11-29',
  durationTenths: {nvg: 10},
  tail: '20-21107',
  mission: 'Ridge insertion',
  tags: ['Hoist'],
  remarks: 'Chip light on final',
});
const privateDeadline = buildDeadline({
  name: 'Medical waiver',
  isPrivate: true,
});

async function openUnitDevices(openDevice: OpenDevice) {
  const commander = await openDevice({
    seed: {
      profile: buildProfile({initials: 'MKD', rank: 'CPT', role: 'commander'}),
    },
  });
  const responseBodies: string[] = [];
  await commander.route('**/api/**', async route => {
    const response = await route.fetch();
    responseBodies.push(await response.text());
    await route.fulfill({response});
  });
  await registerDevice(commander);
  await clickButtons(commander, 'Create or join a unit');
  const joinCode = await createUnit(commander, 'A Company');

  const aviator = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe()],
      rules: [buildRule()],
      flights: [flight],
      deadlines: [privateDeadline],
    },
  });
  await registerDevice(aviator);
  await clickButtons(aviator, 'Unit');
  await submitJoinCode(aviator, joinCode.toLowerCase());
  await expect(getSharingSwitch(aviator)).not.toBeChecked();
  await toggleSharing(aviator);
  await resumeApp(commander);
  await expect(getVisibleText(commander, '1 of 2 sharing')).toBeVisible();
  return {commander, aviator, joinCode, responseBodies};
}

test('shows a commander the status and sends their device no flight', async ({
  openDevice,
  request,
}) => {
  const {commander, responseBodies} = await openUnitDevices(openDevice);

  await clickButtons(commander, /^CW3 JRT, Due soon, 20 days/);

  await expect(getVisibleText(commander, /^Due 28\sJan\s2027/)).toBeVisible();
  const {id, date, tail, mission, remarks, tags} = flight;
  for (const text of [
    id,
    date,
    tail,
    mission,
    remarks,
    ...tags,
    privateDeadline.name,
  ]) {
    expect(responseBodies.join()).not.toContain(text);
  }
  const board = JSON.parse(
    responseBodies.find(body => body.includes('receivedAt')) ?? '',
  );
  const {keychainToken} = await getDeviceState(commander);
  const response = await request.get(`${process.env.API_URL}/flights`, {
    params: {userId: board.snapshots[0].userId},
    headers: {Authorization: `Bearer ${keychainToken}`},
  });
  expect(response.status()).toBe(403);
});

test('removes a member from the board after they stop sharing, online or offline', async ({
  openDevice,
}) => {
  const {commander, aviator} = await openUnitDevices(openDevice);
  const memberRow = getButton(commander, /^CW3 JRT/);

  await toggleSharing(aviator);
  await resumeApp(commander);
  await expect(memberRow).toBeHidden();

  await toggleSharing(aviator);
  await resumeApp(commander);
  await expect(memberRow).toBeVisible();

  await setDeviceState(aviator, {isAirplaneMode: true});
  await getSharingSwitch(aviator).click();
  await expect(getSharingSwitch(aviator)).not.toBeChecked();
  await restartApp(aviator);
  await expectSyncStatus(aviator, '1 change pending');
  await setDeviceState(aviator, {isAirplaneMode: false});
  await expectSyncStatus(aviator, 'Synced');
  await resumeApp(commander);
  await expect(getVisibleText(commander, '0 of 2 sharing')).toBeVisible();
  await expect(memberRow).toBeHidden();
});

test('grants board access on promotion and revokes it on demotion', async ({
  openDevice,
}) => {
  const {commander, aviator} = await openUnitDevices(openDevice);

  await clickButtons(
    commander,
    'Export and manage',
    'Manage unit',
    /^CW3 JRT Member/,
    'Make commander',
    'Promote',
  );
  await expect(getVisibleText(commander, 'Commander · Sharing')).toBeVisible();
  await resumeApp(aviator);
  await clickButtons(aviator, 'Open unit board');
  await expect(getVisibleText(aviator, '1 of 2 sharing')).toBeVisible();

  await clickButtons(commander, /^CW3 JRT/, 'Make member', 'Demote');
  await expect(getVisibleText(commander, 'Member · Sharing')).toBeVisible();
  await resumeApp(aviator);
  await expect(getVisibleText(aviator, 'For commanders only')).toBeVisible();
});

test('rejects the replaced join code of a removed member', async ({
  openDevice,
}) => {
  const {commander, aviator, joinCode} = await openUnitDevices(openDevice);

  await clickButtons(commander, 'Export and manage', 'Manage unit');
  await clickButtons(
    commander,
    /^CW3 JRT Member/,
    'Remove from unit',
    'Remove',
  );
  await expect(getVisibleText(commander, '1 member')).toBeVisible();
  await clickButtons(commander, 'Replace code', 'Replace');
  await expect(getVisibleText(commander, 'Code replaced')).toBeVisible();

  await resumeApp(aviator);
  await expect(
    getVisibleText(aviator, /^You are no longer in A Company/),
  ).toBeVisible();
  await submitJoinCode(aviator, joinCode);
  await expect(getVisibleText(aviator, 'Code not found')).toBeVisible();
});

test('deletes a removed member from the stored board while it is unfocused', async ({
  openDevice,
}) => {
  const {commander} = await openUnitDevices(openDevice);
  await clickButtons(commander, 'Export and manage', 'Manage unit');

  await clickButtons(
    commander,
    /^CW3 JRT Member/,
    'Remove from unit',
    'Remove',
  );
  await commander
    .getByText('Nobody is sharing yet')
    .waitFor({state: 'attached'});
  await setDeviceState(commander, {isAirplaneMode: true});
  await restartApp(commander);

  await expect(getVisibleText(commander, /^0 of 1 sharing/)).toBeVisible();
});

test('lets the owner leave after a transfer of ownership', async ({
  openDevice,
}) => {
  const {commander, aviator} = await openUnitDevices(openDevice);

  await clickButtons(commander, 'Back', 'Manage unit', /^CW3 JRT Member/);
  await clickButtons(commander, 'Hand over unit', 'Hand over');
  await clickButtons(commander, 'Back', 'Leave unit', 'Leave');

  await expect(getButton(commander, 'Create unit')).toBeVisible();
  await resumeApp(aviator);
  await expect(getVisibleText(aviator, /^You own this unit/)).toBeVisible();
});

test('reads and exports the sample board offline after a restart', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await signInDevice(page, TEST_LOGINS.commander);
  await clickButtons(page, 'Open unit board');
  await expect(getVisibleText(page, '20 of 24 sharing')).toBeVisible();

  await setDeviceState(page, {isAirplaneMode: true});
  await restartApp(page);
  await clickButtons(page, 'Open unit board');
  await expect(
    getVisibleText(page, /^You are offline. Board loaded: Today/),
  ).toBeVisible();
  await clickButtons(page, 'Export and manage', 'Export PDF');

  const {fileName, content} = await saveSharedFile(page);
  const {text} = await extractText(new Uint8Array(content), {mergePages: true});
  expect(fileName).toBe('Bladetime-readiness-B-Company-2027-01-08.pdf');
  expect(text).toContain('WO1 AK Lapsed UH-60M NVG · Was due 2 Jan 2027');
});
