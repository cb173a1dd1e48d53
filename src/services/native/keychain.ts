import type {Keychain} from '@services/types';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.bladetime.session';
const USERNAME = 'token';

export const keychain: Keychain = {
  async getToken() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Readable if the phone locks during a sync, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}`);
    }
  },
  async deleteToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
