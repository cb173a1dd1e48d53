import {TEST_LOGINS} from '../../dev/testLogins';
import {signInDevice} from '../support/accountActions';
import {getButton, openTab, waitForToastHidden} from '../support/deviceActions';
import {expect, test} from '../support/fixtures';
import {chooseHours} from '../support/flightActions';

const OUTPUT_DIRECTORY = `${__dirname}/../../output/screenshots/store`;

// 1290 × 2796 pixels, the App Store's size for a large iPhone.
test.use({viewport: {width: 430, height: 932}, deviceScaleFactor: 3});

async function captureStoreImage(page, name, expectedButtonName) {
  await expect(getButton(page, expectedButtonName).first()).toBeVisible();
  await waitForToastHidden(page);
  await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.png`});
}

test('aviator store images', async ({openDevice}) => {
  const page = await openDevice();
  await signInDevice(page, TEST_LOGINS.aviator);
  await captureStoreImage(page, 'dashboard', /^NVG/);

  await page.emulateMedia({colorScheme: 'dark'});
  await getButton(page, /^NVG.*20 days/).click();
  await captureStoreImage(page, 'currency-detail', /Counts through/);
  await page.emulateMedia({colorScheme: 'light'});
  await getButton(page, 'Back').click();

  await openTab(page, 'Reports');
  await captureStoreImage(page, 'reports', /^Day/);

  await getButton(page, 'New Flight').click();
  await chooseHours(page, 'Day', '0.5');
  await chooseHours(page, 'NVG', '1.5');
  await captureStoreImage(page, 'flight-editor', 'Save flight');
});

test('commander store image', async ({openDevice}) => {
  const page = await openDevice();
  await signInDevice(page, TEST_LOGINS.commander);
  await getButton(page, 'Open unit board').click();
  await captureStoreImage(page, 'unit-board', /^CW3 JRT/);
});

test.describe('iPad', () => {
  test.use({deviceScaleFactor: 2});

  test('aviator store images', async ({openDevice}) => {
    const page = await openDevice();
    await signInDevice(page, TEST_LOGINS.aviator);
    // 2064 × 2752 pixels. Set after launch, because a wide window would start in the phone frame.
    await page.setViewportSize({width: 1032, height: 1376});
    await captureStoreImage(page, 'ipad-dashboard', /^NVG/);

    await openTab(page, 'Reports');
    await captureStoreImage(page, 'ipad-reports', /^Day/);
  });
});
