import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {flushUpdates} from '../../dev/testing/renderApp';
import {renderSignedInApp} from '../../dev/testing/renderSignedInApp';

it('shows the offline message after a pull to refresh', async () => {
  await renderSignedInApp();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();

  expect(
    screen.getByText('You are offline. Sync starts when you have a signal.'),
  ).toBeOnTheScreen();
});
