import {createThemedStyles} from '@theme/theme';
import {radius} from '@theme/tokens';
import type {DimensionValue} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

const PULSE_ANIMATION = {
  animationName: {to: {opacity: 0.5}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({height, width}: SkeletonProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.block,
        {height, width},
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {borderRadius: radius.card, backgroundColor: colors.surfaceVariant},
}));
