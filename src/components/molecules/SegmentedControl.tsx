import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {createThemedStyles} from '@theme/theme';
import {radius, shadow, size, spacing} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {View} from 'react-native';
import type {Option} from './option';

interface SegmentedControlProps<Value> {
  /** Read by screen readers; not displayed. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Elsewhere each segment takes the width of its label, so that no word breaks.
  const hasEqualWidths = !useIsCompact() && options.length === 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, hasEqualWidths && styles.equalWidth]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'labelBold' : 'label'}
                isSecondary={!isSelected}
                isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: {flexGrow: 1, minHeight: size.touchTarget, padding: spacing.xs},
  equalWidth: {flexBasis: 0},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field - spacing.xs,
  },
  selected: {backgroundColor: colors.surfaceRaised, boxShadow: shadow.card},
}));
