import {Appearance} from 'react-native';
import {systemAppearance} from './systemAppearance';

describe('overrideColorScheme', () => {
  it.each([
    ['dark', 'dark'],
    [null, 'unspecified'],
  ])('passes %s to Appearance as %s', (scheme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    systemAppearance.overrideColorScheme(scheme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
