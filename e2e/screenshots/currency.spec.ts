import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildFlight,
  buildPeriodRule,
  buildProfile,
  buildRule,
} from '../../dev/testing/builders';
import {
  getButton,
  getRadio,
  getVisibleText,
  openSetting,
  openTab,
} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {captureScreen} from './captureScreen';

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
  await openTab(page, 'Dashboard');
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
  await getVisibleText(page, 'Evaluation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'currency-detail-long-text-flights');
});
