import type {KeyValueStorage, Services} from '@services/types';
import {
  assertStorageAvailable,
  subscribeToKey,
  type DeviceStore,
} from './deviceState';
import {createFakeEntitlements} from './fakeEntitlements';
import {createFakeNotifications} from './fakeNotifications';

/** Returns the stand-ins that `deviceStore` drives, for both the preview and the tests. */
export function createDeviceServices(
  deviceStore: DeviceStore,
  storage: KeyValueStorage,
) {
  return {
    storage: {
      getAllKeys: () => storage.getAllKeys(),
      getMany: keys => storage.getMany(keys),
      async setMany(entries) {
        assertStorageAvailable(deviceStore);
        await storage.setMany(entries);
      },
      clear: () => storage.clear(),
    },
    keychain: {
      getToken: async () => deviceStore.getState().keychainToken,
      setToken: async keychainToken => deviceStore.setState({keychainToken}),
      deleteToken: async () => deviceStore.setState({keychainToken: null}),
    },
    connectivity: {
      subscribe(listener) {
        listener(!deviceStore.getState().isAirplaneMode);
        return subscribeToKey(deviceStore, 'isAirplaneMode', isAirplaneMode =>
          listener(!isAirplaneMode),
        );
      },
    },
    lifecycle: {
      subscribe: listener =>
        subscribeToKey(deviceStore, 'isForeground', listener),
    },
    // A simulated phone has no keyboard or system picker to restyle.
    systemAppearance: {overrideColorScheme: () => {}},
    notifications: createFakeNotifications(deviceStore),
    entitlements: createFakeEntitlements(deviceStore),
  } satisfies Partial<Services>;
}
