import {JOIN_CODE_LENGTH} from '@bladetime/core';
import {expect, type Locator, type Page} from '@playwright/test';
import {getButton, getField, getRadio} from './deviceActions';

/** Creates a unit from the Unit screen, which opens its board, and returns the join code. */
export async function createUnit(page: Page, name: string): Promise<string> {
  await getRadio(page, 'Create').click();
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
