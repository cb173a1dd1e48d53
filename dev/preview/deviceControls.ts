import type {KeyValueStorage} from '@services/types';
import type {DeviceState, DeviceStore} from '../services/deviceState';
import type {LogbookSeed} from '../testing/createTestLogbook';

/** What a simulated phone exposes to the frame's controls and to browser tests. */
export interface DeviceControls {
  deviceStore: DeviceStore;
  storage: KeyValueStorage;
  /** Replaces the logbook with the sample, signs out and restarts the app. */
  loadSample(): Promise<void>;
  /** Returns to a fresh install. */
  resetDevice(): Promise<void>;
}

/** Applied at a device's first launch only, so that a reload is a restart. */
export interface FirstLaunchOptions {
  deviceState?: Partial<DeviceState>;
  seed?: LogbookSeed;
}

declare global {
  interface Window {
    deviceControls: DeviceControls;
    firstLaunchOptions?: FirstLaunchOptions;
  }
}

/** Posted to the parent window once `deviceControls` is set. */
export const DEVICE_READY_MESSAGE = 'deviceReady';
