import type {Page} from '@playwright/test';
import {extractText} from 'unpdf';
import version1Backup from '../core/src/backup/fixtures/version1.json';
import {
  buildAirframe,
  buildFlight,
  buildPeriodRule,
  buildProfile,
} from '../dev/testing/builders';
import {buildLongTextLogbook} from '../dev/testing/buildLongTextLogbook';
import {
  chooseFile,
  clickButtons,
  getButton,
  getRadio,
  getVisibleText,
  openTab,
  saveSharedFile,
  setDeviceState,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';

const seed = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  rules: [buildPeriodRule()],
  flights: [
    buildFlight({durationTenths: {day: 23, hood: 8}, remarks: '=1+1'}),
    buildFlight({
      date: '2026-11-02',
      durationTenths: {nightUnaided: 4, nvg: 15},
      tags: ['Gunnery'],
      remarks: '<b>bold</b>',
    }),
    buildFlight({date: '2026-08-01', durationTenths: {simulator: 20}}),
    buildFlight({date: '2026-07-31', tags: ['Gunnery']}),
  ],
};

async function openSemiannualExport(page: Page) {
  await openTab(page, 'Reports');
  await getRadio(page, 'Semiannual').click();
  await getButton(page, 'Export').click();
}

async function exportPdfPages(page: Page): Promise<string[]> {
  await getButton(page, 'Export PDF').click();
  const {content} = await saveSharedFile(page);
  return (await extractText(new Uint8Array(content))).text;
}

async function exportCsv(page: Page): Promise<string> {
  await getButton(page, 'Export CSV').click();
  return (await saveSharedFile(page)).content.toString();
}

test('exports the totals on screen to the semiannual PDF and CSV', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openSemiannualExport(page);
  await expect(page.getByText('UH-60M · 4.2 of 48.0 h')).toBeVisible();
  await expect(page.getByLabel(/^Total: /)).toHaveText(
    'Total 1.5 0.4 1.5 0.0 0.8 0.0 4.2',
    {useInnerText: true},
  );

  const [pdfText] = await exportPdfPages(page);
  const csvText = await exportCsv(page);

  expect(pdfText).toContain('Semiannual hours 48.0 h 4.2 h');
  expect(pdfText).toContain('Total 1.5 0.4 1.5 0.0 0.8 0.0 4.2');
  expect(pdfText).toContain(
    'Total 3 flights 4.2 2.3 0.4 1.5 0.0 0.8 0.0 0.0 2.0',
  );
  expect(csvText).toContain('Semiannual hours,48.0 h,4.2 h');
  expect(csvText).toContain('Total,1.5,0.4,1.5,0.0,0.8,0.0,4.2');
  expect(csvText).toContain('\n,Total,,,,2.3,0.4,1.5,0.0,0.8,0.0,0.0,4.2,2.0');
});

test('exports formulas and markup in remarks as text', async ({openDevice}) => {
  const page = await openDevice({seed});
  await openSemiannualExport(page);
  await page.getByRole('switch', {name: 'Include remarks'}).click();

  const [pdfText] = await exportPdfPages(page);
  const csvText = await exportCsv(page);

  expect(pdfText).toContain('Remarks: =1+1');
  expect(pdfText).toContain('Remarks: <b>bold</b>');
  expect(csvText).toContain(`,"'=1+1"`);
  expect(csvText).toContain(',<b>bold</b>');
});

test('prints text at its length limits without truncation or page overflow', async ({
  openDevice,
}) => {
  const logbook = buildLongTextLogbook(12);
  const page = await openDevice({seed: logbook});
  await openSemiannualExport(page);
  await page.getByRole('switch', {name: 'Include remarks'}).click();

  const pages = await exportPdfPages(page);

  for (const [index, pageText] of pages.entries()) {
    expect(pageText).toContain(`Page ${index + 1} of ${pages.length}`);
  }
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  const pdfText = removeWhitespace(pages.join(''));
  const missingTexts = logbook.flights
    .flatMap(({mission, remarks, tags}) => [mission, remarks, ...tags])
    .filter(text => !pdfText.includes(removeWhitespace(text)));
  expect(missingTexts).toEqual([]);
});

test('shows no error for a cancelled share', async ({openDevice}) => {
  const page = await openDevice({seed});
  await openSemiannualExport(page);

  await getButton(page, 'Export CSV').click();
  await getButton(
    page.getByRole('dialog', {name: 'Share sheet'}),
    'Cancel',
  ).click();
  await expect(getButton(page, 'Export CSV')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('shows an error when the export cannot be written', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openSemiannualExport(page);
  await setDeviceState(page, {isStorageFull: true});

  await getButton(page, 'Export CSV').click();
  await expect(page.getByRole('alert')).toContainText(
    'The file could not be written',
  );
});

test('opens the flights of a summary row within the report dates', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openTab(page, 'Reports');

  await getButton(page, 'Gunnery: 1.9 hours, 1 flight').click();

  await expect(getVisibleText(page, /^\w+ 202\d$/)).toHaveText([
    'November 2026',
  ]);
});

test('includes flights that were added while the Reports tab was hidden', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openTab(page, 'Reports');
  await expect(page.getByRole('img', {name: 'Total: 4.2 hours'})).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, /^Export all/).click();
  await chooseFile(
    getButton(page, 'Restore a backup'),
    'backup.json',
    JSON.stringify(version1Backup),
  );
  await clickButtons(page, 'Restore', 'Back');
  await openTab(page, 'Reports');

  await expect(page.getByRole('img', {name: 'Total: 6.5 hours'})).toBeVisible();
});
