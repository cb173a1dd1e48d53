import type {LoginRequest} from '@bladetime/core';
import {expect, type Locator, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {getButton, getField, getRadio} from './deviceActions';

/** Tests share one server, so each uses an account of its own. */
export function buildCredentials(): LoginRequest {
  return {
    email: `aviator-${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct-password',
  };
}

/** The indicator on the Dashboard, or the status on the account card. */
export function getSyncStatus(page: Page): Locator {
  return getButton(page, /^Sync status: /);
}

export function expectSyncStatus(page: Page, status: string): Promise<void> {
  return expect(getSyncStatus(page)).toHaveAccessibleName(
    `Sync status: ${status}`,
  );
}

/** Starts on the Welcome screen, the Dashboard or Settings. */
export async function openSignIn(page: Page): Promise<void> {
  const welcomeButton = getButton(page, 'Sign in / create account');
  await expect(welcomeButton.or(getSyncStatus(page))).toBeVisible();
  if (await getSyncStatus(page).isVisible()) {
    await getSyncStatus(page).click();
    await getButton(page.getByRole('dialog'), /^Sign in/).click();
  } else {
    await welcomeButton.click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitCredentials(
  page: Page,
  {email, password}: LoginRequest,
  action: 'Sign in' | 'Create account',
): Promise<void> {
  await getRadio(page, action).click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, action).click();
}

/** Confirms the recovery code screen and returns its code. */
export async function saveRecoveryCode(page: Page): Promise<string> {
  const recoveryCode = await page.getByText(/^\w{4}(-\w{4}){4}$/).innerText();
  await getButton(page, 'I have saved it').click();
  return recoveryCode;
}

/** Creates an account from a device that has a profile, and waits for its upload. */
export async function registerDevice(
  page: Page,
  credentials = buildCredentials(),
) {
  await openSignIn(page);
  await submitCredentials(page, credentials, 'Create account');
  const recoveryCode = await saveRecoveryCode(page);
  await expectSyncStatus(page, 'Synced');
  return {...credentials, recoveryCode};
}

/** Signs in and waits for the first sync. The device or the account must have a profile. */
export async function signInDevice(
  page: Page,
  credentials: LoginRequest,
): Promise<void> {
  await openSignIn(page);
  await submitCredentials(page, credentials, 'Sign in');
  await expectSyncStatus(page, 'Synced');
}

/** Presses Sync now on the Dashboard or Settings, and waits until the run succeeds. */
export async function syncDevice(page: Page): Promise<void> {
  await getSyncStatus(page).click();
  const sheet = page.getByRole('dialog');
  await expect(getButton(sheet, 'Sync now')).toBeEnabled();
  const pullResponse = page.waitForResponse(/\/sync\/pull/);
  await getButton(sheet, 'Sync now').click();
  await pullResponse;
  await getButton(sheet, 'Close').click();
  await expectSyncStatus(page, 'Synced');
}
