import type {Tone} from '@theme/colors';
import {LayerContext, useLayerColorNames} from '@theme/layer';
import {useAnimationDurationMs} from '@theme/motion';
import {useColors} from '@theme/theme';
import {radius, size, spacing} from '@theme/tokens';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

interface ProgressBarProps {
  /** Read by screen readers; not displayed. */
  label: string;
  /** From 0 to 1; clamped. */
  fraction: number;
  /** The position of the pace marker, from 0 to 1. */
  markerFraction?: number;
  tone?: Tone;
}

function toPercent(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1) * 100;
}

export function ProgressBar({
  label,
  fraction,
  markerFraction,
  tone = 'info',
}: ProgressBarProps) {
  const colors = useColors();
  const isOnPrimary = useContext(LayerContext) === 'primaryContainer';
  const markerColor = colors[useLayerColorNames().text];
  const fillColor =
    isOnPrimary && tone === 'info' ? colors.accent : colors[`${tone}Bar`];
  const trackColor = isOnPrimary
    ? colors.primaryContainerInset
    : colors.surfaceVariant;
  const transitionDuration = useAnimationDurationMs('medium');
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, {backgroundColor: trackColor}]}>
      <Animated.View
        style={[
          styles.bar,
          WIDTH_TRANSITION,
          {
            width: `${percent}%`,
            backgroundColor: fillColor,
            transitionDuration,
          },
        ]}
      />
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: `${toPercent(markerFraction)}%`,
              backgroundColor: markerColor,
            },
          ]}
        />
      )}
    </View>
  );
}

const WIDTH_TRANSITION = {transitionProperty: 'width'} as const;

const styles = StyleSheet.create({
  bar: {height: size.bar, borderRadius: radius.pill},
  marker: {
    position: 'absolute',
    top: -spacing.xs + 1,
    bottom: -spacing.xs + 1,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
});
