import {createContext, useContext} from 'react';
import type {ColorName} from './colors';

/** The fill that a component is drawn on. Cards, sheets and summary cards provide it. */
export type Layer = 'background' | 'surface' | 'primaryContainer';

export const LayerContext = createContext<Layer>('background');

type LayerColorNames = Record<
  | 'text'
  | 'textSecondary'
  | 'link'
  | 'divider'
  | 'control'
  | 'selected'
  | 'onSelected',
  ColorName
>;

const backgroundColorNames: LayerColorNames = {
  text: 'text',
  textSecondary: 'textSecondary',
  link: 'link',
  divider: 'surfaceVariant',
  control: 'surface',
  selected: 'primary',
  onSelected: 'onPrimary',
};

const COLOR_NAMES_BY_LAYER: Record<Layer, LayerColorNames> = {
  background: backgroundColorNames,
  surface: {
    ...backgroundColorNames,
    divider: 'divider',
    control: 'surfaceInset',
  },
  primaryContainer: {
    text: 'onPrimaryContainer',
    textSecondary: 'onPrimaryContainerVariant',
    link: 'accent',
    divider: 'primaryContainerInset',
    control: 'primaryContainerInset',
    selected: 'accent',
    onSelected: 'onAccent',
  },
};

/** Returns the colors that contrast with the enclosing layer. */
export function useLayerColorNames(): LayerColorNames {
  return COLOR_NAMES_BY_LAYER[useContext(LayerContext)];
}
