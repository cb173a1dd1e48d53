import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {
  buildCredentials,
  expectSyncStatus,
  getSyncStatus,
  openSignIn,
  registerDevice,
  saveRecoveryCode,
  submitCredentials,
} from '../support/accountActions';
import {
  getButton,
  getVisibleText,
  setDeviceState,
  waitForToastHidden,
} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {captureScreen} from './captureScreen';

test('sync sheet', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY, 2500)});
  await getSyncStatus(page).click();
  await captureScreen(page, 'sync-local-only');
  await getButton(page, 'Close').click();

  // The first push passes and the second is never answered. The later route takes precedence.
  await page.route(/\/sync\/push/, () => {});
  await page.route(/\/sync\/push/, route => route.continue(), {times: 1});
  await openSignIn(page);
  await submitCredentials(page, buildCredentials(), 'Create account');
  await saveRecoveryCode(page);
  await getSyncStatus(page).click();
  await expect(getVisibleText(page, /^Uploaded 1,000/)).toBeVisible();
  await captureScreen(page, 'sync-progress');
  // A second run is queued behind the first, and each ends at the 10 s request timeout.
  await expect(getVisibleText(page, /took too long/)).toBeVisible({
    timeout: 40_000,
  });
  await setDeviceState(page, {isAirplaneMode: true});
  await captureScreen(page, 'sync-pending');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'sync-indicator');
});

test('synced, failed, offline and expired session', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY, 30)});
  await registerDevice(page);
  await getSyncStatus(page).click();
  await waitForToastHidden(page);
  await captureScreen(page, 'sync-synced');

  await page.route(/\/sync\/pull/, route => route.fulfill({status: 503}), {
    times: 1,
  });
  await getButton(page, 'Sync now').click();
  await expect(getVisibleText(page, /retries automatically/)).toBeVisible();
  await captureScreen(page, 'sync-failed');

  await setDeviceState(page, {isAirplaneMode: true});
  await captureScreen(page, 'sync-offline');

  await page.route(/\/sync\/pull/, route =>
    route.continue({
      headers: {...route.request().headers(), authorization: ''},
    }),
  );
  await setDeviceState(page, {isAirplaneMode: false});
  await expect(getVisibleText(page, /signed this phone out/)).toBeVisible();
  await captureScreen(page, 'sync-signed-out');
});

test('rejected records', async ({openDevice}) => {
  // The server rejects a mission of more than 60 characters.
  const mission = 'x'.repeat(61);
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe()],
      flights: [
        buildFlight({mission}),
        buildFlight({mission, date: '2027-01-05', deleted: true}),
      ],
    },
  });
  await openSignIn(page);
  await submitCredentials(page, buildCredentials(), 'Create account');
  await saveRecoveryCode(page);
  await expectSyncStatus(page, 'Needs attention');
  await getSyncStatus(page).click();
  await waitForToastHidden(page);
  await captureScreen(page, 'sync-rejected');
});

test('conflict sheet', async ({openDevice}) => {
  const longAirframe = buildAirframe({name: 'EXPERIMENTAL TILT-20'});
  const shared = {
    profile: buildProfile(),
    airframes: [buildAirframe(), longAirframe],
  };
  const rule = buildRule({
    updatedAt: new Date('2027-01-04T16:20').toISOString(),
  });
  const flight = buildFlight({
    durationTenths: {day: 25, hood: 8},
    tags: ['Hoist', 'MEDEVAC'],
    updatedAt: new Date(`${TODAY}T09:05`).toISOString(),
  });
  const longFlight = buildFlight({
    date: '2027-01-02',
    airframeId: longAirframe.id,
    mission: 'Multi-ship air assault rehearsal with external loads at dusk',
    updatedAt: new Date('2027-01-03T21:45').toISOString(),
    tags: Array.from({length: 10}, (_, index) => `Table ${index + 1}`),
  });
  const credentials = await registerDevice(
    await openDevice({
      seed: {...shared, rules: [rule], flights: [flight, longFlight]},
    }),
  );
  const page = await openDevice({
    seed: {
      ...shared,
      rules: [buildRule({id: rule.id, deleted: true})],
      flights: [
        buildFlight({
          id: flight.id,
          durationTenths: {day: 23, hood: 8},
          tags: ['Hoist'],
          updatedAt: new Date(`${TODAY}T08:12`).toISOString(),
        }),
        {
          ...longFlight,
          editIds: ['local'],
          mission: 'Service',
          tags: [],
          updatedAt: new Date('2027-01-07T18:30').toISOString(),
        },
      ],
    },
  });
  await openSignIn(page);
  await submitCredentials(page, credentials, 'Sign in');

  await getButton(page, 'Decide later').click();
  await expectSyncStatus(page, 'Needs attention');
  await getSyncStatus(page).click();
  await waitForToastHidden(page);
  await captureScreen(page, 'sync-needs-attention');
  await getButton(page, /^3 entries changed/).click();
  for (const name of ['deleted', 'flight', 'long-text']) {
    await expect(getButton(page, 'Keep the other')).toBeEnabled();
    await waitForToastHidden(page);
    await captureScreen(page, `sync-conflict-${name}`);
    await getButton(page, 'Keep the other').click();
  }
  await expectSyncStatus(page, 'Synced');
});
