import type {SystemAppearance} from '@services/types';
import {Appearance} from 'react-native';

export const systemAppearance: SystemAppearance = {
  overrideColorScheme: scheme =>
    Appearance.setColorScheme(scheme ?? 'unspecified'),
};
