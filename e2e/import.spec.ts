import {readFileSync} from 'node:fs';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../dev/testing/builders';
import {
  chooseFile,
  clickButtons,
  getButton,
  getRadio,
  getVisibleText,
  openTab,
  restartApp,
} from './support/deviceActions';
import {expect, test} from './support/fixtures';

const TEN_ROW_FILE = readFileSync(
  `${__dirname}/../core/src/import/fixtures/duplicates-and-bad-date.csv`,
);

const seed = {
  profile: buildProfile(),
  airframes: [buildAirframe()],
  flights: [
    buildFlight({date: '2026-03-02', durationTenths: {day: 15}}),
    buildFlight({
      date: '2026-03-09',
      mission: 'Gunnery',
      durationTenths: {day: 10, nvg: 15},
    }),
  ],
};

async function openImport(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Import/).click();
}

const pickFile = (page, content) =>
  chooseFile(getButton(page, 'Choose a file'), 'records.csv', content);

test('imports 7 of 10 rows, skips 2 duplicates and lists 1 error', async ({
  openDevice,
}) => {
  const page = await openDevice({seed, deviceState: {isAirplaneMode: true}});
  await openImport(page);
  await pickFile(page, TEN_ROW_FILE);
  for (const name of ['7 Ready', '2 Duplicates', '1 Errors']) {
    await expect(getRadio(page, name)).toBeVisible();
  }

  await getButton(page, 'Import 7 flights').click();

  await expect(
    getVisibleText(page, '7 imported, 2 duplicates, 1 error'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Line 4')).toBeVisible();
  await expect(
    getVisibleText(page, '“31 Feb 26” is not a date.'),
  ).toBeVisible();
  await getButton(page, 'View flights').click();
  await expect(getVisibleText(page, /Maintenance test/)).toBeVisible();
});

test('undoes an import after a restart and keeps the typed flights', async ({
  openDevice,
}) => {
  const page = await openDevice({seed});
  await openImport(page);
  await pickFile(page, TEN_ROW_FILE);
  await clickButtons(page, 'Import 7 flights', 'Done');
  await restartApp(page);
  await openImport(page);

  await clickButtons(page, 'Undo records.csv', 'Undo import');

  await expect(getVisibleText(page, 'No imports yet')).toBeVisible();
  await pickFile(page, TEN_ROW_FILE);
  await expect(getRadio(page, '7 Ready')).toBeVisible();
  await expect(getRadio(page, '2 Duplicates')).toBeVisible();
});

test('shows progress for a large file and virtualizes its rows', async ({
  openDevice,
}) => {
  const rows = Array.from(
    {length: 30_000},
    (_, index) => `${37_000 + (index % 9000)},UH-60L,1.5`,
  );
  const page = await openDevice({seed});
  await openImport(page);
  await pickFile(page, ['Date,Aircraft,Day', ...rows].join('\n'));

  await getButton(page, 'Show all 30,000').click();
  await expect(getVisibleText(page, 'Line 5')).toBeVisible();
  expect(await page.getByText(/^Line /).count()).toBeLessThan(100);

  await getButton(page, 'Import 30,000 flights').click();
  await expect(
    page.getByRole('progressbar', {name: 'Adding the flights'}),
  ).toBeVisible();
  await expect(getVisibleText(page, '30,000 flights added')).toBeVisible({
    timeout: 60_000,
  });
});
