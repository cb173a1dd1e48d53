import {size} from '@theme/tokens';
import {useEffect, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** In window coordinates. */
let lastPressPosition: {left: number; top: number} | null = null;

export function recordPressPosition({
  nativeEvent,
}: GestureResponderEvent): void {
  lastPressPosition = {left: nativeEvent.pageX, top: nativeEvent.pageY};
}

/**
 * Covers the position of the last press briefly after it mounts, so that the second tap of a double
 * tap cannot press a control that the first one put there. Its parent must fill the window.
 */
export function DoubleTapGuard() {
  const [position, setPosition] = useState(lastPressPosition);

  useEffect(() => {
    if (!position) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setPosition(null),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [position]);

  return (
    position && <View collapsable={false} style={[styles.guard, position]} />
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: size.row,
    height: size.row,
    margin: -size.row / 2,
  },
});
