import {durationMs} from '@theme/tokens';
import {createContext, useContext} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  LinearTransition,
  SlideOutLeft,
} from 'react-native-reanimated';

// Reanimated skips both when Reduce Motion is on.
const EXIT_ANIMATION = SlideOutLeft.duration(durationMs.short);
const LAYOUT_TRANSITION = LinearTransition.duration(durationMs.medium);

/** True only around a removal: scrolling recycles cells, and those moves must not be animated. */
export const IsRemovingRowContext = createContext(false);

/** A FlashList cell that slides out when it is removed, and moves up to close the gap of another. */
export function AnimatedCell(cellProps: ViewProps) {
  const isRemovingRow = useContext(IsRemovingRowContext);
  return (
    <Animated.View
      exiting={isRemovingRow ? EXIT_ANIMATION : undefined}
      layout={isRemovingRow ? LAYOUT_TRANSITION : undefined}
      {...cellProps}
    />
  );
}
