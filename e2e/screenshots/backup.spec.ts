import {formatBackup} from '@bladetime/core';
import {buildSampleLogbook} from '../../dev/sample/buildSampleLogbook';
import {buildFlight, buildProfile} from '../../dev/testing/builders';
import {chooseFile, getButton, openTab} from '../support/deviceActions';
import {test, TODAY} from '../support/fixtures';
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
