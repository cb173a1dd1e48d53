import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS_BY_SCHEME, type Colors, type ColorScheme} from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each color scheme once, and returns a hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
