import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '@services/types';
import {Platform} from 'react-native';
import {AndroidDatePicker} from './AndroidDatePicker';
import {clock} from './clock';
import {createConnectivity} from './connectivity';
import {entitlements} from './entitlements';
import {filePicker} from './filePicker';
import {fileWriter} from './fileWriter';
import {IosDatePicker} from './IosDatePicker';
import {keychain} from './keychain';
import {lifecycle} from './lifecycle';
import {createNotifications} from './notifications';
import {pdfRenderer} from './pdfRenderer';
import {getServerConfig} from './serverConfig';
import {shareSheet} from './shareSheet';
import {systemAppearance} from './systemAppearance';

/** Names the database file: a different value opens an empty logbook. */
const DATABASE_NAME = 'bladetime';

/** A function, because Metro's inline requires defer a module constant until its first use. */
export function createNativeServices(): Services {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    keychain,
    connectivity: createConnectivity(),
    lifecycle,
    clock,
    systemAppearance,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    filePicker,
    fileWriter,
    pdfRenderer,
    shareSheet,
    notifications: createNotifications(),
    entitlements,
    server: getServerConfig({isDebugBuild: __DEV__}),
  };
}
