import type {Locator} from '@playwright/test';
import {buildAirframe, buildProfile, buildRule} from '../dev/testing/builders';
import {getButton, getVisibleText, openTab} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {chooseHours} from './support/flightActions';
import {
  getTextField,
  openSetting,
  submitProfileStep,
} from './support/setupActions';

/** Long enough for a press that got through to finish its write and navigation. */
const SETTLE_DELAY_MS = 800;

const seed = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  rules: [buildRule()],
};

/**
 * Taps `control`, then the same position in the first frame that has `nextText`. The second tap is
 * dispatched in the page, because a round trip from the test can outlast the double-tap timeout.
 */
async function doubleTap(control: Locator, nextText: string) {
  await control.evaluate((element, text) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    const tapWhenRendered = () => {
      if (document.body.textContent?.includes(text)) {
        document
          .elementFromPoint(x + width / 2, y + height / 2)
          ?.dispatchEvent(new MouseEvent('click', {bubbles: true}));
      } else {
        requestAnimationFrame(tapWhenRendered);
      }
    };
    tapWhenRendered();
  }, nextText);
  await control.click();
  await control.page().waitForTimeout(SETTLE_DELAY_MS);
}

test('a double tap on Continue does not skip the starter rules', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await submitProfileStep(page);
  await getTextField(page, 'Airframe name').fill('UH-60M');

  await doubleTap(getButton(page, 'Continue'), 'Skip for now');

  await expect(getButton(page, 'Confirm 5 minimums')).toBeVisible();
});

test('a double tap on Save flight does not press the tab bar', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openTab(page, 'Flights');
  await getButton(page, 'New Flight').last().click();
  await chooseHours(page, 'NVG', '1.5');

  await doubleTap(getButton(page, 'Save flight'), 'Flight saved');

  await expect(getVisibleText(page, '1 entry · 1.5 h')).toBeVisible();
});

test('a double tap on a row leaves its sheet open', async ({openDevice}) => {
  const page = await openDevice({seed});
  await openSetting(page, 'Airframes');

  await doubleTap(getButton(page, /^UH-60M/), 'Edit airframe');

  await expect(getButton(page, 'Rename')).toBeVisible();
});
