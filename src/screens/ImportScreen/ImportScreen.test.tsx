import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAirframe,
  buildFlight,
  buildProfile,
} from '../../../dev/testing/builders';
import {buildPickedFile} from '../../../dev/testing/createTestDevice';
import {flushUpdates, renderApp} from '../../../dev/testing/renderApp';

const HEADER = 'Date,Aircraft,Mission,Day';

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
  await flushUpdates();
}

async function openImport() {
  const device = await renderApp({
    profile: buildProfile(),
    airframes: [buildAirframe()],
    flights: [buildFlight()],
  });
  await pressControl('Settings', 'tab');
  await pressControl(/^Import/);
  return device;
}

async function openFile(...lines) {
  const device = await openImport();
  device.files.pickedFile = buildPickedFile('flights.csv', lines.join('\n'));
  await pressControl('Choose a file');
  return device;
}

it('shares a blank template', async () => {
  const {files} = await openImport();

  await pressControl('Share the Army flight records template');

  expect(files.sharedFiles).toMatchObject([
    {
      fileName: 'Army-flight-records-template.csv',
      content: '\ufeffACFT,DATE FLOWN,DUTY,CONDITION,MISSION,TIME FLOWN\r\n',
    },
  ]);
});

it('refuses an oversized file without reading it', async () => {
  const {files} = await openImport();
  files.pickedFile = {
    name: 'large.csv',
    sizeBytes: 30_000_000,
    readBytes: jest.fn(),
  };

  await pressControl('Choose a file');

  expect(screen.getByText(/larger than 20 MB/)).toBeTruthy();
  expect(files.pickedFile.readBytes).not.toHaveBeenCalled();
});

it('previews once an unknown column is mapped', async () => {
  await openFile('Date,Aircraft,Tubes', '2026-04-07,UH-60M,1.5');

  await pressControl('Match columns');
  await pressControl(/^Tubes/);
  await pressControl('NVG', 'radio');
  await pressControl('Done');

  expect(screen.getByText('NVG 1.5')).toBeTruthy();
});

it('asks about an unknown column that holds hours', async () => {
  await openFile(
    'Date,Aircraft,Landings,Tubes,Total',
    '2026-04-07,UH-60M,4,1.5,2.0',
  );

  expect(screen.getByText('Does “Tubes” hold flight time?')).toBeTruthy();
});

it('says what it adds, rounds and leaves out', async () => {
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
    expect(screen.getByText(notice)).toBeTruthy();
  }
});

it('switches the date order', async () => {
  await openFile(HEADER, '4/7/26,UH-60M,,1.5');

  await pressControl(/^Dates are read month first/);
  await pressControl(/^Day first/, 'radio');

  expect(screen.getByText('4 Jul 2026 · UH-60M')).toBeTruthy();
});

it('takes a typed airframe for rows with none', async () => {
  await openFile('Date,Day', '2026-04-07,1.5');

  await pressControl(/^Which airframe for rows with none/);
  fireEvent.changeText(screen.getByLabelText('Another airframe'), 'ch47f');
  await pressControl('Use this airframe');

  expect(screen.getByText('7 Apr 2026 · CH-47F')).toBeTruthy();
});

it('asks which person is the user', async () => {
  await openFile(
    'DATE,MODEL,NAME,FS,HR',
    '12 May 26,UH-60M,PILOT A,D,1.0',
    '12 May 26,UH-60M,PILOT B,NG,2.0',
  );

  await pressControl(/^Which one is you/);
  await pressControl('PILOT B', 'radio');

  expect(screen.getByText('NVG 2.0')).toBeTruthy();
  expect(screen.getByRole('button', {name: 'Import 1 flight'})).toBeEnabled();
});

it('imports a duplicate once it is ticked', async () => {
  await openFile(HEADER, '2027-01-07,UH-60M,Training,1.0');
  expect(
    screen.getByRole('button', {name: 'Nothing to import'}),
  ).toBeDisabled();

  await pressControl(/Line 2/, 'checkbox');
  await pressControl('Import 1 flight');

  expect(screen.getByText('1 imported, 0 duplicates, 0 errors')).toBeTruthy();
});

it('replaces a day with the rows of the file on request', async () => {
  await openFile(HEADER, '2027-01-07,UH-60M,Training,2.0');

  await pressControl('Use the file’s', 'radio');
  await pressControl('Import 1 flight');

  expect(
    screen.getByText('One of your flights is replaced. Undo brings it back.'),
  ).toBeTruthy();
});

it('keeps the preview when the write fails', async () => {
  const {deviceStore} = await openFile(HEADER, '2026-04-07,UH-60M,,1.5');
  deviceStore.setState({isStorageFull: true});

  await pressControl('Import 1 flight');

  expect(screen.getByText(/could not be saved/)).toBeTruthy();
  expect(screen.getByRole('button', {name: 'Import 1 flight'})).toBeEnabled();
});
