import {act, render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import {CalendarDatePicker} from '../services/CalendarDatePicker';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './createTestDevice';
import {seedStorage, type LogbookSeed} from './createTestLogbook';

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const ANIMATION_DURATION_MS = 600;

/** Runs pending promises and lets sheets and dialogs finish opening or closing. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

/** Mounts the whole app on `device`. Calling it again after `screen.unmount()` is a restart. */
export async function launchApp(device: TestDevice): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={{...device.services, DatePicker: CalendarDatePicker}} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
}

/** Launches the app on a new device whose logbook holds `seed`. */
export async function renderApp(
  seed: LogbookSeed = {},
  options?: TestDeviceOptions,
): Promise<TestDevice> {
  const device = createTestDevice(options);
  await seedStorage(device.storage, seed);
  await launchApp(device);
  return device;
}
