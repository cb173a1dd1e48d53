import type {Page} from '@playwright/test';
import {
  buildAirframe,
  buildDeadline,
  buildProfile,
} from '../dev/testing/builders';
import {
  expectSyncStatus,
  registerDevice,
  signInDevice,
} from './support/accountActions';
import {
  chooseFile,
  clickButtons,
  fillFields,
  getButton,
  getField,
  getVisibleText,
  openSetting,
  openTab,
  resumeApp,
  saveSharedFile,
  setDeviceState,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {createUnit, submitJoinCode, toggleSharing} from './support/unitActions';

const seed = {profile: buildProfile(), airframes: [buildAirframe()]};

async function enterRecords(page: Page, amberDays: string, dayHours: string) {
  await openSetting(page, 'Deadlines');
  await getButton(page, 'Add Flight physical').click();
  await fillFields(page, {'Amber days': amberDays});
  await clickButtons(page, 'Save deadline', 'Back');

  await openSetting(page, 'Opening totals');
  await getButton(page, /^UH-60M/).click();
  await fillFields(page, {Day: dayHours, Hood: '70'});
  await clickButtons(page, 'Save opening total', 'Back');
  await openTab(page, 'Dashboard');
}

async function expectRecords(page: Page, expectedDayHours: string) {
  await expect(getButton(page, /^Flight physical, Current/)).toBeVisible();
  await openSetting(page, 'Opening totals');
  await getButton(page, /^UH-60M/).click();
  await expect(getField(page, 'Day')).toHaveValue(expectedDayHours);
}

test('resolves sync conflicts of a deadline and an opening total', async ({
  openDevice,
}) => {
  const firstPage = await openDevice({seed});
  const secondPage = await openDevice();
  await signInDevice(secondPage, await registerDevice(firstPage));
  await setDeviceState(secondPage, {isAirplaneMode: true});
  await enterRecords(firstPage, '60', '800');
  await enterRecords(secondPage, '45', '900');
  await expectSyncStatus(firstPage, 'Synced');

  await setDeviceState(secondPage, {isAirplaneMode: false});
  for (const difference of [
    /This device: 45\sdays\. Other device: 60\sdays/,
    /This device: 970\.0\. Other device: 870\.0/,
  ]) {
    await expect(secondPage.getByLabel(difference).first()).toBeVisible();
    await getButton(secondPage, /^Keep (the )?other/).click();
  }

  await expectSyncStatus(secondPage, 'Synced');
  await expectRecords(secondPage, '800.0');
});

test('restores a deadline and an opening total from a backup', async ({
  openDevice,
}) => {
  const sourcePage = await openDevice({seed});
  await enterRecords(sourcePage, '60', '800');
  await openSetting(sourcePage, 'Export all');
  await getButton(sourcePage, 'Save backup').click();
  const {fileName, content} = await saveSharedFile(sourcePage);

  const page = await openDevice();
  await chooseFile(getButton(page, 'Restore a backup'), fileName, content);

  await expectRecords(page, '800.0');
});

test('shows a deadline on the unit board until it is made private', async ({
  openDevice,
}) => {
  const commander = await openDevice({seed});
  await registerDevice(commander);
  await clickButtons(commander, 'Unit');
  const joinCode = await createUnit(commander, 'A Company');
  const deadlines = [buildDeadline(), buildDeadline({name: 'Dunker'})];
  const aviator = await openDevice({seed: {...seed, deadlines}});
  await registerDevice(aviator);
  await clickButtons(aviator, 'Unit');
  await submitJoinCode(aviator, joinCode);
  await toggleSharing(aviator);
  await resumeApp(commander);
  await clickButtons(commander, /^CW3 JRT/);
  await expect(getVisibleText(commander, 'Flight physical')).toBeVisible();

  await clickButtons(aviator, 'Back', /^Flight physical/, 'Edit');
  await aviator.getByRole('switch', {name: 'Keep private'}).click();
  const snapshotResponse = aviator.waitForResponse(/\/units\/snapshot/);
  await clickButtons(aviator, 'Save deadline');
  await snapshotResponse;
  await resumeApp(commander);

  await expect(getVisibleText(commander, 'Flight physical')).toBeHidden();
  await expect(getVisibleText(commander, 'Dunker')).toBeVisible();
});
