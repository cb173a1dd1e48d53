import {useAnimationDurationMs} from '@theme/motion';
import {useColors} from '@theme/theme';
import {radius} from '@theme/tokens';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;

/** The track and thumb of a switch. The enclosing control has the role and handles presses. */
export function SwitchIndicator({isOn}: {isOn: boolean}) {
  const colors = useColors();
  const transitionDuration = useAnimationDurationMs('short');
  const translateX = isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  return (
    <View
      style={[
        styles.track,
        {backgroundColor: isOn ? colors.primary : colors.outline},
      ]}>
      <Animated.View
        style={[
          styles.thumb,
          TRANSFORM_TRANSITION,
          {
            backgroundColor: isOn
              ? colors.onPrimary
              : colors.onPrimaryContainer,
            transform: [{translateX}],
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const TRANSFORM_TRANSITION = {transitionProperty: 'transform'} as const;

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill},
});
