import {buildFlight, buildProfile} from '../../dev/testing/builders';
import {getButton, getVisibleText, restartApp} from '../support/deviceActions';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('unreadable storage and loading', async ({openDevice}) => {
  const page = await openDevice({seed: {profile: buildProfile()}});
  await page.evaluate(() =>
    window.deviceControls.storage.setMany({
      'records/flight/2027-01': '[{"record":',
    }),
  );
  await restartApp(page);
  await expect(
    getVisibleText(page, 'Your logbook could not be read'),
  ).toBeVisible();
  await captureScreen(page, 'recovery-unreadable');

  await page.evaluate(() => {
    window.deviceControls.storage.getAllKeys = () => new Promise(() => {});
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(page, 'recovery-loading');
});

test('newer format version', async ({openDevice}) => {
  const page = await openDevice({seed: {profile: buildProfile()}});
  await page.evaluate(() =>
    window.deviceControls.storage.setMany({formatVersion: '99'}),
  );
  await restartApp(page);
  await getVisibleText(page, /^Update Bladetime/)
    .first()
    .waitFor();
  await captureScreen(page, 'recovery-newer-format');
});

test.describe('render error', () => {
  test.use({expectedConsoleMessage: /Cannot read properties of null/});

  test('recovery screen', async ({openDevice}) => {
    const damagedFlight = Object.assign(buildFlight(), {durationTenths: null});
    const page = await openDevice({
      seed: {profile: buildProfile(), flights: [damagedFlight]},
    });
    await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
    await captureScreen(page, 'recovery-render-error');
  });
});
