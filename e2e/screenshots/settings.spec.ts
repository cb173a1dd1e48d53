import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildOpeningTotal,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {
  getButton,
  getField,
  getRadio,
  getVisibleText,
  openSetting,
  openTab,
  restartApp,
  waitForToastHidden,
} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {captureScreen, captureScreenAt} from './captureScreen';

test('settings', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-list');
  await captureScreenAt(getButton(page, 'About'), 'settings-list-end');
  for (const title of ['Profile', 'About']) {
    await openSetting(page, title);
    await captureScreen(page, `settings-${title.toLowerCase()}`);
    await getButton(page, 'Back').click();
  }

  await openSetting(page, 'Airframes');
  await captureScreen(page, 'settings-airframes');
  await getButton(page, /^UH-72A/).click();
  await captureScreen(page, 'settings-airframe-editor');
  await getField(page, 'Name').fill('uh60m');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'settings-airframe-merge');
  await getButton(page, 'Merge').click();
  await getButton(page, /^UH-60M/).click();
  await getButton(page, 'Delete').click();
  await waitForToastHidden(page);
  await captureScreen(page, 'settings-airframe-delete');
  await getButton(page, 'Delete airframe').click();
  await expect(getVisibleText(page, 'No airframes yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await waitForToastHidden(page);
  await captureScreen(page, 'settings-airframes-empty');

  await getButton(page, 'Back').click();
  await openSetting(page, 'Appearance');
  await captureScreen(page, 'settings-appearance');
});

test('period start month', async ({openDevice}) => {
  const periodOverrides = [
    {periodStart: '2026-08-01', requiredAmount: 0, note: ''},
  ];
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe()],
      rules: [buildPeriodRule({periodOverrides})],
    },
  });
  await openSetting(page, 'Profile');
  await getRadio(page, 'Commander').click();
  await getRadio(page, 'November').click();
  await captureScreenAt(
    getVisibleText(page, /over the new dates/),
    'settings-profile-period-changed',
  );
  await getButton(page, 'Save profile').click();
  await captureScreen(page, 'settings-profile-period-dialog');
});

test('new airframe and starter minimums', async ({openDevice}) => {
  const longAirframe = buildAirframe({name: 'MH-47G BLOCK II SOAR'});
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe(), longAirframe],
      openingTotals: [buildOpeningTotal({airframeId: longAirframe.id})],
    },
  });
  await openSetting(page, 'Airframes');
  await captureScreen(page, 'settings-airframes-long-text');
  await getButton(page, 'Add airframe').click();
  await captureScreen(page, 'settings-add-airframe');

  await restartApp(page);
  await openSetting(page, 'Minimums');
  await getButton(page, 'Choose starter minimums').click();
  await captureScreen(page, 'minimums-starter');
});

test('minimums', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openSetting(page, 'Minimums');
  await captureScreen(page, 'minimums-list');
  await getButton(page, /^NVG, /).click();
  await captureScreen(page, 'minimums-editor');
  await getField(page, 'Name').fill('');
  await getField(page, 'Hours required').fill('0');
  await captureScreenAt(getRadio(page, 'Hours'), 'minimums-editor-errors');
});

test('minimums with long text or none', async ({openDevice}) => {
  const airframe = buildAirframe({name: 'MH-47G BLOCK II SOAR'});
  const rule = buildRule({
    airframeId: airframe.id,
    name: 'Overwater night hoist with a live load',
    measurementUnit: 'events',
    requiredAmount: 2,
    minEventTenths: 15,
    tag: 'Overwater hoist',
    dutyPositions: ['PC', 'IP'],
    similarAirframeIds: ['UH60M'],
    simulatorCreditTenths: 30,
  });
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe(), airframe],
      rules: [rule],
    },
  });
  await openSetting(page, 'Minimums');
  await captureScreen(page, 'minimums-empty');
  await getRadio(page, airframe.name).click();
  await captureScreen(page, 'minimums-long-text');
  await getButton(page, /^Overwater night/).click();
  await getButton(page, 'Increase Simulator credit').click();
  await captureScreen(page, 'minimums-more-options');
});
