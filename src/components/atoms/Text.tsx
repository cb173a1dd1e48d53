import type {ColorName} from '@theme/colors';
import {useLayerColorNames} from '@theme/layer';
import {useColors} from '@theme/theme';
import {getMaxFontScale, typography, type TextVariant} from '@theme/tokens';
import {Children} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {insertNoBreakSpaces} from './insertNoBreakSpaces';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the enclosing layer's text color. */
  color?: ColorName;
  isSecondary?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  children,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const layerColorNames = useLayerColorNames();
  const colorName =
    color ?? layerColorNames[isSecondary ? 'textSecondary' : 'text'];
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        {color: colors[colorName], textAlign},
        style,
      ]}
      {...textProps}>
      {Children.map(children, child =>
        typeof child === 'string' ? insertNoBreakSpaces(child) : child,
      )}
    </NativeText>
  );
}
