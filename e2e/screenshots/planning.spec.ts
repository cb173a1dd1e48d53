import {buildPreviewLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildDeadline,
  buildFlight,
  buildOpeningTotal,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {registerDevice, signInDevice} from '../support/accountActions';
import {
  clickButtons,
  fillFields,
  getButton,
  getVisibleText,
  openSetting,
  openTab,
  resumeApp,
} from '../support/deviceActions';
import {test, TODAY} from '../support/fixtures';
import {captureScreen, captureScreenAt} from './captureScreen';

const LONG_NAME = 'Underwater egress and sea survival class';

function buildLongTextSeed() {
  const airframe = buildAirframe({name: 'MH-60M DAP BLOCK III'});
  const airframeId = airframe.id;
  return {
    profile: buildProfile(),
    airframes: [airframe],
    rules: [buildRule({airframeId, name: LONG_NAME, dutyPositions: ['PC']})],
    flights: [buildFlight({airframeId, durationTenths: {nvg: 10}})],
    deadlines: [buildDeadline({name: LONG_NAME, dueDate: '2025-11-30'})],
    openingTotals: [
      buildOpeningTotal({
        airframeId,
        durationTenths: {day: 123_456, nvg: 45_678, hood: 9876, combat: 23_456},
      }),
    ],
  };
}

/** A listener that throws makes the stand-in's `replaceSchedule` reject. */
function rejectNotificationScheduling(page) {
  return page.evaluate(() => {
    window.deviceControls.deviceStore.subscribe((state, previousState) => {
      if (
        state.scheduledNotifications !== previousState.scheduledNotifications
      ) {
        throw new Error('replaceSchedule failed');
      }
    });
  });
}

test('forecast', async ({openDevice}) => {
  const page = await openDevice({seed: buildPreviewLogbook(TODAY)});
  await getButton(page, 'Forecast').waitFor();
  await captureScreen(page, 'planning-dashboard');
  await getButton(page, 'Forecast').click();
  await captureScreen(page, 'planning-forecast');
  await captureScreenAt(
    getButton(page, /^NVG evaluation/),
    'planning-forecast-timeline',
  );
  await page.getByText('Still to fly').click();
  await captureScreenAt(
    getButton(page, /Lapsed$/),
    'planning-forecast-requirements',
  );
});

test('deadlines', async ({openDevice}) => {
  const page = await openDevice({seed: buildPreviewLogbook(TODAY)});
  await captureScreenAt(
    getButton(page, /^NVG evaluation/),
    'planning-dashboard-deadlines',
  );
  await getButton(page, 'Manage deadlines').click();
  await captureScreen(page, 'planning-deadlines');
  await getButton(page, /^Flight physical/).click();
  await captureScreen(page, 'planning-deadline');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'planning-deadline-editor');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'planning-deadline-delete');
});

test('deadline that does not repeat', async ({openDevice}) => {
  const deadlines = [buildDeadline({name: 'Dunker', repeatMonths: null})];
  const page = await openDevice({seed: {profile: buildProfile(), deadlines}});
  await getButton(page, 'Forecast').waitFor();
  await captureScreen(page, 'planning-dashboard-deadline-only');
  await getButton(page, 'Forecast').click();
  await captureScreen(page, 'planning-forecast-nothing-due');
  await page.getByText('Still to fly').click();
  await captureScreenAt(
    page.getByText('No hours outstanding'),
    'planning-forecast-no-requirements',
  );

  await clickButtons(page, 'Back', 'Manage deadlines', 'Mark done: Dunker');
  await captureScreen(page, 'planning-finish-deadline');
  await clickButtons(page, 'Cancel', 'Add deadline', 'Save deadline');
  await captureScreen(page, 'planning-deadline-error');
});

test('deadline deleted on another device', async ({openDevice}) => {
  const deadlines = [buildDeadline({name: 'Dunker'})];
  const phone = await openDevice({seed: {profile: buildProfile(), deadlines}});
  const tablet = await openDevice();
  await signInDevice(tablet, await registerDevice(phone));
  await clickButtons(phone, /^Dunker/);
  const push = tablet.waitForResponse(/\/sync\/push/);
  await clickButtons(tablet, /^Dunker/, 'Edit', 'Delete', 'Delete deadline');
  await push;
  await resumeApp(phone);
  await getVisibleText(phone, 'No longer tracked').waitFor();
  await captureScreen(phone, 'planning-deadline-deleted');
});

test('reminders', async ({openDevice}) => {
  const page = await openDevice({seed: buildPreviewLogbook(TODAY)});
  await openSetting(page, 'Reminders');
  await captureScreen(page, 'planning-reminders-off');
  await page.getByRole('switch').click();
  await captureScreen(page, 'planning-reminders');
  await resumeApp(page, {hasNotificationPermission: false});
  await captureScreen(page, 'planning-reminders-blocked');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'planning-settings');
});

test('reminder scheduling failure', async ({openDevice}) => {
  const page = await openDevice({seed: buildPreviewLogbook(TODAY)});
  await openSetting(page, 'Reminders');
  await rejectNotificationScheduling(page);
  await page.getByRole('switch').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'planning-reminders-failed');
  await getButton(page, 'Back').click();
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'planning-dashboard-reminders-failed');
});

test('opening totals', async ({openDevice}) => {
  const page = await openDevice({seed: buildPreviewLogbook(TODAY)});
  await openSetting(page, 'Opening totals');
  await captureScreen(page, 'planning-totals');
  await getButton(page, /^UH-72A/).click();
  await fillFields(page, {Hood: '42.5', Day: '310.2'});
  await captureScreen(page, 'planning-total-editor');
  await fillFields(page, {Combat: '400'});
  await getButton(page, 'Save opening total').click();
  await captureScreenAt(
    page.getByText(/^Combat cannot/),
    'planning-total-error',
  );
});

test('empty states', async ({openDevice}) => {
  const page = await openDevice({
    seed: {profile: buildProfile(), airframes: [buildAirframe()]},
  });
  await getButton(page, 'Forecast').click();
  await captureScreen(page, 'planning-forecast-empty');
  await getButton(page, 'Reminders').click();
  await captureScreen(page, 'planning-reminders-empty');
  await getButton(page, 'Add deadlines').click();
  await captureScreen(page, 'planning-deadlines-empty');
});

test('no airframes', async ({openDevice}) => {
  const page = await openDevice({seed: {profile: buildProfile()}});
  await openSetting(page, 'Opening totals');
  await captureScreen(page, 'planning-totals-no-airframes');
  await clickButtons(page, 'Back', /^Minimums/);
  await captureScreen(page, 'minimums-no-airframes');
});

test('long deadline and rule names', async ({openDevice}) => {
  const page = await openDevice({seed: buildLongTextSeed()});
  await getButton(page, 'Forecast').click();
  await captureScreen(page, 'planning-long-forecast');
  await getButton(page, /Lapsed/).click();
  await captureScreen(page, 'planning-long-deadline');
  await getButton(page, 'Mark done').click();
  await captureScreen(page, 'planning-long-mark-done');
});

test('long airframe name and large totals', async ({openDevice}) => {
  const page = await openDevice({seed: buildLongTextSeed()});
  await openSetting(page, 'Opening totals');
  await captureScreen(page, 'planning-long-totals');
  await getButton(page, /^MH-60M/).click();
  await captureScreen(page, 'planning-long-total-editor');
});
