import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../dev/testing/builders';
import {getButton, getVisibleText, openTab} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {chooseHours, getFlightRows, swipeLeft} from '../support/flightActions';
import {captureScreen, captureScreenAt} from './captureScreen';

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
  // Drops timeouts of 2 s or more, so that the toast is visible in all four screenshots.
  await page.evaluate(() => {
    const {setTimeout} = window;
    Object.assign(window, {
      setTimeout: (callback, delayMs = 0) =>
        delayMs < 2000 ? setTimeout(callback, delayMs) : 0,
    });
  });
  await getButton(page, 'Save flight').click();
  await expect(getVisibleText(page, 'Flight saved')).toBeVisible();
  await captureScreen(page, 'flights-saved');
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
  await page.getByLabel('Tail number').click();
  await captureScreen(page, 'flights-editor-long-text');
});
