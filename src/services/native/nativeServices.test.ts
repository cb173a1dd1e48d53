import notifee from 'react-native-notify-kit';
import {createNativeServices} from './nativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({databaseName}),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-background-timer', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('../../../App', () => ({}));

describe('createNativeServices', () => {
  it('opens the database that released versions wrote', () => {
    expect(createNativeServices().storage).toEqual({databaseName: 'bladetime'});
  });

  it('reports the paid download as unlocked', async () => {
    expect(await createNativeServices().entitlements.isUnlocked()).toBe(true);
  });
});

describe('index.js', () => {
  it('registers the background notification handler without a render', () => {
    notifee.onBackgroundEvent.mockClear();

    require('../../../index');

    expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  });
});
