import type {Page} from '@playwright/test';
import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {
  buildFlight,
  buildOpeningTotal,
  buildProfile,
} from '../../dev/testing/builders';
import {buildLongTextLogbook} from '../../dev/testing/buildLongTextLogbook';
import {getButton, getVisibleText, openTab} from '../support/deviceActions';
import {test, TODAY} from '../support/fixtures';
import {captureScreen} from './captureScreen';

async function captureSection(
  page: Page,
  title: string | RegExp,
  name: string,
) {
  await getVisibleText(page, title).evaluate(element =>
    element.parentElement?.scrollIntoView(),
  );
  await captureScreen(page, name);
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
});

test('long text', async ({openDevice}) => {
  const page = await openDevice({seed: buildLongTextLogbook(6)});
  await openTab(page, 'Reports');
  await captureSection(page, 'By airframe', 'reports-long-summary');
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
