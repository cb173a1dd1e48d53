import type {Locator, Page} from '@playwright/test';
import {getButton, getRadio} from './deviceActions';

const SWIPE_DISTANCE = 140;

export function getFlightRows(page: Page): Locator {
  return getButton(page, /^\d+ \w{3} \d{4}, /);
}

/** Presses the floating button. An empty state has an earlier button of the same name. */
export function openNewFlight(page: Page): Promise<void> {
  return getButton(page, 'New Flight').last().click();
}

/** Expands the quick values of `category` in the editor and presses `hours`. */
export async function chooseHours(
  page: Page,
  category: string,
  hours: string,
): Promise<void> {
  await getButton(page, `${category} quick values`).click();
  await getRadio(page, hours).click();
}

export async function swipeLeft(row: Locator): Promise<void> {
  const {mouse} = row.page();
  await row.hover();
  const center = await row.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return {x: x + width / 2, y: y + height / 2};
  });
  await mouse.down();
  await mouse.move(center.x - SWIPE_DISTANCE, center.y, {steps: 10});
  await mouse.up();
}
