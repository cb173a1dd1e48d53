import type {Tone} from '@theme/colors';
import {useColors} from '@theme/theme';
import {radius, spacing} from '@theme/tokens';
import {StyleSheet} from 'react-native';
import {Icon, type IconDefinition} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import {TONE_ICONS} from './toneIcons';

export interface StatusBadgeProps {
  tone: Tone;
  label: string;
  icon?: IconDefinition;
}

/** A status as icon, word and color. */
export function StatusBadge({
  tone,
  label,
  icon = TONE_ICONS[tone],
}: StatusBadgeProps) {
  const colors = useColors();
  return (
    <Row style={[styles.badge, {backgroundColor: colors[`${tone}Background`]}]}>
      <Icon icon={icon} color={`${tone}Text`} size={14} />
      <Text
        variant="captionBold"
        color={`${tone}Text`}
        maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.pill,
  },
});
