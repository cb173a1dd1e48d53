import type {Page, Route} from '@playwright/test';
import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildAirframe,
  buildFlight,
  buildOpeningTotal,
  buildPeriodRule,
  buildProfile,
} from '../../dev/testing/builders';
import {buildLongTextLogbook} from '../../dev/testing/buildLongTextLogbook';
import {getButton, getVisibleText, openTab} from '../support/deviceActions';
import {expect, test, TODAY} from '../support/fixtures';
import {captureScreen, captureScreenAt} from './captureScreen';
import {disableToastTimeout} from './disableToastTimeout';

function captureSection(page: Page, title: string | RegExp, name: string) {
  return captureScreen(page, name, () =>
    getVisibleText(page, title).evaluate(element =>
      element.parentElement?.scrollIntoView(),
    ),
  );
}

async function chooseOption(page: Page, chipName: RegExp, optionName: string) {
  await getButton(page, chipName).click();
  await page.getByRole('radio', {name: optionName}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

test('summary', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-summary');
  await captureSection(page, 'By airframe', 'reports-summary-breakdowns');
  await getButton(page, 'Export').click();
  await captureScreen(page, 'reports-export');

  await disableToastTimeout(page);
  // The request stays pending until the busy state is captured.
  const pdfRoutes: Route[] = [];
  await page.route('**/pdf', route => pdfRoutes.push(route));
  await getButton(page, 'Export PDF').click();
  await expect.poll(() => pdfRoutes.length).toBe(1);
  await captureScreen(page, 'reports-export-busy');

  await pdfRoutes[0].abort();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'reports-export-failed');
});

test('career', async ({openDevice}) => {
  const openingTotals = [
    buildOpeningTotal({
      asOfDate: '1998-07-31',
      durationTenths: {day: 9004, nvg: 3120},
    }),
  ];
  const page = await openDevice({
    seed: {...buildSampleLogbook(TODAY, 3000), openingTotals},
  });
  await openTab(page, 'Reports');
  await chooseOption(page, /^Dates/, 'Last 12 months');
  await captureScreen(page, 'reports-12-months');
  await chooseOption(page, /^Dates/, 'All dates');
  await captureScreen(page, 'reports-career');
  await captureSection(page, 'Hours by year', 'reports-career-years');
});

test('semiannual', async ({openDevice}) => {
  const page = await openDevice({seed: buildSampleLogbook(TODAY)});
  await openTab(page, 'Reports');
  await page.getByRole('radio', {name: 'Semiannual'}).click();
  await captureScreen(page, 'reports-semiannual');
  await captureSection(page, 'Duty and condition', 'reports-semiannual-table');
  await getButton(page, /^Period/).click();
  await captureScreen(page, 'reports-periods');
});

test('minimum outcomes', async ({openDevice}) => {
  const rules = [
    buildPeriodRule({effectiveDate: '2026-01-01'}),
    buildPeriodRule({
      name: 'Semiannual NVG',
      category: 'nvg',
      requiredAmount: 90,
      periodOverrides: [
        {periodStart: '2026-08-01', requiredAmount: 0, note: 'Grounded'},
      ],
    }),
    buildPeriodRule({
      kind: 'annual',
      name: 'Annual hours',
      requiredAmount: 960,
    }),
  ];
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe()],
      rules,
      flights: [buildFlight({durationTenths: {day: 125}})],
    },
  });
  await openTab(page, 'Reports');
  await page.getByRole('radio', {name: 'Semiannual'}).click();
  await captureSection(page, 'Minimums', 'reports-outcomes');
});

test('simulator time without minimums', async ({openDevice}) => {
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe()],
      flights: [buildFlight({durationTenths: {simulator: 20}})],
    },
  });
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-simulator-only');
  await page.getByRole('radio', {name: 'Semiannual'}).click();
  await captureScreen(page, 'reports-no-minimums');
});

test('opening total without flights', async ({openDevice}) => {
  const page = await openDevice({
    seed: {
      profile: buildProfile(),
      airframes: [buildAirframe()],
      openingTotals: [buildOpeningTotal()],
    },
  });
  await openTab(page, 'Reports');
  await getButton(page, 'Show all flights').click();
  await chooseOption(page, /^Airframe/, 'UH-60M');
  await captureScreen(page, 'reports-opening-total');
});

test('long text', async ({openDevice}) => {
  const page = await openDevice({seed: buildLongTextLogbook(6)});
  await openTab(page, 'Reports');
  await captureSection(page, 'By airframe', 'reports-long-summary');
  await captureScreenAt(getButton(page, 'Show 20 more'), 'reports-show-more');
  await page.getByRole('radio', {name: 'Semiannual'}).click();
  await captureSection(page, 'Duty and condition', 'reports-long-table');
  await chooseOption(page, /^Period/, 'Last period');
  await captureScreen(page, 'reports-long-missed');
});

test('empty states', async ({openDevice}) => {
  const profile = buildProfile();
  const emptyPage = await openDevice({seed: {profile}});
  await openTab(emptyPage, 'Reports');
  await captureScreen(emptyPage, 'reports-empty');

  const page = await openDevice({
    seed: {profile, flights: [buildFlight({date: '2020-01-01'})]},
  });
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-no-matches');
  await getButton(page, 'Show all flights').click();
  await captureScreen(page, 'reports-one-flight');
});
