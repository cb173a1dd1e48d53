import type {Locator, Page} from '@playwright/test';
import {getButton, openTab} from './deviceActions';

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', {name, exact: true});
}

export function getTextField(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

export async function openSetting(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${title}`)).click();
}

/** Goes from Welcome to the airframes step of setup. */
export async function submitProfileStep(page: Page): Promise<void> {
  await getButton(page, 'Use offline').click();
  await getTextField(page, 'Initials').fill('JRT');
  await getRadio(page, 'August').click();
  await getButton(page, 'Continue').click();
}
