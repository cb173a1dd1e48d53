import type {ColorName} from '@theme/colors';
import {useLayerColorNames} from '@theme/layer';
import {useColors} from '@theme/theme';
import {opacity, radius, size} from '@theme/tokens';
import {StyleSheet} from 'react-native';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress(): void;
  color?: ColorName;
  shape?: 'pill' | 'field';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  shape = 'pill',
  isDisabled,
}: IconButtonProps) {
  const backgroundColor = useColors()[useLayerColorNames().control];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor, borderRadius: radius[shape]},
        isDisabled && styles.disabled,
      ]}>
      <Icon icon={icon} color={color} size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: opacity.disabled},
});
