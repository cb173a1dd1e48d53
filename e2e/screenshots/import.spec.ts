import {buildFlightCsvRows, formatCsv} from '@bladetime/core';
import {readFileSync} from 'node:fs';
import {generateFlights} from '../../dev/sample/generateFlights';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../dev/testing/builders';
import {
  chooseFile,
  clickButtons,
  getButton,
  getVisibleText,
  openTab,
} from '../support/deviceActions';
import {expect, test} from '../support/fixtures';
import {captureProgress} from './captureProgress';
import {captureScreenAt} from './captureScreen';

const LONG_MISSION =
  'Battalion air assault rehearsal with sling loads and gunnery';
const TEN_TAGS =
  'Gunnery;Hoist;Air assault;MEDEVAC;Sling load;Overwater;Mountain;Dust;Formation;Evaluation';

async function openImport(openDevice) {
  const flights = ['2026-03-02', '2026-08-03', '2026-08-04'].map(date =>
    buildFlight({date, durationTenths: {day: 15}}),
  );
  const page = await openDevice({
    seed: {profile: buildProfile(), airframes: [buildAirframe()], flights},
  });
  await openTab(page, 'Settings');
  await getButton(page, /^Import/).click();
  return page;
}

function captureAt(page, text, name) {
  return captureScreenAt(getVisibleText(page, text).first(), name);
}

test('import from start to undo', async ({openDevice}) => {
  const page = await openImport(openDevice);
  await captureAt(page, 'Choose a file', 'import-start');
  await chooseFile(
    getButton(page, 'Choose a file'),
    'flight-records-2026.csv',
    readFileSync(
      `${__dirname}/../../core/src/import/fixtures/duplicates-and-bad-date.csv`,
    ),
  );
  await captureAt(page, 'Import 8 flights', 'import-errors');
  await page.getByRole('radio', {name: /Ready/}).click();
  await captureAt(page, 'What will be added', 'import-ready');
  await getButton(page, 'Import 8 flights').click();
  await captureAt(page, '8 flights added', 'import-summary');
  await getButton(page, 'Done').click();
  await captureAt(page, 'Past imports', 'import-history');
  await getButton(page, /^Undo/).click();
  await captureAt(page, 'Undo this import?', 'import-undo');
});

test('import questions, differing days and long text', async ({openDevice}) => {
  const page = await openImport(openDevice);
  await chooseFile(
    getButton(page, 'Choose a file'),
    'Individual_flight_records_closeout_2025_to_2026_final.csv',
    [
      'Date,Aircraft,Mission,Duty,Day,NG,Hood,Total,Tags,Route',
      `9/1/26,MH-47G BLOCK II TEST,${LONG_MISSION},PC,1.25,2.0,0.5,3.75,${TEN_TAGS}`,
      `8/3/26,UH-60M,${LONG_MISSION},PC,1.0,1.2`,
      '8/4/26,UH-60M,Training,PC,1.7',
      '3/2/26,UH-60M,Training,PC,1.5',
      '9/2/26,2B60M,Training,PI,,2.0',
    ].join('\n'),
  );
  await captureAt(page, 'Import 1 flight', 'import-questions');
  await getButton(page, /^Which airframe/).click();
  await captureAt(page, 'Use this airframe', 'import-airframe');
  await page.getByRole('radio', {name: 'UH-60M', exact: true}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureAt(page, 'Mine', 'import-conflicts');
  await page.getByRole('checkbox').click();
  await captureAt(page, 'What will be added', 'import-notices');
  await page.getByRole('radio', {name: /Ready/}).click();
  await captureAt(page, 'Line 2', 'import-long-text');
});

test('import refusal and column mapping', async ({openDevice}) => {
  const page = await openImport(openDevice);
  await chooseFile(getButton(page, 'Choose a file'), 'hours.pdf', '%PDF-1.4');
  await captureAt(page, 'This file cannot be imported', 'import-refused');
  await getButton(page, 'Close').click();
  await chooseFile(
    getButton(page, 'Choose a file'),
    'hours.csv',
    'When,Aircraft,Day,Tubes,Route\n7 Apr 26,UH-60M,1.0,1.5,AAA',
  );
  await captureAt(page, 'Match the columns', 'import-unmapped');
  await getButton(page, 'Match columns').click();
  await captureAt(page, 'Done', 'import-columns');
});

test('import progress', async ({openDevice}) => {
  const page = await openImport(openDevice);
  const flights = generateFlights({flightCount: 3000, endDate: '2026-02-28'});
  const csvText = formatCsv(
    buildFlightCsvRows(flights, new Map(), {includesRemarks: true}),
  );
  const chooseCsv = () =>
    chooseFile(getButton(page, 'Choose a file'), 'career.csv', csvText);

  await captureProgress(page, {
    name: 'import-reading',
    label: 'Reading the file',
    startTask: chooseCsv,
  });
  await clickButtons(page, 'Back', /^Import/);
  await captureProgress(page, {
    name: 'import-checking',
    label: 'Checking the rows',
    startTask: chooseCsv,
  });
  await captureProgress(page, {
    name: 'import-saving',
    label: 'Adding the flights',
    startTask: () => clickButtons(page, 'Import 3,000 flights'),
    async whilePaused() {
      await clickButtons(page, 'Back');
      await captureAt(page, 'Stop this import?', 'import-stop');
      await clickButtons(page, 'Keep importing');
    },
  });
  await captureProgress(page, {
    name: 'import-undoing',
    label: 'Removing the flights',
    startTask: () => clickButtons(page, 'Done', /^Undo/, 'Undo import'),
  });
  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
});
