import {opacity} from '@theme/tokens';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {recordPressPosition} from './DoubleTapGuard';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn'
> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role and press feedback. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPressIn={recordPressPosition}
      style={({pressed}) => [style, pressed && {opacity: opacity.pressed}]}
      {...pressableProps}
    />
  );
}
