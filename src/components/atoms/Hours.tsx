import {formatHours} from '@bladetime/core';
import {typography} from '@theme/tokens';
import {StyleSheet, Text as NativeText} from 'react-native';
import {Text, type TextProps} from './Text';

const FRACTION_SCALE = 0.76;

interface HoursProps extends Omit<TextProps, 'children'> {
  tenths: number;
}

/** Hours in tabular figures, with smaller tenths. */
export function Hours({
  tenths,
  variant = 'subheading',
  style,
  ...textProps
}: HoursProps) {
  const [whole, fraction] = formatHours(tenths).split('.');
  return (
    <Text variant={variant} style={[styles.figures, style]} {...textProps}>
      {whole}
      <NativeText
        style={{fontSize: typography[variant].fontSize * FRACTION_SCALE}}>
        .{fraction}
      </NativeText>
    </Text>
  );
}

const styles = StyleSheet.create({figures: {fontVariant: ['tabular-nums']}});
