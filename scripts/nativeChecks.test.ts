import path from 'node:path';
import {
  findDevelopmentSources,
  findMissingLinks,
  hasNativeCode,
} from './nativeChecks';

describe('findDevelopmentSources', () => {
  it('returns sources under dev/, e2e/ and bench/', () => {
    const sourcePaths = [
      '/app/dev/main.ts',
      '/app/e2e/support/app.ts',
      '/app/bench/main.ts',
      '/app/src/runtime.ts',
    ];

    expect(findDevelopmentSources('/app', sourcePaths)).toEqual([
      '/app/dev/main.ts',
      '/app/e2e/support/app.ts',
      '/app/bench/main.ts',
    ]);
  });

  it('ignores other paths that contain "dev"', () => {
    const sourcePaths = [
      '/home/dev/app/device.ts',
      '/home/dev/app/node_modules/library/dev/index.js',
    ];

    expect(findDevelopmentSources('/home/dev/app', sourcePaths)).toEqual([]);
  });
});

describe('findMissingLinks', () => {
  const config = {
    dependencies: {
      linked: {platforms: {android: {}, ios: {}}},
      'ios-only': {platforms: {android: null, ios: {}}},
    },
  };

  it.each([
    ['linked', []],
    ['ios-only', ['ios-only (android)']],
    ['absent', ['absent (android)', 'absent (ios)']],
  ])('reports the package %s as %j', (packageName, expectedLinks) => {
    expect(findMissingLinks([packageName], config)).toEqual(expectedLinks);
  });
});

describe('hasNativeCode', () => {
  it.each([
    [true, 'react-native-keychain'],
    [false, 'react-native-modal'],
  ])('returns %s for %s', (expected, packageName) => {
    expect(
      hasNativeCode(path.join(__dirname, '../node_modules', packageName)),
    ).toBe(expected);
  });
});
