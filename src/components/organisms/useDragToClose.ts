import {useEffect, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;

/** Returns handlers for a sheet's header and the offset that follows a downward drag on it. */
export function useDragToClose(onClose: () => void) {
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  const [drag] = useState(() => {
    const translateY = new Animated.Value(0);
    // The sheet also returns after a closing drag, because `onClose` may ask before discarding.
    const resetOffset = () =>
      Animated.timing(translateY, {toValue: 0, useNativeDriver: false}).start();
    const {panHandlers} = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, {dy}) =>
        translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, {dy, vy}) => {
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) {
          onCloseRef.current();
        }
        resetOffset();
      },
      onPanResponderTerminate: resetOffset,
    });
    return {translateY, panHandlers};
  });
  return drag;
}
