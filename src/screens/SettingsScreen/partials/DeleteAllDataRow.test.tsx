import {fireEvent, screen} from '@testing-library/react-native';
import {buildFlight} from '../../../../dev/testing/builders';
import {pressLabels} from '../../../../dev/testing/flightScreenActions';
import {flushUpdates} from '../../../../dev/testing/renderApp';
import {renderSignedInApp} from '../../../../dev/testing/renderSignedInApp';

it('warns of unsynced changes before it erases the phone', async () => {
  const device = await renderSignedInApp([
    {type: 'flight', stored: {record: buildFlight(), syncState: 'pending'}},
  ]);
  for (const text of ['Settings', 'Delete all data']) {
    fireEvent.press(screen.getByText(text));
    await flushUpdates();
  }
  expect(
    screen.getByText('1 change has not synced. It exists only on this phone.'),
  ).toBeTruthy();

  await pressLabels('Erase from this phone');

  expect(device.storage.values.size).toBe(0);
});
