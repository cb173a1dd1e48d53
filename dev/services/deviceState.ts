import type {ScheduledNotification} from '@services/types';
import type {StoreApi} from 'zustand/vanilla';

/** The state of a simulated phone. Preview controls and tests change it; the stand-ins read it. */
export interface DeviceState {
  isAirplaneMode: boolean;
  isForeground: boolean;
  /** Makes every storage and file write fail. */
  isStorageFull: boolean;
  /** Added to the real time by the preview's clock. */
  clockOffsetMs: number;
  keychainToken: string | null;
  hasNotificationPermission: boolean;
  /** The user's answer to the permission prompt. */
  grantsNotificationPermission: boolean;
  scheduledNotifications: ScheduledNotification[];
  /** Setting a new object simulates a tap on a notification. */
  pressedNotification: {payload: string} | null;
  isUnlocked: boolean;
  /** How the app store answers a purchase or restore. */
  storeResponse: 'success' | 'declined' | 'failure';
}

export type DeviceStore = StoreApi<DeviceState>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isAirplaneMode: false,
  isForeground: true,
  isStorageFull: false,
  clockOffsetMs: 0,
  keychainToken: null,
  hasNotificationPermission: false,
  grantsNotificationPermission: true,
  scheduledNotifications: [],
  pressedNotification: null,
  isUnlocked: true,
  storeResponse: 'success',
};

/** Calls `listener` whenever the value of `key` changes. */
export function subscribeToKey<Key extends keyof DeviceState>(
  deviceStore: DeviceStore,
  key: Key,
  listener: (value: DeviceState[Key]) => void,
) {
  return deviceStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

export function assertStorageAvailable(deviceStore: DeviceStore): void {
  if (deviceStore.getState().isStorageFull) {
    throw new Error('Write failed: isStorageFull is true');
  }
}
