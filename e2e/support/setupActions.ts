import type {Page} from '@playwright/test';
import {getButton, getField, getRadio} from './deviceActions';

/** Goes from Welcome to the airframes step of setup. */
export async function submitProfileStep(page: Page): Promise<void> {
  await getButton(page, 'Use offline').click();
  await getField(page, 'Initials').fill('JRT');
  await getRadio(page, 'August').click();
  await getButton(page, 'Continue').click();
}
