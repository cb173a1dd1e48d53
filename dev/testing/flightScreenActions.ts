import type {Flight} from '@bladetime/core';
import {fireEvent, screen} from '@testing-library/react-native';
import type {TestDevice} from './createTestDevice';
import {flushUpdates} from './renderApp';
import {readStoredState} from './settingsScreenActions';

/** Presses the control with each label in turn. Of several with one label, it takes the last. */
export async function pressLabels(
  ...labels: (string | RegExp)[]
): Promise<void> {
  for (const label of labels) {
    screen
      .getAllByLabelText(label)
      .slice(-1)
      .forEach(element => fireEvent.press(element));
    await flushUpdates();
  }
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function readStoredFlights(
  device: TestDevice,
): Promise<readonly Flight[]> {
  return (await readStoredState(device)).flights;
}
