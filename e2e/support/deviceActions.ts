import {expect, type Locator, type Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import type {DeviceState} from '../../dev/services/deviceState';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', {name, exact: true});
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', {name, exact: true});
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', {name: label, exact: true});
}

/** Unlike `getByText`, ignores the screens that are mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, {exact: true})
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function clickButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name}).click();
}

export async function openSetting(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${title}`)).click();
}

export function setDeviceState(
  page: Page,
  changes: Partial<DeviceState>,
): Promise<void> {
  return page.evaluate(
    state => window.deviceControls.deviceStore.setState(state),
    changes,
  );
}

export function getDeviceState(page: Page): Promise<DeviceState> {
  return page.evaluate(() => window.deviceControls.deviceStore.getState());
}

/** Moves the app to the background and, with `changes` applied, back to the foreground, which starts a sync. */
export async function resumeApp(
  page: Page,
  changes?: Partial<DeviceState>,
): Promise<void> {
  await setDeviceState(page, {isForeground: false});
  await setDeviceState(page, {...changes, isForeground: true});
}

/** `now` is local time. */
export function resumeAppAt(page: Page, now: string): Promise<void> {
  return resumeApp(page, {clockOffsetMs: new Date(now).getTime() - Date.now()});
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await page.waitForFunction(() => Boolean(window.deviceControls));
}

/** Clicks `button` and answers the file picker that it opens. */
export async function chooseFile(
  button: Locator,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Accepts the share sheet and returns the file that it offered. */
export async function saveSharedFile(
  page: Page,
): Promise<{fileName: string; content: Buffer}> {
  const saveButton = getButton(
    page.getByRole('dialog', {name: 'Share sheet'}),
    'Save file',
  );
  await expect(saveButton).toBeVisible({timeout: 60_000});
  const downloadEvent = page.waitForEvent('download');
  await saveButton.click();
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

export function waitForToastHidden(page: Page): Promise<void> {
  return page.getByRole('alert').waitFor({state: 'hidden'});
}
