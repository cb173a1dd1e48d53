import {Platform} from 'react-native';
import appConfig from '../../../app.json';
import {getServerConfig} from './serverConfig';

describe('getServerConfig', () => {
  it.each([null, 'https://sync.example.com'])(
    'uses serverUrl %s and forbids HTTP in a release build',
    serverUrl => {
      jest.replaceProperty(appConfig, 'serverUrl', serverUrl);

      expect(getServerConfig({isDebugBuild: false})).toEqual({
        defaultUrl: serverUrl,
        isHttpAllowed: false,
      });
    },
  );

  it.each([
    ['ios', 'http://localhost:3000'],
    ['android', 'http://10.0.2.2:3000'],
  ])('points an %s debug build at %s', (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(getServerConfig({isDebugBuild: true})).toEqual({
      defaultUrl: expectedUrl,
      isHttpAllowed: true,
    });
  });
});
