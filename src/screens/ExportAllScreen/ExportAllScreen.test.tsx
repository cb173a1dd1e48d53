import {screen} from '@testing-library/react-native';
import version1 from '../../../core/src/backup/fixtures/version1.json';
import {buildFlight, buildProfile} from '../../../dev/testing/builders';
import {buildPickedFile} from '../../../dev/testing/createTestDevice';
import {pauseNextTask} from '../../../dev/testing/pauseNextTask';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {
  openSetting,
  pressButtons,
  pressControl,
  readStoredFlights,
} from '../../../dev/testing/screenActions';

const BACKUP_TEXT = JSON.stringify(version1);

async function openExportAll(seed = {}, options = {}) {
  const device = await renderApp({profile: buildProfile(), ...seed}, options);
  await openSetting(/^Export all/);
  return device;
}

async function chooseBackup(device, text) {
  device.files.pickedFile = buildPickedFile('backup.json', text);
  await pressButtons('Restore a backup');
  await flushUpdates();
}

it('shares the CSV and the backup while the app is locked', async () => {
  const {files} = await openExportAll(
    {flights: [buildFlight({remarks: 'Dust landings'})]},
    {deviceState: {isUnlocked: false}},
  );

  await pressButtons('Export CSV', 'Save backup');

  const content = expect.stringContaining('Dust landings');
  expect(files.sharedFiles).toMatchObject([
    {fileName: 'Bladetime-flights-2027-01-08.csv', content},
    {fileName: 'Bladetime-backup-2027-01-08.json', content},
  ]);
});

it('writes nothing until the preview is confirmed', async () => {
  const device = await openExportAll();

  await chooseBackup(device, BACKUP_TEXT);
  expect(device.storage.values.has('records/flight/2027-01')).toBe(false);
  await pressButtons('Restore');
  await flushUpdates();

  expect(device.storage.values.has('records/flight/2027-01')).toBe(true);
  expect(
    screen.getByText('Backup restored. Added 2 flights and 5 other entries.'),
  ).toBeOnTheScreen();
});

it('names a conflict and applies the backup version on request', async () => {
  const device = await openExportAll({profile: buildProfile({rank: 'CW2'})});
  await chooseBackup(device, BACKUP_TEXT);
  expect(screen.getByText(/Your profile/)).toBeOnTheScreen();

  await pressControl('switch', /Use the backup’s version/);
  await pressButtons('Restore');

  expect(device.storage.values.get('records/profile')).toContain('CW3');
});

it('restores nothing when the preview is closed during the write', async () => {
  const device = await openExportAll();
  await chooseBackup(device, BACKUP_TEXT);
  const resumeTask = pauseNextTask();

  await pressButtons('Restore', 'Close');
  await resumeTask();

  expect(await readStoredFlights(device)).toEqual([]);
});

it('stops checking a backup when the user leaves', async () => {
  const device = await openExportAll();
  const resumeTask = pauseNextTask();
  await chooseBackup(device, BACKUP_TEXT);

  await pressButtons('Back');
  await resumeTask();

  expect(screen.getByText('Stopped. Nothing changed.')).toBeOnTheScreen();
});

it('keeps the preview open when the write fails', async () => {
  const device = await openExportAll();
  await chooseBackup(device, BACKUP_TEXT);
  device.deviceStore.setState({isStorageFull: true});

  await pressButtons('Restore');

  expect(
    screen.getByText(/could not be saved, so nothing changed/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeEnabled();
});

it.each([
  [/not a Bladetime backup/, 'Date,Airframe'],
  [/damaged or incomplete/, BACKUP_TEXT.slice(0, 500)],
  [/newer version/, JSON.stringify({...version1, formatVersion: 2})],
])('names the cause %s for a rejected file', async (expected, text) => {
  await chooseBackup(await openExportAll(), text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows no message when the file picker is cancelled', async () => {
  await openExportAll();

  await pressButtons('Restore a backup');

  expect(screen.queryByRole('alert')).toBeNull();
});
