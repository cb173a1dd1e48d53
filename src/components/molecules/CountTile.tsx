import {Icon, type IconDefinition} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Row} from '@components/atoms/Stack';
import {Text} from '@components/atoms/Text';
import {TONE_ICONS} from '@components/atoms/toneIcons';
import {Touchable} from '@components/atoms/Touchable';
import type {Tone} from '@theme/colors';
import {createThemedStyles} from '@theme/theme';
import {
  getMaxFontScale,
  radius,
  shadow,
  spacing,
  typography,
} from '@theme/tokens';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

/** The width of the longest label at a font scale of 1. */
const LABEL_WIDTH = 64;

interface CountTileProps {
  count: number;
  /** The largest count of the row, which sets one type size for its tiles. */
  maxCount?: number;
  label: string;
  tone: Tone;
  icon?: IconDefinition;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

/** A count that filters the list below it. Three share a `Row`, which wraps at large text sizes. */
export function CountTile({
  count,
  maxCount = count,
  label,
  tone,
  icon = TONE_ICONS[tone],
  role,
  isSelected,
  onPress,
}: CountTileProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    getMaxFontScale('caption'),
  );
  const minWidth = LABEL_WIDTH * fontScale + 2 * spacing.md;
  const countText = t('common.number', {value: count});
  return (
    <Touchable
      role={role}
      aria-label={`${countText} ${label}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, {minWidth}, isSelected && styles.selected]}>
      <Row justify="space-between" isWrapping style={styles.count}>
        <Text variant={maxCount < 1000 ? 'figure' : 'button'}>{countText}</Text>
        {isCompact ? (
          <Icon icon={icon} color={`${tone}Text`} size={14} />
        ) : (
          <IconTile icon={icon} tone={tone} size={28} />
        )}
      </Row>
      <Text
        variant="caption"
        isSecondary
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.sm + 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  count: {minHeight: typography.figure.lineHeight, alignContent: 'center'},
  selected: {borderColor: colors.primary},
}));
