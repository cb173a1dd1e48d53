import {Logbook} from '@store/Logbook';
import type {LogbookState} from '@store/logbookState';
import {fireEvent, screen} from '@testing-library/react-native';
import type {TestDevice} from './createTestDevice';
import {flushUpdates} from './renderApp';

export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

export async function pressButtons(
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function openSetting(title: string): Promise<void> {
  await pressControl('tab', 'Settings');
  await pressButtons(title);
}

/** Returns the logbook as a restart would read it. */
export async function readStoredState(
  device: TestDevice,
): Promise<LogbookState> {
  const logbook = new Logbook(device);
  await logbook.load();
  return logbook.getState();
}
