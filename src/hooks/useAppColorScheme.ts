import type {ColorScheme} from '@theme/colors';
import {useEffect} from 'react';
import {useColorScheme} from 'react-native';
import {useLogbook} from './useLogbook';
import {useRuntime} from './useRuntime';

/** Resolves the appearance preference, and applies it to the keyboard and system pickers too. */
export function useAppColorScheme(): ColorScheme {
  const {systemAppearance} = useRuntime().services;
  const preference = useLogbook(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    systemAppearance.overrideColorScheme(
      preference === 'system' ? null : preference,
    );
  }, [systemAppearance, preference]);

  return preference === 'system' ? systemScheme : preference;
}
