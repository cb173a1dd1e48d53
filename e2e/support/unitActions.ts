import {JOIN_CODE_LENGTH} from '@bladetime/core';
import {expect, type Locator, type Page} from '@playwright/test';
import {getField} from './accountActions';
import {getButton, setDeviceState} from './deviceActions';

/** Creates a unit from the Unit screen, which opens its board, and returns the join code. */
export async function createUnit(page: Page, name: string): Promise<string> {
  await page.getByRole('radio', {name: 'Create'}).click();
  await getField(page, 'Unit name').fill(name);
  await getButton(page, 'Create unit').click();
  const label = await getButton(page, /^Share join code/).getAttribute(
    'aria-label',
  );
  return String(label).slice(-JOIN_CODE_LENGTH);
}

export async function submitJoinCode(page: Page, code: string): Promise<void> {
  await getField(page, 'Join code').fill(code);
  await getButton(page, 'Join unit').click();
}

export function getSharingSwitch(page: Page): Locator {
  return page.getByRole('switch', {name: 'Share my status'});
}

/** Resolves when the server has stored or deleted the snapshot. */
export async function toggleSharing(page: Page): Promise<void> {
  const response = page.waitForResponse(/\/units\/snapshot/);
  await getSharingSwitch(page).click();
  expect((await response).status()).toBe(204);
}

/** Returns to the foreground, which syncs on any screen. */
export async function resumeApp(page: Page): Promise<void> {
  await setDeviceState(page, {isForeground: false});
  await setDeviceState(page, {isForeground: true});
}

export async function clickButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}
