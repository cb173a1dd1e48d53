import {fireEvent, screen} from '@testing-library/react-native';
import {flushUpdates} from './renderApp';

/** Presses a control, then waits for its action and for a sheet that the action opens or closes. */
export async function pressByRole(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
  await flushUpdates();
}
