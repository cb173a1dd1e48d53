import type {ColorName} from '@theme/colors';
import {LayerContext, useLayerColorNames} from '@theme/layer';
import {useColors} from '@theme/theme';
import {opacity, radius, size, spacing} from '@theme/tokens';
import {useContext} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Icon, type IconDefinition} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconDefinition;
  isDisabled?: boolean;
  /** Disables the button and shows a spinner. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

function useButtonColorNames(variant: ButtonVariant): {
  fill?: ColorName;
  content: ColorName;
} {
  const layer = useContext(LayerContext);
  const {selected, onSelected, control, text, link} = useLayerColorNames();
  switch (variant) {
    case 'primary':
      return {fill: selected, content: onSelected};
    case 'secondary':
      return {
        fill: layer === 'primaryContainer' ? control : 'surfaceVariant',
        content: text,
      };
    case 'danger':
      return {fill: 'danger', content: 'onDanger'};
    case 'link':
      return {content: link};
    case 'dangerLink':
      return {content: 'redText'};
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const colors = useColors();
  // Faded lime looks olive, so a disabled primary button takes the secondary colors.
  const {fill, content} = useButtonColorNames(
    isDisabled && variant === 'primary' ? 'secondary' : variant,
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, {backgroundColor: colors[fill]}],
        isDisabled && styles.disabled,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} />
      )}
      <Text
        variant={fill ? 'button' : 'labelBold'}
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  filled: {
    minHeight: size.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  disabled: {opacity: opacity.disabled},
  label: {flexShrink: 1},
});
