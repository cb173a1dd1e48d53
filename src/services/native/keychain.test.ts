import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

describe('keychain', () => {
  it('stores the token for this device only, with no biometric prompt', async () => {
    setGenericPassword.mockResolvedValue({service: 'app.bladetime.session'});

    await keychain.setToken('abc');

    expect(setGenericPassword).toHaveBeenLastCalledWith('token', 'abc', {
      service: 'app.bladetime.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when setGenericPassword returns false', async () => {
    setGenericPassword.mockResolvedValue(false);

    await expect(keychain.setToken('abc')).rejects.toThrow(
      'setGenericPassword failed',
    );
  });

  it('returns the stored token', async () => {
    getGenericPassword.mockImplementation(
      async ({service}) =>
        service === 'app.bladetime.session' && {password: 'abc'},
    );

    expect(await keychain.getToken()).toBe('abc');
  });

  it('returns null when no token is stored', async () => {
    getGenericPassword.mockResolvedValue(false);

    expect(await keychain.getToken()).toBeNull();
  });

  it('deletes the token from the same service', async () => {
    await keychain.deleteToken();

    expect(resetGenericPassword).toHaveBeenLastCalledWith({
      service: 'app.bladetime.session',
    });
  });
});
