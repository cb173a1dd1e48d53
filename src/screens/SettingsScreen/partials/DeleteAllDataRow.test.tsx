import {screen} from '@testing-library/react-native';
import {buildFlight} from '../../../../dev/testing/builders';
import {renderSignedInApp} from '../../../../dev/testing/renderSignedInApp';
import {openSetting, pressLabels} from '../../../../dev/testing/screenActions';

it('warns of unsynced changes before it erases the phone', async () => {
  const device = await renderSignedInApp([
    {type: 'flight', stored: {record: buildFlight(), syncState: 'pending'}},
  ]);
  await openSetting('Delete all data');
  expect(
    screen.getByText('1 change has not synced. It exists only on this phone.'),
  ).toBeOnTheScreen();

  await pressLabels('Erase from this phone');

  expect(device.storage.values.size).toBe(0);
});
