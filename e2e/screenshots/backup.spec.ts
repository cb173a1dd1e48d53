import {formatBackup} from '@bladetime/core';
import {createBackup} from '@store/backupActions';
import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {buildFlight, buildProfile} from '../../dev/testing/builders';
import {createTestLogbook} from '../../dev/testing/createTestLogbook';
import {
  chooseFile,
  clickButtons,
  getButton,
  openSetting,
  openTab,
} from '../support/deviceActions';
import {test, TODAY} from '../support/fixtures';
import {captureProgress} from './captureProgress';
import {captureScreen} from './captureScreen';

test('export all and restore', async ({openDevice}) => {
  const seed = buildSampleLogbook(TODAY);
  const flights = [
    buildFlight(),
    ...seed.flights
      .slice(0, 2)
      .map(flight => ({...flight, editIds: ['other'], mission: 'Combat'})),
    ...seed.flights.slice(2, 3).map(flight => ({
      ...flight,
      editIds: [...flight.editIds, 'later'],
      deleted: true,
    })),
    ...seed.flights.slice(3),
  ];
  const backupText = formatBackup({
    createdAt: `${TODAY}T09:00:00.000Z`,
    records: [
      {type: 'profile', record: buildProfile({rank: 'CW2'})},
      ...flights.map(record => ({type: 'flight' as const, record})),
    ],
    importJobs: [],
  });
  const page = await openDevice({seed});
  await openTab(page, 'Settings');
  await getButton(page, /^Export all/).click();
  await captureScreen(page, 'backup-export-all');

  const restoreButton = getButton(page, 'Restore a backup');
  await chooseFile(restoreButton, 'backup.json', backupText);
  await getButton(page, 'Restore').waitFor();
  await captureScreen(page, 'backup-restore-preview');

  await getButton(page, 'Close').click();
  await chooseFile(restoreButton, 'flights.csv', 'Date,Airframe');
  await captureScreen(page, 'backup-restore-error');
});

async function chooseCareerBackup(page) {
  const {logbook} = await createTestLogbook(buildSampleLogbook(TODAY, 1500));
  await chooseFile(
    getButton(page, 'Restore a backup'),
    'backup.json',
    formatBackup(createBackup(logbook)),
  );
}

test('restore progress in Settings', async ({openDevice}) => {
  const page = await openDevice({
    seed: {profile: buildSampleLogbook(TODAY).profile},
  });
  await openSetting(page, 'Export all');

  await captureProgress(page, {
    name: 'backup-checking',
    label: 'Checking the backup',
    startTask: () => chooseCareerBackup(page),
  });
  await captureProgress(page, {
    name: 'backup-restoring',
    label: 'Restoring the backup',
    startTask: () => clickButtons(page, 'Restore'),
  });
});

test('restore progress on Welcome', async ({openDevice}) => {
  const page = await openDevice();

  await captureProgress(page, {
    name: 'backup-welcome-restoring',
    label: 'Restoring the backup',
    startTask: () => chooseCareerBackup(page),
  });
});
