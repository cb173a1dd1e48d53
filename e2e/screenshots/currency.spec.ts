import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildFlight,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {
  clickButtons,
  fillFields,
  getButton,
  getRadio,
  getVisibleText,
  openSetting,
  restartApp,
} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {captureScreen, captureScreenAt} from './captureScreen';

async function captureDetail(page, itemLabel, name) {
  await getButton(page, itemLabel).first().click();
  await expect(getVisibleText(page, 'Flights that count')).toBeVisible();
  await captureScreen(page, `currency-detail-${name}`);
}

test('sample logbook', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await expect(getVisibleText(page, 'Readiness')).toBeVisible();
  await captureScreen(page, 'currency-dashboard');
  await captureDetail(page, /^NVG, Due soon/, 'due-soon');
  await getButton(page, 'Back').click();
  await captureDetail(page, /^Aircraft, Current/, 'current');
  await getButton(page, 'Back').click();
  await captureDetail(page, /^Instrument, Current/, 'met');
  await getButton(page, 'Back').click();
  await captureDetail(page, /^NVG, Lapsed/, 'lapsed');
});

test('period adjustment', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await captureDetail(page, /^Semiannual hours/, 'period');
  await getButton(page, /^Aug 2026 to Jan 2027/).click();
  await getButton(page, 'Decrease Months available').click();
  await captureScreen(page, 'currency-adjust');
});

test('waived period and earlier periods', async ({openDevice}) => {
  const periodOverrides = [
    {periodStart: '2026-08-01', requiredAmount: 0, note: 'Advanced course'},
    {periodStart: '2026-02-01', requiredAmount: 320, note: ''},
  ];
  const page = await openDevice({
    seed: {
      ...buildSampleLogbook(TODAY),
      rules: [buildPeriodRule({effectiveDate: '2025-03-01', periodOverrides})],
    },
  });
  await captureDetail(page, /^Semiannual hours/, 'waived');
  await getButton(page, 'Earlier periods').click();
  await captureScreenAt(
    getButton(page, 'Earlier periods'),
    'currency-detail-earlier-periods',
  );
  await getButton(page, /^Aug 2026 to Jan 2027/).click();
  await fillFields(page, {'Months available': '7'});
  await captureScreen(page, 'currency-adjust-error');
});

test('new and deleted minimums', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await clickButtons(page, /^NVG, Due soon/, 'Minimums', 'Add minimum');
  await captureScreen(page, 'currency-rule-new');
  await fillFields(page, {Name: 'Night hoist'});
  await getRadio(page, 'Annual').click();
  await getRadio(page, 'Events').click();
  await fillFields(page, {'Flights required': '40'});
  await captureScreenAt(getRadio(page, 'Events'), 'currency-rule-annual');
  await getRadio(page, 'Other…').click();
  await captureScreenAt(getRadio(page, 'Other…'), 'currency-rule-custom-tag');

  await clickButtons(page, 'Save minimum', /^NVG, /, 'Delete');
  await captureScreen(page, 'currency-rule-delete');
  await clickButtons(page, 'Delete minimum', 'Back');
  await captureScreen(page, 'currency-detail-deleted');
});

test('changed period dates', async ({openDevice}) => {
  const periodOverrides = [
    {periodStart: '2026-08-01', requiredAmount: 600, note: ''},
  ];
  const page = await openDevice({
    seed: {
      ...buildSampleLogbook(TODAY),
      rules: [buildPeriodRule({periodOverrides})],
    },
  });
  await openSetting(page, 'Profile');
  await getRadio(page, 'October').click();
  await getButton(page, 'Save profile').click();
  await captureScreen(page, 'currency-period-change');

  await getButton(page, 'Change dates').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await restartApp(page);
  await captureDetail(page, /^Semiannual hours/, 'orphaned-adjustment');
});

test('missed period', async ({openDevice}) => {
  const page = await openDevice({
    seed: buildSampleLogbook(TODAY),
    now: '2027-02-10T09:41:00',
  });
  await expect(getVisibleText(page, 'Readiness')).toBeVisible();
  await captureScreen(page, 'currency-dashboard-missed');
  await captureDetail(page, /^Semiannual hours/, 'missed');
});

test('after setup', async ({openDevice}) => {
  const page = await openDevice({
    seed: {...buildSampleLogbook(TODAY), flights: []},
  });
  await expect(getButton(page, 'Log a recent flight')).toBeVisible();
  await captureScreen(page, 'currency-dashboard-no-flights');
  await captureDetail(page, /^NVG/, 'never-met');
});

test('no airframes', async ({openDevice}) => {
  const page = await openDevice({seed: {profile: buildProfile()}});
  await expect(getButton(page, 'Add airframe')).toBeVisible();
  await captureScreen(page, 'currency-dashboard-empty');
});

test('airframes without rules', async ({openDevice}) => {
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe(), buildAirframe({name: 'TH-67'})],
      flights: [
        buildFlight(),
        buildFlight({airframeId: 'TH67', date: '2014-05-02'}),
      ],
    },
  });
  await getButton(page, /^1 earlier airframe/).click();
  await captureScreen(page, 'currency-dashboard-no-minimums');
});

test('long text', async ({openDevice}) => {
  const airframe = buildAirframe({name: 'MH-60M BLOCK II DAPW'});
  const filters = {
    airframeId: airframe.id,
    tag: 'Deck landing',
    dutyPositions: ['PC', 'IP'],
    similarAirframeIds: ['UH60M'],
    simulatorCreditTenths: 5,
  };
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [airframe],
      rules: [
        buildRule({
          ...filters,
          name: 'Overwater NVG deck landing qualification',
          windowDays: 365,
        }),
        buildPeriodRule({...filters, name: 'Annual hours', kind: 'annual'}),
      ],
      flights: [
        buildFlight({
          airframeId: airframe.id,
          mission:
            'Battalion air assault rehearsal with overwater refueling leg',
          durationTenths: {nvg: 124, simulator: 10},
          simulatorCondition: 'nvg',
          tags: [
            'Deck landing',
            'Air assault',
            'Gunnery',
            'Hoist',
            'MEDEVAC',
            'Sling load',
            'Fast rope',
            'Multiship',
            'Overwater',
            'Evaluation',
          ],
        }),
      ],
    },
  });
  await expect(getVisibleText(page, 'Readiness')).toBeVisible();
  await captureScreen(page, 'currency-dashboard-long-text');
  await captureDetail(page, /^Overwater/, 'long-text');
  await captureScreenAt(
    getVisibleText(page, 'Gunnery'),
    'currency-detail-long-text-flights',
  );
});
