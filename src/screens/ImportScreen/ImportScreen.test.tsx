import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../../dev/testing/builders';
import {buildPickedFile} from '../../../dev/testing/createTestDevice';
import {pauseNextTask} from '../../../dev/testing/pauseNextTask';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';
import {
  openSetting,
  pressButtons,
  pressControl,
  readStoredFlights,
} from '../../../dev/testing/screenActions';

const HEADER = 'Date,Aircraft,Mission,Day';

async function openImport() {
  const device = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe()],
    flights: [buildFlight()],
  });
  await openSetting(/^Import/);
  return device;
}

async function openFile(...lines) {
  const device = await openImport();
  device.files.pickedFile = buildPickedFile('flights.csv', lines.join('\n'));
  await pressButtons('Choose a file');
  return device;
}

it('shares a blank template', async () => {
  const {files} = await openImport();

  await pressButtons('Share the Army flight records template');

  expect(files.sharedFiles).toMatchObject([
    {
      fileName: 'Army-flight-records-template.csv',
      content: '\ufeffACFT,DATE FLOWN,DUTY,CONDITION,MISSION,TIME FLOWN\r\n',
    },
  ]);
});

it('rejects an oversized file without reading it', async () => {
  const {files} = await openImport();
  files.pickedFile = {
    name: 'large.csv',
    sizeBytes: 30_000_000,
    readBytes: jest.fn(),
  };

  await pressButtons('Choose a file');

  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(files.pickedFile.readBytes).not.toHaveBeenCalled();
});

it('adds no flight when the user stops an import', async () => {
  const device = await openFile(HEADER, '2026-04-07,UH-60M,Training,1.5');
  const resumeTask = pauseNextTask();

  await pressButtons('Import 1 flight', 'Back', 'Stop import');
  await resumeTask();

  expect(await readStoredFlights(device)).toHaveLength(1);
  expect(screen.getByText('Stopped. Nothing changed.')).toBeOnTheScreen();
});

it('keeps the imported flights when an undo is cancelled', async () => {
  const device = await openFile(HEADER, '2026-04-07,UH-60M,Training,1.5');
  await pressButtons('Import 1 flight', 'Done', 'Undo flights.csv');
  const resumeTask = pauseNextTask();

  await pressButtons('Undo import', 'Cancel');
  await resumeTask();

  expect(await readStoredFlights(device)).toHaveLength(2);
});

it('shows a toast when the write finishes after the user has left', async () => {
  const {storage} = await openFile(HEADER, '2026-04-07,UH-60M,Training,1.5');
  let finishWrite;
  jest
    .spyOn(storage, 'setMany')
    .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
  await pressButtons('Import 1 flight', 'Back', 'Stop import');

  finishWrite();
  await flushUpdates();

  expect(screen.getByRole('alert')).toHaveTextContent('1 flight added');
});

it('previews once an unknown column is mapped', async () => {
  await openFile('Date,Aircraft,Tubes', '2026-04-07,UH-60M,1.5');

  await pressButtons('Match columns', /^Tubes/);
  await pressControl('radio', 'NVG');
  await pressButtons('Done');

  expect(screen.getByText('NVG 1.5')).toBeOnTheScreen();
});

it('asks about an unknown column that holds hours', async () => {
  await openFile(
    'Date,Aircraft,Landings,Tubes,Total',
    '2026-04-07,UH-60M,4,1.5,2.0',
  );

  expect(screen.getByText('Does “Tubes” hold flight time?')).toBeOnTheScreen();
});

it('asks about a column of hours with no header', async () => {
  await openFile('Date,Aircraft,Day,', '2026-04-07,UH-60M,1.0,1.5');

  expect(
    screen.getByText('Does “Column 4” hold flight time?'),
  ).toBeOnTheScreen();
});

it('imports a flight with long remarks and reports their truncation', async () => {
  await openFile(
    'Date,Aircraft,Day,Remarks',
    `2026-04-07,UH-60M,1.0,${'x'.repeat(501)}`,
  );

  expect(
    screen.getByText(/remarks are cut to 500 characters/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 1 flight'})).toBeEnabled();
});

it('lists the added, rounded and ignored data', async () => {
  await openFile(
    'ACFT,DATE FLOWN,CONDITION,HRS,LOC_FROM',
    'UH-60L,07 Apr 26,H,1.25,AAA',
    'Total,,,1.25',
  );

  for (const notice of [
    'Adds one new airframe: UH-60L.',
    /^Hood and weather hours are also counted as Day/,
    'One value was rounded to the nearest tenth.',
    'One subtotal or header row is left out.',
    'One column is not imported: LOC_FROM.',
  ]) {
    expect(screen.getByText(notice)).toBeOnTheScreen();
  }
});

it('switches the date order', async () => {
  await openFile(HEADER, '4/7/26,UH-60M,,1.5');

  await pressButtons(/^Dates are read month first/);
  await pressControl('radio', /^Day first/);

  expect(screen.getByText('4 Jul 2026 · UH-60M')).toBeOnTheScreen();
});

it('applies a typed airframe for rows with none', async () => {
  await openFile('Date,Day', '2026-04-07,1.5');

  await pressButtons(/^Which airframe for rows with none/);
  fireEvent.changeText(screen.getByLabelText('Another airframe'), 'ch47f');
  await pressButtons('Use this airframe');

  expect(screen.getByText('7 Apr 2026 · CH-47F')).toBeOnTheScreen();
});

it('asks which person is the user', async () => {
  await openFile(
    'DATE,MODEL,NAME,FS,HR',
    '12 May 26,UH-60M,PILOT A,D,1.0',
    '12 May 26,UH-60M,PILOT B,NG,2.0',
  );

  await pressButtons(/^Which one is you/);
  await pressControl('radio', 'PILOT B');

  expect(screen.getByText('NVG 2.0')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 1 flight'})).toBeEnabled();
});

it('imports a duplicate once it is checked', async () => {
  await openFile(HEADER, '2027-01-07,UH-60M,Training,1.0');
  expect(
    screen.getByRole('button', {name: 'Nothing to import'}),
  ).toBeDisabled();

  await pressControl('checkbox', /Line 2/);
  await pressButtons('Import 1 flight');

  expect(
    screen.getByText('1 imported, 0 duplicates, 0 errors'),
  ).toBeOnTheScreen();
});

it('replaces a day with the rows of the file on request', async () => {
  await openFile(HEADER, '2027-01-07,UH-60M,Training,2.0');

  await pressControl('radio', 'Use the file’s');
  await pressButtons('Import 1 flight');

  expect(
    screen.getByText('One of your flights is replaced. Undo brings it back.'),
  ).toBeOnTheScreen();
});

it('keeps the preview when the write fails', async () => {
  const {deviceStore} = await openFile(HEADER, '2026-04-07,UH-60M,,1.5');
  deviceStore.setState({isStorageFull: true});

  await pressButtons('Import 1 flight');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import 1 flight'})).toBeEnabled();
});
