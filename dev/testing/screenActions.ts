import type {Flight} from '@bladetime/core';
import type {LogbookState} from '@store/logbookState';
import {fireEvent, screen} from '@testing-library/react-native';
import type {TestDevice} from './createTestDevice';
import {loadLogbook} from './createTestLogbook';
import {flushUpdates} from './renderApp';

type TextMatch = string | RegExp;

export async function pressControl(
  role: string,
  name: TextMatch,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

export async function pressButtons(...names: TextMatch[]): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
  }
}

/** Presses the control with each label in turn. Of several with one label, it takes the last. */
export async function pressLabels(...labels: TextMatch[]): Promise<void> {
  for (const label of labels) {
    screen
      .getAllByLabelText(label)
      .slice(-1)
      .forEach(element => fireEvent.press(element));
    await flushUpdates();
  }
}

export async function pressText(text: TextMatch): Promise<void> {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function openSetting(title: TextMatch): Promise<void> {
  await openTab('Settings');
  await pressButtons(title);
}

/** Returns the logbook as a restart would read it. */
export async function readStoredState({
  storage,
}: TestDevice): Promise<LogbookState> {
  return (await loadLogbook(storage)).getState();
}

export async function readStoredFlights(
  device: TestDevice,
): Promise<readonly Flight[]> {
  return (await readStoredState(device)).flights;
}
