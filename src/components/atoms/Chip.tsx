import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import type {ColorName, Tone} from '@theme/colors';
import {useLayerColorNames} from '@theme/layer';
import {useColors} from '@theme/theme';
import {opacity, radius, size, spacing} from '@theme/tokens';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconDefinition} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Uses the link color, for an action in a header. */
  isAction?: boolean;
  /** Adds a chevron, for a chip that opens a sheet or picker. */
  isDropdown?: boolean;
  /** Outlines the chip in the link color, for a suggested action. */
  isHighlighted?: boolean;
  /** Shares the width of the enclosing row. */
  isFlexible?: boolean;
  /** Shows only `icon`, and keeps `label` for screen readers. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  tone?: Tone;
  icon?: IconDefinition;
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

function useChipColorNames({
  isSelected,
  isAction,
  isHighlighted,
  tone,
}: ChipProps): {
  fill: ColorName;
  content: ColorName;
} {
  const {selected, onSelected, control, text, link} = useLayerColorNames();
  if (isSelected) {
    return {fill: selected, content: onSelected};
  }
  return tone
    ? {fill: `${tone}Background`, content: `${tone}Text`}
    : {fill: control, content: isAction || isHighlighted ? link : text};
}

export function Chip(props: ChipProps) {
  const {
    label,
    onPress,
    role = 'button',
    isSelected = false,
    isDropdown,
    isHighlighted,
    isFlexible,
    isLabelHidden,
    isDisabled,
    icon,
    accessibilityLabel = label,
    accessibilityHint,
  } = props;
  const colors = useColors();
  const {fill, content} = useChipColorNames(props);
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.touchTarget,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}>
      <View
        style={[
          styles.pill,
          {backgroundColor: colors[fill], borderColor: colors[content]},
          isHighlighted && styles.highlightedPill,
          isFlexible && styles.flexiblePill,
        ]}>
        {icon && <Icon icon={icon} color={content} size={14} />}
        {!isLabelHidden && (
          <Text variant="label" color={content} style={styles.label}>
            {label}
          </Text>
        )}
        {isDropdown && <Icon icon={faChevronDown} color={content} size={12} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: (size.touchTarget - size.chip) / 2,
  },
  pill: {
    minHeight: size.chip,
    minWidth: size.touchTarget,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
  },
  highlightedPill: {borderWidth: 1.5},
  flexible: {flexGrow: 1},
  flexiblePill: {paddingHorizontal: spacing.xs},
  label: {flexShrink: 1},
  disabled: {opacity: opacity.disabled},
});
