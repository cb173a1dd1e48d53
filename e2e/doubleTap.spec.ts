import type {Locator} from '@playwright/test';
import {buildAirframe, buildProfile, buildRule} from '../dev/testing/builders';
import {
  getButton,
  getField,
  getVisibleText,
  openSetting,
  openTab,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';
import {chooseHours, openNewFlight} from './support/flightActions';
import {submitProfileStep} from './support/setupActions';

/** An ignored tap changes nothing that can be awaited. A handled one writes and navigates within this delay. */
const TAP_EFFECT_DELAY_MS = 800;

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
  const tapHandle = await control.evaluateHandle((element, text) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    const secondTap = {isDispatched: false};
    const tapWhenRendered = () => {
      if (document.body.textContent?.includes(text)) {
        document
          .elementFromPoint(x + width / 2, y + height / 2)
          ?.dispatchEvent(new MouseEvent('click', {bubbles: true}));
        secondTap.isDispatched = true;
      } else {
        requestAnimationFrame(tapWhenRendered);
      }
    };
    tapWhenRendered();
    return secondTap;
  }, nextText);
  await control.click();
  await expect.poll(() => tapHandle.jsonValue()).toEqual({isDispatched: true});
  await control.page().waitForTimeout(TAP_EFFECT_DELAY_MS);
}

test('does not skip the starter rules on a double tap of Continue', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await submitProfileStep(page);
  await getField(page, 'Airframe name').fill('UH-60M');

  await doubleTap(getButton(page, 'Continue'), 'Skip for now');

  await expect(getButton(page, 'Confirm 5 minimums')).toBeVisible();
});

test('does not press the tab bar on a double tap of Save flight', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openTab(page, 'Flights');
  await openNewFlight(page);
  await chooseHours(page, 'NVG', '1.5');

  await doubleTap(getButton(page, 'Save flight'), 'Flight saved');

  await expect(getVisibleText(page, '1 entry · 1.5 h')).toBeVisible();
});

test('keeps the sheet open on a double tap of its row', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openSetting(page, 'Airframes');

  await doubleTap(getButton(page, /^UH-60M/), 'Edit airframe');

  await expect(getButton(page, 'Rename')).toBeVisible();
});
