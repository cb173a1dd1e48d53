import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../dev/testing/builders';
import {
  clickButtons,
  getButton,
  getField,
  getRadio,
  getVisibleText,
  openTab,
  setDeviceState,
} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {chooseHours, getFlightRows, swipeLeft} from '../support/flightActions';
import {captureScreen, captureScreenAt} from './captureScreen';
import {disableToastTimeout} from './disableToastTimeout';

test('flight editor', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await getButton(page, 'New Flight').last().click();
  await captureScreen(page, 'flights-editor-new');
  await page.getByRole('textbox', {name: 'Day'}).fill('0.8');
  await chooseHours(page, 'NVG', '1.5');
  await captureScreen(page, 'flights-editor');

  await page.getByRole('radio', {name: 'UH-72A'}).click();
  for (const category of ['Simulator', 'Combat', 'Hood']) {
    await getButton(page, `Add ${category} time`).click();
    await page.getByRole('radio', {name: '0.5'}).click();
  }
  await page.getByRole('radio', {name: 'None'}).click();
  await captureScreen(page, 'flights-editor-overlays');

  await page.getByRole('radio', {name: 'UH-60M'}).click();
  await page.getByRole('checkbox', {name: 'Hoist'}).click();
  await captureScreenAt(page.getByLabel('Remarks'), 'flights-editor-details');

  await getButton(page, /^Keeps/).click();
  await captureScreen(page, 'flights-editor-effects');
});

test('discarding and saving', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await getButton(page, 'New Flight').click();
  await chooseHours(page, 'NVG', '1.5');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'flights-editor-discard');

  await getButton(page, 'Keep editing').click();
  await disableToastTimeout(page);
  await setDeviceState(page, {isStorageFull: true});
  await getButton(page, 'Save flight').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'flights-editor-save-failed');

  await setDeviceState(page, {isStorageFull: false});
  await clickButtons(page, 'Yesterday', 'Save and add another');
  await expect(getButton(page, 'Save and add another')).toBeDisabled();
  await captureScreen(page, 'flights-editor-follow-up');

  await chooseHours(page, 'Day', '1.0');
  await getButton(page, 'Save flight').click();
  await expect(getVisibleText(page, 'Flight saved')).toBeVisible();
  await captureScreen(page, 'flights-saved');
});

test('custom values and invalid values', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await getButton(page, 'New Flight').click();
  await clickButtons(page, 'Other duty position', 'Other mission');
  await captureScreenAt(
    getField(page, 'Custom duty position'),
    'flights-editor-custom',
  );

  await clickButtons(page, 'Date: Today, 8 Jan', '9 Jan 2027');
  await chooseHours(page, 'Day', '1.0');
  await getButton(page, 'Add Actual instrument time').click();
  await getRadio(page, '2.0').click();
  await getButton(page, 'Save flight').click();
  await captureScreenAt(
    getVisibleText(page, 'The date cannot be in the future.'),
    'flights-editor-future-date',
  );
  await captureScreenAt(
    getVisibleText(page, /^Hood and actual together/),
    'flights-editor-row-error',
  );
});

test('editing a stored flight', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(page, 'Flights');
  await getButton(page, /^4 Jan 2027/).click();
  await captureScreen(page, 'flights-editor-simulator');

  await getButton(page, 'Close').click();
  await getButton(page, /^18 Dec 2026/).click();
  await getRadio(page, 'UH-60M').click();
  await captureScreen(page, 'flights-editor-lapse');
});

test('filters', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(page, 'Reports');
  await getButton(page, /^Gunnery/).click();
  await getButton(page, 'Airframe: All airframes').click();
  await captureScreen(page, 'flights-list-airframes');

  await getRadio(page, 'UH-60M').click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await captureScreen(page, 'flights-list-filtered');
});

test('flight list', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(page, 'Flights');
  await captureScreen(page, 'flights-list');

  await swipeLeft(getFlightRows(page).nth(1));
  await captureScreen(page, 'flights-list-swiped');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'flights-list-delete');

  await getButton(page, 'Cancel').click();
  await page.getByLabel('Search flights').click();
  await page.keyboard.type('Chinook');
  await captureScreen(page, 'flights-list-no-results');

  await getButton(page, 'Show all flights').click();
  await getButton(page, 'Dates: All dates').click();
  await captureScreen(page, 'flights-list-date-range');
});

test('fresh profile after midnight', async ({openDevice}) => {
  const page = await openDevice({
    seed: {profile: buildProfile()},
    now: `${TODAY}T01:30:00`,
  });
  await openTab(page, 'Flights');
  await captureScreen(page, 'flights-list-empty');

  await getButton(page, 'New Flight').first().click();
  await getButton(page, 'Save flight').click();
  await captureScreen(page, 'flights-editor-errors');
});

test('long text', async ({openDevice}) => {
  const airframe = buildAirframe({name: 'MH-47G BLOCK II SOAR'});
  const flight = buildFlight({
    airframeId: airframe.id,
    mission: 'Combined arms live fire exercise with joint terminal control',
    dutyPosition: 'AIR MISSION COMMANDR',
    durationTenths: {day: 104, nightUnaided: 12, nvg: 35, hood: 8, combat: 151},
    tags: [
      'Air assault',
      'Sling load',
      'Gunnery',
      'Hoist',
      'MEDEVAC',
      'Fast rope',
      'Overwater',
      'Mountain',
      'Formation',
      'Degraded visual environment',
    ],
  });
  const page = await openDevice({
    seed: {profile: buildProfile(), airframes: [airframe], flights: [flight]},
  });
  await openTab(page, 'Flights');
  await captureScreen(page, 'flights-list-long-text');

  await getFlightRows(page).click();
  await captureScreen(page, 'flights-editor-long-airframe');
  await page.getByLabel('Tail number').click();
  await captureScreen(page, 'flights-editor-long-text');
});
