import {expect, type Page} from '@playwright/test';
import {getField} from './accountActions';
import {getDeviceState} from './deviceActions';

export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

export async function expectNotificationBodies(
  page: Page,
  expectedBodies: string[],
): Promise<void> {
  await expect
    .poll(async () =>
      (await getDeviceState(page)).scheduledNotifications.map(({body}) => body),
    )
    .toEqual(expectedBodies);
}
