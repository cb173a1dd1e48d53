import {screen} from '@testing-library/react-native';
import {createTestDevice} from '../../../dev/testing/createTestDevice';
import {launchApp} from '../../../dev/testing/renderApp';
import {pressButtons} from '../../../dev/testing/screenActions';

const corruptValues = {
  formatVersion: '1',
  'records/flight/2027-01': '[{"record":',
};

async function launchWithValues(values) {
  const device = createTestDevice();
  await device.storage.setMany(values);
  await launchApp(device);
  return device;
}

describe('RecoveryScreen', () => {
  it('reports unreadable storage', async () => {
    await launchWithValues(corruptValues);

    expect(
      screen.getByText('Your logbook could not be read'),
    ).toBeOnTheScreen();
  });

  it('asks for an update when the format version is newer', async () => {
    await launchWithValues({formatVersion: '99'});

    expect(screen.getByText('Update Bladetime')).toBeOnTheScreen();
  });

  it('shares the stored values unchanged', async () => {
    const {files} = await launchWithValues(corruptValues);

    await pressButtons('Save a copy of the stored data');

    expect(JSON.parse(files.sharedFiles[0].content)).toEqual(corruptValues);
  });
});
