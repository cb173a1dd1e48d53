import type {KeyValueStorage, Services} from '@services/types';
import * as indexedDb from 'idb-keyval';
import {CalendarDatePicker} from '../../services/CalendarDatePicker';
import {createDeviceServices} from '../../services/deviceServices';
import type {DeviceStore} from '../../services/deviceState';
import {createBrowserFileServices} from './browserFiles';
import {browserShareSheet} from './browserShareSheet';

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = indexedDb.createStore(databaseName, 'values');
  return {
    getAllKeys: () => indexedDb.keys<string>(store),
    async getMany(keys) {
      const values = await indexedDb.getMany<string>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => indexedDb.setMany(Object.entries(entries), store),
    clear: () => indexedDb.clear(store),
  };
}

export function createBrowserServices(
  deviceStore: DeviceStore,
  storage: KeyValueStorage,
): Services {
  return {
    ...createDeviceServices(deviceStore, storage),
    ...createBrowserFileServices(deviceStore),
    shareSheet: browserShareSheet,
    DatePicker: CalendarDatePicker,
    clock: {
      getNow: () => new Date(Date.now() + deviceStore.getState().clockOffsetMs),
      startTimer(callback, delayMs) {
        const timeoutId = setTimeout(callback, delayMs);
        return () => clearTimeout(timeoutId);
      },
    },
    server: {defaultUrl: `${location.origin}/api`, isHttpAllowed: true},
  };
}
