import type {Services} from '@services/types';
import {Platform} from 'react-native';
import {serverUrl} from '../../../app.json';

const DEVELOPMENT_API_PORT = 3000;
/** The Android emulator's alias for the loopback interface of its host. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

export function getServerConfig({
  isDebugBuild,
}: {
  isDebugBuild: boolean;
}): Services['server'] {
  if (!isDebugBuild) {
    return {defaultUrl: serverUrl, isHttpAllowed: false};
  }
  const host = Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : 'localhost';
  return {
    defaultUrl: `http://${host}:${DEVELOPMENT_API_PORT}`,
    isHttpAllowed: true,
  };
}
